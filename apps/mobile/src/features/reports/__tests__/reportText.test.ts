import {
  buildFigures,
  buildReportPeriod,
  buildReportSeries,
} from '../../../../testSupport/reportFixtures';
import type { Schemas } from '../../../api/types';
import { formatSignedNumber, listInsights, summarizeSeries } from '../reportText';

function listInsightTexts(series: Partial<Schemas['ReportSeries']>) {
  return listInsights(buildReportPeriod(), buildReportSeries(series)).map(({ text }) => text);
}

test('changes from the previous period are given in words', () => {
  const current = buildFigures(72, { weeklyLoad: 1120 });
  const previous = buildFigures(76.2, { weeklyLoad: 1000 });

  expect(listInsightTexts({ current, previous })).toEqual([
    'Wellness is down 4 points on the week before.',
    'Load is up 12% on the week before.',
  ]);
});

test('a change that rounds to 0 is level', () => {
  expect(listInsightTexts({ previous: buildFigures(72.4) })[0]).toBe(
    'Wellness is level with the week before.',
  );
});

test('a previous period without entries gives no comparison', () => {
  expect(listInsightTexts({ previous: buildFigures(null, { weeklyLoad: 0 }) })).toEqual([]);
});

test('the trend is the change from its first bucket to its last', () => {
  expect(listInsightTexts({ previous: null, scoreTrend: { intercept: 80, slope: -0.5 } })).toEqual([
    'The wellness trend is down 3 points over 7 weeks.',
  ]);
});

test.each([
  [2.5, '+3'],
  [-2.5, '−3'],
  [-0.2, '0'],
  [null, '–'],
])('a change of %s reads %s', (change, text) => {
  expect(formatSignedNumber(change)).toBe(text);
});

test("a chart's summary names its extremes and skips its gaps", () => {
  const period = buildReportPeriod({ range: 'fourWeeks' });

  expect(summarizeSeries('Wellness', period, [80, null, 60])).toMatch(
    /^Wellness by day: lowest 60 on (7 Mar|Mar 7), highest 80 on (5 Mar|Mar 5)\.$/,
  );
});
