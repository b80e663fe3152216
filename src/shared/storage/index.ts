export { loadCachedDownload } from './cachedDownload';
export { KEY_VALUE_STORAGE, type KeyValueStorage } from './keyValueStorage';
export { createPersistedStore, type PersistedStore } from './persistedStore';
export { StoredDocument } from './StoredDocument';
