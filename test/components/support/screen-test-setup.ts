import { setWindow } from './system-events';

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(2026, 8, 1, 9, 0) });
  setWindow({});
});

afterEach(() => {
  jest.clearAllTimers();
});
