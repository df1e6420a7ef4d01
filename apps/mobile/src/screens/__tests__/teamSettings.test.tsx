import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, server } from '../../../testSupport/fakeServer';
import { buildMembership, buildUser, TODAY } from '../../../testSupport/fixtures';
import { fillField, openTab, pressButton, setOnline } from '../../../testSupport/interactions';
import { navigateTo, renderApp } from '../../../testSupport/renderApp';
import { buildRosterPlayer, STARTERS_TAG } from '../../../testSupport/staffFixtures';
import type { Schemas } from '../../api/types';

const ARCHIVED_MEMBERSHIP = buildMembership('owner', { readOnlyReason: 'archived' });

async function openSettings(membership = buildMembership('owner')) {
  await renderApp({ membership });
  await openTab('Settings');
}

function serveMemberships(memberships: Schemas['Membership'][]) {
  server.on('GET /me', { user: buildUser(), memberships });
}

describe('team details', () => {
  beforeEach(() => server.on('PUT /teams/{id}', null));

  test('saving sends every field', async () => {
    await openSettings(buildMembership('owner', { seasonStart: '2026-08-01' }));
    await pressButton('U18, team details');

    await fillField('Team name', ' U19 ');
    await fillField('Sport (optional)', 'Rugby');
    await pressButton('Save');

    expect(server.getRequestBodies('PUT /teams/{id}')).toEqual([
      { name: 'U19', sport: 'Rugby', timeZone: 'Europe/London', seasonStart: '2026-08-01' },
    ]);
  });

  test('a save while offline shows the error and keeps the text', async () => {
    await openSettings();
    await pressButton('U18, team details');
    await fillField('Team name', 'U19');
    setOnline(false);

    await pressButton('Save');

    expect(await screen.findByText(/Can't reach Squadwell/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Team name')).toHaveDisplayValue('U19');
  });

  test('an archived team shows its details without a form', async () => {
    await openSettings(ARCHIVED_MEMBERSHIP);

    await pressButton('U18, team details');

    expect(await screen.findByText('Season start')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});

describe('threshold', () => {
  beforeEach(async () => {
    const options = [
      { threshold: 60, flaggedCount: 12 },
      { threshold: 65, flaggedCount: 31 },
    ];
    server.on('GET /teams/{id}/threshold-preview', { entryCount: 340, options });
    server.on('PUT /teams/{id}/threshold', null);
    await openSettings();
    await pressButton(/Low-wellness threshold/);
    await pressButton('Increase Alert below');
  });

  test('the preview follows the chosen value', async () => {
    expect(await screen.findByText('31 of 340 forms')).toBeOnTheScreen();
  });

  test('saving sends the chosen value', async () => {
    await pressButton('Save');

    expect(server.getRequestBodies('PUT /teams/{id}/threshold')).toEqual([
      { lowWellnessThreshold: 65 },
    ]);
  });
});

describe('tags', () => {
  beforeEach(async () => {
    const players = [buildRosterPlayer({ tagIds: [STARTERS_TAG.id] })];
    server.on('GET /teams/{id}/roster', { date: TODAY, players, tags: [STARTERS_TAG] });
    await renderApp();
    navigateTo('Tags');
  });

  test('a tag can be renamed and recoloured', async () => {
    server.on('PUT /tags/{id}', STARTERS_TAG);

    await pressButton('Edit Starters');
    await fillField('Tag name', 'First team');
    fireEvent.press(screen.getByRole('radio', { name: 'Pink' }));
    await pressButton('Save tag');

    expect(server.getRequestBodies('PUT /tags/{id}')).toEqual([
      { label: 'First team', color: '#F58AC4' },
    ]);
  });

  test('a typed tag name returns after declining to discard it', async () => {
    await pressButton('Edit Starters');
    await fillField('Tag name', 'First team');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Tag name')).toHaveDisplayValue('First team');
  });

  test('a duplicate name is shown on the field', async () => {
    server.on('PUT /tags/{id}', createErrorResponse(409, 'alreadyExists'));

    await pressButton('Edit Starters');
    await pressButton('Save tag');

    expect(await screen.findByText('Another tag already has this name.')).toBeOnTheScreen();
  });

  test('deleting a tag says how many players have it', async () => {
    await pressButton('Delete Starters');

    expect(await screen.findByText(/taken off 1 player\./)).toBeOnTheScreen();
  });
});

describe('archiving, deletion and leaving', () => {
  test('an archived team says that it is read-only', async () => {
    server.on('POST /teams/{id}/archive', null);
    await openSettings();
    serveMemberships([ARCHIVED_MEMBERSHIP]);

    await pressButton(/Archive team/);
    await pressButton('Archive');

    expect(await screen.findByText('Read-only team')).toBeOnTheScreen();
  });

  test('the read-only notice lets the owner restore the team', async () => {
    server.on('POST /teams/{id}/restore', null);
    await renderApp({ membership: ARCHIVED_MEMBERSHIP });
    serveMemberships([buildMembership('owner')]);

    await pressButton('Restore');

    expect(await screen.findByText('U18 restored')).toBeOnTheScreen();
  });

  test('deletion stays disabled until the name is typed', async () => {
    await openSettings();

    await pressButton('Delete team');
    await fillField('Type U18 to confirm', 'U1');

    expect(screen.getByRole('button', { name: 'Delete for good' })).toBeDisabled();
  });

  test('deleting the only team opens the empty Team list', async () => {
    server.on('POST /teams/{id}/delete', null);
    await openSettings();
    serveMemberships([]);

    await pressButton('Delete team');
    await fillField('Type U18 to confirm', 'U18');
    await pressButton('Delete for good');

    expect(await screen.findByText('Create your first team')).toBeOnTheScreen();
    expect(server.getRequestBodies('POST /teams/{id}/delete')).toEqual([{ confirmation: 'U18' }]);
  });

  test('staff can leave the team but not delete it', async () => {
    await openSettings(buildMembership('staff'));

    expect(await screen.findByRole('button', { name: 'Leave team' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete team' })).toBeNull();
  });

  test('a player sees no team settings', async () => {
    await openSettings(buildMembership('player'));

    await screen.findByRole('button', { name: 'Leave team' });
    expect(screen.queryByText('Low-wellness threshold')).toBeNull();
  });
});
