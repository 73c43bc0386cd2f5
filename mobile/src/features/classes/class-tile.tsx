import type { Class } from '@classroom/domain/snapshot';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useClassSessionTimes } from '../../services/use-class-session-times';
import { formatCount } from '../../ui/format-count';
import { ON_CLASS_COLOR } from '../../ui/theme/palettes';
import { Touchable } from '../../ui/touchable';
import { ClassSessionTimer } from '../class-session/class-session-timer';
import { ClassTileContent } from './class-tile-content';
import { useClassCounts } from './use-class-counts';

export function ClassTile({ classRow: { id, name, color } }: { classRow: Class }): ReactNode {
  const counts = useClassCounts(id);
  const classSessionTimes = useClassSessionTimes(id);
  const isRunning = classSessionTimes?.endedAtMs === null;
  const label = `${name}, ${formatCount(counts.studentCount, 'student')}, ${counts.connectedCount} connected`;
  const handleOpenMenu = (): void => router.navigate(`/classes/${id}/menu`);

  return (
    <View style={{ flexGrow: 1 }}>
      <Touchable
        aria-label={isRunning ? `${label}, session running` : label}
        onPress={() => router.navigate(`/classes/${id}`)}
        onLongPress={handleOpenMenu}
        style={{ flexGrow: 1 }}
      >
        <ClassTileContent
          {...counts}
          isStretched
          name={name}
          color={color}
          subtitle={
            isRunning ? (
              <>
                Session running · <ClassSessionTimer classSessionTimes={classSessionTimes} />
              </>
            ) : null
          }
        />
      </Touchable>
      <Touchable
        aria-label={`Options for ${name}`}
        onPress={handleOpenMenu}
        style={{ position: 'absolute', top: 12, right: 10, alignItems: 'center' }}
      >
        <Ellipsis color={ON_CLASS_COLOR} />
      </Touchable>
    </View>
  );
}
