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
  const slotWidth = width / states.length;
  const barWidth = slotWidth * BAR_WIDTH_RATIO;

  return (
    <Svg testID="recent-activity" width={width} height={height}>
      {states.map((state, index) => {
        const { heightRatio, opacity } = BAR_STYLES[state ?? 'noData'];
        return (
          <Rect
            key={index}
            x={(index + 1) * slotWidth - barWidth}
            y={height * (1 - heightRatio)}
            width={barWidth}
            height={height * heightRatio}
            rx={barWidth / 2}
            fill={palette[color]}
            opacity={opacity}
          />
        );
      })}
    </Svg>
  );
}
