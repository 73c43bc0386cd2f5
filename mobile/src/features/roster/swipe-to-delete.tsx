import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { YStack } from 'tamagui';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

const ACTION_WIDTH = 104;
const DEFAULT_ACTIVATION_OFFSET = 10;

interface SwipeToDeleteProps {
  label: string;
  onDelete: () => void;
  children: (state: { isRevealed: boolean }) => ReactNode;
}

export function SwipeToDelete({ label, onDelete, children }: SwipeToDeleteProps): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);

  function handleDelete(swipeable: SwipeableMethods): void {
    swipeable.close();
    onDelete();
  }

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      // A closed row ignores rightward movement, which belongs to the back gesture.
      dragOffsetFromLeftEdge={isRevealed ? DEFAULT_ACTIVATION_OFFSET : Number.MAX_SAFE_INTEGER}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={(_progress, _translation, swipeable) => (
        <YStack minWidth={ACTION_WIDTH} backgroundColor="$danger">
          {/* Mounted only when revealed, so that screen readers do not find a hidden button. */}
          {isRevealed ? (
            <Touchable
              aria-label={label}
              onPress={() => handleDelete(swipeable)}
              style={{ flex: 1, alignItems: 'center' }}
            >
              <Icon icon={Trash} color="onDanger" />
              <Text variant="label" color="$onDanger">
                Delete
              </Text>
            </Touchable>
          ) : null}
        </YStack>
      )}
    >
      {children({ isRevealed })}
    </ReanimatedSwipeable>
  );
}
