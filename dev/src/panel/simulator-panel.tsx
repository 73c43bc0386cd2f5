import { Icon } from '@classroom/mobile/src/ui/icon';
import { Touchable } from '@classroom/mobile/src/ui/touchable';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YStack } from 'tamagui';

import type { Preview } from '../preview/preview';
import { PanelDrawer } from './panel-drawer';

// Narrower than the margin of every screen, so the handle covers none of the app's controls.
const HANDLE_WIDTH = 14;
const HANDLE_HEIGHT = 88;

export function SimulatorPanel({ preview }: { preview: Preview }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const insets = useSafeAreaInsets();
  if (isOpen) return <PanelDrawer preview={preview} onClose={() => setIsOpen(false)} />;

  return (
    <Touchable
      aria-label="Open simulator"
      onPress={() => setIsOpen(true)}
      hitSlop={{ right: 10 }}
      style={{
        position: 'absolute',
        top: '50%',
        left: insets.left,
        minWidth: HANDLE_WIDTH,
        marginTop: -HANDLE_HEIGHT / 2,
      }}
    >
      <YStack
        height={HANDLE_HEIGHT}
        justifyContent="center"
        borderTopRightRadius={10}
        borderBottomRightRadius={10}
        backgroundColor="$text"
      >
        <Icon icon={ChevronRight} color="background" size={HANDLE_WIDTH} />
      </YStack>
    </Touchable>
  );
}
