import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { FiveStopSlider } from '../FiveStopSlider';
import { renderUi } from './renderUi';

function renderSlider(value: number | null) {
  const onChange = jest.fn();
  const stopLabels = ['Barely slept', 'Slept badly', 'Restless', 'Slept well', 'Slept great'];
  renderUi(
    <FiveStopSlider label="Sleep" value={value} stopLabels={stopLabels} onChange={onChange} />,
  );
  return { onChange, slider: screen.getByRole('adjustable', { name: 'Sleep' }) };
}

test('an unset slider is announced as not answered', () => {
  expect(renderSlider(null).slider).toHaveAccessibilityValue({ text: 'Not answered' });
});

test('a set slider is announced with its words', () => {
  expect(renderSlider(4).slider).toHaveAccessibilityValue({ text: '4 of 5, Slept well' });
});

test('a tap selects that stop', () => {
  const { onChange } = renderSlider(null);

  fireEvent.press(screen.getByTestId('Sleep 2'));

  expect(onChange.mock.calls).toEqual([[2]]);
});

test('a drag past the end selects the last stop', () => {
  const { onChange, slider } = renderSlider(1);
  fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 300 } } });

  fireGestureHandler(getByGestureTestId('Sleep drag'), [{ x: 30 }, { x: 40 }, { x: 380 }]);

  expect(onChange).toHaveBeenLastCalledWith(5);
});

test("a screen reader's increment selects the next stop", () => {
  const { onChange, slider } = renderSlider(2);

  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(onChange.mock.calls).toEqual([[3]]);
});
