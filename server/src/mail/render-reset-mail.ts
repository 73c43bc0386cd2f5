import escapeHtml from 'escape-html';

import { RESET_TOKEN_LIFETIME_MINUTES } from '../auth/password-reset';
import { DARK_COLORS, FONT_FAMILY, LIGHT_COLORS, LOGO_TILES, PRODUCT_NAME } from '../branding';
import type { Mail } from './mailer';

const LIFETIME_NOTICE = `The link works once, for ${RESET_TOKEN_LIFETIME_MINUTES} minutes.`;
const UNREQUESTED_NOTICE = 'Didn’t ask for this? Ignore this email. Your password stays the same.';

// Some mail clients remove style sheets and SVG, so the light styles are inline and the logo is
// made of plain boxes.
const STYLES = {
  body: `margin:0;background:${LIGHT_COLORS.background}`,
  page: `padding:32px 16px;background:${LIGHT_COLORS.background};color:${LIGHT_COLORS.text};font:17px/1.45 ${FONT_FAMILY};text-align:center`,
  tile: 'display:inline-block;width:28px;height:28px;margin:0 2px;border-radius:9px',
  productName: 'margin:4px 0 24px;font-weight:600',
  card: `max-width:432px;margin:0 auto;padding:32px 24px;border-radius:20px;background:${LIGHT_COLORS.surface};overflow-wrap:anywhere`,
  heading: 'margin:0 0 12px;font-size:28px;line-height:1.15',
  button: `display:block;margin:24px 0 12px;padding:14px 16px;border-radius:16px;background:${LIGHT_COLORS.accent};color:${LIGHT_COLORS.onAccent};font-weight:600;text-decoration:none`,
  note: `max-width:432px;margin:16px auto 0;padding:0 8px;color:${LIGHT_COLORS.mutedText};font-size:14px`,
  link: 'color:inherit;word-break:break-all',
};

const DARK_STYLE_SHEET = `@media (prefers-color-scheme: dark) {
  body, .page { background: ${DARK_COLORS.background} !important; color: ${DARK_COLORS.text} !important; }
  .card { background: ${DARK_COLORS.surface} !important; }
  .button { background: ${DARK_COLORS.accent} !important; color: ${DARK_COLORS.onAccent} !important; }
  .note { color: ${DARK_COLORS.mutedText} !important; }
}`;

interface ResetMailFields {
  email: string;
  resetUrl: string;
}

function renderHtmlBody({ email, resetUrl }: ResetMailFields): string {
  const escapedUrl = escapeHtml(resetUrl);
  const tiles = Object.values(LOGO_TILES).map(
    ({ fill }) => `<span style="${STYLES.tile};background:${fill}"></span>`,
  );
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>Reset your password</title>
    <style>${DARK_STYLE_SHEET}</style>
  </head>
  <body style="${STYLES.body}">
    <div class="page" role="main" style="${STYLES.page}">
      <div>${tiles.join('')}</div>
      <p style="${STYLES.productName}">${PRODUCT_NAME}</p>
      <div class="card" style="${STYLES.card}">
        <h1 style="${STYLES.heading}">Reset your password</h1>
        <div>You asked for a new password for <b>${escapeHtml(email)}</b>.</div>
        <a class="button" style="${STYLES.button}" href="${escapedUrl}">Choose a new password</a>
        <p class="note" style="${STYLES.note};padding:0">${LIFETIME_NOTICE}</p>
      </div>
      <p class="note" style="${STYLES.note}">${UNREQUESTED_NOTICE}</p>
      <p class="note" style="${STYLES.note}">
        If the button doesn’t work, open this link:<br>
        <a style="${STYLES.link}" href="${escapedUrl}">${escapedUrl}</a>
      </p>
    </div>
  </body>
</html>`;
}

export function renderResetMail(fields: ResetMailFields): Mail {
  const paragraphs = [
    `You asked for a new password for ${fields.email}. Choose it here:`,
    fields.resetUrl,
    LIFETIME_NOTICE,
    UNREQUESTED_NOTICE,
  ];
  return {
    to: fields.email,
    subject: `Reset your ${PRODUCT_NAME} password`,
    text: paragraphs.join('\n\n'),
    html: renderHtmlBody(fields),
  };
}
