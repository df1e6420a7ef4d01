import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useCallback,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { radius, useTheme } from '../theme';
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
  const [snackbar, setSnackbar] = useState<(SnackbarOptions & { id: number }) | null>(null);

  // A new `id` remounts the snackbar, which restarts its timer.
  const showSnackbar = useCallback<ShowSnackbar>((options) => {
    setSnackbar((previous) => ({ ...options, id: (previous?.id ?? 0) + 1 }));
  }, []);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {snackbar && (
        <Snackbar
          key={snackbar.id}
          visible
          action={snackbar.action}
          duration={snackbar.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
          onDismiss={() => setSnackbar((current) => (current === snackbar ? null : current))}
          wrapperStyle={styles.wrapper}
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
  const showSnackbar = use(SnackbarContext);
  if (!showSnackbar) throw new Error('useSnackbar requires a UiProvider ancestor');
  return showSnackbar;
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: { borderRadius: radius.md, borderWidth: StyleSheet.hairlineWidth },
});
