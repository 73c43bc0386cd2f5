import escapeHtml from 'escape-html';

import { PRODUCT_NAME } from '../branding';
import { LOGO_SVG } from './logo';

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
    <link rel="icon" href="assets/icon.svg">
    <link rel="stylesheet" href="assets/page.css">
  </head>
  <body>
    <main>
      ${LOGO_SVG}
      <h1>${escapeHtml(title)}</h1>
      ${contentHtml}
    </main>
  </body>
</html>`;
}
