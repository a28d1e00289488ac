import type { KeyValueStorage } from '@/services/storage';

export interface FakeStorage extends KeyValueStorage {
  readonly values: Map<string, string>;
  /** While true, every `setItem` rejects. */
  isDiskFull: boolean;
}

export function createFakeStorage(initialValues: Record<string, string> = {}): FakeStorage {
  const values = new Map(Object.entries(initialValues));
  const storage: FakeStorage = {
    values,
    isDiskFull: false,
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      if (storage.isDiskFull) throw new Error('database or disk is full');
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
  return storage;
}
