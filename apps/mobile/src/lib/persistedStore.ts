import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type Mutate, type StoreApi } from 'zustand/vanilla';

type PersistedStore<State> = Mutate<StoreApi<State>, [['zustand/persist', State]]>;

/** Returns a store whose state survives a restart, under the AsyncStorage key `name`. */
export function createPersistedStore<State>(
  name: string,
  initialState: State,
): PersistedStore<State> {
  return createStore(
    persist(() => initialState, { name, storage: createJSONStorage<State>(() => AsyncStorage) }),
  );
}
