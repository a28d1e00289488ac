import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { Client } from 'pg';

/**
 * `refuse` closes every connection, and `discard` keeps them open but forwards nothing. The other two close a
 * connection at its COMMIT, before or after the database receives that statement.
 */
type ProxyMode = 'forward' | 'refuse' | 'discard' | 'closeBeforeCommit' | 'closeAfterCommit';

export interface DatabaseProxy {
  readonly databaseUrl: string;
  setMode(mode: ProxyMode): void;
  close(): void;
}

/** Starts a TCP proxy on loopback, so that an outage affects no other user of the cluster. */
export async function startDatabaseProxy(upstreamUrl: string): Promise<DatabaseProxy> {
  const { host, port, user = '', password, database } = new Client(upstreamUrl);
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forward';

  function forwardConnection(socket: Socket): void {
    const upstream = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    sockets.add(socket);
    upstream.on('error', () => socket.destroy()).pipe(socket);
    socket.on('error', () => upstream.destroy()).on('close', () => upstream.end().resume());
    socket.on('data', (chunk) => {
      const isCommit = chunk.includes('COMMIT');
      if (mode === 'discard') return;
      if (!isCommit || mode !== 'closeBeforeCommit') upstream.write(chunk);
      if (isCommit && mode !== 'forward') socket.destroy();
    });
  }

  function setMode(nextMode: ProxyMode): void {
    mode = nextMode;
    if (mode === 'refuse') sockets.forEach((socket) => socket.destroy());
  }

  const server = createServer((socket) => (mode === 'refuse' ? socket.destroy() : forwardConnection(socket)));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const userInfo = `${encodeURIComponent(user)}:${encodeURIComponent(password ?? '')}`;

  return {
    databaseUrl: `postgres://${userInfo}@127.0.0.1:${(server.address() as AddressInfo).port}/${database}`,
    setMode,
    close() {
      setMode('refuse');
      server.close();
    },
  };
}
