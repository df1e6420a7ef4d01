import { fireEvent, screen } from '@testing-library/react-native';

import { ConfirmDialog } from '../ConfirmDialog';
import { renderUi } from './renderUi';

function typeAndConfirm(text: string) {
  const onAnswer = jest.fn();
  renderUi(
    <ConfirmDialog
      title="Delete U18?"
      message="This removes every record."
      confirmLabel="Delete"
      typedConfirmation="U18"
      onAnswer={onAnswer}
    />,
  );
  fireEvent.changeText(screen.getByLabelText('Type U18 to confirm'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  return onAnswer;
}

test('different text does not confirm', () => {
  expect(typeAndConfirm('U19')).not.toHaveBeenCalled();
});

test('the required text confirms, also with a trailing space from the keyboard', () => {
  expect(typeAndConfirm('U18 ')).toHaveBeenCalledWith(true);
});
