import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { Button } from '../Button';
import { useSnackbar } from '../SnackbarProvider';
import { renderUi } from './renderUi';

function SaveButton() {
  const showSnackbar = useSnackbar();
  return <Button label="Save" onPress={() => showSnackbar({ message: 'Not saved' })} />;
}

function showSnackbar() {
  renderUi(<SaveButton />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('the snackbar is above an open keyboard', () => {
  const state = { ...KeyboardController.state(), isVisible: true, height: 300 };
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector?.(state));

  showSnackbar();

  expect(screen.UNSAFE_getByType(Snackbar).props).toMatchObject({ wrapperStyle: { bottom: 376 } });
});

test('the message is announced only where no live region exists', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  showSnackbar();

  expect(announce.mock.calls).toEqual(Platform.select({ ios: [['Not saved']], default: [] }));
});
