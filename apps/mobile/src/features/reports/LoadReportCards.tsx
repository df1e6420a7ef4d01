import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { formatNumber } from '../../lib/format';
import { type ColorScheme, useTheme } from '../../theme';
import { Text } from '../../ui';
import { BarChart, type ChartSeries, LineChart } from '../../ui/charts';
import { SESSION_TYPES } from '../sessions/sessionTypes';
import { ReportCard, type SeriesProps } from './ReportCard';
import { formatNumberOrDash, getBucketUnit, listBucketLabels, summarizeSeries } from './reportText';

const RPE_TICKS = [0, 5, 10];

type LoadType = { key: keyof Schemas['LoadByType']; label: string } & Record<ColorScheme, string>;

/** No colour is red, amber or purple, which mean alerts. */
const LOAD_TYPES: readonly LoadType[] = [
  { key: 'training', label: SESSION_TYPES.training.label, dark: '#3CC8F0', light: '#036C8F' },
  { key: 'match', label: SESSION_TYPES.match.label, dark: '#F58AC4', light: '#D6559B' },
  { key: 'gym', label: SESSION_TYPES.gym.label, dark: '#4A72D9', light: '#5FA8F5' },
  { key: 'recovery', label: SESSION_TYPES.recovery.label, dark: '#A8D147', light: '#6FA016' },
  { key: 'other', label: 'Other', dark: '#9BA8B8', light: '#8593A3' },
];

/** The load by session type, then the mean RPE. */
export function LoadReportCards(props: SeriesProps): ReactNode {
  if (props.series.current.meanRpe === null) {
    return (
      <ReportCard title="Load and RPE">
        <Text color="textMuted">No RPE forms in this period.</Text>
      </ReportCard>
    );
  }

  return (
    <>
      <LoadCard {...props} />
      <RpeCard {...props} />
    </>
  );
}

function LoadCard({ period, series: { current, buckets }, team }: SeriesProps): ReactNode {
  const { scheme } = useTheme();
  const loadTypes = LOAD_TYPES.filter(({ key }) => current.loadByType[key] > 0);
  const totals = buckets.map(({ load }) => load);

  return (
    <ReportCard
      title={`Load by ${getBucketUnit(period)}`}
      value={formatNumber(current.load)}
      valueCaption={team ? `AU · team ${formatNumber(team.current.load)}` : 'AU per player'}
    >
      <BarChart
        labels={listBucketLabels(period)}
        series={loadTypes.map((loadType) => ({
          name: loadType.label,
          color: loadType[scheme],
          values: buckets.map(({ loadByType }) => loadByType[loadType.key]),
        }))}
        unit="AU"
        summary={summarizeSeries('Load in AU', period, totals)}
      />
    </ReportCard>
  );
}

function RpeCard({ period, series, team }: SeriesProps): ReactNode {
  const { colors } = useTheme();
  const values = series.buckets.map(({ meanRpe }) => meanRpe);
  const chartSeries: ChartSeries[] = [{ name: 'RPE', values }];
  if (team) {
    const teamValues = team.buckets.map(({ meanRpe }) => meanRpe);
    chartSeries.push({
      name: 'Team mean',
      values: teamValues,
      color: colors.textMuted,
      isReference: true,
    });
  }
  // Rest days would break a line of days into single points.
  const Chart = team || period.range === 'season' ? LineChart : BarChart;

  return (
    <ReportCard
      title={`RPE by ${getBucketUnit(period)}`}
      value={formatNumberOrDash(series.current.meanRpe, 1)}
      valueCaption={team ? `team ${formatNumberOrDash(team.current.meanRpe, 1)}` : 'mean'}
    >
      <Chart
        labels={listBucketLabels(period)}
        series={chartSeries}
        ticks={RPE_TICKS}
        height={104}
        fractionDigitCount={1}
        summary={summarizeSeries('Mean RPE', period, values, 1)}
      />
    </ReportCard>
  );
}
