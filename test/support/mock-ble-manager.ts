import {
  createWatchSimulator,
  type WatchSimulator,
  type WatchSimulatorOptions,
} from '@classroom/dev/src/simulator/watch-simulator';

/** The watch simulator under manual control: its watches notify only through `sendPacket`. */
export function createMockBleManager(options: WatchSimulatorOptions): WatchSimulator {
  const simulator = createWatchSimulator(options);
  return {
    ...simulator,
    addWatch: (settings) => simulator.addWatch({ isSilent: true, ...settings }),
  };
}
