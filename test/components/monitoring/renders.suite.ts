import { countRenders } from '../../support/render-recorder';
import { sendPackets } from '../support/device-events';
import { renderConnectedDashboard } from '../support/render-application';
import { advanceTime, pressButton } from '../support/user-actions';

describe('one packet', () => {
  test.each([
    ['only its card when the state is unchanged', 'low', ['card AB']],
    ['only its card plus the counts when the state changes', 'high', ['counts', 'card AB']],
  ])('renders %s', async (_title, state, expectedRegions) => {
    const device = await renderConnectedDashboard();
    await pressButton('Start session');
    await sendPackets(device, { 'Watch 1': 'low', 'Watch 2': 'low' });
    await advanceTime(2000);

    const renderCounts = await countRenders(() => sendPackets(device, { 'Watch 1': state }));

    expect(Object.keys(renderCounts)).toEqual(expectedRegions);
  });

  test('renders nothing when it changes nothing visible', async () => {
    const device = await renderConnectedDashboard();
    await sendPackets(device, { 'Watch 1': 'calm' });
    await advanceTime(2000);

    const renderCounts = await countRenders(() => sendPackets(device, { 'Watch 1': 'calm' }));

    expect(renderCounts).toEqual({});
  });
});
