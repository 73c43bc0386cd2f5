import type { Class } from '@classroom/domain/snapshot';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSessionTimes } from '../../services/use-session-times';
import { formatCount } from '../../ui/format-count';
import { ON_CLASS_COLOR } from '../../ui/theme/palettes';
import { Touchable } from '../../ui/touchable';
import { SessionTimer } from '../dashboard/session-timer';
import { ClassTileFace } from './class-tile-face';
import { useClassCounts } from './use-class-counts';

export function ClassTile({ classRow: { id, name, color } }: { classRow: Class }): ReactNode {
  const counts = useClassCounts(id);
  const sessionTimes = useSessionTimes(id);
  const isRunning = sessionTimes?.endedAtMs === null;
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
        <ClassTileFace
          {...counts}
          isStretched
          name={name}
          color={color}
          subtitle={
            isRunning ? (
              <>
                Session running · <SessionTimer sessionTimes={sessionTimes} />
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
