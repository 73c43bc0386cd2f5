import { findStudent } from '@classroom/domain/snapshot-queries';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAccountServices } from '../../services/account-context';
import { usePreference, useServices } from '../../services/app-context';
import { playAlert } from './play-alert';

/** Plays and announces sustained-high alerts on whichever screen is open. */
export function AlertPlayer(): null {
  const services = useServices();
  const { classMonitor, rosterSync } = useAccountServices();
  const alertMode = usePreference('alertMode');

  useEffect(
    () =>
      classMonitor.subscribeToAlerts((studentId) => {
        const student = findStudent(rosterSync.store.getState().snapshot, studentId);
        if (!student) return;
        // A screen reader's user cannot see the pulse, so the announcement ignores `alertMode`.
        AccessibilityInfo.announceForAccessibility(`${student.displayName} may need attention`);
        playAlert(services, alertMode);
      }),
    [alertMode, classMonitor, rosterSync, services],
  );

  return null;
}
