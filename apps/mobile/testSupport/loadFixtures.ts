import type { Schemas } from '../src/api/types';

/** The 28 days that end on the fixtures' today, without any load unless overridden. */
export function buildLoadTrend(
  metrics: Partial<Schemas['LoadMetrics']> = {},
  overrides: Partial<Schemas['LoadTrend']> = {},
): Schemas['LoadTrend'] {
  return {
    from: '2027-02-12',
    to: '2027-03-11',
    forms: { completed: 0, expected: 0, percent: null },
    entries: [],
    metrics: {
      date: '2027-03-11',
      load: 0,
      acuteLoad: 0,
      chronicLoad: 0,
      historyDayCount: 0,
      ratio: null,
      status: null,
      isProvisional: false,
      monotony: null,
      strain: null,
      weeklyChange: null,
      ...metrics,
    },
    ...overrides,
  };
}
