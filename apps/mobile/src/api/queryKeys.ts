import type { QueryKey } from '@tanstack/react-query';

/** The signed-in user and their memberships. */
export const meKey: QueryKey = ['me'];

/** The cards of the Team list. */
export const teamListKey: QueryKey = ['teamList'];

/** The prefix of the inbox and the reminders, which span the user's teams. */
export const notificationsKey: QueryKey = ['notifications'];

/**
 * Returns the key of data that belongs to a team. Every such key starts with `getTeamKey(teamId)`,
 * so that one prefix invalidates or removes all of the team's queries.
 */
export function getTeamKey(teamId: string, ...segments: readonly unknown[]): QueryKey {
  return ['teams', teamId, ...segments];
}

/** Returns the `teamId` of a key from `getTeamKey`, and undefined for any other key. */
export function getKeyTeamId([scope, teamId]: QueryKey): string | undefined {
  return scope === 'teams' && typeof teamId === 'string' ? teamId : undefined;
}
