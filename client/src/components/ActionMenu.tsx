import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { ActionSheet } from './ActionSheet';
import { IconButton } from './IconButton';
import type { ListRowProps } from './ListRow';

/** An overflow button that opens `actions` in a sheet. */
export function ActionMenu({ title, actions }: { title: string; actions: ListRowProps[] }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon={Ellipsis} label={title} onPress={() => setIsOpen(true)} />
      <ActionSheet title={title} actions={actions} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
