import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useOptionalMembership } from '../auth/currentTeam';
import { OwnerPaywall } from '../features/plans/OwnerPaywall';
import type { PaywallLimit } from '../features/plans/planText';
import { StaffPaywall } from '../features/plans/StaffPaywall';

type Props = StaticScreenProps<{ limit?: PaywallLimit }>;

export function PaywallScreen({ route: { params } }: Props): ReactNode {
  // The team limit counts the user's own teams, whichever team is open.
  const concernsOtherOwner = useOptionalMembership()?.role === 'staff' && params.limit !== 'teams';
  return concernsOtherOwner ? (
    <StaffPaywall limit={params.limit} />
  ) : (
    <OwnerPaywall limit={params.limit} />
  );
}
