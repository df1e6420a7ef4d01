import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from '../theme';
import { HeaderIconButton } from './HeaderIconButton';
import { Stack } from './Stack';
import { Text } from './Text';

const CORNER_RADIUS = 24;

type Props = {
  visible: boolean;
  onClose: () => void;
  title: string;
  children: ReactNode;
  footer?: ReactNode;
  /** Pass `false` when a child list scrolls by itself. */
  scrollable?: boolean;
  /** Keeps the height constant while the content changes, as search results do. */
  fullHeight?: boolean;
};

/** A native modal, so it covers dialogs and snackbars: close it before showing either. */
export function BottomSheet({
  visible,
  onClose,
  title,
  children,
  footer,
  scrollable = true,
  fullHeight = false,
}: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // A notification or a link can open another screen, which the modal would cover.
  const isFocused = useIsFocused();

  return (
    <Modal
      visible={visible && isFocused}
      onRequestClose={onClose}
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={{ flexGrow: fullHeight ? 0 : 1, minHeight: insets.top + spacing.xxl }}
          />
          <View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              fullHeight && styles.fill,
              {
                backgroundColor: colors.surface,
                borderColor: colors.border,
                paddingBottom: Math.max(insets.bottom, spacing.lg),
              },
            ]}
          >
            <Stack direction="row" justify="space-between" style={styles.header}>
              <Text variant="heading" role="heading" numberOfLines={2}>
                {title}
              </Text>
              <HeaderIconButton icon="close" label="Close" color="textMuted" onPress={onClose} />
            </Stack>
            {scrollable ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {footer}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  header: { marginRight: -spacing.sm },
  content: { gap: spacing.md },
});
