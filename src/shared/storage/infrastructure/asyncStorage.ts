import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../keyValueStorage';

export function createKeyValueStorage(): KeyValueStorage {
  return createAsyncStorage('burjlens');
}
