import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../src/api/types';
import type { TestTeam } from './arrange';
import { setServerClock } from './devServer';

/** Schedules a training of 90 minutes for the whole team, and returns its id. */
export async function scheduleSession(
  { teamId, coach }: TestTeam,
  startsAt: string,
  overrides: Partial<Schemas['SessionRequest']> = {},
): Promise<string> {
  const id = randomUUID();
  await coach.api.POST('/teams/{id}/sessions', {
    params: { path: { id: teamId } },
    body: {
      id,
      title: 'Pressing',
      type: 'training',
      startsAt,
      plannedMinutes: 90,
      allPlayers: true,
      ...overrides,
    },
  });
  return id;
}

/** Logs `load` AU, a multiple of 10, on `date`, and leaves the server's clock at noon of it. */
export async function logLoad(
  team: TestTeam,
  playerId: string,
  date: string,
  load: number,
): Promise<void> {
  await setServerClock(`${date}T12:00:00Z`);
  const id = await scheduleSession(team, `${date}T09:00:00Z`);
  await team.coach.api.POST('/sessions/{id}/rpe', {
    params: { path: { id } },
    body: { playerId, rpe: 10, minutes: load / 10 },
  });
}
