import { formatDate, formatDayOfMonth } from '../format';

// This locale defaults to the Solar Hijri calendar, in which 11 March 2027 is 20 Esfand 1405.
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'fa-IR' }] }));

test('a date stays in the Gregorian calendar', () => {
  expect(formatDate('2027-03-11', 'full')).toBe('۱۱ مارس ۲۰۲۷');
});

test("the day of the month is in the locale's digits", () => {
  expect(formatDayOfMonth('2027-03-11')).toBe('۱۱');
});
