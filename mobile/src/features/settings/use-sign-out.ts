import { useClassMonitor, useRoster } from '../../services/account-context';
import { useAppController } from '../../services/app-context';
import { formatCount } from '../../ui/format-count';

/** Returns a function that signs out, after asking if unsent edits or a class session would be lost. */
export function useSignOut(): () => Promise<void> {
  const { auth, services } = useAppController();
  const pendingMutationCount = useRoster((state) => state.pendingMutationCount);
  const isSessionRunning = useClassMonitor((state) => state.runningClassId !== null);

  return async () => {
    const warnings: string[] = [];
    if (pendingMutationCount > 0) {
      warnings.push(
        `You would lose ${formatCount(pendingMutationCount, 'change')} not synced yet. Connect to the internet first to keep your work.`,
      );
    }
    if (isSessionRunning) warnings.push('The running session would end without a summary.');

    const isConfirmed =
      warnings.length === 0 ||
      (await services.requestConfirmation({
        title: 'Sign out?',
        message: warnings.join(' '),
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        isDestructive: true,
      }));
    if (isConfirmed) await auth.signOut();
  };
}
