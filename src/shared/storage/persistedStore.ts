import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from './keyValueStorage';
import { type DocumentDefinition, StoredDocument } from './StoredDocument';

/** State that survives a restart. Components read it with zustand's `useStore`. */
export interface PersistedStore<State> extends Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'> {
  /** Reads the stored state once, and resolves to whether there was any. Call it before `update`. */
  load(): Promise<boolean>;
  /** Changes the state at once, and resolves when it is stored. After a rejection the next update stores it. */
  update(getNextState: (state: State) => State): Promise<void>;
}

export function createPersistedStore<State>(
  storage: KeyValueStorage,
  definition: DocumentDefinition<State> & { initialState: State },
): PersistedStore<State> {
  const document = new StoredDocument(storage, definition);
  const { getState, getInitialState, setState, subscribe } = createStore<State>(() => definition.initialState);
  let loading: Promise<boolean> | null = null;

  async function readStoredState(): Promise<boolean> {
    try {
      const storedState = await document.read();
      if (storedState !== null) {
        setState(storedState, true);
      }
      return storedState !== null;
    } catch (error) {
      loading = null;
      throw error;
    }
  }

  return {
    getState,
    getInitialState,
    subscribe,
    load: () => (loading ??= readStoredState()),
    update(getNextState) {
      setState(getNextState(getState()), true);
      return document.write(getState());
    },
  };
}
