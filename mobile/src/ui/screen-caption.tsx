import { styled } from 'tamagui';

import { Text } from './text';

/** Small centered text at the bottom of a screen. */
export const ScreenCaption = styled(Text, {
  variant: 'caption',
  color: '$muted',
  textAlign: 'center',
  flexShrink: 0,
  marginTop: 'auto',
  paddingHorizontal: 24,
});
