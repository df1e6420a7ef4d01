import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Write } from './writeKind';

const FORMAT_VERSION = 1;

export interface OutboxStorage {
  load: () => Promise<Write[]>;
  save: (writes: Write[]) => Promise<void>;
}

export function createOutboxStorage(userId: string): OutboxStorage {
  // The version is part of the key, so no app version overwrites a format that it cannot read.
  const key = `outbox/v${FORMAT_VERSION}/${userId}`;
  return {
    load: async () => JSON.parse((await AsyncStorage.getItem(key)) ?? '[]') as Write[],
    save: (writes) =>
      writes.length === 0
        ? AsyncStorage.removeItem(key)
        : AsyncStorage.setItem(key, JSON.stringify(writes)),
  };
}
