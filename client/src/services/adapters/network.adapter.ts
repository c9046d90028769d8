import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from '../network';

export function createNetworkService(apiUrl: string): NetworkService {
  // Without this, iOS polls a Google host.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
  });
  return {
    watchConnectivity: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
