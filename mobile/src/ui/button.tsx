import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { Icon } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { MIN_TOUCH_SIZE } from './theme/metrics';
import { Touchable, type TouchableProps } from './touchable';

const BUTTON_COLORS = {
  primary: { background: '$accent', content: 'onAccent' },
  secondary: { background: '$accentTint', content: 'accent' },
  plain: { background: 'transparent', content: 'accent' },
  destructive: { background: '$danger', content: 'onDanger' },
  disabled: { background: '$separator', content: 'muted' },
} as const;

interface ButtonProps extends Pick<TouchableProps, 'style'> {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: 'primary' | 'secondary' | 'plain' | 'destructive';
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const colors = BUTTON_COLORS[isDisabled ? 'disabled' : variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={style}
    >
      <XStack
        alignItems="center"
        justifyContent="center"
        gap={8}
        minHeight={isCompact ? MIN_TOUCH_SIZE : 52}
        paddingHorizontal={14}
        paddingVertical={8}
        borderRadius={isCompact ? '$field' : '$button'}
        backgroundColor={colors.background}
      >
        {isBusy ? <Spinner color={colors.content} /> : null}
        {icon && !isBusy ? (
          <Icon icon={icon} color={colors.content} size={isCompact ? 16 : 20} />
        ) : null}
        <Text
          variant="strong"
          fontSize={isCompact ? 15 : 17}
          color={`$${colors.content}`}
          textAlign="center"
        >
          {label}
        </Text>
      </XStack>
    </Touchable>
  );
}
