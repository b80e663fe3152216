import { useService } from '../../../shared/di';
import { useShowSaveFailure } from '../../../shared/ui';
import { useRequestUpgrade, useWatchlistLimit } from '../../billing';
import type { Building } from '../../catalog';
import { WATCHLIST_SERVICE } from '../application/services';
import { useWatchItems } from './useWatchItems';

export interface SavedBuilding {
  isSaved: boolean;
  toggleSaved: () => void;
}

/** Every save passes through here. One above the plan's limit opens the paywall, and completes after an upgrade. */
export function useSavedBuilding(building: Building): SavedBuilding {
  const service = useService(WATCHLIST_SERVICE);
  const items = useWatchItems();
  const limit = useWatchlistLimit();
  const requestUpgrade = useRequestUpgrade();
  const showSaveFailure = useShowSaveFailure();
  const isSaved = items.some(item => item.buildingId === building.id);

  function saveBuilding(): void {
    service.addBuilding(building.id, building.name).catch(showSaveFailure);
  }

  function toggleSaved(): void {
    if (isSaved) {
      service.removeBuilding(building.id).catch(showSaveFailure);
    } else if (limit !== null && items.length >= limit) {
      requestUpgrade('WATCHLIST_LIMIT', saveBuilding, items.length);
    } else {
      saveBuilding();
    }
  }

  return { isSaved, toggleSaved };
}
