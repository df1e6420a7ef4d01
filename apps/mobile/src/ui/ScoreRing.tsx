import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { getToneColorName, type Tone, useTheme } from '../theme';
import { Text } from './Text';

const STROKE_WIDTH = 9;

type Props = {
  /** From 0 to 100, or `null` when there is no score yet. */
  score: number | null;
  caption: string;
  tone?: Tone;
  size?: number;
};

export function ScoreRing({ score, caption, tone = 'scoreNormal', size = 104 }: Props): ReactNode {
  const { colors } = useTheme();
  const center = size / 2;
  const ring = { cx: center, cy: center, r: center - STROKE_WIDTH / 2, fill: 'none' };
  const circumference = 2 * Math.PI * ring.r;
  const roundedScore = score === null ? null : Math.round(score);

  return (
    <View
      accessible
      role="img"
      aria-label={`${caption}: ${roundedScore === null ? 'no score yet' : `${roundedScore} out of 100`}`}
      style={[styles.container, { width: size, height: size }]}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.border} strokeWidth={STROKE_WIDTH} />
          {score !== null && (
            <Circle
              {...ring}
              stroke={colors[getToneColorName(tone)]}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeDasharray={[(circumference * score) / 100, circumference]}
            />
          )}
        </Svg>
      </View>
      <Text
        variant="display"
        color={score === null ? 'textMuted' : 'text'}
        allowFontScaling={false}
        style={{ fontSize: size * 0.31, lineHeight: size * 0.34 }}
      >
        {roundedScore ?? '–'}
      </Text>
      <Text variant="caption" color="textMuted" allowFontScaling={false}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
