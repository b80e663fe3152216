import * as v from 'valibot';

import { FakeStorage } from '../../../../dev/storage.fake';
import { loadCachedDownload } from '../cachedDownload';

function loadNumber(storage: FakeStorage, revision: string, download: () => Promise<unknown>) {
  return loadCachedDownload(storage, { name: 'number', formatVersion: 1, schema: v.number(), revision, download });
}

async function createStorageWithCopy() {
  const storage = new FakeStorage();
  await loadNumber(storage, 'a', async () => 1);
  return storage;
}

describe('loadCachedDownload', () => {
  it('uses the stored copy of the same revision', async () => {
    expect(await loadNumber(await createStorageWithCopy(), 'a', async () => 2)).toBe(1);
  });

  it('downloads a new revision', async () => {
    expect(await loadNumber(await createStorageWithCopy(), 'b', async () => 2)).toBe(2);
  });

  it('uses the stale copy when the reply is invalid', async () => {
    expect(await loadNumber(await createStorageWithCopy(), 'b', async () => '<html>')).toBe(1);
  });

  it('rejects when the download fails and there is no copy', async () => {
    await expect(loadNumber(new FakeStorage(), 'a', () => Promise.reject(new Error('offline')))).rejects.toThrow(
      'offline',
    );
  });

  it('returns the download when it cannot be stored', async () => {
    const storage = new FakeStorage();
    storage.remainingWriteCount = 0;

    expect(await loadNumber(storage, 'a', async () => 2)).toBe(2);
  });
});
