import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, server } from '../../../testSupport/fakeServer';
import { buildWellnessEntry } from '../../../testSupport/fixtures';
import {
  advanceTime,
  answerWellnessItems,
  fillField,
  openTab,
  pressButton,
  setOnline,
} from '../../../testSupport/interactions';
import { renderPlayerHome } from '../../../testSupport/renderApp';

const WRITE_ROUTE = 'PUT /players/{id}/wellness/{date}';

async function submitEntry() {
  await renderPlayerHome();
  await pressButton('Submit wellness');
  await answerWellnessItems({ Sleep: 4, Pain: 3, Fatigue: 2, Stress: 3, Mood: 4 });
  await fillField('Comment', 'Sore calf');
  await pressButton('Submit');
}

describe('a rejected write', () => {
  beforeEach(async () => {
    server.on(WRITE_ROUTE, createErrorResponse(409, 'entryWindowClosed'));
    await submitEntry();
    await pressButton('See why');
  });

  test('keeps its content and shows the reason', () => {
    expect(
      screen.getByText('Sleep 4 · Pain 3 · Fatigue 2 · Stress 3 · Mood 4 Sore calf'),
    ).toBeOnTheScreen();
    expect(screen.getByText('This form had already closed.')).toBeOnTheScreen();
  });

  test('can be sent again', async () => {
    server.on(WRITE_ROUTE, buildWellnessEntry());

    await pressButton('Try again');

    expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
    expect(server.getRequests(WRITE_ROUTE)).toHaveLength(2);
  });

  test('can be dismissed after a confirmation', async () => {
    await pressButton('Dismiss');
    await pressButton('Delete item');

    expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
  });
});

describe('a pending write', () => {
  beforeEach(async () => {
    await submitEntry();
    await screen.findByText('Pending sync');
  });

  test('is sent on reconnect, without waiting for the retry delay', async () => {
    setOnline(false);
    await advanceTime(200_000);
    server.on(WRITE_ROUTE, buildWellnessEntry());

    setOnline(true);
    await advanceTime(100);

    expect(screen.queryByText('Pending sync')).not.toBeOnTheScreen();
  });

  test('is named in the sign-out warning', async () => {
    await openTab('Settings');

    await pressButton(/Sign out$/);

    expect(await screen.findByText(/1 item on this phone has not been sent/)).toBeOnTheScreen();
  });

  test('is the only user data that sign-out leaves on the device', async () => {
    await openTab('Settings');
    await pressButton(/Sign out$/);

    await pressButton('Sign out anyway');
    await waitFor(() => expect(screen.getByText('I coach')).toBeOnTheScreen());
    await advanceTime(5_000);

    const keys = await AsyncStorage.getAllKeys();
    expect(keys.filter((key) => key.includes('user-1'))).toEqual(['outbox/v1/user-1']);
  });
});
