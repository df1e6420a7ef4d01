import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { clamp } from '../lib/numbers';
import { MIN_TOUCH_TARGET, radius, typography, useTheme } from '../theme';
import { playSelectionHaptic } from './haptics';
import { HeaderIconButton } from './HeaderIconButton';
import { Stack } from './Stack';
import { Text } from './Text';

type Props = {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
};

/** A whole number from `min` to `max`, which can be stepped or typed. */
export function Stepper({ label, value, min, max, step = 1, onChange }: Props): ReactNode {
  const { colors, scheme } = useTheme();
  // While typing, the text may be empty or below `min`: "4" on the way to "45".
  const [draftText, setDraftText] = useState<string | null>(null);
  const buttonStyle = [styles.button, { backgroundColor: colors.surfaceRaised }];

  function stepTo(nextValue: number): void {
    playSelectionHaptic();
    setDraftText(null);
    onChange(clamp(nextValue, min, max));
  }

  function changeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    setDraftText(Number(digits) > max ? String(max) : digits);
    if (digits !== '') onChange(clamp(Number(digits), min, max));
  }

  return (
    <Stack direction="row" gap="xs">
      <Text variant="subheading" style={styles.label}>
        {label}
      </Text>
      <View style={buttonStyle}>
        <HeaderIconButton
          icon="remove"
          label={`Decrease ${label}`}
          color="text"
          disabled={value <= min}
          onPress={() => stepTo((Math.ceil(value / step) - 1) * step)}
        />
      </View>
      <TextInput
        aria-label={label}
        value={draftText ?? String(value)}
        onChangeText={changeText}
        onBlur={() => setDraftText(null)}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={1.3}
        style={[styles.input, { color: colors.text }]}
      />
      <View style={buttonStyle}>
        <HeaderIconButton
          icon="add"
          label={`Increase ${label}`}
          color="text"
          disabled={value >= max}
          onPress={() => stepTo((Math.floor(value / step) + 1) * step)}
        />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  button: { borderRadius: radius.md },
  input: {
    width: 64,
    minHeight: MIN_TOUCH_TARGET,
    padding: 0,
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
    textAlign: 'center',
  },
});
