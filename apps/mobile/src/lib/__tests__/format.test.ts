import {
  formatCompletion,
  formatDate,
  formatElapsedTime,
  formatRelativeDate,
  formatTime,
} from '../format';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: () => [{ timeZone: 'America/Los_Angeles', uses24hourClock: false }],
}));

test('a calendar date keeps its day on a device in Los Angeles', () => {
  expect(formatDate('2027-01-15', 'full')).toBe('Jan 15, 2027');
});

test("a time is in the given zone and on the device's 12-hour clock", () => {
  expect(formatTime('2027-01-15T16:30:00Z', 'Europe/Oslo')).toMatch(/^5:30\sPM$/);
});

test.each([
  ['2027-01-15', 'Today'],
  ['2027-01-14', 'Yesterday'],
  ['2027-01-12', 'Tue, Jan 12'],
  ['2026-01-12', 'Jan 12, 2026'],
])('%s seen from 2027-01-15 reads "%s"', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-15')).toBe(expected);
});

test('a completion percentage rounds down', () => {
  expect(formatCompletion(199, 200)).toBe('199/200 · 99%');
});

test('a completion of 0/0 is a dash', () => {
  expect(formatCompletion(0, 0)).toBe('–');
});

test.each([
  [-5_000, 'just now'],
  [300_000, '5 min ago'],
  [7_200_000, '2 h ago'],
  [86_400_000, '1 day ago'],
])('%d elapsed milliseconds read "%s"', (elapsedMs, expected) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expected);
});
