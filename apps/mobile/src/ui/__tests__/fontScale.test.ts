import { getMaxFontScale } from '../fontScale';

test('a sentence of ordinary words grows to 200%', () => {
  expect(getMaxFontScale('body', 'Notifications are off for this under-18 team.')).toBe(2);
});

test('a long word stops growing when it fills a line', () => {
  expect(getMaxFontScale('subheading', 'Borussia Mönchengladbach')).toBeCloseTo(1.56, 2);
});

test('a word that can never fit still grows to 120%', () => {
  expect(getMaxFontScale('body', 'x'.repeat(80))).toBe(1.2);
});
