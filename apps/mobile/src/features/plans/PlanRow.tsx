import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '../../ui';
import { useSubscriptionQuery, useTeamPlanQuery } from './planQueries';
import { type Plan, PLAN_NAMES } from './planText';

const STATUS_TEXTS = { active: undefined, grace: 'Renewal overdue', expired: 'Paid plan expired' };

function PlanRow({ plan, subtitle }: { plan?: Plan; subtitle?: string }): ReactNode {
  const navigation = useNavigation();

  return (
    <ListRow
      title="Plan"
      icon="ribbon-outline"
      subtitle={subtitle}
      value={plan && PLAN_NAMES[plan]}
      onPress={() => navigation.navigate('Paywall', {})}
    />
  );
}

/** For a team's owner, or a user without a current team. */
export function OwnPlanRow(): ReactNode {
  const subscription = useSubscriptionQuery().data;
  const subtitle = subscription && STATUS_TEXTS[subscription.status];
  return <PlanRow plan={subscription?.effective.plan} subtitle={subtitle} />;
}

/** For staff who do not own the current team. */
export function TeamPlanRow(): ReactNode {
  const teamPlan = useTeamPlanQuery().data;
  const subtitle = teamPlan && `Managed by ${teamPlan.ownerName}`;
  return <PlanRow plan={teamPlan?.effective.plan} subtitle={subtitle} />;
}
