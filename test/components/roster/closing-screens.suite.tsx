import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { createSignedInDevice, renderApplication } from '../support/render-application';
import { ROOM_4 } from '../support/seed-account';
import { openDeepLink } from '../support/system-events';
import { pressButton } from '../support/user-actions';

/** Opens the route that `getPath` returns. `onCommit` is a mock that React calls at each commit. */
async function renderProfiledRoute(getPath: (ids: Record<string, string>) => string) {
  const { services, ids } = await createSignedInDevice({ ...ROOM_4, watches: [null] });
  const onCommit = jest.fn();
  await renderApplication(services, {
    wrapper: ({ children }) => (
      <Profiler id="application" onRender={onCommit}>
        {children}
      </Profiler>
    ),
  });
  await openDeepLink(getPath(ids));
  return onCommit;
}

// A native stack shows a screen's last commit for the whole closing animation.
describe('a screen that closes itself', () => {
  test.each([
    ['Delete class', (ids) => `/classes/${ids['Room 4']}/edit`],
    ['Delete student', (ids) => `/students/${ids.AB}`],
    ['Forget watch', (ids) => `/watches/${ids['Watch 1']}`],
    ['Hand out 1 watch', (ids) => `/classes/${ids['Room 4']}/assign-watches`],
  ])('never commits its empty state after "%s"', async (buttonName, getPath) => {
    const onCommit = await renderProfiledRoute(getPath);
    const emptyStateCounts = new Set();
    onCommit.mockImplementation(() =>
      emptyStateCounts.add(screen.queryAllByText(/was removed$|^Nothing to hand out$/).length),
    );

    await pressButton(buttonName);

    expect(emptyStateCounts).toEqual(new Set([0]));
  });
});
