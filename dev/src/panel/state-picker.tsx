import { ACTIVITY_STATES, type ActivityState } from '@classroom/domain/activity-state';
import { StateGlyph } from '@classroom/mobile/src/ui/state-glyph';
import { RADII } from '@classroom/mobile/src/ui/theme/metrics';
import { STATE_COLORS } from '@classroom/mobile/src/ui/theme/state-colors';
import { usePalette } from '@classroom/mobile/src/ui/theme/use-palette';
import { Touchable } from '@classroom/mobile/src/ui/touchable';
import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

interface StatePickerProps {
  selectedState: ActivityState;
  onSelect: (state: ActivityState) => void;
}

export function StatePicker({ selectedState, onSelect }: StatePickerProps): ReactNode {
  const palette = usePalette();

  return (
    <XStack role="radiogroup" aria-label="State" gap={4}>
      {ACTIVITY_STATES.map((state) => {
        const colors = STATE_COLORS[state === selectedState ? state : 'noData'];
        return (
          <Touchable
            key={state}
            role="radio"
            aria-label={state}
            aria-checked={state === selectedState}
            onPress={() => onSelect(state)}
            style={{
              alignItems: 'center',
              borderRadius: RADII.field,
              backgroundColor: palette[colors.fill],
            }}
          >
            <StateGlyph state={state} color={palette[colors.text]} width={24} />
          </Touchable>
        );
      })}
    </XStack>
  );
}
