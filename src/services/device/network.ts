import { getNetworkStateAsync, type NetworkState, NetworkStateType } from 'expo-network';

import type { Network } from '../types';

/** iOS can take 5 s to answer, which is too long after a tap. */
export const NETWORK_TIMEOUT_MS = 800;

const UNKNOWN_STATE: NetworkState = {};

function getNetworkState(): Promise<NetworkState> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(UNKNOWN_STATE), NETWORK_TIMEOUT_MS);
    void getNetworkStateAsync()
      .then(resolve, () => resolve(UNKNOWN_STATE))
      .finally(() => clearTimeout(timer));
  });
}

export const deviceNetwork: Network = {
  async isOnline() {
    const { type, isConnected, isInternetReachable } = await getNetworkState();
    // Android reports `isConnected: false` for a transport that it cannot name, and after an error.
    if (type === NetworkStateType.UNKNOWN) return true;
    return isConnected !== false && isInternetReachable !== false;
  },
};
