import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { server } from '../../../testSupport/fakeServer';
import {
  buildWellnessEntry,
  buildWellnessTrend,
  NOW,
  PLAYER_ID,
  TODAY,
} from '../../../testSupport/fixtures';
import {
  advanceTime,
  announceTeamChange,
  fillField,
  pressButton,
  setOnline,
  waitForRequestBodies,
} from '../../../testSupport/interactions';
import { buildInvite } from '../../../testSupport/inviteFixtures';
import { navigateTo, renderPlayerProfile } from '../../../testSupport/renderApp';
import { buildPlayer, buildPlayerProfile, STARTERS_TAG } from '../../../testSupport/staffFixtures';

const wellness = buildWellnessTrend({
  entries: [
    buildWellnessEntry({ date: '2027-03-08', score: 80, comment: 'Exam today' }),
    buildWellnessEntry({ score: 60, sleep: 2, source: 'staff' }),
  ],
});

const unreadComments = [{ date: '2027-01-20', comment: 'Can we talk?' }];

async function openProfile(player = buildPlayer()) {
  await renderPlayerProfile(buildPlayerProfile({ player, wellness, unreadComments }));
}

test('the chart has a text summary', async () => {
  await openProfile();

  expect(
    screen.getByLabelText('Wellness, last 28 days: 2 entries, from 60 to 80. The latest is 60.'),
  ).toBeOnTheScreen();
});

test('selecting an item charts it', async () => {
  await openProfile();

  fireEvent.press(screen.getByRole('checkbox', { name: /Chart Sleep/ }));

  expect(
    screen.getByLabelText('Sleep, last 28 days: 2 entries, from 2 to 4. The latest is 2.'),
  ).toBeOnTheScreen();
});

test('an entry opens with its answers and who entered it', async () => {
  await openProfile();

  await pressButton(/^Today/);

  expect(screen.getByText(/^Entered by staff at/)).toBeOnTheScreen();
  expect(screen.getByText('2 of 5')).toBeOnTheScreen();
});

test('an unread comment that is older than the trend is shown', async () => {
  await openProfile();

  expect(screen.getByText('Can we talk?')).toBeOnTheScreen();
});

test('opening the profile reports the comments that it shows', async () => {
  await openProfile();

  expect(await waitForRequestBodies('POST /players/{id}/seen')).toEqual([
    { asOf: NOW, shownComments: unreadComments },
  ]);
});

describe('a comment that arrives while the app is in the background', () => {
  const newComments = [{ date: TODAY, comment: 'My knee is worse' }];
  const getLastReport = () => server.getRequestBodies('POST /players/{id}/seen').at(-1);

  beforeEach(async () => {
    await openProfile();
    await advanceTime(5_000);
    act(() => focusManager.setFocused(false));
    server.on('GET /players/{id}/profile', buildPlayerProfile({ unreadComments: newComments }));
    await announceTeamChange();
    await screen.findByText('My knee is worse');
  });

  afterEach(() => act(() => focusManager.setFocused(undefined)));

  test('is not reported as shown', () => {
    expect(getLastReport()).toMatchObject({ shownComments: unreadComments });
  });

  test('is reported on the return to the app', async () => {
    act(() => focusManager.setFocused(true));
    await advanceTime(0);

    expect(getLastReport()).toMatchObject({ shownComments: newComments });
  });
});

test('a comment stays on screen after it is marked as read', async () => {
  await openProfile();
  const player = buildPlayer({ name: 'Maya Obi' });
  server.on('GET /players/{id}/profile', buildPlayerProfile({ player, unreadComments: [] }));

  setOnline(false);
  await advanceTime(60_000);
  setOnline(true);

  await screen.findByRole('heading', { name: 'Maya Obi' });
  expect(screen.getByText('Can we talk?')).toBeOnTheScreen();
});

test('editing the name keeps the other details', async () => {
  const player = buildPlayer({ birthDate: '2009-05-02', tags: [STARTERS_TAG] });
  server.on('PUT /players/{id}', player);
  await openProfile(player);
  navigateTo('EditPlayer', { playerId: PLAYER_ID });

  await fillField('Name', 'Maya Obi');
  await pressButton('Save changes');

  expect(server.getRequestBodies('PUT /players/{id}')).toEqual([
    {
      name: 'Maya Obi',
      position: 'Winger',
      email: null,
      birthDate: '2009-05-02',
      tagIds: ['tag-1'],
    },
  ]);
});

test('an archived player can be restored', async () => {
  server.on('POST /players/{id}/restore', null);
  await openProfile(buildPlayer({ active: false }));

  await pressButton('Restore player');

  expect(await screen.findByText('Maya Okafor restored')).toBeOnTheScreen();
});

test('an expired invite code is not shown', async () => {
  const invite = buildInvite({ expiresAt: '2027-03-10T00:00:00Z' });
  await openProfile(buildPlayer({ hasAccount: false, inviteCode: 'K7MPX4QA', invite }));

  await pressButton(/Not joined yet/);

  expect(await screen.findByText('Their last code no longer works.')).toBeOnTheScreen();
  expect(screen.queryByText('K7MP-X4QA')).toBeNull();
});

test("staff can disconnect a player's account after confirming", async () => {
  server.on('DELETE /players/{id}/account', null);
  await openProfile();
  await pressButton('Player options');

  await pressButton(/Disconnect account/);
  await pressButton('Disconnect');

  expect(await screen.findByText('Account disconnected')).toBeOnTheScreen();
});

test('a player is removed after a confirmation', async () => {
  server.on('DELETE /players/{id}', null);
  await renderPlayerProfile();

  await pressButton('Player options');
  await pressButton('Remove from team');
  await pressButton('Remove');

  expect(await screen.findByText('Maya Okafor removed')).toBeOnTheScreen();
});
