import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getSignalBarCount } from '../../bluetooth/signal-bars';
import type { WatchMonitorState } from '../../bluetooth/watch-monitor';
import { useWatchMonitor } from '../../services/account-context';
import { useWatchLink } from '../../services/use-watch-link';
import { ConnectionDot } from '../../ui/connection-dot';
import { InlineMessage } from '../../ui/inline-message';
import { ListGroup } from '../../ui/list-group';
import { SignalBars } from '../../ui/signal-bars';
import { usePalette } from '../../ui/theme/use-palette';
import { ValueRow } from '../../ui/value-row';
import { useAgeLabel } from '../watch-status/use-age-label';
import { useBluetoothProblem } from '../watch-status/use-bluetooth-problem';
import { CONNECTION_LABELS, UNREACHABLE_WATCH_HINT } from '../watch-status/connection-labels';

function selectConnectionHint(state: WatchMonitorState, watchId: string): string {
  if (state.overLimitWatchIds.includes(watchId)) {
    return 'This device can’t connect more watches at once. Reconnect gives this watch the last one’s connection.';
  }
  if (state.targetWatchIds.includes(watchId)) return UNREACHABLE_WATCH_HINT;
  return 'A watch connects when you open its student’s class. Reconnect tries it now.';
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function WatchLinkRows({ watchId }: { watchId: string }): ReactNode {
  const palette = usePalette();
  const { connection, rssi, lastSeenAtMs, firmware } = useWatchLink(watchId, (link) => link);
  const lastSeenAge = useAgeLabel(lastSeenAtMs);
  const hint = useWatchMonitor((state) => selectConnectionHint(state, watchId));
  const bluetoothProblem = useBluetoothProblem();
  const isUnreachable = connection === 'lost' || connection === 'disconnected';

  return (
    <>
      <ListGroup>
        <ValueRow
          label="Status"
          value={CONNECTION_LABELS[connection]}
          valueAccessory={
            <View aria-hidden>
              <ConnectionDot isConnected={connection === 'connected'} />
            </View>
          }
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
      {isUnreachable && !bluetoothProblem ? <InlineMessage kind="note" message={hint} /> : null}
    </>
  );
}
