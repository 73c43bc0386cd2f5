import { setUpClassMonitor } from '../../../test/support/set-up-class-monitor';

const ROOM_4_SCREEN = { classId: 'room4', isDashboard: false };
const ROOM_5_SCREEN = { classId: 'room5', isDashboard: false };

test('reports the owned watches before any screen opens', () => {
  const { getTargets } = setUpClassMonitor();

  expect(getTargets().ownedWatches).toHaveLength(4);
});

describe('the targets', () => {
  test('are empty before any class is opened', () => {
    const { getTargets } = setUpClassMonitor();

    expect(getTargets().targetWatchIds).toEqual([]);
  });

  test('are the watches of the open class in roster order', () => {
    const { classMonitor, getTargets } = setUpClassMonitor();

    classMonitor.registerScreen(ROOM_4_SCREEN);

    expect(getTargets().targetWatchIds).toEqual(['watch1', 'watch2']);
  });

  test('remain after the last screen closes', () => {
    const { classMonitor, getTargets } = setUpClassMonitor();
    const unregisterScreen = classMonitor.registerScreen(ROOM_4_SCREEN);

    unregisterScreen();

    expect(getTargets().targetWatchIds).toEqual(['watch1', 'watch2']);
  });

  test('switch to the class opened last', () => {
    const { classMonitor, getTargets } = setUpClassMonitor();
    classMonitor.registerScreen(ROOM_4_SCREEN);

    classMonitor.registerScreen(ROOM_5_SCREEN);

    expect(getTargets().targetWatchIds).toEqual(['watch3']);
  });

  test('return to a class whose screen is still open', () => {
    const { classMonitor, getTargets } = setUpClassMonitor();
    classMonitor.registerScreen(ROOM_4_SCREEN);
    const unregisterScreen = classMonitor.registerScreen(ROOM_5_SCREEN);

    unregisterScreen();

    expect(getTargets().targetWatchIds).toEqual(['watch1', 'watch2']);
  });

  test('start with the class whose class session is running', () => {
    const { classMonitor, getTargets } = setUpClassMonitor();
    classMonitor.startClassSession('room5');

    classMonitor.registerScreen(ROOM_4_SCREEN);

    expect(getTargets().targetWatchIds).toEqual(['watch3', 'watch1', 'watch2']);
  });

  test('list a watch once when the running class is also open', () => {
    const { classMonitor, getTargets } = setUpClassMonitor();
    classMonitor.registerScreen(ROOM_4_SCREEN);

    classMonitor.startClassSession('room4');

    expect(getTargets().targetWatchIds).toEqual(['watch1', 'watch2']);
  });

  test('lose a class whose class session has ended', () => {
    const { classMonitor, getTargets } = setUpClassMonitor();
    classMonitor.startClassSession('room5');
    classMonitor.registerScreen(ROOM_4_SCREEN);

    classMonitor.endClassSession();

    expect(getTargets().targetWatchIds).toEqual(['watch1', 'watch2']);
  });

  test('follow a reassignment', () => {
    const { classMonitor, roster, getTargets } = setUpClassMonitor();
    classMonitor.registerScreen(ROOM_4_SCREEN);

    roster.setWatchIds({ ab: 'watch4' });

    expect(getTargets().targetWatchIds).toEqual(['watch4', 'watch2']);
  });

  test('are not set by a screen that unregisters after dispose', () => {
    const { classMonitor, watchMonitor } = setUpClassMonitor();
    const unregisterScreen = classMonitor.registerScreen(ROOM_4_SCREEN);
    classMonitor.dispose();
    watchMonitor.setTargets.mockClear();

    unregisterScreen();

    expect(watchMonitor.setTargets).not.toHaveBeenCalled();
  });
});

describe('connecting', () => {
  test('is disabled after the last screen closes', () => {
    const { classMonitor, getTargets } = setUpClassMonitor();
    const unregisterScreen = classMonitor.registerScreen(ROOM_4_SCREEN);

    unregisterScreen();

    expect(getTargets().isConnectingEnabled).toBe(false);
  });

  test('stays enabled while one of two screens remains open', () => {
    const { classMonitor, getTargets } = setUpClassMonitor();
    classMonitor.registerScreen(ROOM_4_SCREEN);
    const unregisterScreen = classMonitor.registerScreen(ROOM_4_SCREEN);

    unregisterScreen();

    expect(getTargets().isConnectingEnabled).toBe(true);
  });

  test('is enabled while a class session runs without a screen', () => {
    const { classMonitor, getTargets } = setUpClassMonitor();

    classMonitor.startClassSession('room4');

    expect(getTargets().isConnectingEnabled).toBe(true);
  });
});
