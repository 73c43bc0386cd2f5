import type { Student } from '@classroom/domain/snapshot';

import { getSignalBarCount } from '../../bluetooth/signal-bars';
import type { ConnectionStatus } from '../../bluetooth/watch-link';
import { useClassMonitor } from '../../services/account-context';
import { useWatchLink } from '../../services/use-watch-link';
import { CONNECTION_LABELS } from '../watch-status/connection-labels';
import { type CardStatus, getCardStatus, getDisplayState } from '../watch-status/card-status';
import { useAgeLabel } from '../watch-status/use-age-label';
import { useStateAppearance } from '../watch-status/use-state-appearance';

export interface CardData {
  status: CardStatus;
  connection: ConnectionStatus;
  signalBarCount: number;
  statusLabel: string;
  /** Null when there is no total to show: zero would claim that the student was observed. */
  fidgetMs: number | null;
}

export function useCardData({ id, classId, watchId }: Student): CardData {
  const { lastSeenAtMs, ...linkData } = useWatchLink(watchId, (link) => ({
    status: getCardStatus(watchId, link),
    connection: link.connection,
    signalBarCount: getSignalBarCount(link.rssi),
    // Null while connected, so that a packet which changes nothing visible renders nothing.
    lastSeenAtMs: link.connection === 'connected' ? null : link.lastSeenAtMs,
  }));
  const isLive = getDisplayState(linkData.status) !== 'noData';
  const fidgetMs = useClassMonitor((state) => {
    const activity = state.classSessionsByClassId[classId]?.activityByStudentId[id];
    if (activity?.lastSegment) return activity.fidgetMs;
    return isLive && state.runningClassId === classId ? 0 : null;
  });

  const { statusLabels } = useStateAppearance();
  const lastSeenAge = useAgeLabel(lastSeenAtMs);
  let statusLabel = statusLabels[linkData.status];
  if (linkData.connection === 'connecting') statusLabel = CONNECTION_LABELS.connecting;
  if (lastSeenAge !== null) statusLabel = `Last seen ${lastSeenAge}`;

  return { ...linkData, statusLabel, fidgetMs };
}
