import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { YStack } from 'tamagui';

import { CheckboxMark } from '../../ui/checkbox-mark';
import { ListRow } from '../../ui/list-row';
import { RowError } from '../../ui/row-error';
import { MAX_FONT_SCALE, Text } from '../../ui/text';
import { FONT_FAMILIES } from '../../ui/theme/fonts';
import { MIN_TOUCH_SIZE, RADII } from '../../ui/theme/metrics';
import { usePalette } from '../../ui/theme/use-palette';
import { Touchable } from '../../ui/touchable';
import type { PreviewRow, PreviewRowEdit } from './use-pasted-roster';

interface PastedNameRowProps extends Omit<PreviewRow, 'key'> {
  rowKey: string;
  onEdit: (key: string, edit: PreviewRowEdit) => void;
}

export function PastedNameRow({
  rowKey,
  sourceName,
  displayName,
  isIncluded,
  errorMessage,
  onEdit,
}: PastedNameRowProps): ReactNode {
  const palette = usePalette();

  return (
    <YStack>
      <ListRow>
        <Touchable
          role="checkbox"
          aria-checked={isIncluded}
          onPress={() => onEdit(rowKey, { isIncluded: !isIncluded })}
          style={styles.checkbox}
        >
          <CheckboxMark isChecked={isIncluded} />
          <Text flex={1} minWidth={0} color={isIncluded ? '$text' : '$muted'}>
            {sourceName}
          </Text>
        </Touchable>
        {isIncluded ? (
          <TextInput
            aria-label={`Initials for ${sourceName}`}
            value={displayName}
            onChangeText={(text) => onEdit(rowKey, { displayName: text })}
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[
              styles.input,
              { color: palette.text, borderColor: errorMessage ? palette.danger : palette.border },
            ]}
          />
        ) : null}
      </ListRow>
      {errorMessage ? <RowError message={errorMessage} /> : null}
    </YStack>
  );
}

const styles = StyleSheet.create({
  checkbox: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  input: {
    width: '30%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 8,
    borderWidth: 1,
    borderRadius: RADII.field,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 17,
    textAlign: 'center',
  },
});
