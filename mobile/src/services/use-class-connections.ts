import { useEffect } from 'react';

import { useAccountServices } from './account-context';

/** Connects the watches of `classId`, and keeps retrying them while the screen is mounted. */
export function useClassConnections({
  classId,
  isDashboard = false,
}: {
  classId: string | undefined;
  isDashboard?: boolean;
}): void {
  const { classMonitor } = useAccountServices();

  useEffect(() => {
    if (classId === undefined) return undefined;
    return classMonitor.registerScreen({ classId, isDashboard });
  }, [classMonitor, classId, isDashboard]);
}
