import * as v from 'valibot';

import type { KeyValueStorage } from './keyValueStorage';

// At most 750 KB in UTF-8. Android cannot read back a value above about 2 MB.
const MAX_CHUNK_LENGTH = 250_000;
const SLOT_INDEXES = [0, 1];

const manifestSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ formatVersion: v.number(), sequence: v.number(), chunkCount: v.number(), textLength: v.number() }),
);

interface Slot extends v.InferOutput<typeof manifestSchema> {
  index: number;
}

export interface DocumentDefinition<Value> {
  name: string;
  formatVersion: number;
  schema: v.GenericSchema<unknown, Value>;
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const limit = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive conversion to UTF-8.
    const end = (text.codePointAt(limit - 1) ?? 0) > 0xffff ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * A JSON value of any size on the device. Writes alternate between two slots, and a slot's manifest is written
 * last, so an interrupted write or a corrupt slot leaves the previous value readable.
 */
export class StoredDocument<Value> {
  private lastValidSlotIndex: number | null = null;
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly definition: DocumentDefinition<Value>,
  ) {}

  /** Returns the newest valid value, or null if there is none. Rejects if the storage itself fails. */
  async read(): Promise<Value | null> {
    for (const slot of await this.readSlots()) {
      const value = await this.readValue(slot);
      if (value !== null) {
        this.lastValidSlotIndex = slot.index;
        return value;
      }
    }
    return null;
  }

  /** Writes run in call order. */
  write(value: Value): Promise<void> {
    const write = this.lastWrite.then(() => this.writeText(JSON.stringify(value)));
    this.lastWrite = write.catch(() => {});
    return write;
  }

  private getManifestKey(slotIndex: number): string {
    return `${this.definition.name}/${slotIndex}`;
  }

  private getChunkKeys(slotIndex: number, chunkCount: number): string[] {
    return Array.from({ length: chunkCount }, (_, chunkIndex) => `${this.getManifestKey(slotIndex)}/${chunkIndex}`);
  }

  /** Returns the slots that have a manifest, newest first. */
  private async readSlots(): Promise<Slot[]> {
    const manifests = await this.storage.getMany(SLOT_INDEXES.map(index => this.getManifestKey(index)));
    return SLOT_INDEXES.flatMap(index => {
      const result = v.safeParse(manifestSchema, manifests[this.getManifestKey(index)]);
      return result.success ? [{ ...result.output, index }] : [];
    }).sort((first, second) => second.sequence - first.sequence);
  }

  private async readValue(slot: Slot): Promise<Value | null> {
    if (slot.formatVersion !== this.definition.formatVersion) {
      return null;
    }
    const keys = this.getChunkKeys(slot.index, slot.chunkCount);
    const chunks = await this.storage.getMany(keys);
    const text = keys.map(key => chunks[key]).join('');
    const textSchema = v.pipe(v.string(), v.length(slot.textLength), v.parseJson(), this.definition.schema);
    const result = v.safeParse(textSchema, text);
    return result.success ? result.output : null;
  }

  private async writeText(text: string): Promise<void> {
    const slots = await this.readSlots();
    const index = (this.lastValidSlotIndex ?? slots[0]?.index) === 0 ? 1 : 0;
    const previousChunkCount = slots.find(slot => slot.index === index)?.chunkCount ?? 0;
    await this.storage.removeMany([this.getManifestKey(index), ...this.getChunkKeys(index, previousChunkCount)]);

    const chunks = splitIntoChunks(text);
    const keys = this.getChunkKeys(index, chunks.length);
    await this.storage.setMany(Object.fromEntries(keys.map((key, chunkIndex) => [key, chunks[chunkIndex]])));

    const manifest = {
      formatVersion: this.definition.formatVersion,
      sequence: (slots[0]?.sequence ?? 0) + 1,
      chunkCount: chunks.length,
      textLength: text.length,
    };
    await this.storage.setMany({ [this.getManifestKey(index)]: JSON.stringify(manifest) });
    this.lastValidSlotIndex = index;
  }
}
