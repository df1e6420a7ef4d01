import type { Schemas } from '../src/api/types';
import { server } from './fakeServer';
import { PLAYER_ID, TODAY } from './fixtures';

export const SESSION_ID = 'session-1';

/** A training of 90 minutes for the whole team. By default it ended at 08:00 today. */
export function buildSession(overrides: Partial<Schemas['Session']> = {}): Schemas['Session'] {
  const { startsAt = `${TODAY}T06:30:00Z` } = overrides;
  const addHours = (hours: number) => new Date(Date.parse(startsAt) + hours * 3_600_000).toJSON();
  return {
    id: SESSION_ID,
    seriesId: null,
    title: 'Pressing',
    type: 'training',
    startsAt,
    plannedMinutes: 90,
    plannedRpe: null,
    opensAt: startsAt,
    endsAt: addHours(1.5),
    closesAt: addHours(49.5),
    correctableUntil: addHours(49.5 + 28 * 24),
    reminderMinutes: null,
    reminderAt: null,
    rpeReminderAt: addHours(2),
    notes: null,
    allPlayers: true,
    playerIds: [],
    completion: null,
    ownEntry: null,
    isExcused: false,
    ...overrides,
  };
}

export function buildRpeEntry(overrides: Partial<Schemas['RpeEntry']> = {}): Schemas['RpeEntry'] {
  return {
    id: 'rpe-1',
    playerId: PLAYER_ID,
    sessionId: SESSION_ID,
    sessionTitle: 'Pressing',
    externalActivity: null,
    date: TODAY,
    absent: false,
    rpe: 7,
    minutes: 90,
    load: 630,
    source: 'player',
    capturedAt: `${TODAY}T08:10:00Z`,
    ...overrides,
  };
}

/** The player's id is their name. */
export function buildParticipant(
  name: string,
  entry?: Partial<Schemas['RpeEntry']>,
): Schemas['SessionParticipant'] {
  return {
    player: { id: name, name, photoUrl: null },
    availability: null,
    entry: entry ? buildRpeEntry({ id: `rpe-${name}`, playerId: name, ...entry }) : null,
  };
}

export function serveSessionDetail(
  session: Schemas['Session'],
  participants: Schemas['SessionParticipant'][] = [],
): void {
  server.on('GET /sessions/{id}', { session, participants, isDeleted: false });
}
