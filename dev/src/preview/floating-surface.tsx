import { styled, YStack } from 'tamagui';

export const FloatingSurface = styled(YStack, {
  borderRadius: '$tile',
  borderWidth: 1,
  borderColor: '$separator',
  backgroundColor: '$surface',
  boxShadow: '0px 8px 32px rgba(0, 0, 0, 0.22)',
});
