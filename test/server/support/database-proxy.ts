import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import getPort from 'get-port';
import { Client } from 'pg';

/** Starts a TCP proxy to a database. To its clients, `stop` and `start` look like a restart. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new Client({ connectionString: databaseUrl });
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const clientSockets = new Set<Socket>();
  const proxy = createServer((socket) => {
    clientSockets.add(socket);
    pipeline(socket, connect(target), socket, () => clientSockets.delete(socket));
  });

  const proxyPort = await getPort({ host: '127.0.0.1' });
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.searchParams.set('host', '127.0.0.1');
  proxyUrl.searchParams.set('port', String(proxyPort));

  async function startListening() {
    await once(proxy.listen(proxyPort, '127.0.0.1'), 'listening');
  }

  await startListening();
  return {
    databaseUrl: proxyUrl.href,
    start: startListening,
    async stop() {
      clientSockets.forEach((socket) => socket.destroy());
      await once(proxy.close(), 'close');
    },
  };
}
