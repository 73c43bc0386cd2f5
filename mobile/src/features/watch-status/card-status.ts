import { getWatchStatus, type WatchLink, type WatchStatus } from '../../bluetooth/watch-link';
import type { DisplayState } from '../../ui/theme/state-colors';

export type CardStatus = WatchStatus | 'noWatch';

export function getCardStatus(watchId: string | null, link: WatchLink): CardStatus {
  return watchId === null ? 'noWatch' : getWatchStatus(link);
}

export function getDisplayState(status: CardStatus): DisplayState {
  return status === 'calm' || status === 'low' || status === 'high' ? status : 'noData';
}
