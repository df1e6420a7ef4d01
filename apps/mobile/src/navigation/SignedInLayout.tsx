import type { ReactNode } from 'react';

import { useAccessErrorHandler } from '../auth/useAccessErrorHandler';
import { useNotificationDelivery } from '../features/notifications/useNotificationDelivery';
import { useNotificationRouting } from '../features/notifications/useNotificationRouting';
import { useRejectedWriteNotice } from '../features/outbox/useRejectedWriteNotice';
import { useImageCleanup } from '../features/photos/useImageCleanup';
import { usePaywallOnRefusal } from '../features/plans/usePaywallOnRefusal';
import { useReceiptSync } from '../features/plans/useReceiptSync';
import { useSharedFileCleanup } from '../features/reports/useSharedFileCleanup';
import { useLostTeamNotice } from '../features/staff/useLostTeamNotice';
import { useResumeInvite } from '../features/joining/pendingInvite';
import { useLiveUpdates } from '../sync/useLiveUpdates';
import { useRefetchOnNewDay } from '../sync/useRefetchOnNewDay';

/** Runs the effects that last from sign-in to sign-out. They can navigate. */
export function SignedInLayout({ children }: { children: ReactNode }): ReactNode {
  useAccessErrorHandler();
  useImageCleanup();
  useLiveUpdates();
  useLostTeamNotice();
  useNotificationDelivery();
  useNotificationRouting();
  usePaywallOnRefusal();
  useReceiptSync();
  useRefetchOnNewDay();
  useRejectedWriteNotice();
  useResumeInvite();
  useSharedFileCleanup();
  return children;
}
