import type { Student } from '@classroom/domain/snapshot';
import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { getRecentActivity, RECENT_ACTIVITY_BUCKET_MS } from '../../activity/recent-activity';
import { useClassMonitor } from '../../services/account-context';
import { useNowMs } from '../../services/use-now-ms';
import type { ColorName } from '../../ui/theme/palettes';
import { usePalette } from '../../ui/theme/use-palette';

const BAR_STYLES = {
  noData: { heightRatio: 0.08, opacity: 0.25 },
  calm: { heightRatio: 0.22, opacity: 0.45 },
  low: { heightRatio: 0.56, opacity: 0.65 },
  high: { heightRatio: 1, opacity: 1 },
};
const BAR_WIDTH_RATIO = 0.6;

interface RecentActivityBarsProps {
  student: Student;
  color: ColorName;
  width: number;
  height: number;
}

/** The last five minutes of the student's class session. */
export function RecentActivityBars({
  student,
  color,
  width,
  height,
}: RecentActivityBarsProps): ReactNode {
  const palette = usePalette();
  const tickMs = useNowMs(RECENT_ACTIVITY_BUCKET_MS);
  const states = useClassMonitor((state) => {
    const classSession = state.classSessionsByClassId[student.classId];
    const activity = classSession?.activityByStudentId[student.id];
    return getRecentActivity(activity, classSession?.endedAtMs ?? tickMs);
  });

  return (
    <Svg testID="recent-activity" width={width} height={height} fill={palette[color]}>
      {states.map((state, index) => (
        <ActivityBar
          key={index}
          state={state ?? 'noData'}
          index={index}
          slotWidth={width / states.length}
          maxHeight={height}
        />
      ))}
    </Svg>
  );
}

interface ActivityBarProps {
  state: keyof typeof BAR_STYLES;
  index: number;
  slotWidth: number;
  maxHeight: number;
}

/** Inherits its fill, so that a card's new color re-renders no bar. */
function ActivityBar({ state, index, slotWidth, maxHeight }: ActivityBarProps): ReactNode {
  const { heightRatio, opacity } = BAR_STYLES[state];
  const width = slotWidth * BAR_WIDTH_RATIO;
  const height = maxHeight * heightRatio;

  return (
    <Rect
      x={(index + 1) * slotWidth - width}
      y={maxHeight - height}
      width={width}
      height={height}
      rx={width / 2}
      opacity={opacity}
    />
  );
}
