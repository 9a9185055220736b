import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Connectivity } from '../contracts/connectivity';
import { createSignal } from '../support/signal';

/** Online means that our own server answers. Left to its defaults, NetInfo would ask Google. */
export function watchConnectivity(serverUrl: string): Connectivity {
  const changed = createSignal();
  let online = true;

  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/ping`,
    reachabilityTest: async (response) => response.status === 204,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Null means not known yet, which is worth a try.
    const nowOnline = isConnected !== false && isInternetReachable !== false;
    if (nowOnline === online) return;
    online = nowOnline;
    changed.emit();
  });
  AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    // iOS reports no change of network to an app in the background.
    void NetInfo.refresh();
    changed.emit();
  });

  return { subscribe: changed.subscribe, isOnline: () => online };
}
