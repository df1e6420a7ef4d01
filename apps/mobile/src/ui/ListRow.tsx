import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsTextLarge } from './useIsTextLarge';

export type ListRowProps = {
  title: string;
  /** Drawn at the end of the title's line, or below it when both do not fit. */
  badge?: ReactNode;
  subtitle?: string;
  /** Drawn below the subtitle: badges, for example. */
  children?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Drawn in place of `icon`: an `Avatar`, for example. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The current value of the setting that the row opens. */
  value?: string;
  onPress?: () => void;
  /** Defaults to true for a pressable row that has no `trailing` and is not destructive. */
  showChevron?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
};

export function ListRow({
  title,
  badge,
  subtitle,
  children,
  icon,
  tone,
  leading,
  trailing,
  value,
  onPress,
  destructive = false,
  showChevron = Boolean(onPress) && !trailing && !destructive,
  disabled = false,
  accessibilityLabel,
}: ListRowProps): ReactNode {
  // Large text takes the width of the icon and the value, and a wide `trailing` wraps below it.
  const isTextLarge = useIsTextLarge();
  const iconTile = icon && !isTextLarge && (
    <IconTile icon={icon} tone={destructive ? 'error' : tone} />
  );
  const content = (
    <>
      {leading ?? iconTile}
      <View style={[styles.body, isTextLarge && styles.wrappingBody]}>
        <View style={[styles.text, isTextLarge && styles.largeText]}>
          <View style={styles.titleLine}>
            <Text
              variant="subheading"
              color={destructive ? 'error' : 'text'}
              numberOfLines={isTextLarge ? 4 : 2}
            >
              {title}
            </Text>
            {badge}
          </View>
          {subtitle ? <Text color="textMuted">{subtitle}</Text> : null}
          {children}
        </View>
        {value ? (
          <Text
            color="textMuted"
            numberOfLines={2}
            style={isTextLarge ? styles.largeValue : styles.value}
          >
            {value}
          </Text>
        ) : null}
        {trailing ? (
          <Stack direction="row" gap="sm">
            {trailing}
          </Stack>
        ) : null}
      </View>
      {showChevron && <Icon name="chevron-forward" size={18} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      aria-label={accessibilityLabel}
      style={[styles.row, disabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
  wrappingBody: { flexWrap: 'wrap', rowGap: spacing.xs },
  text: { flex: 1, gap: 2 },
  largeText: { minWidth: '72%' },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  value: { maxWidth: '55%', textAlign: 'right' },
  largeValue: { width: '100%' },
  disabled: { opacity: 0.5 },
});
