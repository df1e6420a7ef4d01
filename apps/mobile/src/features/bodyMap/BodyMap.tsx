import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { capitalize } from '../../lib/text';
import { radius, spacing, useTheme } from '../../theme';
import { playSelectionHaptic, Stack, Text } from '../../ui';
import { BodyFigure } from './BodyFigure';
import { BODY_REGION_NAMES, type RegionSelectionProps } from './bodyRegions';
import { FIGURE_BOUNDS, FIGURE_PARTS, type FigureView } from './figureGeometry';

/** The player's own sides, from the left of the screen to its right. */
const SIDE_LABELS = { front: ['Right', 'Left'], back: ['Left', 'Right'] };

/** The front and back figures, each under a grid of touch targets. */
export function BodyMap(props: RegionSelectionProps): ReactNode {
  return (
    <Stack direction="row" gap="none" justify="space-evenly" wrap>
      <SelectableFigure view="front" {...props} />
      <SelectableFigure view="back" {...props} />
    </Stack>
  );
}

type SelectableFigureProps = RegionSelectionProps & { view: FigureView };

function SelectableFigure({ view, regions, onToggle }: SelectableFigureProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View role="group" aria-label={capitalize(view)}>
      <BodyFigure view={view} regions={regions} />
      <View aria-hidden style={styles.labels}>
        <Text variant="label" align="center" maxFontSizeMultiplier={1.2}>
          {view}
        </Text>
        <Stack direction="row" justify="space-between">
          {SIDE_LABELS[view].map((label) => (
            <Text key={label} variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          ))}
        </Stack>
      </View>
      {FIGURE_PARTS[view].map(({ region, target: { x, y, width, height } }) => (
        <Pressable
          key={region}
          role="checkbox"
          aria-checked={regions.includes(region)}
          aria-label={capitalize(BODY_REGION_NAMES[region])}
          onPress={() => {
            playSelectionHaptic();
            onToggle(region);
          }}
          style={({ pressed }) => [
            styles.target,
            { left: x - FIGURE_BOUNDS.x, top: y - FIGURE_BOUNDS.y, width, height },
            pressed && { backgroundColor: colors.accentSoft },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { position: 'absolute', left: spacing.xl, right: spacing.xl, top: 0, gap: spacing.xl },
  target: { position: 'absolute', borderRadius: radius.md },
});
