import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, server } from '../../../testSupport/fakeServer';
import {
  buildMembership,
  buildPlayerHome,
  buildWellnessEntry,
  buildWellnessTrend,
} from '../../../testSupport/fixtures';
import {
  advanceTime,
  announceTeamChange,
  answerWellnessItems,
  fillField,
  pressButton,
  setOnline,
  submitWellness,
} from '../../../testSupport/interactions';
import { navigateTo, renderApp, renderPlayerHome } from '../../../testSupport/renderApp';
import * as textModule from '../../ui/Text';

const HOME_ROUTE = 'GET /players/{id}/home';
const WRITE_ROUTE = 'PUT /players/{id}/wellness/{date}';
const ANSWERS = { Sleep: 4, Pain: 3, Fatigue: 2, Stress: 3, Mood: 4 };

// Records each text that renders, and renders the real component.
jest.mock('../../ui/Text', () => ({
  Text: jest.fn(jest.requireActual<typeof textModule>('../../ui/Text').Text),
}));

beforeEach(() => {
  server.on(HOME_ROUTE, buildPlayerHome());
  server.on(WRITE_ROUTE, buildWellnessEntry());
});

async function openNewForm() {
  await renderApp({ membership: buildMembership('player') });
  await pressButton('Submit wellness');
}

test('the form cannot be submitted until all five items are set', async () => {
  await openNewForm();

  await answerWellnessItems({ Sleep: 4, Pain: 3, Fatigue: 2, Stress: 3 });

  expect(screen.getByRole('button', { name: '1 answer to go' })).toBeDisabled();
});

test("submitting sends the answers for today's date", async () => {
  await openNewForm();

  await submitWellness(ANSWERS);

  await waitFor(() => expect(server.getRequests(WRITE_ROUTE)).toHaveLength(1));
  const [request] = server.getRequests(WRITE_ROUTE);
  expect(request?.url.pathname).toBe('/players/player-1/wellness/2027-03-11');
  expect(request?.body).toEqual({
    sleep: 4,
    pain: 3,
    fatigue: 2,
    stress: 3,
    mood: 4,
    painRegions: [],
    comment: null,
  });
});

test('a slider change renders only that slider and the submit bar', async () => {
  await openNewForm();
  await screen.findByTestId('Sleep 4');
  await advanceTime(100);
  const textMock = jest.mocked(textModule.Text).mockClear();

  await answerWellnessItems({ Sleep: 4 });
  await advanceTime(100);

  expect(new Set(textMock.mock.calls.map(([{ children }]) => children))).toEqual(
    new Set(['Sleep', 'Slept well', 4, 'Barely slept', 'Slept great', '4 answers to go']),
  );
});

test('edit mode shows the stored values', async () => {
  const entries = [buildWellnessEntry({ pain: 2, comment: 'Sore calf' })];
  await renderPlayerHome(buildPlayerHome({ wellness: buildWellnessTrend({ entries }) }));

  await pressButton("Edit today's wellness");

  expect(screen.getByLabelText('Pain')).toHaveAccessibilityValue({ now: 2 });
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Sore calf');
});

test('a comment of 280 emoji is accepted', async () => {
  await openNewForm();
  await fillField('Comment', '😀'.repeat(280));

  await submitWellness(ANSWERS);

  await waitFor(() => expect(server.getRequests(WRITE_ROUTE)).toHaveLength(1));
  expect(server.getRequestBodies(WRITE_ROUTE)[0]).toMatchObject({ comment: '😀'.repeat(280) });
});

test('a comment of 281 emoji is refused and kept', async () => {
  await openNewForm();
  await fillField('Comment', '😀'.repeat(281));

  await submitWellness(ANSWERS);

  expect(await screen.findByText('Use 280 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('😀'.repeat(281));
});

test('closing a started form asks first', async () => {
  await openNewForm();
  await answerWellnessItems({ Sleep: 4 });

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('closing a started form still asks after an entry arrives from another device', async () => {
  await openNewForm();
  await answerWellnessItems({ Sleep: 1 });
  const wellness = buildWellnessTrend({ entries: [buildWellnessEntry()] });
  server.on(HOME_ROUTE, buildPlayerHome({ wellness }));
  await announceTeamChange();

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an entry made offline shows its score as pending sync', async () => {
  await openNewForm();
  setOnline(false);

  await submitWellness(ANSWERS);

  expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
  expect(screen.getByLabelText('wellness: 55 out of 100')).toBeOnTheScreen();
});

test('a synced entry stays on screen while the refetch fails', async () => {
  await openNewForm();
  server.on(HOME_ROUTE, createErrorResponse(500, 'internal'));

  await submitWellness(ANSWERS);
  await advanceTime(10_000);

  expect(screen.getByLabelText('wellness: 55 out of 100')).toBeOnTheScreen();
  expect(screen.queryByText('Pending sync')).not.toBeOnTheScreen();
});

test('the form stays open when the device cannot store the entry', async () => {
  await openNewForm();
  await advanceTime(5_000);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));

  await submitWellness(ANSWERS);

  expect(await screen.findByText(/Couldn't save this on your phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Fatigue')).toHaveAccessibilityValue({ now: 2 });
});

test("staff enter the form on a player's behalf", async () => {
  await renderApp({ membership: buildMembership('staff') });
  navigateTo('WellnessForm', { playerId: 'player-7', playerName: 'Tomás Reyes' });

  await submitWellness(ANSWERS);

  expect(await screen.findByText('Wellness entered for Tomás Reyes')).toBeOnTheScreen();
  expect(server.getRequests(WRITE_ROUTE)[0]?.url.pathname).toBe(
    '/players/player-7/wellness/2027-03-11',
  );
});
