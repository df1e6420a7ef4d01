import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, radius, spacing, useTheme } from '../../theme';
import { Field, Stack, Touchable } from '../../ui';
import { TAG_COLORS } from './tagColors';

type Props = { value: string; onChange: (color: string) => void };

export function TagColorField({ value, onChange }: Props): ReactNode {
  const { colors } = useTheme();

  return (
    <Field label="Colour">
      <Stack direction="row" gap="sm" wrap role="radiogroup" aria-label="Colour">
        {TAG_COLORS.map(({ value: color, label }) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={label}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.ring, { borderColor: color === value ? colors.text : 'transparent' }]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]} />
          </Touchable>
        ))}
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    padding: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 2,
  },
  swatch: { flex: 1, borderRadius: radius.full },
});
