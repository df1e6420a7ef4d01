import '../systemIntl';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '../intlPolyfills';

import { getCalendarDate, getLocalTime } from '../dates';
import { formatDate } from '../format';
import { listTimeZoneOptions } from '../timeZones';

// The forced polyfill replaces `Intl.DateTimeFormat` here as it does on Hermes.

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-DE' }],
  getCalendars: () => [{ timeZone: 'America/Los_Angeles' }],
}));

test.each([
  ['Europe/Oslo', '14:00'],
  ['Europe/London', '13:00'],
  ['Asia/Kathmandu', '17:45'],
  ['America/St_Johns', '09:30'],
  ['UTC', '12:00'],
])('12:00Z in July 2027 in %s is %s', (timeZone, expected) => {
  expect(getLocalTime('2027-07-01T12:00:00Z', timeZone)).toBe(expected);
});

test('the polyfill knows every time zone of the picker', () => {
  const dates = listTimeZoneOptions().map(({ value }) =>
    getCalendarDate('2027-01-15T12:00:00Z', value),
  );

  expect(new Set(dates)).toEqual(new Set(['2027-01-15', '2027-01-16']));
});

test("dates keep the device's locale", () => {
  expect(formatDate('2027-01-15', 'long')).toBe('Freitag, 15. Januar');
});
