import { Linking } from 'react-native';
import { useServices } from '../../app-shell/runtime-context';
import type { Action } from '../../components/Button';
import { showErrorToast } from '../../components/toast';

/** Actions that open the server's legal pages in the browser. */
export function useLegalPages(): { communityRules: Action; privacy: Action } {
  const { apiUrl } = useServices();
  const openPage = (path: string) => void Linking.openURL(apiUrl + path).catch(showErrorToast);
  return {
    communityRules: { label: 'Community rules', onPress: () => openPage('/community-rules') },
    privacy: { label: 'Privacy', onPress: () => openPage('/privacy') },
  };
}
