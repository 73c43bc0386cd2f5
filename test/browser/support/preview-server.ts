import { once } from 'node:events';
import { createServer, type IncomingMessage, request, type ServerResponse } from 'node:http';

import getPort from 'get-port';
import sirv from 'sirv';

import { startTestServer } from '../../support/test-server';
import { API_PATH } from './export-preview';

const HOST = '127.0.0.1';

export type PreviewServer = Awaited<ReturnType<typeof startPreviewServer>>;

function proxyRequest(incoming: IncomingMessage, outgoing: ServerResponse, targetUrl: string) {
  const { method, headers } = incoming;
  const upstream = request(targetUrl, { method, headers }, (response) =>
    response.pipe(outgoing.writeHead(response.statusCode ?? 502, response.headers)),
  );
  incoming.pipe(upstream).on('error', () => outgoing.destroy());
}

/** Serves the export in `previewDirectory`, with the real server on a new database behind it. */
export async function startPreviewServer(previewDirectory: string) {
  const apiServer = await startTestServer();
  const serveFile = sirv(previewDirectory, { single: true, dotfiles: true });
  const httpServer = createServer((incoming, outgoing) => {
    if (incoming.url?.startsWith(`${API_PATH}/`)) {
      proxyRequest(incoming, outgoing, apiServer.url + incoming.url.slice(API_PATH.length));
    } else {
      serveFile(incoming, outgoing);
    }
  });
  const port = await getPort({ host: HOST });
  await once(httpServer.listen(port, HOST), 'listening');

  return {
    url: `http://${HOST}:${port}`,
    apiServer,
    async stop() {
      httpServer.close().closeAllConnections();
      await apiServer.stop();
    },
  };
}
