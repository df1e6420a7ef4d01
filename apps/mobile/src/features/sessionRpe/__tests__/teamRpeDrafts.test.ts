import { parseDraft } from '../teamRpeDrafts';

const parseTexts = (rpe: string, minutes: string) =>
  parseDraft({ rpe, minutes, absent: false }, 90);

test('an RPE of 0 is an answer', () => {
  expect(parseTexts('0', '')).toEqual({ answer: { rpe: 0, minutes: 90 } });
});

test('an empty row has no answer', () => {
  expect(parseTexts('', '')).toEqual({ answer: null });
});

test('absence overrides typed values', () => {
  expect(parseDraft({ rpe: '99', minutes: '', absent: true }, 90)).toEqual({ answer: 'absent' });
});

test.each([
  ['11', '', 'rpe'],
  ['6.5', '', 'rpe'],
  ['', '30', 'rpe'],
  ['7', '0', 'minutes'],
  ['7', '301', 'minutes'],
])('RPE %p with minutes %p is an error in %s', (rpe, minutes, expectedField) => {
  expect(parseTexts(rpe, minutes).error?.field).toBe(expectedField);
});
