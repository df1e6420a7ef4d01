import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '../intlPolyfills';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'GMT+05:30' }] }));

test("the polyfill defaults to UTC when it does not know the device's time zone", () => {
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe('UTC');
});
