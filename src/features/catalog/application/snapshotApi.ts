import type { AxiosInstance, AxiosProgressEvent } from 'axios';
import * as v from 'valibot';

import { type Snapshot, snapshotSchema } from '../domain/snapshot';

const HTTP_OK = 200;
const HTTP_NOT_MODIFIED = 304;
// Used until the size is known. Progress events count decompressed bytes and carry no total.
const TYPICAL_SNAPSHOT_BYTES = 4_000_000;

export interface TaggedSnapshot {
  etag: string | null;
  snapshot: Snapshot;
}

function getProgress({ loaded, event }: AxiosProgressEvent): number {
  const request: XMLHttpRequest | undefined = event?.target;
  const totalBytes = Number(request?.getResponseHeader('X-Uncompressed-Length')) || TYPICAL_SNAPSHOT_BYTES;
  return Math.min(1, loaded / totalBytes);
}

/** Resolves to null when the server still has the snapshot of `etag`. Rejects a reply that is not a snapshot. */
export async function downloadSnapshot(
  apiClient: AxiosInstance,
  etag: string | null,
  onProgress: (fraction: number) => void,
): Promise<TaggedSnapshot | null> {
  const response = await apiClient.get('/snapshot', {
    headers: etag ? { 'If-None-Match': etag } : {},
    validateStatus: status => status === HTTP_OK || (status === HTTP_NOT_MODIFIED && etag !== null),
    onDownloadProgress: event => onProgress(getProgress(event)),
  });
  if (response.status === HTTP_NOT_MODIFIED) {
    return null;
  }
  return { etag: response.headers.etag ?? null, snapshot: v.parse(snapshotSchema, response.data) };
}
