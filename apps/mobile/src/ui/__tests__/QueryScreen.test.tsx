import { fireEvent, screen } from '@testing-library/react-native';

import type { QueryState } from '../QueryContent';
import { QueryScreen } from '../QueryScreen';
import { Text } from '../Text';
import { renderUi } from './renderUi';

function renderQueryScreen(state: Partial<QueryState<string>>) {
  const refetch = jest.fn(() => Promise.resolve());
  const query = {
    data: undefined,
    isError: false,
    fetchStatus: 'idle' as const,
    refetch,
    ...state,
  };
  renderUi(
    <QueryScreen query={query} skeleton={null}>
      {(name) => <Text>{name}</Text>}
    </QueryScreen>,
  );
  return { refetch };
}

test('the first fetch shows the skeleton', () => {
  renderQueryScreen({ fetchStatus: 'fetching' });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a paused fetch without cached data says that the device is offline', () => {
  renderQueryScreen({ fetchStatus: 'paused' });

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('a failed first fetch offers a retry', () => {
  const { refetch } = renderQueryScreen({ isError: true });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('a failed refetch keeps the cached data, with a notice', () => {
  renderQueryScreen({ data: 'U18', isError: true });

  expect(screen.getByText('U18')).toBeOnTheScreen();
  expect(screen.getByText(/Couldn't refresh/)).toBeOnTheScreen();
});
