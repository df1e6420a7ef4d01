import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { usePaperTheme } from '../theme';
import { ConfirmProvider } from './ConfirmProvider';
import { SnackbarProvider } from './SnackbarProvider';

/** Paper's default icon is an image without a name. The button around it has the name. */
const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => (
    <MaterialCommunityIcons
      name={name as keyof typeof MaterialCommunityIcons.glyphMap}
      size={size}
      color={color}
      aria-hidden
    />
  ),
};

/** Hosts the dialog and the snackbar. A native modal screen would cover both, so use none. */
export function UiProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <PaperProvider theme={usePaperTheme()} settings={PAPER_SETTINGS}>
      <KeyboardProvider>
        <SnackbarProvider>
          <ConfirmProvider>{children}</ConfirmProvider>
        </SnackbarProvider>
      </KeyboardProvider>
    </PaperProvider>
  );
}
