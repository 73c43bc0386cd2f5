import type { Student } from '@classroom/domain/snapshot';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWatchMonitor } from '../../services/account-context';
import { selectWatchLink } from '../../services/use-watch-link';
import { TABULAR_FIGURES } from '../../ui/text';
import { RADII } from '../../ui/theme/metrics';
import type { DisplayState } from '../../ui/theme/state-colors';
import { usePalette } from '../../ui/theme/use-palette';
import { Touchable } from '../../ui/touchable';
import { getCardStatus, getDisplayState } from '../watch-status/card-status';
import {
  DISPLAY_STATES,
  SHORT_STATE_LABELS,
  useStateAppearance,
} from '../watch-status/use-state-appearance';
import { CardText } from './card-text';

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
    <View
      style={{
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: isLarge ? 10 : 6,
      }}
    >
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
    </View>
  );
}

interface CountPillProps {
  state: DisplayState;
  count: number;
  isLarge: boolean;
}

function CountPill({ state, count, isLarge }: CountPillProps): ReactNode {
  const palette = usePalette();
  const { fill, text } = useStateAppearance().stateColors[count === 0 ? 'noData' : state];

  return (
    <View
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: isLarge ? 6 : 4,
        minHeight: isLarge ? 44 : 36,
        marginVertical: 4,
        paddingHorizontal: isLarge ? 16 : 6,
        borderRadius: RADII.tile,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: state === 'noData' && count > 0 ? palette.border : 'transparent',
        backgroundColor: palette[fill],
      }}
    >
      <CardText color={text} fontSize={isLarge ? 22 : 17} weight="bold" style={TABULAR_FIGURES}>
        {count}
      </CardText>
      <CardText color={text} fontSize={isLarge ? 16 : 13}>
        {SHORT_STATE_LABELS[state]}
      </CardText>
    </View>
  );
}
