import type { LucideIcon } from 'lucide-react-native';
import { create } from 'zustand';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { IconDisc } from './Icon';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
}

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

const useConfirmationStore = create<{ pending: PendingConfirmation | null }>(() => ({ pending: null }));

function settleConfirmation(isConfirmed: boolean) {
  useConfirmationStore.getState().pending?.resolve(isConfirmed);
  useConfirmationStore.setState({ pending: null });
}

/** Resolves to true if the rider confirms. A newer request cancels the open one. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  settleConfirmation(false);
  return new Promise((resolve) => useConfirmationStore.setState({ pending: { ...confirmation, resolve } }));
}

export function ConfirmationHost() {
  const pending = useConfirmationStore((state) => state.pending);
  if (!pending) return null;

  const { title, message, icon, confirmLabel, cancelLabel = 'Cancel', isDestructive } = pending;
  return (
    <Dialog
      title={title}
      message={message}
      illustration={icon && <IconDisc icon={icon} size={64} isDestructive={isDestructive} />}
      onDismiss={() => settleConfirmation(false)}
    >
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => settleConfirmation(true)}
      />
      <Button label={cancelLabel} variant="secondary" onPress={() => settleConfirmation(false)} />
    </Dialog>
  );
}
