import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { formatDeviceDate } from '../../lib/format';
import { Banner } from '../../ui';
import { PLAN_NAMES } from './planText';

/** Says when a paid plan renews, lapses or has lapsed. */
export function SubscriptionNotice({
  subscription,
}: {
  subscription: Schemas['Subscription'];
}): ReactNode {
  const { plan, status, renewsAt, graceEndsAt } = subscription;
  const name = PLAN_NAMES[plan];
  if (plan === 'free') return null;

  if (status === 'expired') {
    const message = "You're on Free now. Nothing was deleted.";
    return (
      <Banner tone="neutral" icon="time-outline" title={`${name} has expired`} message={message} />
    );
  }
  if (status === 'grace') {
    const deadline = graceEndsAt === null ? 'for now' : `until ${formatDeviceDate(graceEndsAt)}`;
    const message = `Everything keeps working ${deadline}. Renew it to stay on ${name}.`;
    return <Banner icon="time-outline" title={`${name} hasn't renewed`} message={message} />;
  }
  if (renewsAt === null) return null;
  const message = `${name} is paid until ${formatDeviceDate(renewsAt)}.`;
  return <Banner tone="neutral" icon="calendar-outline" message={message} />;
}
