import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { IconButton } from './IconButton';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

/** An overflow button that opens `actions` in a sheet. */
export function ActionMenu({ title, actions }: { title: string; actions: ListRowProps[] }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon={Ellipsis} label={title} onPress={() => setIsOpen(true)} />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            {...action}
            onPress={() => {
              setIsOpen(false);
              action.onPress();
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
