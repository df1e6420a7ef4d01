import { type ReactNode, useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, useTheme } from '../theme';

type Props = { height: number; width?: DimensionValue; borderRadius?: number };

/** A pulsing placeholder. Reanimated stops the pulse when the system reduces motion. */
export function Skeleton({ height, width = '100%', borderRadius = radius.lg }: Props): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ height, width, borderRadius, backgroundColor: colors.surfaceRaised }, pulseStyle]}
    />
  );
}
