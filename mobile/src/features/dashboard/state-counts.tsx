import type { Student } from '@classroom/domain/snapshot';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { XStack } from 'tamagui';

import { useWatchMonitor } from '../../services/account-context';
import { selectWatchLink } from '../../services/use-watch-link';
import { TABULAR_FIGURES, Text } from '../../ui/text';
import type { DisplayState } from '../../ui/theme/state-colors';
import { Touchable } from '../../ui/touchable';
import { getCardStatus, getDisplayState } from '../watch-status/card-status';
import {
  DISPLAY_STATES,
  SHORT_STATE_LABELS,
  useStateAppearance,
} from '../watch-status/use-state-appearance';

interface StateCountsProps {
  students: Student[];
  isLarge: boolean;
  onRevealCard: (cardIndex: number) => void;
}

export function StateCounts({ students, isLarge, onRevealCard }: StateCountsProps): ReactNode {
  const cardStates = useWatchMonitor((state) =>
    students.map(({ watchId }) =>
      getDisplayState(getCardStatus(watchId, selectWatchLink(state, watchId))),
    ),
  );
  // Yoga widens the parent of a growing child, which would push the large header's controls out.
  const pillStyle = { flexGrow: isLarge ? 0 : 1 };

  return (
    <XStack flexWrap="wrap" alignItems="center" columnGap={isLarge ? 10 : 6}>
      {DISPLAY_STATES.map((state) => {
        const count = cardStates.filter((cardState) => cardState === state).length;
        const label = `${count} ${SHORT_STATE_LABELS[state]}`;
        const pill = <CountPill state={state} count={count} isLarge={isLarge} />;
        return state === 'high' && count > 0 ? (
          <Touchable
            key={state}
            aria-label={label}
            accessibilityHint="Scrolls to the first of these students"
            onPress={() => onRevealCard(cardStates.indexOf('high'))}
            style={pillStyle}
          >
            {pill}
          </Touchable>
        ) : (
          <View key={state} accessible role="img" aria-label={label} style={pillStyle}>
            {pill}
          </View>
        );
      })}
    </XStack>
  );
}

interface CountPillProps {
  state: DisplayState;
  count: number;
  isLarge: boolean;
}

function CountPill({ state, count, isLarge }: CountPillProps): ReactNode {
  const { fill, text } = useStateAppearance().stateColors[count === 0 ? 'noData' : state];

  return (
    <XStack
      alignItems="center"
      justifyContent="center"
      gap={isLarge ? 6 : 4}
      minHeight={isLarge ? 44 : 36}
      marginVertical={4}
      paddingHorizontal={isLarge ? 16 : 6}
      borderRadius="$tile"
      borderWidth={1}
      borderStyle="dashed"
      borderColor={state === 'noData' && count > 0 ? '$border' : 'transparent'}
      backgroundColor={`$${fill}`}
    >
      <Text
        variant={isLarge ? 'heading' : 'strong'}
        fontFamily="$bold"
        color={`$${text}`}
        style={TABULAR_FIGURES}
      >
        {count}
      </Text>
      <Text variant="label" fontSize={isLarge ? 16 : 13} color={`$${text}`}>
        {SHORT_STATE_LABELS[state]}
      </Text>
    </XStack>
  );
}
