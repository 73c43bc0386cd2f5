import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import WatchIcon from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import { XStack } from 'tamagui';

import { useRoster } from '../../services/account-context';
import { BrandMark } from '../../ui/brand-mark';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { Heading } from '../../ui/heading';
import { FirstLoadState } from '../sync/first-load-state';
import { OfflineBanner } from '../sync/offline-banner';
import { useSnapshotRefresh } from '../sync/use-snapshot-refresh';
import { ClassGrid, MAX_CLASS_GRID_WIDTH } from './class-grid';

export function HomeScreen(): ReactNode {
  const isLoaded = useRoster((state) => state.loadStatus === 'loaded');
  const classes = useRoster((state) => state.snapshot.classes);
  const { isRefreshing, refreshSnapshot } = useSnapshotRefresh();
  const hasClasses = isLoaded && classes.length > 0;
  const addClassButton = (
    <Button label="Add class" icon={Plus} onPress={() => router.navigate('/classes/new')} />
  );

  return (
    <Screen
      hasNativeHeader={false}
      maxWidth={MAX_CLASS_GRID_WIDTH}
      footer={hasClasses ? addClassButton : null}
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshSnapshot} />}
    >
      <XStack alignItems="center" gap={4} paddingLeft={4}>
        <XStack flex={1}>
          <Heading variant="largeTitle">Classes</Heading>
        </XStack>
        {isLoaded ? (
          <IconButton
            icon={WatchIcon}
            label="Watches"
            onPress={() => router.navigate('/pairing')}
          />
        ) : null}
        <IconButton icon={Settings} label="Settings" onPress={() => router.navigate('/settings')} />
      </XStack>
      <OfflineBanner />
      {isLoaded ? null : <FirstLoadState />}
      {hasClasses ? <ClassGrid classes={classes} /> : null}
      {isLoaded && !hasClasses ? (
        <EmptyState
          illustration={<BrandMark width={196} />}
          title="No classes yet."
          message="Create your first class."
        >
          {addClassButton}
        </EmptyState>
      ) : null}
    </Screen>
  );
}
