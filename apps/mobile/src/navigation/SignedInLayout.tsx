import type { ReactNode } from 'react';

import { useAccessErrorHandler } from '../auth/useAccessErrorHandler';
import { useRejectedWriteNotice } from '../features/outbox/useRejectedWriteNotice';
import { useImageCleanup } from '../features/photos/useImageCleanup';
import { useLostTeamNotice } from '../features/staff/useLostTeamNotice';
import { useResumeInvite } from '../features/teams/pendingInvite';
import { useRefetchOnNewDay } from '../sync/useRefetchOnNewDay';

/** Runs the effects that last from sign-in to sign-out. They can navigate. */
export function SignedInLayout({ children }: { children: ReactNode }): ReactNode {
  useAccessErrorHandler();
  useImageCleanup();
  useLostTeamNotice();
  useRefetchOnNewDay();
  useRejectedWriteNotice();
  useResumeInvite();
  return children;
}
