import type { Preferences } from '../../device/preferences';
import type { Services } from '../../services/services';

export function playAlert(services: Services, alertMode: Preferences['alertMode']): void {
  if (alertMode === 'chime') services.playChime();
  if (alertMode === 'vibrate') services.playVibration?.();
}
