import type { Schemas } from '../../api/types';
import { formatCount, formatDate, formatNumber } from '../../lib/format';
import type { PeriodSelection } from './reportQueries';

type ReportPeriod = Schemas['ReportPeriod'];
type ReportSeries = Schemas['ReportSeries'];

export const MISSING_VALUE = '–';

const PREVIOUS_PERIOD_NAMES: Record<Schemas['ReportRange'], string> = {
  week: 'the week before',
  fourWeeks: 'the 4 weeks before',
  season: 'the season before',
};

export function getPeriodName({ range, offset }: PeriodSelection): string {
  if (range === 'season') {
    return ['This season', 'Last season'][offset] ?? `${offset} seasons ago`;
  }
  if (offset === 0) return range === 'week' ? 'Last 7 days' : 'Last 28 days';
  return `${formatCount(range === 'week' ? offset : offset * 4, 'week')} earlier`;
}

export function formatPeriodDates({ from, to }: Schemas['Period']): string {
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDate(from, isSameYear ? 'short' : 'full')} – ${formatDate(to, 'full')}`;
}

export function getBucketUnit({ range }: ReportPeriod): 'day' | 'week' {
  return range === 'season' ? 'week' : 'day';
}

/** A week is labelled with its first date. */
export function listBucketLabels({ range, buckets }: ReportPeriod): string[] {
  return buckets.map(({ from }) => formatDate(from, range === 'week' ? 'medium' : 'short'));
}

export function formatNumberOrDash(
  value: number | null | undefined,
  fractionDigitCount = 0,
): string {
  return value === null || value === undefined
    ? MISSING_VALUE
    : formatNumber(value, fractionDigitCount);
}

export function formatPercent({ percent }: Schemas['Completion']): string {
  return percent === null ? MISSING_VALUE : `${percent}%`;
}

/** Rounds halves away from zero, so that a rise and a fall of one size read the same. */
function roundChange(change: number): number {
  return Math.sign(change) * Math.round(Math.abs(change));
}

/** Returns "+4", "−4" or "0". */
export function formatSignedNumber(value: number | null): string {
  if (value === null) return MISSING_VALUE;
  const rounded = roundChange(value);
  return rounded === 0 ? '0' : `${rounded > 0 ? '+' : '−'}${formatNumber(Math.abs(rounded))}`;
}

export interface Insight {
  direction: 'up' | 'down' | 'level';
  text: string;
}

function createInsight(
  change: number,
  formatSize: (size: number) => string,
  formatSentence: (changeText: string) => string,
): Insight {
  const size = Math.abs(roundChange(change));
  if (size === 0) return { direction: 'level', text: formatSentence('level') };
  const direction = change > 0 ? 'up' : 'down';
  return { direction, text: formatSentence(`${direction} ${formatSize(size)}`) };
}

/** Returns the changes from the previous period, and the season's trend, in words. */
export function listInsights(period: ReportPeriod, series: ReportSeries): Insight[] {
  const { current, previous, scoreTrend } = series;
  const formatPoints = (size: number): string => formatCount(size, 'point');
  const formatComparison = (subject: string) => (changeText: string) =>
    `${subject} is ${changeText} ${changeText === 'level' ? 'with' : 'on'} ${PREVIOUS_PERIOD_NAMES[period.range]}.`;

  const insights: Insight[] = [];
  if (current.wellness && previous?.wellness) {
    const change = current.wellness.score - previous.wellness.score;
    insights.push(createInsight(change, formatPoints, formatComparison('Wellness')));
  }
  if (current.weeklyLoad !== null && previous?.weeklyLoad) {
    const percent = (current.weeklyLoad / previous.weeklyLoad - 1) * 100;
    insights.push(createInsight(percent, (size) => `${size}%`, formatComparison('Load')));
  }
  if (scoreTrend) {
    const weekCount = period.buckets.length;
    const formatSentence = (changeText: string): string =>
      `The wellness trend is ${changeText} over ${weekCount} weeks.`;
    insights.push(createInsight(scoreTrend.slope * (weekCount - 1), formatPoints, formatSentence));
  }
  return insights;
}

/** Returns a chart's text alternative. */
export function summarizeSeries(
  name: string,
  period: ReportPeriod,
  values: readonly (number | null)[],
  fractionDigitCount = 0,
): string {
  const subject = `${name} by ${getBucketUnit(period)}`;
  const presentValues = values.filter((value) => value !== null);
  if (presentValues.length === 0) return `${subject}: no entries.`;
  const [lowest, highest] = [Math.min(...presentValues), Math.max(...presentValues)].map(
    (value) =>
      `${formatNumber(value, fractionDigitCount)} on ${listBucketLabels(period)[values.indexOf(value)]}`,
  );
  return `${subject}: lowest ${lowest}, highest ${highest}.`;
}
