import type { ReactNode } from 'react';

import { getSignalBarCount } from '../../bluetooth/signal-bars';
import { useWatchMonitor } from '../../services/account-context';
import { useWatchLink } from '../../services/use-watch-link';
import { ConnectionDot } from '../../ui/connection-dot';
import { InlineMessage } from '../../ui/inline-message';
import { ListGroup } from '../../ui/list-group';
import { SignalBars } from '../../ui/signal-bars';
import { usePalette } from '../../ui/theme/use-palette';
import { ValueRow } from '../../ui/value-row';
import { useAgeLabel } from '../dashboard/use-age-label';
import { useBluetoothProblem } from '../pairing/use-bluetooth-problem';
import { CONNECTION_LABELS, UNREACHABLE_WATCH_HINT } from './connection-labels';

const OVER_LIMIT_HINT =
  'This device can’t connect more watches at once. Reconnect gives this watch the last one’s connection.';

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function WatchLinkRows({ watchId }: { watchId: string }): ReactNode {
  const palette = usePalette();
  const { connection, rssi, lastSeenAtMs, firmware } = useWatchLink(watchId, (link) => link);
  const lastSeenAge = useAgeLabel(lastSeenAtMs);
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
        <ValueRow label="Last seen" value={capitalizeText(lastSeenAge ?? 'not yet')} />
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
