import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, spacing, useTheme } from '../theme';
import { Touchable } from './Touchable';

type Props = {
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Tints the card with the accent, for the one thing to do next. */
  highlighted?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Card({
  children,
  onPress,
  accessibilityLabel,
  highlighted = false,
  style,
}: Props): ReactNode {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    highlighted
      ? { backgroundColor: colors.accentSoft, borderColor: colors.accentBorder }
      : { backgroundColor: colors.surface, borderColor: colors.border },
    style,
  ];

  if (!onPress) return <View style={cardStyle}>{children}</View>;

  return (
    <Touchable onPress={onPress} aria-label={accessibilityLabel} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.lg, borderWidth: 1 },
});
