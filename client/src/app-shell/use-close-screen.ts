import { useNavigation } from 'expo-router';
import { navigateBack } from './navigation';

/** The returned function does nothing once the rider has left, so a slow request cannot close another screen. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return function closeScreen() {
    if (navigation.isFocused()) navigateBack();
  };
}
