import { readFile } from 'node:fs/promises';

import type { FastifyPluginAsync } from 'fastify';

import { FAVICON_SVG } from './logo';
import { STYLE_SHEET } from './style-sheet';

const FONT_PATH =
  require.resolve('@fontsource-variable/figtree/files/figtree-latin-wght-normal.woff2');

/** Serves the reset page's style sheet, font and icon, so that the page contacts no third party. */
export const staticAssetRoutes: FastifyPluginAsync = async (app) => {
  const font = await readFile(FONT_PATH);
  const assets = [
    { url: '/assets/page.css', contentType: 'text/css; charset=utf-8', content: STYLE_SHEET },
    { url: '/assets/figtree.woff2', contentType: 'font/woff2', content: font },
    { url: '/assets/icon.svg', contentType: 'image/svg+xml', content: FAVICON_SVG },
  ];

  for (const { url, contentType, content } of assets) {
    app.get(url, { schema: { hide: true } }, (_request, reply) =>
      reply.type(contentType).header('Cache-Control', 'public, max-age=3600').send(content),
    );
  }
};
