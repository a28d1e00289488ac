import { z } from 'zod';

import { createPersistence } from '@/state/persistence';
import { createFakeServices, DEFAULT_TIME_MS } from '@test/fakes/fakeServices';

const RECORD = { key: 'counter', formatVersion: 1, schema: z.object({ count: z.number() }) };
const BACKUP_KEY = `backup/counter/${DEFAULT_TIME_MS}`;
const VALID_TEXT = '{"formatVersion":1,"data":{"count":1}}';
const TRUNCATED_TEXT = VALID_TEXT.slice(0, 20);

function setUpPersistence(storedText: string) {
  const services = createFakeServices();
  services.storage.values.set(RECORD.key, storedText);
  return { storage: services.storage, persistence: createPersistence(services) };
}

describe('persistence', () => {
  it('stores data with its format version', async () => {
    const { storage, persistence } = setUpPersistence(VALID_TEXT);

    await persistence.writeRecord(RECORD, { count: 2 });

    expect([...storage.values]).toEqual([['counter', '{"formatVersion":1,"data":{"count":2}}']]);
  });

  describe.each([
    ['an interrupted write', TRUNCATED_TEXT],
    ['a field of the wrong type', '{"formatVersion":1,"data":{"count":"one"}}'],
    ['a newer format version', '{"formatVersion":2,"data":{"count":1}}'],
  ])('with %s', (_, storedText) => {
    it('reads null', async () => {
      const { persistence } = setUpPersistence(storedText);

      expect(await persistence.readRecord(RECORD)).toBeNull();
    });

    it('copies the value to a backup key before overwriting it', async () => {
      const { storage, persistence } = setUpPersistence(storedText);
      await persistence.readRecord(RECORD);

      await persistence.writeRecord(RECORD, { count: 2 });

      expect(storage.values.get(BACKUP_KEY)).toBe(storedText);
    });
  });

  it('backs up a value whose first read threw', async () => {
    const { storage, persistence } = setUpPersistence(VALID_TEXT);
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('database is locked'));
    await persistence.readRecord(RECORD);

    await persistence.writeRecord(RECORD, { count: 2 });

    expect(storage.values.get(BACKUP_KEY)).toBe(VALID_TEXT);
  });

  it('does not overwrite an unreadable value whose backup failed', async () => {
    const { storage, persistence } = setUpPersistence(TRUNCATED_TEXT);
    await persistence.readRecord(RECORD);
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('database or disk is full'));

    await persistence.writeRecord(RECORD, { count: 2 });

    expect(storage.values.get(RECORD.key)).toBe(TRUNCATED_TEXT);
  });

  it('reports unsaved changes when the disk is full', async () => {
    const { storage, persistence } = setUpPersistence(VALID_TEXT);
    storage.isDiskFull = true;

    await persistence.writeRecord(RECORD, { count: 2 });

    expect(persistence.saveStatus.getState().hasUnsavedChanges).toBe(true);
  });

  it('saves the latest failed write on retry', async () => {
    const { storage, persistence } = setUpPersistence(VALID_TEXT);
    storage.isDiskFull = true;
    await persistence.writeRecord(RECORD, { count: 2 });
    await persistence.writeRecord(RECORD, { count: 3 });
    storage.isDiskFull = false;

    await persistence.saveStatus.getState().retryFailedWrites();

    expect(await persistence.readRecord(RECORD)).toEqual({ count: 3 });
  });
});
