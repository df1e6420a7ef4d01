import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { type ColorName, useTheme } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

const MAX_SCALE = 1.5;

type Props = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** For an icon within a line of text: it then grows with the system's text size. */
  scalesWithText?: boolean;
};

/** A decorative glyph. The control or text beside it carries the accessible name. */
export function Icon({
  name,
  size = 20,
  color = 'textMuted',
  scalesWithText = false,
}: Props): ReactNode {
  const { colors } = useTheme();

  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={scalesWithText}
      maxFontSizeMultiplier={MAX_SCALE}
      aria-hidden
    />
  );
}
