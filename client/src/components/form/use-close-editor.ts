import { useCloseScreen } from '../../app-shell/use-close-screen';
import { useDiscardGuard } from './use-discard-guard';

/** Guards unsaved changes. The returned function closes the screen without asking, for use after a save. */
export function useCloseEditor(hasChanges: boolean): () => void {
  const disableGuard = useDiscardGuard(hasChanges);
  const closeScreen = useCloseScreen();

  return function closeEditor() {
    disableGuard();
    closeScreen();
  };
}
