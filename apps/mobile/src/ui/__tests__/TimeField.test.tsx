import { fireEvent, screen } from '@testing-library/react-native';

import { TimeField } from '../pickers';
import { renderUi } from './renderUi';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: () => [{ uses24hourClock: false }],
}));

test.each([
  [/^12\sAM$/, '00:30'],
  [/^12\sPM$/, '12:30'],
  [/^7\sPM$/, '19:30'],
  [/^:05$/, '17:05'],
])('on a 12-hour device, %s changes 17:30 to %s', (name, expected) => {
  const onChange = jest.fn();
  renderUi(<TimeField label="Start" value="17:30" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: /^Start:/ }));

  fireEvent.press(screen.getByRole('radio', { name }));

  expect(onChange).toHaveBeenCalledWith(expected);
});
