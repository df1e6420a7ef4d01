import { fireEvent, screen } from '@testing-library/react-native';

import { server } from '../../../testSupport/fakeServer';
import { TODAY } from '../../../testSupport/fixtures';
import { fillField, openTab } from '../../../testSupport/interactions';
import { renderApp } from '../../../testSupport/renderApp';
import { buildRosterPlayer, STARTERS_TAG } from '../../../testSupport/staffFixtures';

const players = [
  buildRosterPlayer({ id: 'bea', name: 'Bea Ibáñez', tagIds: [STARTERS_TAG.id] }),
  buildRosterPlayer({
    id: 'finn',
    name: 'Finn Murray',
    latestScore: { date: '2027-03-09', score: 80 },
  }),
  buildRosterPlayer({ id: 'ruby', name: 'Ruby Walsh', active: false }),
];

function listVisibleNames() {
  return players.map(({ name }) => name).filter((name) => screen.queryByText(name) !== null);
}

beforeEach(async () => {
  server.on('GET /teams/{id}/roster', { date: TODAY, players, tags: [STARTERS_TAG] });
  await renderApp();
  await openTab('Players');
  await screen.findByText('Bea Ibáñez');
});

test('archived players are hidden by default', () => {
  expect(listVisibleNames()).toEqual(['Bea Ibáñez', 'Finn Murray']);
});

test('a search ignores accents', async () => {
  await fillField('Search 2 players', 'ibanez');

  expect(listVisibleNames()).toEqual(['Bea Ibáñez']);
});

test('a search without matches says so', async () => {
  await fillField('Search 2 players', 'zzz');

  expect(screen.getByText('No players found')).toBeOnTheScreen();
});

test.each([
  ['Starters', ['Bea Ibáñez']],
  ['Archived', ['Ruby Walsh']],
])('the filter %s lists %j', (name, expected) => {
  fireEvent.press(screen.getByRole('radio', { name }));

  expect(listVisibleNames()).toEqual(expected);
});

test('a score from an earlier day shows its day', () => {
  expect(screen.getByRole('button', { name: /Finn Murray/ })).toHaveTextContent(/80Tue/);
});
