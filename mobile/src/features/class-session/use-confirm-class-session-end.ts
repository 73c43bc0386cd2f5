import { findClass } from '@classroom/domain/snapshot-queries';

import { useClassMonitor, useRoster } from '../../services/account-context';
import { useServices } from '../../services/app-context';

/** Returns a function that asks whether to end the running class session for `reason`. */
export function useConfirmClassSessionEnd(): (reason: string) => Promise<boolean> {
  const { requestConfirmation } = useServices();
  const runningClassId = useClassMonitor((state) => state.runningClassId);
  const runningClass = useRoster(({ snapshot }) =>
    findClass(snapshot, runningClassId ?? undefined),
  );

  return async (reason) => {
    if (!runningClass) return true;
    return requestConfirmation({
      title: `End the session in ${runningClass.name}?`,
      message: `${reason} Its summary stays on that class’s dashboard.`,
      confirmLabel: 'End session',
      cancelLabel: 'Cancel',
      isDestructive: false,
    });
  };
}
