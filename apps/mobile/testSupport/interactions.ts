import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { server, type Route } from './fakeServer';
import { FakeWebSocket } from './FakeWebSocket';
import { TEAM_ID } from './fixtures';

/** Waits for the button, presses it, and lets the promises that it starts settle. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
  await advanceTime(0);
}

export async function openTab(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

/** Waits for the field with `label`, and replaces its text. */
export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Taps the stops of the wellness sliders, for example `{ Sleep: 4 }`. */
export async function answerWellnessItems(answers: Record<string, number>): Promise<void> {
  for (const [label, value] of Object.entries(answers)) {
    fireEvent.press(await screen.findByTestId(`${label} ${value}`));
  }
}

/** Answers the open wellness form, by default as on an ordinary day, and submits it. */
export async function submitWellness(
  answers = { Sleep: 4, Pain: 4, Fatigue: 4, Stress: 4, Mood: 4 },
): Promise<void> {
  await answerWellnessItems(answers);
  await pressButton('Submit');
}

/** Signs out from Settings. Nothing must be unsent, which changes the dialog. */
export async function signOut(): Promise<void> {
  await openTab('Settings');
  await pressButton(/Sign out$/);
  fireEvent.press(within(screen.getByLabelText('Sign out?')).getByText('Sign out'));
  await screen.findByText('I coach');
}

/** Resolves to the bodies of the requests to `route`, once there is one. */
export async function waitForRequestBodies(route: Route): Promise<unknown[]> {
  await waitFor(() => expect(server.getRequests(route)).not.toEqual([]));
  return server.getRequestBodies(route);
}

/** Connects or disconnects the device. */
export function setOnline(isOnline: boolean): void {
  server.isReachable = isOnline;
  act(() => onlineManager.setOnline(isOnline));
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Sends the app's socket a change of the team, and lets the refetch finish. */
export async function announceTeamChange(): Promise<void> {
  FakeWebSocket.getLatest().receiveMessage({
    type: 'teamChanged',
    teamId: TEAM_ID,
    topic: 'sessions',
  });
  await advanceTime(2_000);
}
