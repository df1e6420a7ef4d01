import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { countCodePoints } from '../lib/text';
import { fontFamilies, spacing, useTheme } from '../theme';
import { Field, type FieldProps } from './Field';
import { Text } from './Text';
import { useInputFrameStyle } from './useInputFrameStyle';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'value'> & {
    value: string;
    /** Shows a counter. Longer text is not cut: the form's schema rejects it. */
    maxCodePoints?: number;
    leading?: ReactNode;
    trailing?: ReactNode;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  maxCodePoints,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useInputFrameStyle({ isFocused, hasError: Boolean(error) });
  const codePointCount = countCodePoints(inputProps.value);

  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View style={frameStyle}>
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          style={[styles.input, { color: colors.text }, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {maxCodePoints !== undefined && (
          <Text
            variant="caption"
            color={codePointCount > maxCodePoints ? 'error' : 'textMuted'}
            tabular
            maxFontSizeMultiplier={1.2}
            style={styles.counter}
          >
            {codePointCount}/{maxCodePoints}
          </Text>
        )}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    // The frame's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  counter: { flexShrink: 0, alignSelf: 'flex-end', paddingBottom: spacing.lg },
});
