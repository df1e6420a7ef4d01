import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { useCurrentTeam } from '../../auth/currentTeam';
import { getDayDifference } from '../../lib/dates';
import { formatDate } from '../../lib/format';
import { useToday } from '../../sync/useNow';
import { getToneColorName } from '../../theme';
import { Sparkline, Stack, Text, useIsTextLarge } from '../../ui';

const DAYS_PER_WEEK = 7;
/** Lower scores are rare and are drawn at the bottom, so that ordinary movement is visible. */
const SPARKLINE_MIN_SCORE = 30;

/** The latest score and the week's trend. A score from an earlier day is muted and dated. */
export function RosterScore({ player }: { player: Schemas['RosterPlayer'] }): ReactNode {
  const isTextLarge = useIsTextLarge();
  const today = useToday();
  const { lowWellnessThreshold } = useCurrentTeam();
  const { latestScore, recentScores, alertKinds } = player;
  if (latestScore === null) return null;

  const dayCount = getDayDifference(today, latestScore.date);
  const alertKind = alertKinds.find((kind) => kind !== 'highLoad');
  const scoreTone = latestScore.score < lowWellnessThreshold ? 'lowWellness' : 'scoreNormal';
  const tone = dayCount > 0 ? 'neutral' : (alertKind ?? scoreTone);

  return (
    <>
      {!isTextLarge && recentScores.filter((score) => score !== null).length > 1 && (
        <Sparkline
          values={recentScores}
          min={SPARKLINE_MIN_SCORE}
          max={100}
          tone={tone}
          width={36}
        />
      )}
      <Stack gap="none" align="flex-end" style={{ minWidth: 30 }}>
        <Text variant="heading" color={getToneColorName(tone)} tabular maxFontSizeMultiplier={1.4}>
          {latestScore.score}
        </Text>
        {dayCount > 0 && (
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
            {formatDate(latestScore.date, dayCount < DAYS_PER_WEEK ? 'weekday' : 'short')}
          </Text>
        )}
      </Stack>
    </>
  );
}
