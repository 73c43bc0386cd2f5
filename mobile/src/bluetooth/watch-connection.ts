import type { Subscription } from 'react-native-ble-plx';

import type { BleClient } from './ble-client';
import { readHardwareId } from './device-information';
import { startWatchStream, type StreamHandlers } from './watch-stream';

const CONNECT_TIMEOUT_MS = 8000;
// On iOS, discovery and reads have no timeout of their own.
const IDENTIFY_TIMEOUT_MS = 8000;

/** How far a connection has come: `receiving` starts with its first accepted packet. */
export type ConnectionStage = 'connecting' | 'connected' | 'receiving';

export interface WatchConnection {
  /** Subscribes to the watch's packets. Call it once, after `onIdentified`. */
  startStream: (handlers: StreamHandlers) => void;
  /** Cancels the attempt or disconnects. No callback follows. */
  close: () => void;
}

interface WatchConnectionOptions {
  bleClient: BleClient;
  deviceId: string;
  onIdentified: (hardwareId: string) => void;
  /** Called once, after the connection has closed itself. */
  onFailure: (stage: ConnectionStage) => void;
}

export function openWatchConnection(options: WatchConnectionOptions): WatchConnection {
  const { bleClient, deviceId, onIdentified, onFailure } = options;
  let stage: ConnectionStage = 'connecting';
  let isClosed = false;
  let identifyTimeout: ReturnType<typeof setTimeout> | undefined;
  let disconnectionSubscription: Subscription | undefined;
  let stopStream: (() => void) | undefined;

  function closeConnection(): void {
    isClosed = true;
    clearTimeout(identifyTimeout);
    disconnectionSubscription?.remove();
    stopStream?.();
    // This rejects when nothing is connected, and on iOS also when it cancels an attempt.
    bleClient.cancelDeviceConnection(deviceId).catch(() => undefined);
  }

  function handleFailure(): void {
    if (isClosed) return;
    closeConnection();
    onFailure(stage);
  }

  async function identifyWatch(): Promise<void> {
    stage = 'connected';
    identifyTimeout = setTimeout(handleFailure, IDENTIFY_TIMEOUT_MS);
    // Subscribing only now skips late events of earlier attempts on this device id.
    disconnectionSubscription = bleClient.onDeviceDisconnected(deviceId, handleFailure);
    await bleClient.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    const hardwareId = await readHardwareId(bleClient, deviceId);
    clearTimeout(identifyTimeout);
    if (!isClosed) onIdentified(hardwareId);
  }

  async function connectWatch(): Promise<void> {
    await bleClient.connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS });
    // On Android the native attempt starts asynchronously, so an early cancellation can miss it.
    if (isClosed) closeConnection();
    else await identifyWatch();
  }

  connectWatch().catch(handleFailure);

  return {
    startStream: (handlers) => {
      stopStream = startWatchStream({
        ...handlers,
        bleClient,
        deviceId,
        onPacket: (packet) => {
          stage = 'receiving';
          handlers.onPacket(packet);
        },
        onFailure: handleFailure,
      });
    },
    close: closeConnection,
  };
}
