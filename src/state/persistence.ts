import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { Services } from '@/services/services';

/** A value that is stored under `key` as the JSON of `{ formatVersion, data }`. */
export interface RecordDefinition<Data> {
  readonly key: string;
  readonly formatVersion: number;
  readonly schema: z.ZodType<Data>;
}

export interface SaveStatus {
  readonly hasUnsavedChanges: boolean;
  retryFailedWrites(): Promise<void>;
}

export interface Persistence {
  /**
   * Returns the stored data, or null if it is absent or unreadable. An unreadable value stays in storage, and is
   * copied to `backup/<key>/<timeMs>` before the first write or removal that would destroy it.
   */
  readRecord<Data>(definition: RecordDefinition<Data>): Promise<Data | null>;
  /** Never rejects: a failed write is kept for `retryFailedWrites`. */
  writeRecord<Data>(definition: RecordDefinition<Data>, data: Data): Promise<void>;
  /** Never rejects, like `writeRecord`. */
  removeRecord(key: string): Promise<void>;
  readonly saveStatus: StoreApi<SaveStatus>;
}

const envelopeSchema = z.object({ formatVersion: z.number(), data: z.unknown() });

export function serializeRecord<Data>({ formatVersion }: RecordDefinition<Data>, data: Data): string {
  return JSON.stringify({ formatVersion, data });
}

function parseRecord<Data>({ formatVersion, schema }: RecordDefinition<Data>, text: string): Data {
  const envelope = envelopeSchema.parse(JSON.parse(text));
  if (envelope.formatVersion !== formatVersion) {
    throw new Error(`formatVersion must be ${formatVersion}, received ${envelope.formatVersion}`);
  }
  return schema.parse(envelope.data);
}

export function createPersistence(services: Pick<Services, 'clock' | 'logError' | 'storage'>): Persistence {
  const { clock, logError, storage } = services;
  const unreadableKeys = new Set<string>();
  /** The text of each key's failed write; null stands for a removal. */
  const failedWrites = new Map<string, string | null>();
  const saveStatus = createStore<SaveStatus>(() => ({ hasUnsavedChanges: false, retryFailedWrites }));
  let writeQueue = Promise.resolve();

  async function readRecord<Data>(definition: RecordDefinition<Data>) {
    const { key } = definition;
    try {
      const text = await storage.getItem(key);
      return text === null ? null : parseRecord(definition, text);
    } catch (error) {
      logError(`Reading key "${key}"`, error);
      unreadableKeys.add(key);
      return null;
    }
  }

  async function backUpValue(key: string): Promise<void> {
    const text = await storage.getItem(key);
    if (text !== null) await storage.setItem(`backup/${key}/${clock.getTimeMs()}`, text);
    unreadableKeys.delete(key);
  }

  async function writeText(key: string, text: string | null): Promise<void> {
    try {
      if (unreadableKeys.has(key)) await backUpValue(key);
      await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
      failedWrites.delete(key);
    } catch (error) {
      logError(`Writing key "${key}"`, error);
      failedWrites.set(key, text);
    }
    saveStatus.setState({ hasUnsavedChanges: failedWrites.size > 0 });
  }

  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    writeQueue = writeQueue.then(write);
    return writeQueue;
  }

  function retryFailedWrites(): Promise<void> {
    return enqueueWrite(async () => {
      for (const [key, text] of failedWrites) await writeText(key, text);
    });
  }

  return {
    readRecord,
    writeRecord: (definition, data) =>
      enqueueWrite(() => writeText(definition.key, serializeRecord(definition, data))),
    removeRecord: (key) => enqueueWrite(() => writeText(key, null)),
    saveStatus,
  };
}

/** Restores the fields that `selectData` picks from `store`, and from then on saves them whenever they change. */
export async function persistStore<Data extends object, State extends Data>(
  store: StoreApi<State>,
  persistence: Persistence,
  definition: RecordDefinition<Data>,
  selectData: (state: State) => Data,
): Promise<StoreApi<State>> {
  const storedData = await persistence.readRecord(definition);
  store.setState({ ...store.getState(), ...storedData });
  store.subscribe((state, previousState) => {
    const data = selectData(state);
    if (!shallow(data, selectData(previousState))) void persistence.writeRecord(definition, data);
  });
  return store;
}
