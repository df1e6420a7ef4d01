import { countCodePoints, getInitials, matchesSearch } from '../text';

test('280 emoji are 280 code points', () => {
  expect(countCodePoints('😀'.repeat(280))).toBe(280);
});

test.each([
  ['Maya Okafor', 'MO'],
  ['  éva van der berg ', 'ÉB'],
  ['Pelé', 'P'],
  ['😀 Smith', '😀S'],
])('the initials of "%s" are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('a search ignores case, accents and word order', () => {
  expect(matchesSearch('Bea Ibáñez', 'IBANEZ bea')).toBe(true);
});

test('a search needs every word to match', () => {
  expect(matchesSearch('Bea Ibáñez', 'bea lind')).toBe(false);
});
