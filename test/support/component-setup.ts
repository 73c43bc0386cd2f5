import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// The real hook reads the system setting once, at import.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(() => false),
}));
// The real function reads the URL scheme from a manifest that only a native build has.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `classglance://${path}`,
}));

// React captures a stack for every element in development. Jest's limit of 100 makes that slow.
Error.stackTraceLimit = 10;

const consoleMessages: string[] = [];

// Recorded rather than thrown, because React and the app would catch an error thrown from here.
console.error = console.warn = (...values) => void consoleMessages.push(format(...values));

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
