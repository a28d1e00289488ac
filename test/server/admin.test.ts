import { randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { RETENTION_DAYS } from '@/core/backend/chartPhotos';
import { MS_PER_DAY } from '@/core/time/intervals';
import { spawnScript } from '@scripts/server/serverProcess';
import { SAMPLE_USAGE_EVENT } from '@scripts/server/workload';

import { setFileAge } from './support/files';
import { setUpSharedServer } from './support/fixtures';
import { createUploadParts, PHOTO_BYTES, postJson, postPhoto } from './support/requests';

const fixture = setUpSharedServer();

async function runAdmin(commandArguments: string[], environment: Record<string, string> = {}) {
  const admin = spawnScript(['server/src/admin.ts', ...commandArguments], {
    ...fixture.storage.environment,
    ...environment,
  });
  const exitCode = await admin.exitCode;
  const lines = admin.output.stdout.split('\n').filter(Boolean);
  return { exitCode, records: lines.map((line) => JSON.parse(line)), stderr: admin.output.stderr };
}

function resolveStoragePath(name: string): string {
  return path.join(fixture.storage.environment.PHOTO_DIRECTORY, name);
}

async function storePhoto(ageDays = 0) {
  const chartId = randomUUID();
  const { body } = await postPhoto(fixture.url, createUploadParts({ chartId }));
  const [row] = await fixture.storage.queryRows(
    'UPDATE chart_photos SET received_at = now() - make_interval(days => $1) WHERE id = $2 RETURNING file_name',
    [ageDays, body.id],
  );
  const filePath = resolveStoragePath(row.file_name);
  await setFileAge(filePath, ageDays * MS_PER_DAY);
  return { id: body.id, chartId, filePath };
}

async function insertEvents(eventCount: number, ageDays: number): Promise<void> {
  await fixture.storage.queryRows(
    `INSERT INTO usage_events (feature, device_id, platform, os_major_version, form_factor, app_version, received_at)
     SELECT 'sky.open', '', 'ios', 26, 'phone', '2.0.0', now() - make_interval(days => $1)
     FROM generate_series(1, $2)`,
    [ageDays, eventCount],
  );
}

describe('export-photos', () => {
  it('copies each photo and prints its details', async () => {
    const { id, chartId } = await storePhoto();
    const filePath = resolveStoragePath(`export/${id}.jpg`);

    const { records } = await runAdmin(['export-photos', resolveStoragePath('export')]);

    expect(records).toMatchObject([{ filePath, id, chartId, appVersion: '2.0.0' }]);
    expect((await readFile(filePath)).equals(PHOTO_BYTES)).toBe(true);
  });

  it('reports a missing file and exports the other photos', async () => {
    const missingPhoto = await storePhoto(2);
    const intactPhoto = await storePhoto(1);
    await rm(missingPhoto.filePath);

    expect(await runAdmin(['export-photos', resolveStoragePath('export')])).toMatchObject({
      exitCode: 1,
      records: [{ id: intactPhoto.id }],
      stderr: expect.stringContaining(missingPhoto.id),
    });
  });
});

describe('count-usage', () => {
  it('prints the event and device counts of each feature', async () => {
    for (const overrides of [{}, {}, { deviceId: 'cd'.repeat(32) }, { feature: 'calendar.open' }]) {
      await postJson(`${fixture.url}/v1/events`, { ...SAMPLE_USAGE_EVENT, ...overrides });
    }

    expect((await runAdmin(['count-usage'])).records).toEqual([
      { feature: 'sky.open', eventCount: 3, deviceCount: 2 },
      { feature: 'calendar.open', eventCount: 1, deviceCount: 1 },
    ]);
  });
});

describe('delete-expired', () => {
  it('deletes only photos older than the retention period', async () => {
    await storePhoto(RETENTION_DAYS + 1);
    const currentPhoto = await storePhoto(RETENTION_DAYS - 1);

    expect((await runAdmin(['delete-expired'])).records).toMatchObject([{ photoCount: 1 }]);
    expect(await fixture.storage.listFilePaths()).toEqual([currentPhoto.filePath]);
    expect(await fixture.storage.queryRows('SELECT id FROM chart_photos')).toEqual([{ id: currentPhoto.id }]);
  });

  it('deletes only events older than the retention period, in several batches', async () => {
    await insertEvents(2500, RETENTION_DAYS + 1);
    await insertEvents(3, RETENTION_DAYS - 1);

    expect((await runAdmin(['delete-expired'])).records).toMatchObject([{ eventCount: 2500 }]);
    expect(await fixture.storage.queryRows('TABLE usage_events')).toHaveLength(3);
  });

  it('deletes a file without a row only after the retention period', async () => {
    await storePhoto(RETENTION_DAYS + 1);
    const currentPhoto = await storePhoto(RETENTION_DAYS - 1);
    await fixture.storage.queryRows('DELETE FROM chart_photos');

    expect((await runAdmin(['delete-expired'])).records).toMatchObject([{ orphanFileCount: 1 }]);
    expect(await fixture.storage.listFilePaths()).toEqual([currentPhoto.filePath]);
  });

  it('keeps a file that the server did not write', async () => {
    const filePath = resolveStoragePath('holiday.jpg');
    await writeFile(filePath, PHOTO_BYTES);
    await setFileAge(filePath, (RETENTION_DAYS + 1) * MS_PER_DAY);

    expect((await runAdmin(['delete-expired'])).exitCode).toBe(0);
    expect(await fixture.storage.listFilePaths()).toEqual([filePath]);
  });

  it("deletes no row if PHOTO_DIRECTORY is not the server's", async () => {
    await storePhoto(RETENTION_DAYS + 1);

    const result = await runAdmin(['delete-expired'], { PHOTO_DIRECTORY: resolveStoragePath('other') });

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('PHOTO_DIRECTORY') });
    expect(await fixture.storage.queryRows('TABLE chart_photos')).toHaveLength(1);
  });
});

it('prints the usage for a command without its operand', async () => {
  expect(await runAdmin(['export-photos'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^Usage:/),
  });
});
