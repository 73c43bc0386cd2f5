// A device at its own connection limit reports nothing: further attempts hang or fail. So the limit
// is inferred from repeated failures at the highest connection count reached so far.
const LOWEST_DEVICE_LIMIT = 3;
const REQUIRED_FAILURE_COUNT = 3;
const FAILURE_WINDOW_MS = 40_000;

export interface ConnectHistory {
  peakConnectionCount: number;
  /** The latest failed attempts that were made with `peakConnectionCount` connections open. */
  failureTimesMs: number[];
}

interface Observation {
  connectionCount: number;
  nowMs: number;
}

export const EMPTY_CONNECT_HISTORY: ConnectHistory = { peakConnectionCount: 0, failureTimesMs: [] };

export function addConnectSuccess(
  history: ConnectHistory,
  connectionCount: number,
): ConnectHistory {
  if (connectionCount <= history.peakConnectionCount) return history;
  return { peakConnectionCount: connectionCount, failureTimesMs: [] };
}

export function addConnectFailure(
  history: ConnectHistory,
  { connectionCount, nowMs }: Observation,
): ConnectHistory {
  if (connectionCount < history.peakConnectionCount) return history;
  const failureTimesMs = [...history.failureTimesMs, nowMs].slice(-REQUIRED_FAILURE_COUNT);
  return { ...history, failureTimesMs };
}

export function isDeviceLimitReached(
  { peakConnectionCount, failureTimesMs }: ConnectHistory,
  { connectionCount, nowMs }: Observation,
): boolean {
  const oldestFailureAtMs = failureTimesMs.at(-REQUIRED_FAILURE_COUNT) ?? -Infinity;
  return (
    connectionCount >= Math.max(peakConnectionCount, LOWEST_DEVICE_LIMIT) &&
    nowMs - oldestFailureAtMs <= FAILURE_WINDOW_MS
  );
}
