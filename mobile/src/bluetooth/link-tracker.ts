import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { MonotonicClock } from '../device/monotonic-clock';
import { LOST_THRESHOLD_MS, STALE_READING_THRESHOLD_MS } from './limits';
import { type ConnectionStatus, INITIAL_WATCH_LINK, type WatchLink } from './watch-link';
import type { ActivityReading, WatchMonitorState } from './watch-monitor';
import type { ActivityPacket } from './watch-protocol';

/** The only writer of `linksByWatchId`. Its timers turn a link stale, then lost. */
export interface LinkTracker {
  updateLink: (watchId: string, changes: Partial<WatchLink>) => void;
  /** A lost link stays lost: only `recordPacket` and `resetConnection` end that status. */
  setConnection: (watchId: string, connection: Exclude<ConnectionStatus, 'lost'>) => void;
  /** Prevents the link from becoming lost after a deliberate disconnection. */
  cancelTimers: (watchId: string) => void;
  resetConnection: (watchId: string) => void;
  recordPacket: (watchId: string, packet: ActivityPacket) => void;
  removeLink: (watchId: string) => void;
  subscribeToReadings: (listener: (reading: ActivityReading) => void) => () => void;
}

export function createLinkTracker(
  store: StoreApi<WatchMonitorState>,
  clock: MonotonicClock,
): LinkTracker {
  const timersByWatchId = new Map<string, ReturnType<typeof setTimeout>[]>();
  const listeners = new Set<(reading: ActivityReading) => void>();

  function getLink(watchId: string): WatchLink {
    return store.getState().linksByWatchId[watchId] ?? INITIAL_WATCH_LINK;
  }

  function updateLink(watchId: string, changes: Partial<WatchLink>): void {
    const link = { ...getLink(watchId), ...changes };
    if (shallow(link, getLink(watchId))) return;
    store.setState({ linksByWatchId: { ...store.getState().linksByWatchId, [watchId]: link } });
  }

  function cancelTimers(watchId: string): void {
    for (const timer of timersByWatchId.get(watchId) ?? []) clearTimeout(timer);
    timersByWatchId.delete(watchId);
  }

  function restartTimers(watchId: string): void {
    cancelTimers(watchId);
    timersByWatchId.set(watchId, [
      // A reading of exactly the threshold's age is still fresh.
      setTimeout(() => updateLink(watchId, { isStale: true }), STALE_READING_THRESHOLD_MS + 1),
      setTimeout(() => updateLink(watchId, { connection: 'lost' }), LOST_THRESHOLD_MS),
    ]);
  }

  return {
    updateLink,
    cancelTimers,
    setConnection: (watchId, connection) => {
      if (connection === 'connected' && !timersByWatchId.has(watchId)) restartTimers(watchId);
      updateLink(watchId, {
        connection: getLink(watchId).connection === 'lost' ? 'lost' : connection,
        activityState: null,
        rssi: null,
      });
    },
    resetConnection: (watchId) => {
      cancelTimers(watchId);
      if (getLink(watchId).connection === 'disconnected') return;
      updateLink(watchId, { connection: 'disconnected' });
    },
    recordPacket: (watchId, packet) => {
      const receivedAtMs = clock.getNowMs();
      restartTimers(watchId);
      updateLink(watchId, {
        connection: 'connected',
        activityState: packet.state,
        lastSeenAtMs: receivedAtMs,
        isStale: false,
      });
      for (const listener of listeners) listener({ ...packet, watchId, receivedAtMs });
    },
    removeLink: (watchId) => {
      cancelTimers(watchId);
      const entries = Object.entries(store.getState().linksByWatchId);
      store.setState({
        linksByWatchId: Object.fromEntries(entries.filter(([id]) => id !== watchId)),
      });
    },
    subscribeToReadings: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
