import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { Schemas } from '../../api/types';
import { useIsOnline } from '../../sync/deviceState';
import { Button } from '../../ui';
import { useSubscriptionQuery } from './planQueries';

type Props = { memberships: readonly Schemas['Membership'][] };

/** At the plan's limit it opens the Paywall, so that nobody fills in a form that must fail. */
export function NewTeamButton({ memberships }: Props): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const subscriptionQuery = useSubscriptionQuery();
  const [isChecking, setIsChecking] = useState(false);

  const ownedTeamCount = memberships.filter(
    ({ role, team }) => role === 'owner' && team.readOnlyReason !== 'archived',
  ).length;

  function hasCapacity(subscription: Schemas['Subscription'] | undefined): boolean {
    return ownedTeamCount < (subscription?.effective.limits.maxTeamCount ?? 1);
  }

  async function openNextScreen(): Promise<void> {
    let subscription = subscriptionQuery.data;
    // The cached plan can predate an upgrade.
    if (!hasCapacity(subscription) && isOnline) {
      setIsChecking(true);
      subscription = (await subscriptionQuery.refetch()).data;
      setIsChecking(false);
    }
    // With an unknown plan, the server decides when the form is sent.
    if (subscription === undefined || hasCapacity(subscription)) {
      navigation.navigate('NewTeam');
    } else {
      navigation.navigate('Paywall', { limit: 'teams' });
    }
  }

  return <Button label="New team" icon="add" loading={isChecking} onPress={openNextScreen} />;
}
