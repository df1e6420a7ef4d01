import {
  addDays,
  getCalendarDate,
  getLocalTime,
  getWeekStart,
  listDates,
  toInstant,
} from '../dates';

test('23:50Z on 16 November is 17 November in Oslo', () => {
  expect(getCalendarDate('2026-11-16T23:50:00Z', 'Europe/Oslo')).toBe('2026-11-17');
});

test('the local time includes a half-hour offset', () => {
  expect(getLocalTime('2027-01-15T12:00:00Z', 'America/St_Johns')).toBe('08:30');
});

test.each([
  ['an ordinary time', '2026-07-01', '17:30', 'Europe/Madrid', '2026-07-01T15:30:00.000Z'],
  ['a skipped time forward', '2026-03-29', '02:30', 'Europe/Madrid', '2026-03-29T01:30:00.000Z'],
  ['a time after a change', '2026-03-29', '10:00', 'Europe/Madrid', '2026-03-29T08:00:00.000Z'],
  ['a repeated time first', '2026-10-25', '02:30', 'Europe/Madrid', '2026-10-25T00:30:00.000Z'],
  ['a repeated time first', '2026-11-01', '01:30', 'America/New_York', '2026-11-01T05:30:00.000Z'],
])('toInstant resolves %s: %s %s in %s', (_, date, time, timeZone, expected) => {
  expect(toInstant(date, time, timeZone).toISOString()).toBe(expected);
});

test('addDays crosses a leap day', () => {
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
});

test('listDates includes both ends', () => {
  expect(listDates('2026-12-31', '2027-01-02')).toEqual(['2026-12-31', '2027-01-01', '2027-01-02']);
});

test('a Sunday belongs to the week of the previous Monday', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});
