import type { ActivityState } from '@classroom/domain/activity-state';

export type ConnectionStatus = 'disconnected' | 'connecting' | 'connected' | 'lost';

/** What this device knows about one watch. Times are on the `MonotonicClock`. */
export interface WatchLink {
  connection: ConnectionStatus;
  /** In dBm; null when unknown or not connected. */
  rssi: number | null;
  lastSeenAtMs: number | null;
  firmware: string | null;
  /** The last accepted state on this connection; null before the first packet. */
  activityState: ActivityState | null;
  /** True once the last accepted packet is older than the stale threshold. */
  isStale: boolean;
}

export const INITIAL_WATCH_LINK: WatchLink = {
  connection: 'disconnected',
  rssi: null,
  lastSeenAtMs: null,
  firmware: null,
  activityState: null,
  isStale: false,
};

export type WatchStatus = ActivityState | 'notConnected' | 'waitingForData' | 'noRecentData';

export function getWatchStatus(link: WatchLink): WatchStatus {
  if (link.connection !== 'connected') return 'notConnected';
  if (link.activityState === null) return 'waitingForData';
  if (link.isStale) return 'noRecentData';
  return link.activityState;
}
