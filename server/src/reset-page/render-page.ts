import escapeHtml from 'escape-html';

import { LOGO_TILES, PRODUCT_NAME } from '../branding';

function renderLogoTile({ fill, stroke, path }: typeof LOGO_TILES.calm, transform: string): string {
  return `<g transform="${transform}">
    <rect x="-40" y="-40" width="80" height="80" rx="22" fill="${fill}" stroke-width="4"/>
    <path d="${path}" transform="scale(1.35) translate(-16 -12)" fill="none" stroke="${stroke}"
      stroke-width="2.6" stroke-linecap="round" stroke-linejoin="round"/>
  </g>`;
}

/**
 * Returns a document with the logo, the heading `title` and `contentHtml`. Its URLs are relative,
 * since `PUBLIC_URL` can have a path.
 */
export function renderPage(title: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>${escapeHtml(title)} · ${PRODUCT_NAME}</title>
    <link rel="stylesheet" href="assets/page.css">
  </head>
  <body>
    <main>
      <svg class="logo" viewBox="0 0 224 96" role="img" aria-label="${PRODUCT_NAME}">
        ${renderLogoTile(LOGO_TILES.calm, 'translate(44 50) rotate(-9)')}
        ${renderLogoTile(LOGO_TILES.low, 'translate(112 42)')}
        ${renderLogoTile(LOGO_TILES.high, 'translate(180 50) rotate(9)')}
      </svg>
      <h1>${escapeHtml(title)}</h1>
      ${contentHtml}
    </main>
  </body>
</html>`;
}
