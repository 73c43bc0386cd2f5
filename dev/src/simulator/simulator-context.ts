import type { EnqueueOperation } from './operation-queue';
import type { PlatformProfile } from './platform-profiles';
import type { SimulatedAdapter } from './simulated-adapter';
import type { SimulatorStore } from './simulator-state';

/** What the parts of one simulated Bluetooth stack share. */
export interface SimulatorContext {
  store: SimulatorStore;
  profile: PlatformProfile;
  adapter: SimulatedAdapter;
  enqueueOperation: EnqueueOperation;
}
