import { once } from 'node:events';
import { rename } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';

import { MS_PER_MINUTE } from '@/core/time/intervals';
import { spawnScript } from '@scripts/server/serverProcess';

import { setFileAge, waitForFileCount } from './support/files';
import { setUpStorage } from './support/fixtures';
import { postPhoto, sendRequest, startPartialUpload } from './support/requests';

const fixture = setUpStorage();

async function expectStartupFailure(environment: Record<string, string>, settingName: string): Promise<void> {
  const server = spawnScript(['server/src/main.ts'], {
    ...fixture.storage.environment,
    PORT: '0',
    ...environment,
  });

  expect(await server.exitCode).toBe(1);
  expect(server.output.stderr.trim().split('\n')).toEqual([expect.stringContaining(settingName)]);
}

describe('startup', () => {
  it('applies the migrations once when several instances start together', async () => {
    await fixture.storage.queryRows('DROP TABLE IF EXISTS chart_photos, usage_events, migrations');

    const servers = await Promise.all([fixture.startServer(), fixture.startServer(), fixture.startServer()]);

    expect(servers.filter(({ output }) => output.stdout.includes('Applied migrations'))).toHaveLength(1);
  });

  it('fails with one line if DATABASE_URL is unset', async () => {
    await expectStartupFailure({ DATABASE_URL: '' }, 'DATABASE_URL');
  });

  it('fails with one line if the database does not exist', async () => {
    const databaseUrl = new URL(fixture.storage.environment.DATABASE_URL);
    databaseUrl.pathname += '_missing';

    await expectStartupFailure({ DATABASE_URL: databaseUrl.href }, 'DATABASE_URL');
  });

  it('fails with one line if PHOTO_DIRECTORY cannot be created', async () => {
    await expectStartupFailure({ PHOTO_DIRECTORY: path.join(__filename, 'photos') }, 'PHOTO_DIRECTORY');
  });

  it('fails with one line if PORT is in use', async () => {
    const otherServer = createServer().listen(0, '127.0.0.1');
    await once(otherServer, 'listening');
    const { port } = otherServer.address() as AddressInfo;

    await expectStartupFailure({ PORT: String(port) }, 'PORT').finally(() => otherServer.close());
  });
});

describe('cleanup', () => {
  it("deletes a killed instance's temporary file and keeps that of a running instance", async () => {
    const [killedServer, runningServer] = await Promise.all([fixture.startServer(), fixture.startServer()]);
    startPartialUpload(killedServer.url);
    const [stalePath] = await waitForFileCount(fixture.storage, 1);
    await killedServer.killProcess('SIGKILL');
    await setFileAge(stalePath, 3 * MS_PER_MINUTE);
    const activeUpload = startPartialUpload(runningServer.url);
    await waitForFileCount(fixture.storage, 2);

    await fixture.startServer();

    expect(await waitForFileCount(fixture.storage, 1)).not.toContain(stalePath);
    activeUpload.finish();
    expect(await activeUpload.response).toMatchObject({ status: 201 });
  });

  it('deletes an expired photo without an operator command', async () => {
    await postPhoto((await fixture.startServer()).url);
    await fixture.storage.queryRows("UPDATE chart_photos SET received_at = now() - interval '91 days'");

    await (await fixture.startServer()).waitForOutput(/Deleted expired data/);

    expect(await fixture.storage.listFilePaths()).toEqual([]);
  });
});

describe('SIGTERM', () => {
  it('lets an upload in progress finish, then exits with 0', async () => {
    const server = await fixture.startServer();
    const upload = startPartialUpload(server.url);
    await waitForFileCount(fixture.storage, 1);

    const exitCode = server.killProcess('SIGTERM');
    await server.waitForOutput(/Shutting down/);
    upload.finish();

    expect(await upload.response).toMatchObject({ status: 201 });
    expect(await exitCode).toBe(0);
  });
});

describe('an unavailable photo directory', () => {
  it('fails the health check and gives uploads a 5xx without a path', async () => {
    const { url } = await fixture.startServer();
    const photoDirectory = fixture.storage.environment.PHOTO_DIRECTORY;

    await rename(photoDirectory, `${photoDirectory}-moved`);
    const responses = [await sendRequest(`${url}/health`), await postPhoto(url)];
    await rename(`${photoDirectory}-moved`, photoDirectory);

    expect(responses).toEqual([
      { status: 503, body: { message: 'The photo directory is unavailable' } },
      { status: 500, body: { message: 'Internal server error' } },
    ]);
  });
});
