import { INITIAL_WATCH_LINK, type WatchLink } from '../bluetooth/watch-link';
import type { WatchMonitorState } from '../bluetooth/watch-monitor';
import { useWatchMonitor } from './account-context';

export function selectWatchLink(state: WatchMonitorState, watchId: string | null): WatchLink {
  return (watchId === null ? undefined : state.linksByWatchId[watchId]) ?? INITIAL_WATCH_LINK;
}

export function useWatchLink<Selection>(
  watchId: string | null,
  selector: (link: WatchLink) => Selection,
): Selection {
  return useWatchMonitor((state) => selector(selectWatchLink(state, watchId)));
}
