import type { AppDriver } from './app-driver';

/** Takes a blank page to one state, and rejects if the state does not appear. */
export type ReachState = (app: AppDriver) => Promise<unknown>;

/** The states of one screen, by the name that their files get. */
export type ScreenStates = Record<string, ReachState>;
