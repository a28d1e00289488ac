import { rm } from 'node:fs/promises';

import { type ServerProcess, startServerProcess } from '@scripts/server/serverProcess';
import {
  createTemporaryStorage,
  getClusterUrl,
  type TemporaryStorage,
} from '@scripts/server/temporaryStorage';

interface StorageFixture {
  readonly storage: TemporaryStorage;
  /** Starts an instance that uses `storage`. */
  startServer(environment?: Record<string, string>): Promise<ServerProcess>;
}

/**
 * Gives the test file its own database and photo directory, which are emptied after each test.
 * `registerServerTeardown` sets when the started servers are killed.
 */
export function setUpStorage(registerServerTeardown: jest.Lifecycle = afterEach): StorageFixture {
  const clusterUrl = getClusterUrl();
  const servers: ServerProcess[] = [];
  let storage: TemporaryStorage;

  beforeAll(async () => {
    storage = await createTemporaryStorage(clusterUrl);
  });
  registerServerTeardown(() => Promise.all(servers.splice(0).map((server) => server.killProcess('SIGKILL'))));
  afterEach(() => emptyStorage(storage));
  afterAll(() => storage.dispose());

  return {
    get storage() {
      return storage;
    },
    async startServer(environment) {
      const server = await startServerProcess({ ...storage.environment, ...environment });
      servers.push(server);
      return server;
    },
  };
}

async function emptyStorage(storage: TemporaryStorage): Promise<void> {
  const tables = await storage.queryRows<{ tablename: string }>(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'",
  );
  for (const { tablename } of tables) await storage.queryRows(`DELETE FROM ${tablename}`);
  for (const filePath of await storage.listFilePaths()) await rm(filePath);
}

/** Like `setUpStorage`, with one default server for the whole test file. */
export function setUpSharedServer(): StorageFixture & { readonly url: string } {
  const fixture = Object.assign(setUpStorage(afterAll), { url: '' });
  beforeAll(async () => {
    fixture.url = (await fixture.startServer()).url;
  });
  return fixture;
}
