import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { requestConfirmation } from '../confirmation';

/** Asks before the screen closes with unsaved changes. Call the returned function before leaving after a save. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const isDisabled = useRef(false);

  async function confirmDiscard() {
    return (
      isDisabled.current ||
      requestConfirmation({
        title: 'Discard changes?',
        message: "What you entered here hasn't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      })
    );
  }

  usePreventRemove(hasChanges, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return function disableGuard() {
    isDisabled.current = true;
  };
}
