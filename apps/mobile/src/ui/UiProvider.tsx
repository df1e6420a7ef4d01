import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { usePaperTheme } from '../theme';
import { ConfirmProvider } from './ConfirmProvider';
import { SnackbarProvider } from './SnackbarProvider';

/** Hosts the dialog and the snackbar. A native modal screen would cover both, so use none. */
export function UiProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <PaperProvider theme={usePaperTheme()}>
      <KeyboardProvider>
        <SnackbarProvider>
          <ConfirmProvider>{children}</ConfirmProvider>
        </SnackbarProvider>
      </KeyboardProvider>
    </PaperProvider>
  );
}
