import { getButton, getHeading } from '../support/queries';
import { renderApplication, renderDashboard, renderHome } from '../support/render-application';
import { openDeepLink } from '../support/system-events';
import { createTestDevice } from '../support/test-device';
import { pressButton } from '../support/user-actions';

/** Starts a class session while formatting its start time throws. */
async function renderFailingDashboard() {
  await renderDashboard();
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  const formatSpy = jest.spyOn(Date.prototype, 'toLocaleTimeString').mockImplementation(() => {
    throw new RangeError('Unsupported locale');
  });
  await pressButton('Start session');
  formatSpy.mockRestore();
  consoleSpy.mockRestore();
}

describe('deep links', () => {
  test('explains an unknown route', async () => {
    await renderHome();

    await openDeepLink('/unknown');

    expect(getHeading('This link doesn’t lead anywhere')).toBeOnTheScreen();
  });

  test('leads from an unknown route to Home', async () => {
    await renderHome();
    await openDeepLink('/unknown');

    await pressButton('Go to the start');

    expect(getButton('Add class')).toBeOnTheScreen();
  });

  test('leads from an unknown route to Sign-in when signed out', async () => {
    await renderApplication(createTestDevice().services);
    await openDeepLink('/unknown');

    await pressButton('Go to the start');

    expect(getButton('Sign in')).toBeOnTheScreen();
  });

  test('keeps an account route closed when signed out', async () => {
    await renderApplication(createTestDevice().services);

    await openDeepLink('/settings');

    expect(getButton('Sign in')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  test('is replaced by an explanation', async () => {
    await renderFailingDashboard();

    expect(getHeading('Something went wrong')).toBeOnTheScreen();
  });

  test('does not end the running class session', async () => {
    await renderFailingDashboard();

    await pressButton('Try again');

    expect(getButton(/session running$/)).toBeOnTheScreen();
  });
});
