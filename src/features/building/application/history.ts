import type { AxiosInstance } from 'axios';

import { type KeyValueStorage, loadCachedDownload } from '../../../shared/storage';
import { type BuildingHistory, historySchema } from '../domain/trend';

/** Downloads a building's history once for each `revision` of the snapshot, and keeps it for offline use. */
export function loadHistory(
  { apiClient, storage }: { apiClient: AxiosInstance; storage: KeyValueStorage },
  buildingId: string,
  revision: string,
): Promise<BuildingHistory> {
  return loadCachedDownload(storage, {
    name: `history/${buildingId}`,
    formatVersion: 1,
    schema: historySchema,
    revision,
    download: async () => (await apiClient.get(`/buildings/${encodeURIComponent(buildingId)}/history`)).data,
  });
}
