import { countCodePoints, normalizeName } from '@classroom/domain/names';
import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { XStack } from 'tamagui';

import { InlineMessage } from './inline-message';
import { Section } from './section';
import { MAX_FONT_SCALE, Text } from './text';
import { FONT_FAMILIES } from './theme/fonts';
import { usePalette } from './theme/use-palette';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  errorMessage?: string;
  /** Shows a counter. Longer text is never cut off; validation reports it. */
  characterLimit?: number;
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  errorMessage,
  characterLimit,
  accessory,
  ...inputProps
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? '$accent' : '$border';
  const borderWidth = isFocused || errorMessage ? 2 : 1;

  return (
    <Section title={label}>
      <XStack
        alignItems="center"
        padding={2 - borderWidth}
        borderWidth={borderWidth}
        borderColor={errorMessage ? '$danger' : validBorderColor}
        borderRadius="$field"
        backgroundColor="$surface"
      >
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={palette.muted}
          cursorColor={palette.accent}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: palette.text }]}
        />
        {characterLimit ? (
          <Text variant="footnote" color="$muted" flexShrink={0} paddingRight={14}>
            {`${countCodePoints(normalizeName(inputProps.value))}/${characterLimit}`}
          </Text>
        ) : null}
        {accessory}
      </XStack>
      {errorMessage ? <InlineMessage kind="error" message={errorMessage} /> : null}
    </Section>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 12,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 17,
    // The container's border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 110,
    maxHeight: 154,
    marginVertical: 10,
    paddingVertical: 0,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
});
