import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import { type ColorName, type TextVariant, typography, useTheme } from '../theme';
import { getMaxFontScale } from './fontScale';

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
      maxFontSizeMultiplier={getMaxFontScale(variant, textProps.children)}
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
