import { findStudentByWatchId } from '@classroom/domain/snapshot-queries';
import { screen } from '@testing-library/react-native';

import {
  editOnOtherDevice,
  readBackendSnapshot,
  sendPackets,
  setDeviceStatus,
  triggerSync,
} from '../support/device-events';
import { getButton, getHeading, getStudent, queryButton } from '../support/queries';
import {
  CONNECTION_DELAY_MS,
  openDashboard,
  renderClassMenuItem,
  renderDashboard,
  renderHome,
} from '../support/render-application';
import { navigateBack } from '../support/system-events';
import { advanceTime, pressButton, pressControl } from '../support/user-actions';

const TWO_CLASSES = { 'Room 4': ['AB', 'CD'], Art: ['EF', 'GH'] };

async function renderBulkAssignment(watches = ['EF', 'GH']) {
  const device = await renderDashboard({ classes: TWO_CLASSES, watches });
  await pressButton('Hand out watches');
  return device;
}

async function renderBulkAssignmentDuringSession() {
  const device = await renderHome({ classes: TWO_CLASSES, watches: ['EF', 'GH'] });
  await openDashboard('Art');
  await pressButton('Start session');
  await navigateBack();
  await openDashboard('Room 4');
  await pressButton('Hand out watches');
  return device;
}

async function readStudentsByWatchLabel(device) {
  const snapshot = await readBackendSnapshot(device);
  return Object.fromEntries(
    snapshot.watches.map(({ id, label }) => [
      label,
      findStudentByWatchId(snapshot, id)?.displayName,
    ]),
  );
}

describe('bulk assignment', () => {
  test('names each move', async () => {
    await renderBulkAssignment();

    expect(screen.getByRole('checkbox', { name: 'CD' })).toHaveTextContent(
      /From GH, Art.*Watch 2.*A00002/,
    );
  });

  test('moves the watches in number order', async () => {
    const device = await renderBulkAssignment();

    await pressButton('Hand out 2 watches');

    expect(await readStudentsByWatchLabel(device)).toEqual({ 'Watch 1': 'AB', 'Watch 2': 'CD' });
  });

  test('renumbers no one when a student is left out', async () => {
    const device = await renderBulkAssignment();

    await pressControl('checkbox', 'AB');
    await pressButton('Hand out 1 watch');

    expect(await readStudentsByWatchLabel(device)).toEqual({ 'Watch 1': 'EF', 'Watch 2': 'CD' });
  });

  test('queues one mutation while offline', async () => {
    const device = await renderBulkAssignment();
    await setDeviceStatus(device, { isOnline: false });

    await pressButton('Hand out 2 watches');
    await navigateBack();
    await pressButton('Settings');

    expect(screen.getByText('1 change waiting to sync')).toBeOnTheScreen();
  });

  test('makes the cards live while offline', async () => {
    const device = await renderBulkAssignment();
    await setDeviceStatus(device, { isOnline: false });

    await pressButton('Hand out 2 watches');
    await advanceTime(CONNECTION_DELAY_MS);
    await sendPackets(device, { 'Watch 2': 'low' });

    expect(getStudent('CD')).toHaveTextContent(/Low fidgeting/);
  });

  test('reports a watch that another device has deleted', async () => {
    const device = await renderBulkAssignment();
    await editOnOtherDevice(device, ({ deleteWatch }) => deleteWatch(device.ids['Watch 2']));

    await pressButton('Hand out 2 watches');

    expect(device.listToasts().at(-1)).toEqual({
      kind: 'error',
      message: 'Couldn’t set a watch for CD. It is no longer paired.',
    });
  });

  test('names the students for whom no watch remains', async () => {
    await renderBulkAssignment([null]);

    expect(screen.getByText('No watch left for CD.')).toBeOnTheScreen();
  });

  test('cannot be confirmed with every student left out', async () => {
    await renderBulkAssignment([null]);

    await pressControl('checkbox', 'AB');
    await pressControl('checkbox', 'CD');

    expect(getButton(/^Hand out/)).toBeDisabled();
  });

  test("gives an absent student's watch to a student who had none", async () => {
    await renderBulkAssignment([null]);
    await pressControl('checkbox', 'AB');

    await pressButton('Hand out 1 watch');
    await advanceTime(CONNECTION_DELAY_MS);

    expect(getStudent('CD')).toHaveAccessibleName('CD, waiting for data, connected');
  });

  test('renumbers no one when a sync deletes a student', async () => {
    const device = await renderBulkAssignment();
    await editOnOtherDevice(device, ({ deleteStudent }) => deleteStudent(device.ids.AB));

    await triggerSync(device);

    expect(screen.getByRole('checkbox')).toHaveTextContent(/^CD.*Watch 2/);
  });

  test('says when no watch is available', async () => {
    const device = await renderBulkAssignment([null]);
    await editOnOtherDevice(device, ({ deleteWatch }) => deleteWatch(device.ids['Watch 1']));

    await triggerSync(device);

    expect(getHeading('Nothing to hand out')).toBeOnTheScreen();
  });

  test('is offered on the roster', async () => {
    await renderClassMenuItem('Roster', { classes: TWO_CLASSES, watches: [null] });

    expect(getButton('Hand out watches')).toBeOnTheScreen();
  });

  test('is not offered when every student has a watch', async () => {
    await renderDashboard({ classes: TWO_CLASSES, watches: ['AB', 'CD', null] });

    expect(queryButton('Hand out watches')).toBeNull();
  });
});

describe('bulk assignment from a class with a running session', () => {
  test('ends that session after confirmation', async () => {
    await renderBulkAssignmentDuringSession();

    await pressButton('Hand out 2 watches');
    await navigateBack();

    expect(getButton(/^Art,/)).toHaveAccessibleName('Art, 2 students, 0 connected');
  });

  test('moves nothing when ending that session is declined', async () => {
    const device = await renderBulkAssignmentDuringSession();
    device.services.requestConfirmation.mockResolvedValue(false);

    await pressButton('Hand out 2 watches');

    expect(await readStudentsByWatchLabel(device)).toEqual({ 'Watch 1': 'EF', 'Watch 2': 'GH' });
  });
});
