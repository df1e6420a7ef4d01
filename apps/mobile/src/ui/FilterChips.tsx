import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Chip } from './Chip';
import type { Option } from './types';

type Props<Value> = {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A single choice as a row of chips that scrolls to the edges of the screen. */
export function FilterChips<Value>({ options, value, onChange }: Props<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
