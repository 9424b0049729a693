import NetInfo from '@react-native-community/netinfo';

import type { Network } from './ports';

// The reachability check would call a third party's host, so only the system's own word is used.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  onReconnect(listener) {
    let wasConnected: boolean | null = null;
    return NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected && wasConnected === false) listener();
      wasConnected = isConnected;
    });
  },
};
