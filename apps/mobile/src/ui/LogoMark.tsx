import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme';

/** The pulse line of `assets/logo.svg` on a rounded square. */
export function LogoMark({ size = 88 }: { size?: number }): ReactNode {
  const { colors } = useTheme();

  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={28} fill={colors.accent} />
      <Path
        d="M21 55h12l8-26 12 44 8-26 4 8h7"
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={75} cy={55} r={6.5} fill={colors.onAccent} />
    </Svg>
  );
}
