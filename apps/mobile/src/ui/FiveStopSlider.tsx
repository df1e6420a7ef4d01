import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clamp } from '../lib/numbers';
import { MIN_TOUCH_TARGET, radius, spacing, useTheme } from '../theme';
import { playSelectionHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { useIsTextLarge } from './useIsTextLarge';

const STOPS = [1, 2, 3, 4, 5];
const MAX_STOP = STOPS.length;
const MIDDLE_STOP = 3;
const THUMB_SIZE = 28;
const DRAG_THRESHOLD = 8;

type Props = {
  label: string;
  icon?: IconName;
  /** From 1 to 5, or `null` while unanswered. */
  value: number | null;
  /** The words for stops 1 to 5. */
  stopLabels: readonly string[];
  onChange: (value: number) => void;
};

/**
 * A row of a card, which grows with it. Its slider is set by a tap, a horizontal drag or a screen
 * reader's swipe.
 */
export function FiveStopSlider({ label, icon, value, stopLabels, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const [width, setWidth] = useState(0);
  const valueLabel = value === null ? undefined : stopLabels[value - 1];

  function selectStop(stop: number): void {
    const nextValue = clamp(stop, 1, MAX_STOP);
    if (nextValue === value) return;
    playSelectionHaptic();
    onChange(nextValue);
  }

  // The gesture fails on vertical movement, which leaves that touch to the scroll view.
  const dragGesture = Gesture.Pan()
    .withTestId(`${label} drag`)
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => selectStop(Math.ceil((x / width) * MAX_STOP)));

  return (
    <View style={[styles.row, isTextLarge && styles.largeTextRow]}>
      <Stack direction="row" gap="sm" wrap={isTextLarge} aria-hidden>
        {icon && <Icon name={icon} size={18} scalesWithText />}
        <Text variant="subheading" style={styles.label}>
          {label}
        </Text>
        <Text variant="bodyStrong" color={valueLabel ? 'accent' : 'textMuted'} align="right">
          {valueLabel ?? 'Tap to answer'}
        </Text>
      </Stack>
      <GestureDetector gesture={dragGesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={MAX_STOP}
          aria-valuenow={value ?? 0}
          aria-valuetext={valueLabel ? `${value} of ${MAX_STOP}, ${valueLabel}` : 'Not answered'}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) => {
            const delta = nativeEvent.actionName === 'increment' ? 1 : -1;
            selectStop(value === null ? MIDDLE_STOP : value + delta);
          }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.slider}
        >
          <View style={[styles.track, { backgroundColor: colors.border }]}>
            <View
              style={{
                flex: 1,
                width: `${(((value ?? 1) - 1) / (MAX_STOP - 1)) * 100}%`,
                backgroundColor: colors.accent,
              }}
            />
          </View>
          {STOPS.map((stop) => (
            <Pressable
              key={stop}
              testID={`${label} ${stop}`}
              accessible={false}
              tabIndex={-1}
              onPress={() => selectStop(stop)}
              style={styles.stop}
            >
              <View
                style={[
                  stop === value ? styles.thumb : styles.dot,
                  { backgroundColor: stop <= (value ?? 0) ? colors.accent : colors.borderStrong },
                ]}
              >
                {stop === value && (
                  <Text variant="bodyStrong" color="onAccent" maxFontSizeMultiplier={1.3}>
                    {stop}
                  </Text>
                )}
              </View>
            </Pressable>
          ))}
        </View>
      </GestureDetector>
      <Stack direction="row" justify="space-between" aria-hidden>
        <Text variant="caption" color="textMuted">
          {stopLabels[0]}
        </Text>
        <Text variant="caption" color="textMuted" align="right">
          {stopLabels[MAX_STOP - 1]}
        </Text>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    paddingHorizontal: spacing.lg,
    paddingVertical: 3,
  },
  // Large text cannot fit one screen anyway.
  largeTextRow: { gap: spacing.sm, paddingVertical: spacing.md },
  label: { flexGrow: 1 },
  // Five equal columns reach the card's edges, and each stop is at the centre of its column.
  slider: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.lg,
    // The touch targets extend over the text above and below the thumb.
    marginVertical: (THUMB_SIZE - MIN_TOUCH_TARGET) / 2,
    zIndex: 1,
  },
  track: { position: 'absolute', left: '10%', right: '10%', height: 6 },
  stop: { flex: 1, height: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 12, height: 12, borderRadius: radius.full },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
