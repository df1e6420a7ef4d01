import { TODAY } from '../../../../testSupport/fixtures';
import { buildAlert } from '../../../../testSupport/staffFixtures';
import type { BodyRegion } from '../../bodyMap/bodyRegions';
import { describeAlert, describeCurrentAlert, explainAlert } from '../alertText';

const baseline = { score: 82.2, sleep: 4.6, pain: 3.2, fatigue: 4.4, stress: 4.4, mood: 4.4 };

function buildTrigger(
  [sleep = 4, pain = 4, fatigue = 4, stress = 4, mood = 4]: number[],
  painRegions: BodyRegion[] = [],
) {
  const items = { sleep, pain, fatigue, stress, mood };
  return { type: 'wellness', items, painRegions, threshold: 60, baseline } as const;
}

test('an early warning names the drop and the answer furthest below its baseline', () => {
  const alert = buildAlert({ kind: 'earlyWarning', value: 65, trigger: buildTrigger([3, 3]) });

  expect(describeAlert(alert)).toBe('Score 65 · 17 below usual, restless');
});

test('an answer of 1 is named first', () => {
  const alert = buildAlert({ value: 40, trigger: buildTrigger([4, 1, 4, 4, 2]) });

  expect(describeAlert(alert)).toBe('Score 40 · severe pain, low mood');
});

test('an early warning names an item that dropped to an ordinary answer', () => {
  const alert = buildAlert({ kind: 'earlyWarning', value: 65, trigger: buildTrigger([4, 3]) });

  expect(describeAlert(alert)).toBe('Score 65 · 17 below usual, sleep down to 4');
});

test.each<[number[], BodyRegion[], string]>([
  [[3, 1, 3, 4, 3], ['leftKnee'], 'Score 45 · pain 1, left knee'],
  [[1, 3, 3, 4, 3], ['leftKnee'], 'Score 45 · barely slept, pain 3, left knee'],
  [[4, 1, 4, 4, 1], ['leftKnee'], 'Score 45 · very low mood, pain 1, left knee'],
  [[3, 1, 3, 4, 3], ['head', 'neck', 'chest'], 'Score 45 · pain 1, head, neck and 1 more'],
])('the answers %j with the regions %j read "%s"', (answers, regions, expected) => {
  const alert = buildAlert({ value: 45, trigger: buildTrigger(answers, regions) });

  expect(describeAlert(alert)).toBe(expected);
});

test('a low alert above the threshold is explained by its answer of 1', () => {
  const alert = buildAlert({ value: 80, trigger: buildTrigger([5, 1, 5, 5, 5]) });

  expect(explainAlert(alert)).toBe('At least one answer is the lowest possible.');
});

test.each([
  [2, 'Load ratio 2.0 · 3,000 AU in 7 days'],
  [1.501, 'Load ratio 1.501 · 3,000 AU in 7 days'],
])('a ratio of %d reads "%s"', (value, expected) => {
  const trigger = { type: 'load', acuteLoad: 3000, chronicLoad: 1500 } as const;

  expect(describeAlert(buildAlert({ kind: 'highLoad', value, trigger }))).toBe(expected);
});

test('an alert from an earlier day names its day', () => {
  expect(describeCurrentAlert(buildAlert({ date: '2027-03-10' }), TODAY)).toBe(
    'Yesterday · Score 55 · tired, some pain',
  );
});
