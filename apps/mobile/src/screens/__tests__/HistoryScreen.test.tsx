import { screen } from '@testing-library/react-native';

import { openTab, pressButton, setOnline, submitWellness } from '../../../testSupport/interactions';
import { renderPlayerHome } from '../../../testSupport/renderApp';

beforeEach(async () => {
  await renderPlayerHome();
});

test('a player without entries sees the empty state', async () => {
  await openTab('History');

  expect(await screen.findByText('No wellness yet')).toBeOnTheScreen();
});

test('an entry submitted offline is listed as pending', async () => {
  await pressButton('Submit wellness');
  setOnline(false);
  await submitWellness({ Sleep: 4, Pain: 3, Fatigue: 2, Stress: 3, Mood: 4 });

  await openTab('History');

  expect(await screen.findByRole('button', { name: /Tired, some pain/ })).toHaveTextContent(
    /Pending sync55/,
  );
});
