import { useRef } from 'react';

interface RunOnce {
  /** Calls `action` unless an action has run before, so that a double tap saves only once. */
  runOnce: (action: () => void) => void;
  hasRun: () => boolean;
}

export function useRunOnce(): RunOnce {
  const hasRunRef = useRef(false);

  function runOnce(action: () => void): void {
    if (hasRunRef.current) return;
    hasRunRef.current = true;
    action();
  }

  return { runOnce, hasRun: () => hasRunRef.current };
}
