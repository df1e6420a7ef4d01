import type { Schemas } from '../src/api/types';
import { buildLoadTrend } from './loadFixtures';

/** The time at the start of each test: Thursday morning in the fixture team's time zone. */
export const NOW = '2027-03-11T08:30:00Z';
export const TODAY = '2027-03-11';

export const TEAM_ID = 'team-1';
export const PLAYER_ID = 'player-1';

export function buildUser(overrides: Partial<Schemas['User']> = {}): Schemas['User'] {
  return {
    id: 'user-1',
    email: 'alex@example.com',
    displayName: 'Alex Kim',
    createdAt: '2027-01-04T09:00:00Z',
    ...overrides,
  };
}

export function buildTeam(overrides: Partial<Schemas['Team']> = {}): Schemas['Team'] {
  return {
    id: TEAM_ID,
    name: 'U18',
    sport: null,
    logoUrl: null,
    timeZone: 'Europe/London',
    seasonStart: null,
    lowWellnessThreshold: 60,
    readOnlyReason: null,
    createdAt: '2027-01-04T09:00:00Z',
    ...overrides,
  };
}

export function buildMembership(
  role: Schemas['Role'],
  teamOverrides: Partial<Schemas['Team']> = {},
): Schemas['Membership'] {
  const team = buildTeam(teamOverrides);
  const playerId = role === 'player' ? PLAYER_ID : null;
  return { id: `membership-of-${team.id}`, teamId: team.id, role, playerId, team };
}

export function buildWellnessEntry(
  overrides: Partial<Schemas['WellnessEntry']> = {},
): Schemas['WellnessEntry'] {
  const date = overrides.date ?? TODAY;
  return {
    id: `entry-${date}`,
    playerId: PLAYER_ID,
    date,
    sleep: 4,
    pain: 4,
    fatigue: 4,
    stress: 4,
    mood: 4,
    score: 75,
    isLow: false,
    painRegions: [],
    comment: null,
    source: 'player',
    capturedAt: `${date}T07:42:00Z`,
    readAt: null,
    ...overrides,
  };
}

export function buildWellnessTrend(
  overrides: Partial<Schemas['WellnessTrend']> = {},
): Schemas['WellnessTrend'] {
  return {
    from: '2027-02-12',
    to: TODAY,
    threshold: 60,
    baseline: null,
    entries: [],
    ...overrides,
  };
}

export function buildPlayerHome(
  overrides: Partial<Schemas['PlayerHome']> = {},
): Schemas['PlayerHome'] {
  return {
    generatedAt: NOW,
    date: TODAY,
    team: buildTeam(),
    player: { id: PLAYER_ID, name: 'Bea Ibáñez', photoUrl: null },
    active: true,
    availability: null,
    wellness: buildWellnessTrend(),
    load: buildLoadTrend(),
    sessions: [],
    ...overrides,
  };
}
