import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, MIN_TOUCH_TARGET, radius, useTheme } from '../../theme';
import { playSelectionHaptic } from '../haptics';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export type GridOption<Value> = {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  disabled?: boolean;
  /** Outlines the cell, as for today's date. */
  outlined?: boolean;
};

type Props<Value> = {
  accessibilityLabel: string;
  columnCount: number;
  /** `null` leaves a cell empty. */
  options: (GridOption<Value> | null)[];
  value: Value | null;
  onChange: (value: Value) => void;
};

/** A single choice among many short options: days, years, hours or minutes. */
export function PickerGrid<Value>({
  accessibilityLabel,
  columnCount,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const rows = Array.from({ length: Math.ceil(options.length / columnCount) }, (_, rowIndex) =>
    Array.from({ length: columnCount }, (_, index) => options[rowIndex * columnCount + index]),
  );

  return (
    <View role="radiogroup" aria-label={accessibilityLabel}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((option, index) =>
            option ? (
              <GridCell
                key={index}
                option={option}
                isSelected={option.value === value}
                onSelect={onChange}
              />
            ) : (
              <View key={index} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

type CellProps<Value> = {
  option: GridOption<Value>;
  isSelected: boolean;
  onSelect: (value: Value) => void;
};

function GridCell<Value>({ option, isSelected, onSelect }: CellProps<Value>): ReactNode {
  const { colors } = useTheme();
  const { value, label, accessibilityLabel = label, disabled, outlined } = option;
  const unselectedColor: ColorName = disabled ? 'borderStrong' : 'text';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic();
        onSelect(value);
      }}
      style={[
        styles.cell,
        outlined && { borderColor: colors.accent },
        isSelected && { backgroundColor: colors.accent },
      ]}
    >
      <Text
        variant={disabled ? 'body' : 'bodyStrong'}
        color={isSelected ? 'onAccent' : unselectedColor}
        align="center"
        maxFontSizeMultiplier={1.6}
        tabular
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
