import * as v from 'valibot';

import { FakeStorage } from '../../../../dev/storage.fake';
import { StoredDocument } from '../StoredDocument';

const LARGE_TEXT = 'برج خليفة '.repeat(300_000);

function openDocument(storage: FakeStorage, formatVersion = 1) {
  return new StoredDocument(storage, { name: 'document', formatVersion, schema: v.string() });
}

async function createStorageWith(...values: string[]) {
  const storage = new FakeStorage();
  for (const value of values) {
    await openDocument(storage).write(value);
  }
  return storage;
}

describe('StoredDocument', () => {
  it('reads null when nothing was written', async () => {
    expect(await openDocument(new FakeStorage()).read()).toBeNull();
  });

  it('reads the value written last', async () => {
    const storage = await createStorageWith('first', 'second', 'third');

    expect(await openDocument(storage).read()).toBe('third');
  });

  it('round-trips a value larger than the storage can read at once', async () => {
    const storage = await createStorageWith(LARGE_TEXT);

    expect(await openDocument(storage).read()).toBe(LARGE_TEXT);
  });

  it('keeps a surrogate pair whole at a chunk boundary', async () => {
    const text = '🏙'.repeat(200_000);
    const storage = await createStorageWith(text);

    expect(await openDocument(storage).read()).toBe(text);
  });

  it.each([0, 1, 6, 12, 13])('keeps the previous value when a write stops after %i entries', async writeCount => {
    const storage = await createStorageWith('first', 'second');
    storage.remainingWriteCount = writeCount;

    await expect(openDocument(storage).write(LARGE_TEXT)).rejects.toThrow('interrupted');

    expect(await openDocument(storage).read()).toBe('second');
  });

  it.each([
    ['chunk', 'document/1/0'],
    ['manifest', 'document/1'],
  ])('falls back to the previous value when the newest %s is corrupt', async (_part, key) => {
    const storage = await createStorageWith('first', 'second');

    storage.entries.set(key, '{"corrupt');

    expect(await openDocument(storage).read()).toBe('first');
  });

  it('overwrites the corrupt slot rather than the last valid one', async () => {
    const storage = await createStorageWith('first', 'second');
    storage.entries.delete('document/1/0');
    const document = openDocument(storage);
    await document.read();
    storage.remainingWriteCount = 0;

    await expect(document.write('third')).rejects.toThrow('interrupted');

    expect(await openDocument(storage).read()).toBe('first');
  });

  it('does not read a value of another format version', async () => {
    const storage = await createStorageWith('first');

    expect(await openDocument(storage, 2).read()).toBeNull();
  });

  it('stores concurrent writes in call order', async () => {
    const storage = new FakeStorage();
    const document = openDocument(storage);

    await Promise.all([document.write(LARGE_TEXT), document.write('last')]);

    expect(await openDocument(storage).read()).toBe('last');
  });

  it('removes the chunks of a larger value that it replaces', async () => {
    const storage = await createStorageWith(LARGE_TEXT, 'second', 'third');

    expect(storage.entries.size).toBe(4);
  });
});
