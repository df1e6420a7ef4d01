import { type ReactNode, useState } from 'react';

import type { Schemas } from '../../api/types';
import { formatCount, formatDate, formatRelativeDate } from '../../lib/format';
import { useToday } from '../../sync/useNow';
import { Button, Divider, Icon, ListRow, Stack, Text } from '../../ui';
import { formatRatio, HIGH_LOAD_RATIO } from '../load/loadText';
import { PlayerAvatar } from '../photos/PlayerAvatar';

const COLLAPSED_ROW_COUNT = 4;
const LIMIT_TEXT = formatRatio(HIGH_LOAD_RATIO);

type Projection = Schemas['LoadProjection'];

export function ProjectionResult({ projection }: { projection: Projection }): ReactNode {
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const peaks = projection.players.flatMap(({ peak, ...row }) =>
    peak?.ratio == null ? [] : [{ ...row, ...peak, ratio: peak.ratio }],
  );
  const [highestPeak] = peaks;
  const highPeaks = peaks.filter(({ status }) => status === 'high');
  const visiblePeaks = isExpanded ? highPeaks : highPeaks.slice(0, COLLAPSED_ROW_COUNT);

  if (!highestPeak) {
    return (
      <Text color="textMuted">
        {projection.from > projection.to
          ? `This session is too far ahead. The projection ends on ${formatDate(projection.to)}.`
          : 'Nobody in this session has a ratio yet. It needs 21 days of load.'}
      </Text>
    );
  }
  const isHigh = highPeaks.length > 0;
  return (
    <>
      <Stack direction="row" gap="sm" accessible aria-live="polite">
        <Icon
          name={isHigh ? 'flash' : 'checkmark-circle'}
          color={isHigh ? 'highLoad' : 'scoreNormal'}
        />
        <Text variant="subheading">
          {isHigh ? formatCount(highPeaks.length, 'player') : 'Nobody'} would be above {LIMIT_TEXT}
        </Text>
      </Stack>
      {isHigh ? (
        <Stack gap="none">
          {visiblePeaks.map(({ player, currentRatio, ratio, date, isProvisional }) => (
            <Stack key={player.id} gap="none" accessible>
              <Divider />
              <ListRow
                title={player.name}
                subtitle={[
                  formatRelativeDate(date, today),
                  currentRatio !== null && `now ${formatRatio(currentRatio)}`,
                  isProvisional && 'provisional',
                ]
                  .filter(Boolean)
                  .join(' · ')}
                leading={<PlayerAvatar player={player} />}
                trailing={
                  <Text variant="heading" color="highLoad" tabular>
                    {formatRatio(ratio)}
                  </Text>
                }
              />
            </Stack>
          ))}
          <Divider />
          {visiblePeaks.length < highPeaks.length && (
            <Button
              label={`Show all ${highPeaks.length}`}
              variant="text"
              compact
              onPress={() => setIsExpanded(true)}
            />
          )}
        </Stack>
      ) : (
        <Text>
          The highest ratio is {formatRatio(highestPeak.ratio)}, for {highestPeak.player.name}.
        </Text>
      )}
      <Text variant="caption" color="textMuted">
        {describeAssumptions(projection)}
      </Text>
    </>
  );
}

function describeAssumptions({ players, unplannedSessionCount }: Projection): string {
  const noRatioCount = players.filter(({ peak }) => peak === null).length;
  const omissions = [
    unplannedSessionCount > 0 &&
      `${formatCount(unplannedSessionCount, 'session')} with no planned RPE`,
    noRatioCount > 0 && `${formatCount(noRatioCount, 'player')} with no ratio yet`,
  ].filter(Boolean);
  const omissionText = omissions.length > 0 ? ` Not counted: ${omissions.join(', ')}.` : '';
  return `Acute:chronic ratio if every session goes as planned.${omissionText}`;
}
