import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';

import type { ObservableValue } from '../ports';

export function createNetworkStatus(): ObservableValue<{ isOnline: boolean }> {
  // NetInfo's own reachability probe would call a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const store = createStore(() => ({ isOnline: true }));
  NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false;
    if (isOnline !== store.getState().isOnline) {
      store.setState({ isOnline });
    }
  });
  return store;
}
