import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useServices } from '../../services/app-context';
import { useRunOnce } from './use-run-once';

interface DiscardGuard {
  /** Turns the prompt off and calls `finish`, which saves and navigates. Later calls do nothing. */
  finishEditing: (finish: () => void) => void;
}

/** Asks before the screen closes by Cancel, Back or a swipe while `hasUnsavedEdits` is true. */
export function useDiscardGuard({ hasUnsavedEdits }: { hasUnsavedEdits: boolean }): DiscardGuard {
  const { requestConfirmation } = useServices();
  const navigation = useNavigation();
  const { runOnce, hasRun } = useRunOnce();

  async function confirmDiscard(): Promise<boolean> {
    if (hasRun()) return true;
    return requestConfirmation({
      title: 'Discard changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return { finishEditing: runOnce };
}
