import type { ReactNode } from 'react';

import { getSignalBarCount } from '../../bluetooth/signal-bars';
import { useWatchMonitor } from '../../services/account-context';
import { useNowMs } from '../../services/use-now-ms';
import { useWatchLink } from '../../services/use-watch-link';
import { ConnectionDot } from '../../ui/connection-dot';
import { formatAge } from '../../ui/format-time';
import { InlineMessage } from '../../ui/inline-message';
import { ListGroup } from '../../ui/list-group';
import { SignalBars } from '../../ui/signal-bars';
import { usePalette } from '../../ui/theme/use-palette';
import { ValueRow } from '../../ui/value-row';
import { useBluetoothProblem } from '../pairing/use-bluetooth-problem';
import { CONNECTION_LABELS, UNREACHABLE_WATCH_HINT } from './connection-labels';

const OVER_LIMIT_HINT =
  'This device can’t connect more watches at once. Reconnect gives this watch the last one’s connection.';

function formatLastSeen(lastSeenAtMs: number | null, nowMs: number): string {
  if (lastSeenAtMs === null) return 'Not yet';
  const age = formatAge(nowMs - lastSeenAtMs);
  return age.charAt(0).toUpperCase() + age.slice(1);
}

export function WatchLinkRows({ watchId }: { watchId: string }): ReactNode {
  const palette = usePalette();
  const nowMs = useNowMs(1000);
  const { connection, rssi, lastSeenAtMs, firmware } = useWatchLink(watchId, (link) => link);
  const isOverLimit = useWatchMonitor((state) => state.overLimitWatchIds.includes(watchId));
  const bluetoothProblem = useBluetoothProblem();
  const isUnreachable = connection === 'lost' || connection === 'disconnected';

  return (
    <>
      <ListGroup>
        <ValueRow
          label="Status"
          value={CONNECTION_LABELS[connection]}
          valueAccessory={<ConnectionDot isConnected={connection === 'connected'} />}
        />
        {rssi === null ? (
          <ValueRow label="Signal" value="Unknown" />
        ) : (
          <ValueRow
            label="Signal"
            value={`${rssi} dBm`.replace('-', '−')}
            valueAccessory={<SignalBars barCount={getSignalBarCount(rssi)} color={palette.text} />}
          />
        )}
        <ValueRow label="Last seen" value={formatLastSeen(lastSeenAtMs, nowMs)} />
        {firmware ? <ValueRow label="Firmware" value={firmware} /> : null}
      </ListGroup>
      {isUnreachable && !bluetoothProblem ? (
        <InlineMessage
          kind="note"
          message={isOverLimit ? OVER_LIMIT_HINT : UNREACHABLE_WATCH_HINT}
        />
      ) : null}
    </>
  );
}
