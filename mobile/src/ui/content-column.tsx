import { styled, YStack } from 'tamagui';

import { MAX_CONTENT_WIDTH } from './theme/metrics';

/** The full width on a phone, and a centered column on a tablet. */
export const ContentColumn = styled(YStack, {
  alignSelf: 'center',
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
});
