import * as v from 'valibot';

import type { KeyValueStorage } from './keyValueStorage';
import { type DocumentDefinition, StoredDocument } from './StoredDocument';

interface CachedDownload<Value> extends DocumentDefinition<Value> {
  /** Identifies the server's current content. A copy stored under another revision is stale. */
  revision: string;
  download: () => Promise<unknown>;
}

/** Returns the stored copy if it is current, otherwise downloads it. If the download fails, a stale copy serves. */
export async function loadCachedDownload<Value>(
  storage: KeyValueStorage,
  { name, formatVersion, schema, revision, download }: CachedDownload<Value>,
): Promise<Value> {
  const document = new StoredDocument<{ revision: string; value: Value }>(storage, {
    name,
    formatVersion,
    schema: v.object({ revision: v.string(), value: schema }) as v.GenericSchema<
      unknown,
      { revision: string; value: Value }
    >,
  });
  const storedCopy = await document.read();
  if (storedCopy?.revision === revision) {
    return storedCopy.value;
  }
  try {
    const value = v.parse(schema, await download());
    // A full disk must not hide what was just downloaded.
    await document.write({ revision, value }).catch(() => {});
    return value;
  } catch (error) {
    if (storedCopy) {
      return storedCopy.value;
    }
    throw error;
  }
}
