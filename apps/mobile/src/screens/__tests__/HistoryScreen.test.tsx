import { screen } from '@testing-library/react-native';

import { server } from '../../../testSupport/fakeServer';
import { buildMembership, buildPlayerHome } from '../../../testSupport/fixtures';
import {
  answerWellnessItems,
  openTab,
  pressButton,
  setOnline,
} from '../../../testSupport/interactions';
import { renderApp } from '../../../testSupport/renderApp';

beforeEach(async () => {
  server.on('GET /players/{id}/home', buildPlayerHome());
  await renderApp({ membership: buildMembership('player') });
});

test('a player without entries sees the empty state', async () => {
  await openTab('History');

  expect(await screen.findByText('No wellness yet')).toBeOnTheScreen();
});

test('an entry submitted offline is listed as pending', async () => {
  await pressButton('Submit wellness');
  setOnline(false);
  await answerWellnessItems({ Sleep: 4, Pain: 3, Fatigue: 2, Stress: 3, Mood: 4 });
  await pressButton(/^Submit/);

  await openTab('History');

  expect(await screen.findByRole('button', { name: /Tired, some pain/ })).toHaveTextContent(
    /Pending sync55/,
  );
});
