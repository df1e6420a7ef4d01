import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from '../theme';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

/** The bottom padding that keeps the end of a scrolling list clear of a `FloatingButton`. */
export const FLOATING_BUTTON_CLEARANCE = 88;

export type ScreenProps = {
  children: ReactNode;
  /** The sticky action bar. It stays above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** Pass `false` when a child, such as a `CardList`, scrolls by itself. */
  scrollable?: boolean;
  /** Pass `false` when no navigation header covers the status bar. */
  hasHeader?: boolean;
};

export function Screen({
  children,
  footer,
  floatingButton,
  onRefresh,
  scrollable = true,
  hasHeader = true,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = useRefreshControl(onRefresh);

  const contentInset = footer ? 0 : bottomInset;
  const paddingBottom = contentInset + (floatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.lg);

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.background, paddingTop: hasHeader ? 0 : insets.top },
      ]}
    >
      <View style={styles.fill}>
        {scrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + spacing.xxl}
            extraKeyboardSpace={-tabBarHeight}
            contentContainerStyle={[styles.content, { paddingBottom }]}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.content, styles.fill]}>{children}</View>
        )}
        {floatingButton ? (
          <View style={[styles.floatingButton, { bottom: contentInset + spacing.lg }]}>
            {floatingButton}
          </View>
        ) : null}
      </View>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight + bottomInset }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[
            styles.footer,
            {
              backgroundColor: colors.surface,
              borderTopColor: colors.border,
              paddingBottom: bottomInset + spacing.md,
            },
          ]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  floatingButton: { position: 'absolute', right: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
