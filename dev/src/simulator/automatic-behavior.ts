import type { ActivityState } from '@classroom/domain/activity-state';

/**
 * Returns the state one notification interval later, for a `randomValue` in [0, 1). A student is
 * calm about three quarters of the time, and passes through low on the way to and from high.
 */
export function getNextActivityState(state: ActivityState, randomValue: number): ActivityState {
  switch (state) {
    case 'calm':
      return randomValue < 0.025 ? 'low' : 'calm';
    case 'low':
      if (randomValue < 0.04) return 'high';
      return randomValue < 0.16 ? 'calm' : 'low';
    case 'high':
      return randomValue < 0.08 ? 'low' : 'high';
  }
}
