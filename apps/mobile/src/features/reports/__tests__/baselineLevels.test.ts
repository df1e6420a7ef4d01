import { buildReportRow } from '../../../../testSupport/reportFixtures';
import { getBaselineLevel, sortByDeficit } from '../baselineLevels';

test.each([
  [65, -15, '15+ below'],
  [65, -14, '8+ below'],
  [65, -7, 'Usual'],
  [65, 8, '8+ above'],
  [0, null, 'No usual yet'],
  [null, null, 'No form'],
])('score %s with difference %s has the level "%s"', (score, difference, label) => {
  const row = buildReportRow({ scores: [score], baselineDifferences: [difference] });

  expect(getBaselineLevel(row, 0).label).toBe(label);
});

test('a bad week comes before one bad day, which good days do not offset', () => {
  const rows = [
    buildReportRow({ name: 'Usual', baselineDifferences: [0, null, -2] }),
    buildReportRow({ name: 'Bad day', baselineDifferences: [-20, 15, 15] }),
    buildReportRow({ name: 'Bad week', baselineDifferences: [-10, -10, -10] }),
  ];

  expect(sortByDeficit(rows).map(({ name }) => name)).toEqual(['Bad week', 'Bad day', 'Usual']);
});
