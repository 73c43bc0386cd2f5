import escapeHtml from 'escape-html';

import { RESET_TOKEN_LIFETIME_MINUTES } from '../auth/password-reset';
import { renderPage } from './render-page';

function renderResultPage(title: string, subtitle: string, stepsHtml: string[]): string {
  const listItems = stepsHtml.map((stepHtml) => `<li><span>${stepHtml}</span></li>`);
  return renderPage(
    title,
    `<p class="subtitle">${escapeHtml(subtitle)}</p><ol>${listItems.join('')}</ol>`,
  );
}

export function renderSuccessPage(): string {
  return renderResultPage(
    'Password changed',
    'To keep your classes private, you’re now signed out on every device.',
    ['Go back to the app.', '<b>Sign in</b> with your new password.'],
  );
}

export function renderExpiredLinkPage(): string {
  return renderResultPage(
    'This link has expired',
    `A link works once, for ${RESET_TOKEN_LIFETIME_MINUTES} minutes. Here’s how to get a new one.`,
    ['Go back to the app.', 'Tap <b>Forgot password</b>.', 'Open the link in the new email.'],
  );
}

export function renderErrorPage(message: string): string {
  return renderResultPage('That didn’t work', message, [
    'Wait a minute.',
    'Open the link in your email again.',
  ]);
}
