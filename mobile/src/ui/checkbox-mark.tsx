import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { Icon } from './icon';

/** The box of a checkbox. The `Touchable` around it carries the role and the state. */
export function CheckboxMark({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <YStack
      width={24}
      height={24}
      alignItems="center"
      justifyContent="center"
      borderRadius={8}
      borderWidth={1.5}
      borderColor={isChecked ? '$accent' : '$border'}
      backgroundColor={isChecked ? '$accent' : 'transparent'}
    >
      {isChecked ? <Icon icon={Check} color="onAccent" size={17} /> : null}
    </YStack>
  );
}
