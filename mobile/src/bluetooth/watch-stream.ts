import type { BleClient } from './ble-client';
import { readFirmware } from './device-information';
import { LOST_THRESHOLD_MS } from './limits';
import { normalizeRssi } from './signal-bars';
import {
  ACTIVITY_CHARACTERISTIC_UUID,
  ACTIVITY_SERVICE_UUID,
  type ActivityPacket,
  decodeBase64,
  parseActivityPacket,
} from './watch-protocol';

const RSSI_POLL_INTERVAL_MS = 5000;

export interface StreamHandlers {
  /** Receives each valid packet whose sequence number differs from the previous one. */
  onPacket: (packet: ActivityPacket) => void;
  onRssi: (rssi: number | null) => void;
  onFirmware: (firmware: string | null) => void;
}

interface WatchStreamOptions extends StreamHandlers {
  bleClient: BleClient;
  deviceId: string;
  /** Called when the notifications fail, or none is accepted for `LOST_THRESHOLD_MS`. */
  onFailure: () => void;
}

/** Reads from an identified watch. After the returned function is called, no handler is. */
export function startWatchStream(options: WatchStreamOptions): () => void {
  const { bleClient, deviceId, onPacket, onRssi, onFirmware, onFailure } = options;
  let isStopped = false;
  let lastSequenceNumber: number | null = null;
  let packetTimeout = setTimeout(onFailure, LOST_THRESHOLD_MS);
  let rssiTimer: ReturnType<typeof setTimeout> | undefined;

  function handleValue(value: string): void {
    const packet = parseActivityPacket(decodeBase64(value));
    if (packet === null || packet.sequenceNumber === lastSequenceNumber) return;
    lastSequenceNumber = packet.sequenceNumber;
    clearTimeout(packetTimeout);
    packetTimeout = setTimeout(onFailure, LOST_THRESHOLD_MS);
    onPacket(packet);
  }

  async function pollRssi(): Promise<void> {
    const { rssi } = await bleClient.readRSSIForDevice(deviceId).catch(() => ({ rssi: null }));
    if (isStopped) return;
    rssiTimer = setTimeout(() => void pollRssi(), RSSI_POLL_INTERVAL_MS);
    onRssi(normalizeRssi(rssi));
  }

  const subscription = bleClient.monitorCharacteristicForDevice(
    deviceId,
    ACTIVITY_SERVICE_UUID,
    ACTIVITY_CHARACTERISTIC_UUID,
    (error, characteristic) => {
      // A removed monitor can still deliver a packet, followed by a cancellation error.
      if (isStopped) return;
      if (error) onFailure();
      else handleValue(characteristic?.value ?? '');
    },
  );
  void pollRssi();
  void readFirmware(bleClient, deviceId).then((firmware) => {
    if (!isStopped) onFirmware(firmware);
  });

  return () => {
    isStopped = true;
    clearTimeout(packetTimeout);
    clearTimeout(rssiTimer);
    subscription.remove();
  };
}
