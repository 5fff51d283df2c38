import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import pg from 'pg';

import { createClientConfig } from '../../database/connection';

/** `before`: PostgreSQL never receives the statement. `after`: its response is lost. */
export type CutTiming = 'before' | 'after';

/** A proxy in front of PostgreSQL whose connections a test can cut. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(createClientConfig(databaseUrl));
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const clientSockets = new Set<Socket>();
  let isAccepting = true;
  let plannedCut: { statement: string; timing: CutTiming } | undefined;

  const server = createServer((clientSocket) => {
    if (!isAccepting) return void clientSocket.destroy();
    const databaseSocket = connect({ ...target, noDelay: true });
    clientSockets.add(clientSocket.setNoDelay());
    clientSocket.on('error', () => clientSocket.destroy());
    databaseSocket.on('error', () => clientSocket.destroy());
    clientSocket.on('close', () => {
      clientSockets.delete(clientSocket);
      databaseSocket.end();
    });
    databaseSocket.on('close', () => clientSocket.end());
    databaseSocket.on('data', (chunk) => clientSocket.write(chunk));
    clientSocket.on('data', (chunk) => {
      const cut = plannedCut && chunk.includes(plannedCut.statement) ? plannedCut : undefined;
      if (cut?.timing !== 'before') databaseSocket.write(chunk);
      if (!cut) return;
      plannedCut = undefined;
      clientSocket.destroy();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  proxyUrl.searchParams.delete('host');

  function cutConnections() {
    for (const socket of clientSockets) socket.destroy();
  }

  return {
    databaseUrl: proxyUrl.href,
    cutConnections,
    setAccepting: (value: boolean) => void (isAccepting = value),
    /** Cuts the next connection that sends `statement`. */
    cutAtStatement: (statement: string, timing: CutTiming) =>
      void (plannedCut = { statement, timing }),
    close() {
      cutConnections();
      server.close();
    },
  };
}
