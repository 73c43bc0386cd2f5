import { MIN_PASSWORD_LENGTH } from '@classroom/domain/limits';
import escapeHtml from 'escape-html';

import { renderPage } from './render-page';

const ERROR_ICON = `<svg viewBox="0 0 24 24" aria-hidden="true" fill="none" stroke="currentColor"
  stroke-width="2" stroke-linecap="round"><circle cx="12" cy="12" r="10"/><path d="M12 7v6m0 4v0"/></svg>`;

interface PasswordField {
  name: string;
  label: string;
  hint?: string;
  error: string | undefined;
}

interface FormPageFields {
  email: string;
  token: string;
  fieldErrors?: { password?: string[]; confirmation?: string[] };
}

function renderPasswordField({ name, label, hint = '', error }: PasswordField): string {
  const description = error
    ? `<p id="${name}-description" class="error" role="alert">${ERROR_ICON}${escapeHtml(error)}</p>`
    : `<p id="${name}-description" class="hint">${hint}</p>`;
  return `<label for="${name}">${label}</label>
    <input id="${name}" name="${name}" type="password" autocomplete="new-password" required
      aria-invalid="${String(error !== undefined)}" aria-describedby="${name}-description">
    ${description}`;
}

export function renderFormPage({ email, token, fieldErrors }: FormPageFields): string {
  const passwordField = renderPasswordField({
    name: 'password',
    label: 'New password',
    hint: `At least ${MIN_PASSWORD_LENGTH} characters`,
    error: fieldErrors?.password?.[0],
  });
  const confirmationField = renderPasswordField({
    name: 'confirmation',
    label: 'Type it again',
    error: fieldErrors?.confirmation?.[0],
  });

  // The hidden username field tells password managers which entry to update.
  return renderPage(
    'Choose a new password',
    `<p class="subtitle">for <b>${escapeHtml(email)}</b></p>
    <form method="post" action="reset-password">
      <input type="hidden" name="token" value="${escapeHtml(token)}">
      <input hidden autocomplete="username" value="${escapeHtml(email)}">
      ${passwordField}
      ${confirmationField}
      <button>Save password</button>
    </form>`,
  );
}
