import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

interface ActionSheetProps {
  title: string;
  actions: ListRowProps[];
  isOpen: boolean;
  /** Also called when an action is chosen. */
  onClose: () => void;
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  function runAction(action: ListRowProps) {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      {actions.map((action) => (
        <ListRow key={action.label} {...action} onPress={() => runAction(action)} />
      ))}
    </Sheet>
  );
}
