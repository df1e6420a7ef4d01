import { fireEvent, screen } from '@testing-library/react-native';

import { Stepper } from '../Stepper';
import { renderUi } from './renderUi';

function renderStepper(value: number) {
  const onChange = jest.fn();
  renderUi(
    <Stepper label="Minutes" value={value} min={1} max={300} step={5} onChange={onChange} />,
  );
  return { onChange };
}

test('a step moves to the next multiple of the step size', () => {
  const { onChange } = renderStepper(87);

  fireEvent.press(screen.getByRole('button', { name: 'Increase Minutes' }));

  expect(onChange.mock.calls).toEqual([[90]]);
});

test('a step stops at the minimum', () => {
  const { onChange } = renderStepper(5);

  fireEvent.press(screen.getByRole('button', { name: 'Decrease Minutes' }));

  expect(onChange.mock.calls).toEqual([[1]]);
});

test('a typed value above the maximum shows and reports the maximum', () => {
  const { onChange } = renderStepper(90);

  fireEvent.changeText(screen.getByLabelText('Minutes'), '900');

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('300');
  expect(onChange.mock.calls).toEqual([[300]]);
});

test('an emptied input shows the value again on blur', () => {
  renderStepper(90);

  fireEvent.changeText(screen.getByLabelText('Minutes'), '');
  fireEvent(screen.getByLabelText('Minutes'), 'blur');

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('90');
});
