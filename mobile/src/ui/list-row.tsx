import { styled, XStack } from 'tamagui';

export const ListRow = styled(XStack, {
  alignItems: 'center',
  gap: 12,
  minHeight: 52,
  paddingHorizontal: 16,
  paddingVertical: 8,
});
