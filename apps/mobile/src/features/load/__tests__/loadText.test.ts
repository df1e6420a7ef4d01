import { buildLoadTrend } from '../../../../testSupport/loadFixtures';
import { describeReliability, explainRatio, formatChange, formatRatio } from '../loadText';

test.each([
  [2, '2.0'],
  [1.5, '1.5'],
  [1.501, '1.501'],
  [1.54, '1.54'],
  [1.46, '1.5'],
  [0.8, '0.8'],
  [0.799, '0.799'],
])('the ratio %p shows as %p', (ratio, expectedText) => {
  expect(formatRatio(ratio)).toBe(expectedText);
});

test.each([
  [0.5, '+50%'],
  [-0.2, '−20%'],
  [-0.001, '0%'],
])('the change %p shows as %p', (fraction, expectedText) => {
  expect(formatChange(fraction)).toBe(expectedText);
});

test('a short history says how many days the ratio still needs', () => {
  const { metrics } = buildLoadTrend({ acuteLoad: 630, historyDayCount: 20 });

  expect(explainRatio(metrics)).toBe(
    '630 AU in 7 days. The ratio needs 21 days of history: 1 day to go.',
  );
});

test('a ratio before day 28 is labelled provisional', () => {
  const trend = buildLoadTrend({ ratio: 1.33, historyDayCount: 21, isProvisional: true });

  expect(describeReliability(trend)).toBe('Provisional: day 21 of 28, so the ratio reads high.');
});
