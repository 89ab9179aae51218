import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore, type StoreApi } from 'zustand';

export type Connectivity = StoreApi<{ isOnline: boolean }>;

export function createConnectivity(isOnline: boolean): Connectivity {
  return createStore(() => ({ isOnline }));
}

export function createPhoneConnectivity(): Connectivity {
  const connectivity = createConnectivity(true);
  function applyNetworkState(state: NetworkState): void {
    connectivity.setState({ isOnline: state.isConnected !== false });
  }
  addNetworkStateListener(applyNetworkState);
  void getNetworkStateAsync().then(applyNetworkState);
  return connectivity;
}
