import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Client, type QueryResultRow } from 'pg';

export interface TemporaryStorage {
  readonly environment: { readonly DATABASE_URL: string; readonly PHOTO_DIRECTORY: string };
  queryRows<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<Row[]>;
  /** Returns the path of every file under the photo directory, temporary files included. */
  listFilePaths(): Promise<string[]>;
  /** Terminates the connections to this database only, and returns their count. */
  dropConnections(): Promise<number>;
  dispose(): Promise<void>;
}

const CLUSTER_URL_REQUIREMENT =
  'DATABASE_URL must be set to a PostgreSQL URL whose role can create databases';

async function queryRows<Row extends QueryResultRow>(
  url: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client(url);
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Returns `DATABASE_URL`, or throws if it is unset or not a URL. */
export function getClusterUrl(): string {
  const clusterUrl = process.env.DATABASE_URL;
  if (!clusterUrl || !URL.canParse(clusterUrl)) throw new Error(CLUSTER_URL_REQUIREMENT);
  return clusterUrl;
}

/** Creates an empty database, in the cluster at `clusterUrl`, and an empty photo directory. */
export async function createTemporaryStorage(clusterUrl = getClusterUrl()): Promise<TemporaryStorage> {
  const databaseName = `starwend_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = new URL(clusterUrl);
  databaseUrl.pathname = databaseName;
  await queryRows(clusterUrl, `CREATE DATABASE ${databaseName}`).catch((error) => {
    throw new Error(`${CLUSTER_URL_REQUIREMENT}: ${error.message || error.code}`);
  });
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'starwend-photos-'));

  return {
    environment: { DATABASE_URL: databaseUrl.href, PHOTO_DIRECTORY: photoDirectory },

    queryRows: (sql, values) => queryRows(databaseUrl.href, sql, values),

    async listFilePaths() {
      const entries = await readdir(photoDirectory, { recursive: true, withFileTypes: true });
      return entries
        .filter((entry) => entry.isFile())
        .map((entry) => path.join(entry.parentPath, entry.name));
    },

    async dropConnections() {
      const sql =
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = user';
      return (await queryRows(clusterUrl, sql, [databaseName])).length;
    },

    async dispose() {
      await rm(photoDirectory, { recursive: true, force: true });
      await queryRows(clusterUrl, `DROP DATABASE ${databaseName}`);
    },
  };
}
