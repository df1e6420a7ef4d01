import { fireEvent, screen } from '@testing-library/react-native';

import { listTimeZoneOptions } from '../../lib/timeZones';
import { OptionPickerField } from '../OptionPickerField';
import { renderUi } from './renderUi';

test('an option found by search can be chosen', () => {
  const onChange = jest.fn();
  const options = listTimeZoneOptions('Europe/Oslo');
  renderUi(
    <OptionPickerField
      label="Time zone"
      value="Europe/Oslo"
      options={options}
      onChange={onChange}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Time zone: Oslo, Europe' }));
  fireEvent.changeText(screen.getByLabelText('Search'), 'são paulo');
  fireEvent.press(screen.getByRole('radio', { name: 'Sao Paulo, America' }));

  expect(onChange.mock.calls).toEqual([['America/Sao_Paulo']]);
});
