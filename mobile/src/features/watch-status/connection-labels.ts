import type { ConnectionStatus } from '../../bluetooth/watch-link';

export const CONNECTION_LABELS: Record<ConnectionStatus, string> = {
  connected: 'Connected',
  connecting: 'Connecting…',
  disconnected: 'Not connected',
  lost: 'Connection lost',
};

export const UNREACHABLE_WATCH_HINT = 'It may be off, out of range or connected to another device.';
