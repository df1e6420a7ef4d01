import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import { type ColorName, type TextVariant, typography, useTheme } from '../theme';

/** As on both platforms, text that is already large grows less than body text. */
const MAX_HEADING_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  heading: 1.6,
};

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Gives all digits one width, so numbers align in columns and do not shift as they change. */
  tabular?: boolean;
};

export function Text({
  variant = 'body',
  color = variant === 'label' ? 'textMuted' : 'text',
  align,
  tabular = false,
  style,
  ...textProps
}: Props): ReactNode {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_HEADING_SCALES[variant] ?? 2}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
