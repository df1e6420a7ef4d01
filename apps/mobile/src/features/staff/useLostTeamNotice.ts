import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { teamListKey } from '../../api/queryKeys';
import { useOptionalMembership } from '../../auth/currentTeam';
import { useMeQuery } from '../../auth/useMeQuery';
import { useSnackbar } from '../../ui';

/**
 * Tells the user when a team leaves their memberships: they left, were removed, or it was deleted.
 * If it was the current team, its screens close, so that none stays open under another team.
 */
export function useLostTeamNotice(): void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const memberships = useMeQuery().data?.memberships;
  const currentTeamId = useOptionalMembership()?.teamId;
  const previousRef = useRef({ memberships, currentTeamId });

  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { memberships, currentTeamId };
    const lostMembership = previous.memberships?.find(({ teamId }) =>
      memberships?.every((membership) => membership.teamId !== teamId),
    );
    if (lostMembership === undefined) return;

    void queryClient.resetQueries({ queryKey: teamListKey });
    showSnackbar({ message: `${lostMembership.team.name} is no longer one of your teams` });
    // `currentTeamId` can change one render after `memberships` does.
    const wasCurrentTeam = lostMembership.teamId === previous.currentTeamId;
    if (wasCurrentTeam || currentTeamId !== previous.currentTeamId) {
      navigation.reset({ routes: [{ name: 'Tabs' }] });
    }
  }, [currentTeamId, memberships, navigation, queryClient, showSnackbar]);
}
