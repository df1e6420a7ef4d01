import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';

import { ApiProvider } from './api/ApiContext';
import { useAuth } from './auth/AuthProvider';
import { CurrentTeamProvider } from './auth/currentTeam';
import { ImageOutboxProvider } from './features/photos/ImageOutboxProvider';
import { OutboxProvider } from './sync/OutboxProvider';
import { QueryCacheProvider } from './sync/QueryCacheProvider';
import { createQueryClient } from './sync/queryClient';
import { writeKinds } from './writeKinds';

/**
 * Provides the API client, query cache, outbox and current team of the signed-in user. The whole
 * subtree remounts at sign-in and sign-out, so no state passes from one user to the next.
 */
export function UserScope({ children }: { children: ReactNode }): ReactElement {
  const { credentials } = useAuth();
  if (credentials === null) {
    return <SignedOutScope>{children}</SignedOutScope>;
  }

  const { token, userId } = credentials;
  return (
    <ApiProvider key={token} token={token}>
      <QueryCacheProvider userId={userId}>
        <OutboxProvider userId={userId} kinds={writeKinds}>
          <ImageOutboxProvider userId={userId}>
            <CurrentTeamProvider>{children}</CurrentTeamProvider>
          </ImageOutboxProvider>
        </OutboxProvider>
      </QueryCacheProvider>
    </ApiProvider>
  );
}

function SignedOutScope({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <ApiProvider token={undefined}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiProvider>
  );
}
