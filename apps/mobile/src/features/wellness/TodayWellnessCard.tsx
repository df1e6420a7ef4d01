import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useToday } from '../../sync/useNow';
import { Button, Card, FigureRow, Icon, IconTile, ScoreRing, Stack, Text } from '../../ui';
import { PendingSyncBadge } from '../outbox/PendingSyncBadge';
import { usePlayerHomeQuery } from '../playerHome/usePlayerHomeQuery';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';
import { ReadByStaffBadge } from './ReadByStaffBadge';
import { useRecentWellnessEntries } from './useRecentWellnessEntries';

export function TodayWellnessCard({ playerId }: { playerId: string }): ReactElement {
  const navigation = useNavigation();
  const home = usePlayerHomeQuery(playerId).data;
  const entry = useRecentWellnessEntries(playerId).get(useToday());
  const isWritable = useIsTeamWritable() && home?.active !== false;
  const openForm = () => navigation.navigate('WellnessForm', { playerId });

  if (entry === undefined) {
    return (
      <Card highlighted={isWritable}>
        <Stack direction="row">
          <IconTile icon="sunny-outline" size={48} />
          <Stack gap="none" flex>
            <Text variant="subheading">How are you today?</Text>
            <Text color="textMuted">Five questions, ten seconds.</Text>
          </Stack>
        </Stack>
        <Button label="Submit wellness" disabled={!isWritable} onPress={openForm} />
      </Card>
    );
  }

  return (
    <Card>
      <FigureRow
        figure={
          <ScoreRing
            score={entry.score}
            caption="wellness"
            tone={entry.isLow === false ? 'scoreNormal' : 'accent'}
          />
        }
      >
        <Stack gap="sm" align="flex-start">
          <Stack direction="row" gap="sm">
            <Icon name="checkmark-circle" color={entry.isPending ? 'textMuted' : 'scoreNormal'} />
            <Text variant="subheading">{entry.isPending ? 'Saved' : 'Submitted'}</Text>
          </Stack>
          {entry.isPending && <PendingSyncBadge />}
          <ReadByStaffBadge entry={entry} />
          <Text color="textMuted">
            {describeScore(entry.score, home?.wellness.baseline?.score)}
            {isWritable && ' You can edit it until midnight.'}
          </Text>
          {isWritable && (
            <Button
              label="Edit"
              accessibilityLabel="Edit today's wellness"
              icon="create-outline"
              variant="secondary"
              compact
              onPress={openForm}
            />
          )}
        </Stack>
      </FigureRow>
    </Card>
  );
}

function describeScore(score: number, baseline: number | undefined): string {
  if (baseline === undefined) {
    return 'Your usual score shows after 7 days.';
  }
  const difference = score - Math.round(baseline);
  if (difference === 0) {
    return 'Right on your usual.';
  }
  return `${Math.abs(difference)} ${difference > 0 ? 'above' : 'below'} your usual.`;
}
