import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useCurrentTeam, useIsOwner } from '../../auth/currentTeam';
import { Banner } from '../../ui';
import { useRestoreTeam } from './useRestoreTeam';

/** Renders nothing while the current team accepts writes. */
export function ReadOnlyBanner(): ReactElement | null {
  const { readOnlyReason } = useCurrentTeam();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const restoreTeam = useRestoreTeam();
  if (readOnlyReason === null) {
    return null;
  }

  const isArchived = readOnlyReason === 'archived';
  const cause = isArchived ? 'It has been archived.' : "It's over its plan's team limit.";
  const plansAction = {
    label: 'See plans',
    onPress: () => navigation.navigate('Paywall', { limit: 'readOnlyTeam' }),
  };
  const ownerAction = isArchived ? { label: 'Restore', onPress: restoreTeam } : plansAction;
  return (
    <Banner
      tone="neutral"
      icon="lock-closed-outline"
      title="Read-only team"
      message={`${cause} Nothing is deleted.${isOwner ? '' : ' Its owner can reopen it.'}`}
      action={isOwner ? ownerAction : undefined}
    />
  );
}
