import type { ReactNode } from 'react';

import { useNowMs } from '../../services/use-now-ms';
import type { ClassSessionTimes } from '../../services/use-class-session-times';
import { formatTimer } from '../../ui/format-time';

// Under a second, so that timer drift never makes the display skip a second.
const TICK_INTERVAL_MS = 500;

/** A class session's length as mm:ss. Renders a string, so it belongs inside `Text`. */
export function ClassSessionTimer({
  classSessionTimes,
}: {
  classSessionTimes: ClassSessionTimes;
}): ReactNode {
  const { startedAtMs, endedAtMs } = classSessionTimes;
  if (endedAtMs !== null) return formatTimer(endedAtMs - startedAtMs);
  return <RunningTimer key={startedAtMs} startedAtMs={startedAtMs} />;
}

function RunningTimer({ startedAtMs }: { startedAtMs: number }): ReactNode {
  return formatTimer(useNowMs(TICK_INTERVAL_MS) - startedAtMs);
}
