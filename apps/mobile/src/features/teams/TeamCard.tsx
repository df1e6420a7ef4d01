import type { ReactElement } from 'react';

import type { Schemas } from '../../api/types';
import { useOptionalMembership } from '../../auth/currentTeam';
import { getCalendarDate } from '../../lib/dates';
import { formatCount } from '../../lib/format';
import { useNow } from '../../sync/useNow';
import { Badge, Card, Icon, Stack, Text } from '../../ui';
import { CompletionBar } from '../forms/CompletionBar';
import { TeamLogo } from '../photos/TeamLogo';
import { ROLE_LABELS } from './roleLabels';
import { useOpenTeam } from './useOpenTeam';

interface TeamCardProps {
  membership: Schemas['Membership'];
  /** Absent for a player, and while it loads. */
  summary: Schemas['TeamCard'] | undefined;
}

export function TeamCard({ membership, summary }: TeamCardProps): ReactElement {
  const { team, role } = membership;
  const openTeam = useOpenTeam();
  const isCurrent = useOptionalMembership()?.id === membership.id;
  const today = getCalendarDate(useNow(), team.timeZone);
  const attentionCount = summary?.attentionCount ?? 0;
  const isReadOnly = team.readOnlyReason !== null;
  const details = [summary && formatCount(summary.playerCount, 'player'), ROLE_LABELS[role]];

  return (
    <Card onPress={() => openTeam(team.id)}>
      <Stack direction="row">
        <TeamLogo team={team} size={48} />
        <Stack gap="none" flex>
          <Text variant="subheading" numberOfLines={2}>
            {team.name}
          </Text>
          <Text color="textMuted">{details.filter(Boolean).join(' · ')}</Text>
        </Stack>
        <Icon name="chevron-forward" size={18} />
      </Stack>
      {summary?.date === today && summary.playerCount > 0 && (
        <CompletionBar label="Wellness today" completion={summary.wellnessCompletion} />
      )}
      {(isCurrent || attentionCount > 0 || isReadOnly) && (
        <Stack direction="row" gap="sm" wrap>
          {isCurrent && <Badge label="Current" tone="accent" />}
          {attentionCount > 0 && (
            <Badge
              label={formatCount(
                attentionCount,
                'player needs attention',
                'players need attention',
              )}
              tone="earlyWarning"
              icon="alert-circle"
            />
          )}
          {isReadOnly && <Badge label="Read-only" icon="lock-closed-outline" />}
        </Stack>
      )}
    </Card>
  );
}
