/** Indexed by the state byte of an activity packet. */
export const ACTIVITY_STATES = ['calm', 'low', 'high'] as const;

export type ActivityState = (typeof ACTIVITY_STATES)[number];
