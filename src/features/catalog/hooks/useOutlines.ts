import { useQueries, type UseQueryResult } from '@tanstack/react-query';

import { API_CLIENT } from '../../../shared/api';
import { useService } from '../../../shared/di';
import { type Bounds, listTilesInBounds } from '../../../shared/geo';
import { KEY_VALUE_STORAGE } from '../../../shared/storage';
import { loadOutlineTile, OUTLINE_TILE_ZOOM } from '../application/outlineTiles';
import type { Outline } from '../domain/snapshot';
import { useCatalog } from './useCatalog';

export interface OutlinesResult {
  /** The outlines of the tiles that have loaded. */
  outlines: Outline[];
  isLoading: boolean;
  /** True when a tile is neither stored nor reachable. */
  hasMissingTiles: boolean;
}

function combineTiles(tiles: UseQueryResult<Outline[]>[]): OutlinesResult {
  return {
    outlines: tiles.flatMap(tile => tile.data ?? []),
    isLoading: tiles.some(tile => tile.isPending),
    hasMissingTiles: tiles.some(tile => tile.isError),
  };
}

/** Loads the tiles that touch `bounds`, which should span a few kilometres at most. Null loads none. */
export function useOutlines(bounds: Bounds | null): OutlinesResult {
  const { outlineVersion } = useCatalog();
  const dependencies = { apiClient: useService(API_CLIENT), storage: useService(KEY_VALUE_STORAGE) };
  return useQueries({
    queries: (bounds ? listTilesInBounds(bounds, OUTLINE_TILE_ZOOM) : []).map(tile => ({
      queryKey: ['outlines', outlineVersion, tile.x, tile.y],
      queryFn: () => loadOutlineTile(dependencies, outlineVersion, tile),
      structuralSharing: false,
    })),
    combine: combineTiles,
  });
}
