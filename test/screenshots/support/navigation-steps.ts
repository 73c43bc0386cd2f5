import { type AccountContent, SAMPLE_ACCOUNT } from './accounts';
import type { AppDriver } from './app-driver';
import { CREDENTIALS, seedAccount, type SeededAccount } from './seed-account';

/** Long enough for eight watches to connect and send their first packet. */
const CONNECTION_DURATION_MS = 8000;

/** Opens Sign-in. The sample watches are in range, and keep their initial activity states. */
export async function launchApp(app: AppDriver, pathname = '/'): Promise<void> {
  await app.page.goto(pathname);
  await app.page.evaluate(() => {
    preview.hidePanel();
    for (const { id } of preview.simulator.store.getState().watches) {
      preview.simulator.updateWatch(id, { isAutomatic: false });
    }
  });
}

export async function submitCredentials(
  app: AppDriver,
  submitLabel: string,
  changes: Partial<typeof CREDENTIALS> = {},
): Promise<void> {
  const { email, password } = { ...CREDENTIALS, ...changes };
  await app.fillField('Email', email);
  await app.fillField('Password', password);
  await app.tapControl(submitLabel);
}

export async function openHome(app: AppDriver, content = SAMPLE_ACCOUNT): Promise<SeededAccount> {
  const [account] = await Promise.all([seedAccount(app.apiServer, content), launchApp(app)]);
  await submitCredentials(app, 'Sign in');
  await app.getControl('Add class').waitFor();
  return account;
}

/** Taps the class tile, student card or list row whose label is "`name`, details". */
export function tapItem(app: AppDriver, name: string): Promise<void> {
  return app.tapControl(new RegExp(`^${name}, `));
}

/** From Home to the dashboard of `className`, with its watches connected. */
export async function openClass(app: AppDriver, className = 'Room 4'): Promise<void> {
  await tapItem(app, className);
  await app.getControl('Dashboard options').waitFor();
  await app.advanceClock(CONNECTION_DURATION_MS);
}

/** Opens the dashboard of the first class in `content`. */
export async function openDashboard(app: AppDriver, content?: AccountContent) {
  const account = await openHome(app, content);
  await openClass(app, content?.classes[0]?.name);
  return account;
}

/** Opens the roster of the first class in `content`. */
export async function openRoster(app: AppDriver, content?: AccountContent) {
  const account = await openDashboard(app, content);
  await app.tapControl('Roster');
  await app.getControl('Add student').waitFor();
  return account;
}
