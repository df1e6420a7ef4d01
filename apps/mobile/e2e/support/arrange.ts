import { randomUUID } from 'node:crypto';

import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '../../src/api/generated/schema';
import type { Schemas } from '../../src/api/types';
import { callDevRoute } from './devServer';
import { API_URL } from './environment';

export interface TestUser {
  id: string;
  email: string;
  token: string;
  /** Sends requests as this user, and throws on an error status. */
  api: Client<paths>;
}

export function createEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs in without a code: as a demo user by `email`, or by default as a new user. */
export async function signInUser(email = createEmail()): Promise<TestUser> {
  const { token, user } = await callDevRoute<Schemas['SignInResponse']>('POST', '/dev/sign-in', {
    email,
  });
  const api = createClient<paths>({
    baseUrl: API_URL,
    headers: { Authorization: `Bearer ${token}` },
  });
  api.use({
    onResponse: async ({ request, response }) => {
      if (!response.ok) {
        const detail = `${response.status}: ${await response.text()}`;
        throw new Error(`${request.method} ${request.url} returned ${detail}`);
      }
    },
  });
  return { id: user.id, email, token, api };
}

/** Resolves to the response body of a request from `TestUser.api`. */
export async function getBody<Body>(request: Promise<{ data?: Body }>): Promise<Body> {
  const { data } = await request;
  if (data === undefined) {
    throw new Error('The response has no body');
  }
  return data;
}

export interface TestTeam {
  teamId: string;
  coach: TestUser;
}

/** Creates a team that a new coach on the Free plan owns. */
export async function createTeam(name = 'U18', timeZone = 'Europe/London'): Promise<TestTeam> {
  const coach = await signInUser();
  const teamId = randomUUID();
  await coach.api.POST('/teams', { body: { id: teamId, name, timeZone } });
  return { teamId, coach };
}

/** Adds a player who has no account yet. */
export async function addPlayer(
  { teamId, coach }: TestTeam,
  name: string,
): Promise<{ playerId: string; inviteCode: string }> {
  const { id, inviteCode } = await getBody(
    coach.api.POST('/teams/{id}/players', {
      params: { path: { id: teamId } },
      body: { id: randomUUID(), name },
    }),
  );
  return { playerId: id, inviteCode: inviteCode ?? '' };
}

export type TestPlayer = TestUser & { playerId: string };

export async function addJoinedPlayer(team: TestTeam, name: string): Promise<TestPlayer> {
  const { playerId, inviteCode } = await addPlayer(team, name);
  const user = await signInUser();
  await user.api.POST('/invites/redeem', { body: { code: inviteCode } });
  return { ...user, playerId };
}

/** Sleep, pain, fatigue, stress and mood. */
export type WellnessValues = [number, number, number, number, number];

/** `date` must be today on the server's clock. */
export async function putWellness(
  { api, playerId }: TestPlayer,
  date: string,
  [sleep, pain, fatigue, stress, mood]: WellnessValues,
): Promise<void> {
  await api.PUT('/players/{id}/wellness/{date}', {
    params: { path: { id: playerId, date } },
    body: { sleep, pain, fatigue, stress, mood },
  });
}
