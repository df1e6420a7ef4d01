import type { Schemas } from '../src/api/types';
import { listDates } from '../src/lib/dates';
import { PLAYER_ID, TODAY } from './fixtures';
import { buildLoadTrend } from './loadFixtures';

const WEEK_DATES = listDates('2027-03-05', TODAY);

export function buildFigures(
  score: number | null,
  overrides: Partial<Schemas['ReportFigures']> = {},
): Schemas['ReportFigures'] {
  return {
    wellness:
      score === null ? null : { score, sleep: 3.5, pain: 4, fatigue: 4, stress: 4, mood: 4 },
    wellnessCompletion: { completed: 199, expected: 200, percent: 99 },
    meanRpe: 7,
    load: 630,
    loadByType: { training: 630, match: 0, gym: 0, recovery: 0, other: 0 },
    weeklyLoad: 630,
    ...overrides,
  };
}

export function buildReportPeriod(
  overrides: Partial<Schemas['ReportPeriod']> = {},
): Schemas['ReportPeriod'] {
  return {
    range: 'week',
    from: '2027-03-05',
    to: TODAY,
    buckets: WEEK_DATES.map((date) => ({ from: date, to: date })),
    historyStart: null,
    isTruncated: false,
    hasEarlierPeriod: true,
    ...overrides,
  };
}

export function buildReportSeries(
  overrides: Partial<Schemas['ReportSeries']> = {},
): Schemas['ReportSeries'] {
  return {
    current: buildFigures(72),
    previous: buildFigures(76),
    rpeCompletion: { completed: 0, expected: 0, percent: null },
    alertCount: 3,
    buckets: WEEK_DATES.map(() => buildFigures(72)),
    scoreTrend: null,
    ...overrides,
  };
}

export function buildReportRow(
  overrides: Partial<Schemas['ReportRow']> = {},
): Schemas['ReportRow'] {
  return {
    id: PLAYER_ID,
    name: 'Maya Okafor',
    photoUrl: null,
    active: true,
    removed: false,
    figures: buildFigures(70),
    scoreChange: -4,
    rpeCompletion: { completed: 1, expected: 1, percent: 100 },
    alertCount: 1,
    loadMetrics: buildLoadTrend().metrics,
    missingFormCount: 0,
    scores: WEEK_DATES.map(() => 70),
    baselineDifferences: WEEK_DATES.map(() => 0),
    ...overrides,
  };
}

export function buildTeamReport(
  overrides: Partial<Schemas['TeamReport']> = {},
): Schemas['TeamReport'] {
  return {
    period: buildReportPeriod(),
    allowsExport: true,
    team: buildReportSeries(),
    players: [buildReportRow()],
    ...overrides,
  };
}
