import { AppState } from 'react-native';
import { createStore } from 'zustand';

import type { ObservableValue } from '../ports';

/** iOS reports `inactive` behind a permission prompt or a purchase sheet, which counts as foreground. */
export function createAppLifecycle(): ObservableValue<{ isForeground: boolean }> {
  const store = createStore(() => ({ isForeground: AppState.currentState !== 'background' }));
  AppState.addEventListener('change', state => {
    const isForeground = state !== 'background';
    if (isForeground !== store.getState().isForeground) {
      store.setState({ isForeground });
    }
  });
  return store;
}
