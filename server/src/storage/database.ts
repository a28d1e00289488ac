import { Pool, type PoolClient, type QueryResult, type QueryResultRow } from 'pg';

import { MS_PER_SECOND } from '@/core/time/intervals';
import { HttpError } from '@server/errors';

export const CONNECTION_TIMEOUT_MS = 5 * MS_PER_SECOND;

/** The timeout releases the row locks of an instance that lost its network inside a transaction. */
const BEGIN_TRANSACTION = `
  BEGIN;
  SET LOCAL synchronous_commit = on;
  SET LOCAL idle_in_transaction_session_timeout = '30s'`;

type RunQuery = <Row extends QueryResultRow>(sql: string, values?: unknown[]) => Promise<QueryResult<Row>>;

/** A failed connection or query rejects with a 503 error whose `cause` is the driver's error. */
export interface Database {
  runQuery: RunQuery;
  /** Commits if `operation` resolves and rolls back if it rejects. */
  runTransaction<Result>(operation: (runQuery: RunQuery) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

interface DatabaseOptions {
  readonly queryTimeoutMs: number;
  /** Called when a connection drops. The pool opens another for the next query. */
  readonly onConnectionError: (error: Error) => void;
}

function throwUnavailableError(cause: unknown): never {
  throw new HttpError(503, 'The database is unavailable', { cause });
}

function bindRunQuery(client: Pool | PoolClient): RunQuery {
  return (sql, values) => client.query(sql, values).catch(throwUnavailableError);
}

/** Connects on demand. */
export function createDatabase(
  databaseUrl: string,
  { queryTimeoutMs, onConnectionError }: DatabaseOptions,
): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    keepAlive: true,
  });
  // An error event without a listener ends the process, and the pool listens only to idle clients.
  pool.on('error', onConnectionError);
  pool.on('acquire', (client) => client.on('error', onConnectionError));
  pool.on('release', (_error, client) => client.off('error', onConnectionError));

  return {
    runQuery: bindRunQuery(pool),

    async runTransaction(operation) {
      const client = await pool.connect().catch(throwUnavailableError);
      const runQuery = bindRunQuery(client);
      try {
        await runQuery(BEGIN_TRANSACTION);
        const result = await operation(runQuery);
        await runQuery('COMMIT');
        client.release();
        return result;
      } catch (error) {
        // Destroying the connection rolls back, and unlike ROLLBACK cannot block on an unresponsive database.
        client.release(true);
        throw error;
      }
    },

    close: () => pool.end(),
  };
}
