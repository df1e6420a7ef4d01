import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { formatCount, formatDate, formatNumber } from '../../lib/format';
import { radius, useTheme } from '../../theme';
import { Badge, BadgeRow, Card, CardHeader, Stack, Text } from '../../ui';
import { formatChange } from '../load/loadText';
import { formatLoad } from '../rpe/rpeAnswer';

type PlanWeek = Schemas['PlanWeek'];

/** Planned against actual load by week. It is empty until a planned session is logged. */
export function PlanComparisonCard({ weeks }: { weeks: readonly PlanWeek[] }): ReactNode {
  const { colors } = useTheme();
  if (weeks.length === 0) return null;

  const sumWeeks = (key: 'plannedLoad' | 'actualLoad' | 'sessionCount') =>
    weeks.reduce((sum, week) => sum + week[key], 0);
  const [plannedLoad, actualLoad] = [sumWeeks('plannedLoad'), sumWeeks('actualLoad')];
  const maxLoad = Math.max(1, ...weeks.flatMap((week) => [week.plannedLoad, week.actualLoad]));
  const renderBar = (load: number, backgroundColor: string) => (
    <View style={[styles.bar, { width: `${(100 * load) / maxLoad}%`, backgroundColor }]} />
  );

  return (
    <Card>
      <CardHeader
        title="Planned and actual · AU"
        value={plannedLoad > 0 ? formatChange(actualLoad / plannedLoad - 1) : undefined}
        valueCaption="vs plan"
      />
      {weeks.map((week) => (
        <Stack key={week.to} gap="xs" accessible>
          <Stack direction="row" justify="space-between" gap="xs" wrap>
            <Text color="textMuted">
              {formatDate(week.from, 'short')} – {formatDate(week.to, 'short')}
            </Text>
            <Text color="textMuted" tabular>
              <Text variant="bodyStrong">{formatNumber(week.actualLoad)}</Text> of{' '}
              {formatNumber(week.plannedLoad)}
            </Text>
          </Stack>
          {renderBar(week.actualLoad, colors.accent)}
          {renderBar(week.plannedLoad, colors.borderStrong)}
        </Stack>
      ))}
      <BadgeRow>
        <Badge label="Actual" color={colors.accent} />
        <Badge label="Planned" color={colors.borderStrong} />
      </BadgeRow>
      <Text>
        {formatLoad(actualLoad)} against {formatLoad(plannedLoad)} planned, in{' '}
        {formatCount(sumWeeks('sessionCount'), 'session')} with both a plan and a rating.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.full } });
