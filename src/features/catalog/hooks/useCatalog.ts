import { useStore } from 'zustand';

import { useIsOnline } from '../../../shared/device';
import { useService } from '../../../shared/di';
import { CATALOG_SERVICE } from '../application/services';
import type { Catalog } from '../domain/catalog';

export function useIsCatalogReady(): boolean {
  return useStore(useService(CATALOG_SERVICE).store, state => state.catalog !== null);
}

/** The navigator renders only once the catalog is ready, so every screen can call this. */
export function useCatalog(): Catalog {
  const catalog = useStore(useService(CATALOG_SERVICE).store, state => state.catalog);
  if (!catalog) {
    throw new Error('useCatalog was called before the catalog was ready');
  }
  return catalog;
}

/** True when the prices on screen could not be checked against the server. */
export function useIsCatalogOffline(): boolean {
  const hasRefreshFailed = useStore(useService(CATALOG_SERVICE).store, state => state.hasRefreshFailed);
  return !useIsOnline() || hasRefreshFailed;
}
