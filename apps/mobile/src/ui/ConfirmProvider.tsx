import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { Keyboard, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useRequiredContext } from '../lib/useRequiredContext';
import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

type ConfirmRequest = { options: ConfirmOptions; resolve: (isConfirmed: boolean) => void };

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: PropsWithChildren): ReactNode {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const confirm = useCallback<Confirm>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ options, resolve }));
  }, []);

  return (
    <ConfirmContext value={confirm}>
      {/* The dialog itself confines only VoiceOver, not TalkBack. */}
      <View
        collapsable={false}
        importantForAccessibility={request ? 'no-hide-descendants' : 'auto'}
        style={{ flex: 1 }}
      >
        {children}
      </View>
      {request && (
        <Portal>
          <ConfirmDialog
            {...request.options}
            onAnswer={(isConfirmed) => {
              setRequest(null);
              request.resolve(isConfirmed);
            }}
          />
        </Portal>
      )}
    </ConfirmContext>
  );
}

/** Returns a function that shows the confirmation dialog and resolves to the user's answer. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}
