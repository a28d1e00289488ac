import path from 'node:path';

import { runner } from 'node-pg-migrate';

import { rethrowWithContext } from '@server/errors';

import { CONNECTION_TIMEOUT_MS } from './database';

const MIGRATION_DIRECTORY = path.join(__dirname, '..', '..', 'migrations');

/** The runner logs every statement, and logs each error before it throws that error. */
const SILENT_LOGGER = { info() {}, warn() {}, error() {} };

/** Returns the names of the migrations that it applied. Concurrent instances wait on an advisory lock. */
export async function applyMigrations(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    dir: MIGRATION_DIRECTORY,
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    logger: SILENT_LOGGER,
  }).catch(rethrowWithContext('Cannot migrate the database at DATABASE_URL'));
  return migrations.map(({ name }) => name);
}
