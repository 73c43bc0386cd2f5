import type { Watch } from '@classroom/domain/snapshot';

import type { Slot } from './connection-pool';
import { matchesWatch, type ScannedDevice } from './device-registry';
import { MAX_CONNECTIONS } from './limits';

// Android serializes connection attempts, so one absent watch would block the others until its
// timeout. Only a watch with a recent advertisement gets an attempt.
const MAX_ADVERTISEMENT_AGE_MS = 2000;
// The native stack needs time to release a device id after a disconnection.
const RECONNECT_DELAY_MS = 1000;
const RETRY_INTERVAL_MS = 10_000;

/** A connection that the user asked for: a tap in pairing, or Reconnect. */
export type ConnectionRequest =
  { type: 'identify'; deviceId: string } | { type: 'reconnect'; watch: Watch };

export interface SlotState {
  /** In order of priority. */
  targets: Watch[];
  /** The targets that may take the slot of any other target. */
  priorityWatchIds: string[];
  slots: Slot[];
  devices: ScannedDevice[];
  /** The user's request, while it has no slot. */
  waitingRequest: ConnectionRequest | null;
  isConnectingEnabled: boolean;
  isAtDeviceLimit: boolean;
  nowMs: number;
}

interface Candidate {
  device: ScannedDevice;
  watchId: string | null;
}

type SlotAction =
  | { type: 'open'; deviceId: string; watchId: string | null }
  | { type: 'release'; deviceId: string };

export function isTarget(targets: Watch[], watchId: string | null): boolean {
  return targets.some(({ id }) => id === watchId);
}

function isPriorityTarget({ priorityWatchIds }: SlotState, watchId: string | null): boolean {
  return priorityWatchIds.some((id) => id === watchId);
}

export function listMissingTargets({ targets, slots }: SlotState): Watch[] {
  return targets.filter(({ id }) => !slots.some((slot) => slot.watchId === id));
}

/** Finds an identified watch that is not a target. It keeps its slot until another watch needs it. */
function findSpareSlot({ targets, slots }: SlotState): Slot | undefined {
  return slots.find((slot) => slot.hardwareId !== null && !isTarget(targets, slot.watchId));
}

function findLastTargetSlot({ targets, slots }: SlotState): Slot | undefined {
  return targets.flatMap(({ id }) => slots.filter((slot) => slot.watchId === id)).at(-1);
}

export function hasAvailableSlot(state: SlotState): boolean {
  return state.slots.length < MAX_CONNECTIONS || findSpareSlot(state) !== undefined;
}

/** Finds the slot that a priority target may take. */
function findLowPrioritySlot(state: SlotState): Slot | undefined {
  const targets = state.targets.filter(({ id }) => !isPriorityTarget(state, id));
  return findLastTargetSlot({ ...state, targets });
}

/** Returns the missing targets that would get a slot if they advertised now. */
function listEligibleTargets(state: SlotState): Watch[] {
  if (!state.isConnectingEnabled) return [];
  const missingTargets = listMissingTargets(state);
  if (hasAvailableSlot(state)) return missingTargets;
  if (!findLowPrioritySlot(state)) return [];
  return missingTargets.filter(({ id }) => isPriorityTarget(state, id));
}

export function isScanNeeded(state: SlotState): boolean {
  return state.waitingRequest !== null || listEligibleTargets(state).length > 0;
}

function listConnectableDevices({ devices, slots, nowMs }: SlotState): ScannedDevice[] {
  return devices.filter(
    ({ deviceId, seenAtMs, closedAtMs }) =>
      nowMs - seenAtMs <= MAX_ADVERTISEMENT_AGE_MS &&
      (closedAtMs === null ||
        (seenAtMs > closedAtMs && nowMs - closedAtMs >= RECONNECT_DELAY_MS)) &&
      !slots.some((slot) => slot.deviceId === deviceId),
  );
}

function listCandidates(devices: ScannedDevice[], watch: Watch): Candidate[] {
  return devices
    .filter((device) => matchesWatch(device, watch))
    .map((device) => ({ device, watchId: watch.id }));
}

function findRequestedCandidate(state: SlotState): Candidate | undefined {
  const request = state.waitingRequest;
  if (!request) return undefined;
  const devices = listConnectableDevices(state);
  if (request.type === 'reconnect') return listCandidates(devices, request.watch)[0];
  const device = devices.find(({ deviceId }) => deviceId === request.deviceId);
  return device && { device, watchId: null };
}

/** Prefers the first candidate that has not failed, then the one that failed longest ago. */
function findNextCandidate(candidates: Candidate[], nowMs: number): Candidate | undefined {
  const getFailureTimeMs = ({ device }: Candidate): number => device.failedAttemptAtMs ?? -Infinity;
  const earliestFailureTimeMs = Math.min(...candidates.map(getFailureTimeMs));
  if (nowMs - earliestFailureTimeMs < RETRY_INTERVAL_MS) return undefined;
  return candidates.find((candidate) => getFailureTimeMs(candidate) === earliestFailureTimeMs);
}

function findTargetCandidate(state: SlotState): Candidate | undefined {
  const devices = listConnectableDevices(state);
  const candidates = listEligibleTargets(state).flatMap((watch) => listCandidates(devices, watch));
  // A priority target goes first even after a failure, or it would lose the slot that it preempted.
  const priorityCandidates = candidates.filter(({ watchId }) => isPriorityTarget(state, watchId));
  return (
    findNextCandidate(priorityCandidates, state.nowMs) ?? findNextCandidate(candidates, state.nowMs)
  );
}

/** Finds the connected target that must give its slot to `watchId`. */
function findTargetSlotToPreempt(
  state: SlotState,
  { watchId, isRequested }: { watchId: string | null; isRequested: boolean },
): Slot | undefined {
  if (isRequested && (watchId === null || isTarget(state.targets, watchId))) {
    return findLastTargetSlot(state);
  }
  return isPriorityTarget(state, watchId) ? findLowPrioritySlot(state) : undefined;
}

/** Returns the next step towards connecting one more watch, or null if there is none now. */
export function selectSlotAction(state: SlotState): SlotAction | null {
  const requestedCandidate = findRequestedCandidate(state);
  const pendingSlot = state.slots.find((slot) => slot.hardwareId === null);
  if (pendingSlot) {
    // One attempt runs at a time, and the user does not wait for an automatic one.
    return requestedCandidate ? { type: 'release', deviceId: pendingSlot.deviceId } : null;
  }

  const candidate = requestedCandidate ?? findTargetCandidate(state);
  if (!candidate) return null;
  const { device, watchId } = candidate;
  const isFull = state.slots.length >= MAX_CONNECTIONS;

  if (isFull || state.isAtDeviceLimit) {
    const isRequested = candidate === requestedCandidate;
    const slot = findSpareSlot(state) ?? findTargetSlotToPreempt(state, { watchId, isRequested });
    if (slot) return { type: 'release', deviceId: slot.deviceId };
  }
  // The device's limit is only inferred, so attempts continue at it.
  return isFull ? null : { type: 'open', deviceId: device.deviceId, watchId };
}
