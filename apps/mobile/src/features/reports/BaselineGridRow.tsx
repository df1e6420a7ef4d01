import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Schemas } from '../../api/types';
import { spacing, useTheme } from '../../theme';
import { Text } from '../../ui';
import { BASELINE_LEVELS, getBaselineLevel } from './baselineLevels';

export const ROW_HEIGHT = 28;
export const NAME_WIDTH = 96;
const MIN_WIDTH_WITH_SCORE = 26;

type Props = {
  row: Schemas['ReportRow'];
  cellWidth: number;
  selectedIndex: number | undefined;
  accessibilityLabel: string;
};

/** Each level is one SVG path, because a season of 100 players has over 5,000 cells. */
export function BaselineGridRow({
  row,
  cellWidth,
  selectedIndex,
  accessibilityLabel,
}: Props): ReactNode {
  const { colors } = useTheme();
  const levels = row.scores.map((_, index) => getBaselineLevel(row, index));
  const gap = Math.min(cellWidth / 5, 3);
  const width = cellWidth - gap;
  const height = ROW_HEIGHT - 3;
  const cornerRadius = Math.min(width / 3, 5);

  function createCellPath(index: number): string {
    const drawCorner = (x: number, y: number): string =>
      `a${cornerRadius} ${cornerRadius} 0 0 1 ${x * cornerRadius} ${y * cornerRadius}`;
    const [innerWidth, innerHeight] = [width - 2 * cornerRadius, height - 2 * cornerRadius];
    return (
      `M${index * cellWidth + gap / 2 + cornerRadius} 1.5h${innerWidth}${drawCorner(1, 1)}` +
      `v${innerHeight}${drawCorner(-1, 1)}h${-innerWidth}${drawCorner(-1, -1)}` +
      `v${-innerHeight}${drawCorner(1, -1)}z`
    );
  }

  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.row}>
      <Text
        variant={selectedIndex === undefined ? 'caption' : 'captionStrong'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.name}
      >
        {row.name}
      </Text>
      <View>
        <Svg width={cellWidth * levels.length} height={ROW_HEIGHT}>
          {Object.values(BASELINE_LEVELS).map((level) => (
            <Path
              key={level.label}
              d={levels
                .map((cell, index) => (cell === level ? createCellPath(index) : ''))
                .join('')}
              fill={level.getFill(colors)}
            />
          ))}
          {selectedIndex !== undefined && (
            <Path
              d={createCellPath(selectedIndex)}
              fill="none"
              stroke={colors.text}
              strokeWidth={1.5}
            />
          )}
        </Svg>
        {cellWidth >= MIN_WIDTH_WITH_SCORE && (
          <View style={[StyleSheet.absoluteFill, styles.row]}>
            {levels.map(({ textColor }, index) => (
              <Text
                key={index}
                variant="captionStrong"
                color={textColor}
                align="center"
                allowFontScaling={false}
                style={{ width: cellWidth }}
              >
                {row.scores[index]}
              </Text>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', height: ROW_HEIGHT },
  name: { width: NAME_WIDTH, flexShrink: 0, paddingRight: spacing.xs },
});
