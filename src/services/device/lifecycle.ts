import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Lifecycle } from '../Services';

/** Call this before anything else listens to NetInfo: configuring it drops its listeners. */
export function createLifecycle(serverUrl: string): Lifecycle {
  // A mine's network often has no internet, so what counts is whether our own server answers.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.status === 204),
    useNativeReachability: false,
  });
  return {
    onNetworkChange(handler) {
      let known: string | undefined;
      return NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
        // NetInfo also speaks when a listener is added, and whenever the Wi-Fi's strength changes.
        const network = [type, isConnected, isInternetReachable === true].join();
        if (known !== undefined && network !== known) handler();
        known = network;
      });
    },

    onForeground(handler) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') handler();
      });
      return () => subscription.remove();
    },
  };
}
