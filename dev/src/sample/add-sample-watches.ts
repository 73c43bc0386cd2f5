import type { ActivityState } from '@classroom/domain/activity-state';

import type { WatchSimulator } from '../simulator/watch-simulator';
import { getSampleSerial, PAIRED_SHORT_IDS, UNPAIRED_SHORT_IDS } from './sample-data';

// The remaining watches start calm, with a strong signal.
const INITIAL_STATES: ActivityState[] = ['calm', 'high', 'calm', 'low', 'calm', 'calm', 'low'];
const INITIAL_RSSI_VALUES = [-52, -66, -55, -58, -76];
const STRONG_RSSI = -57;

export function addSampleWatches(simulator: WatchSimulator): void {
  [...PAIRED_SHORT_IDS, ...UNPAIRED_SHORT_IDS].forEach((shortId, index) => {
    simulator.addWatch({
      id: shortId,
      serial: getSampleSerial(shortId),
      activityState: INITIAL_STATES[index] ?? 'calm',
      rssi: INITIAL_RSSI_VALUES[index] ?? STRONG_RSSI,
      isAutomatic: true,
    });
  });
}
