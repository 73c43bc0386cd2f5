import { hasAvailableSlot, listMissingTargets, type SlotState } from './slot-selection';

// A freed slot is usually taken again within this time, and the limit banner should not flicker.
const FREE_SLOT_GRACE_PERIOD_MS = 3000;

/** The targets that a connection limit leaves out. */
export interface OverLimit {
  watchIds: string[];
  slotFreedAtMs: number | null;
}

export const NO_OVER_LIMIT: OverLimit = { watchIds: [], slotFreedAtMs: null };

export function updateOverLimit(previous: OverLimit, state: SlotState): OverLimit {
  // At the device's limit a pending attempt is expected to fail, so its watch stays in the list.
  const slots = state.slots.filter((slot) => slot.hardwareId !== null || !state.isAtDeviceLimit);
  const missingWatchIds = listMissingTargets({ ...state, slots }).map(({ id }) => id);
  if (state.isAtDeviceLimit || !hasAvailableSlot(state)) {
    return { watchIds: missingWatchIds, slotFreedAtMs: null };
  }
  const slotFreedAtMs = previous.slotFreedAtMs ?? state.nowMs;
  if (state.nowMs - slotFreedAtMs >= FREE_SLOT_GRACE_PERIOD_MS) return NO_OVER_LIMIT;
  return {
    watchIds: missingWatchIds.filter((id) => previous.watchIds.includes(id)),
    slotFreedAtMs,
  };
}
