import type { AxiosInstance } from 'axios';
import * as v from 'valibot';

import type { TileIndex } from '../../../shared/geo';
import { type KeyValueStorage, loadCachedDownload } from '../../../shared/storage';
import type { Outline } from '../domain/snapshot';

export const OUTLINE_TILE_ZOOM = 15;

const tileSchema = v.object({ outlines: v.custom<Outline[]>(Array.isArray) });

export async function loadOutlineTile(
  { apiClient, storage }: { apiClient: AxiosInstance; storage: KeyValueStorage },
  outlineVersion: string,
  { x, y }: TileIndex,
): Promise<Outline[]> {
  const tile = await loadCachedDownload(storage, {
    name: `outlines/${x}-${y}`,
    formatVersion: 1,
    schema: tileSchema,
    revision: outlineVersion,
    download: async () => (await apiClient.get(`/outlines/${encodeURIComponent(outlineVersion)}/${x}/${y}.json`)).data,
  });
  return tile.outlines;
}
