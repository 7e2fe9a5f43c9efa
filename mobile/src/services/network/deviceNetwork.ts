import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore } from 'zustand/vanilla';

import type { Network } from './network';

export function createDeviceNetwork(): Network {
  const onlineStore = createStore<boolean>(() => true);
  const updateState = ({ isConnected }: NetworkState): void => onlineStore.setState(isConnected !== false);

  addNetworkStateListener(updateState);
  void getNetworkStateAsync().then(updateState);

  return { isOnline: onlineStore.getState, subscribe: onlineStore.subscribe };
}
