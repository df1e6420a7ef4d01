import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { useRequiredContext } from '../lib/useRequiredContext';
import { MIN_TOUCH_TARGET, radius, useTheme } from '../theme';
import type { Action } from './types';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;
/** Clears the tab bar and the sticky action bar. */
const BOTTOM_OFFSET = 76;

type SnackbarOptions = { message: string; action?: Action };

type ShowSnackbar = (options: SnackbarOptions) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function SnackbarProvider({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const keyboardHeight = useKeyboardState(({ height, isVisible }) => (isVisible ? height : 0));
  const [snackbar, setSnackbar] = useState<(SnackbarOptions & { id: number }) | null>(null);

  // A new `id` remounts the snackbar, which restarts its timer.
  const showSnackbar = useCallback<ShowSnackbar>((options) => {
    setSnackbar((previous) => ({ ...options, id: (previous?.id ?? 0) + 1 }));
    // The snackbar's live region works only on Android.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(options.message);
  }, []);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {snackbar && (
        <Snackbar
          key={snackbar.id}
          visible
          action={snackbar.action && { ...snackbar.action, contentStyle: styles.action }}
          duration={snackbar.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
          onDismiss={() => setSnackbar((current) => (current === snackbar ? null : current))}
          wrapperStyle={{ bottom: keyboardHeight + BOTTOM_OFFSET }}
          style={[styles.snackbar, { borderColor: colors.borderStrong }]}
        >
          {snackbar.message}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

/** Returns a function that shows a short message, with an optional action such as Undo. */
export function useSnackbar(): ShowSnackbar {
  return useRequiredContext(SnackbarContext, 'SnackbarContext');
}

const styles = StyleSheet.create({
  snackbar: { borderRadius: radius.md, borderWidth: StyleSheet.hairlineWidth },
  action: { minHeight: MIN_TOUCH_TARGET },
});
