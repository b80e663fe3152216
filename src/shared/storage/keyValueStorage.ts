import { createToken } from '../di';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export const KEY_VALUE_STORAGE = createToken<KeyValueStorage>('KeyValueStorage');
