import type { Schemas } from '../src/api/types';
import { buildTeam, buildWellnessTrend, NOW, PLAYER_ID, TEAM_ID, TODAY } from './fixtures';
import { buildLoadTrend } from './loadFixtures';

export const MAYA: Schemas['PlayerSummary'] = {
  id: PLAYER_ID,
  name: 'Maya Okafor',
  photoUrl: null,
};

export const STARTERS_TAG: Schemas['Tag'] = { id: 'tag-1', label: 'Starters', color: '#45D494' };

export function buildAlert(overrides: Partial<Schemas['Alert']> = {}): Schemas['Alert'] {
  return {
    id: 'alert-1',
    playerId: MAYA.id,
    player: MAYA,
    kind: 'lowWellness',
    date: TODAY,
    value: 55,
    trigger: {
      type: 'wellness',
      items: { sleep: 4, pain: 3, fatigue: 2, stress: 3, mood: 4 },
      painRegions: [],
      threshold: 60,
      baseline: null,
    },
    state: 'open',
    openedAt: `${TODAY}T07:42:00Z`,
    editedAt: null,
    seenAt: null,
    resolvedAt: null,
    resolution: null,
    ...overrides,
  };
}

export function buildAlertDetail(
  overrides: Partial<Schemas['AlertDetail']> = {},
): Schemas['AlertDetail'] {
  return { generatedAt: NOW, alert: buildAlert(), entry: null, notes: [], ...overrides };
}

export function buildDashboard(
  overrides: Partial<Schemas['Dashboard']> = {},
): Schemas['Dashboard'] {
  return {
    generatedAt: NOW,
    date: TODAY,
    team: buildTeam(),
    playerCount: 18,
    joinedPlayerCount: 18,
    averageScore: 71.6,
    wellnessCompletion: { completed: 12, expected: 18, percent: 66 },
    rpeCompletion: { completed: 0, expected: 0, percent: null },
    upcomingSessions: [],
    attention: [],
    unreadComments: [],
    missingPlayers: [],
    restrictedPlayers: [],
    ...overrides,
  };
}

export function buildRosterPlayer(
  overrides: Partial<Schemas['RosterPlayer']> = {},
): Schemas['RosterPlayer'] {
  return {
    ...MAYA,
    position: 'Winger',
    active: true,
    hasAccount: true,
    tagIds: [],
    latestScore: null,
    recentScores: [],
    alertKinds: [],
    availability: null,
    ...overrides,
  };
}

export function buildPlayer(overrides: Partial<Schemas['Player']> = {}): Schemas['Player'] {
  return {
    ...MAYA,
    teamId: TEAM_ID,
    position: 'Winger',
    birthDate: null,
    active: true,
    removed: false,
    tags: [],
    hasAccount: true,
    inviteCode: null,
    invite: null,
    createdAt: '2027-01-04T09:00:00Z',
    ...overrides,
  };
}

export function buildPlayerProfile(
  overrides: Partial<Schemas['PlayerProfile']> = {},
): Schemas['PlayerProfile'] {
  return {
    generatedAt: NOW,
    date: TODAY,
    player: buildPlayer(),
    alerts: [],
    latestNote: null,
    unreadComments: [],
    wellness: buildWellnessTrend(),
    load: buildLoadTrend(),
    planWeeks: [],
    availability: null,
    ...overrides,
  };
}
