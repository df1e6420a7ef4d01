import { describeLoadChange, describeScoreChange } from '../summaryText';

test.each([
  [78.4, 74.6, 'Wellness was up 3 on the week before.'],
  [70, 80, 'Wellness was down 10 on the week before.'],
  [75.4, 74.6, 'Wellness held steady on the week before.'],
  [75, undefined, 'No wellness to compare with the week before.'],
])('a score of %s after %s reads "%s"', (score, previousScore, text) => {
  expect(describeScoreChange(score, previousScore)).toBe(text);
});

test.each([
  [1200, 1000, 'AU per player, up 20%'],
  [0, 1000, 'AU per player, down 100%'],
  [1200, 0, 'AU per player'],
])('a load of %s after %s reads "%s"', (load, previousLoad, text) => {
  expect(describeLoadChange(load, previousLoad)).toBe(text);
});
