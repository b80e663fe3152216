import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { useService } from '../../../shared/di';
import { useShowSaveFailure } from '../../../shared/ui';
import { SETTINGS_STORE } from '../application/settingsStore';
import type { PriceSelection, Settings } from '../domain/settings';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useService(SETTINGS_STORE), settings => settings[name]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const store = useService(SETTINGS_STORE);
  const showSaveFailure = useShowSaveFailure();
  return useCallback(
    changes => {
      store.update(settings => ({ ...settings, ...changes })).catch(showSaveFailure);
    },
    [store, showSaveFailure],
  );
}

export function usePriceSelection(): PriceSelection {
  const priceMode = useSetting('priceMode');
  const bedroom = useSetting('bedroom');
  return useMemo(() => ({ priceMode, bedroom }), [priceMode, bedroom]);
}
