import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useRequiredContext } from '../lib/useRequiredContext';
import { useServices } from '../platform/services';
import {
  type Credentials,
  deleteCredentials,
  loadCredentials,
  saveCredentials,
} from './credentials';

type SignOutReason = 'accountDeleted' | 'requested' | 'tokenRejected';
type SignOutListener = () => Promise<unknown> | void;

interface AuthState {
  credentials: Credentials | null;
  /** The reason for the latest sign-out since the app started. */
  signOutReason?: SignOutReason;
}

interface Auth extends AuthState {
  signIn: (credentials: Credentials) => Promise<void>;
  /** Deletes the token and the user's cached data from this device. It sends no request. */
  signOut: (reason: SignOutReason) => Promise<void>;
  signOutListeners: Set<SignOutListener>;
}

const AuthContext = createContext<Auth | null>(null);

/** Renders `children` once the stored credentials are loaded. */
export function AuthProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { secureStorage } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [state, setState] = useState<AuthState>();
  const [signOutListeners] = useState(() => new Set<SignOutListener>());

  useEffect(() => {
    loadCredentials(secureStorage).then((credentials) => setState({ credentials }), showBoundary);
  }, [secureStorage, showBoundary]);

  const auth = useMemo<Auth | undefined>(
    () =>
      state && {
        ...state,
        signOutListeners,
        signIn: async (credentials) => {
          await saveCredentials(secureStorage, credentials);
          setState((current) => ({ ...current, credentials }));
        },
        signOut: async (signOutReason) => {
          await deleteCredentials(secureStorage);
          await Promise.allSettled([...signOutListeners].map(async (listener) => listener()));
          // A request in flight can get 401 after a sign-out that the user asked for.
          setState((current) =>
            current?.credentials === null && signOutReason === 'tokenRejected'
              ? current
              : { credentials: null, signOutReason },
          );
        },
      },
    [secureStorage, signOutListeners, state],
  );

  return auth ? <AuthContext value={auth}>{children}</AuthContext> : null;
}

export function useAuth(): Auth {
  return useRequiredContext(AuthContext, 'AuthContext');
}

export function useIsSignedIn(): boolean {
  return useAuth().credentials !== null;
}

export function useIsSignedOut(): boolean {
  return !useIsSignedIn();
}

/** Runs `listener` at sign-out, to delete what the device holds of the user's data. */
export function useSignOutListener(listener: SignOutListener): void {
  const { signOutListeners } = useAuth();
  useEffect(() => {
    signOutListeners.add(listener);
    return () => {
      signOutListeners.delete(listener);
    };
  }, [listener, signOutListeners]);
}
