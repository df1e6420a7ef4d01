import type { Schemas } from '../../api/types';
import { getCalendarDate } from '../../lib/dates';
import { formatDate } from '../../lib/format';

type Invite = Schemas['Invite'];

export function isInviteValid(invite: Invite | null, now: Date): invite is Invite {
  return invite !== null && new Date(invite.expiresAt) > now;
}

/** Returns `ABCD-EFGH`. */
export function formatInviteCode({ inviteCode }: Invite): string {
  return `${inviteCode.slice(0, 4)}-${inviteCode.slice(4)}`;
}

export function formatExpiryDate({ expiresAt }: Invite, timeZone: string): string {
  return formatDate(getCalendarDate(expiresAt, timeZone));
}

export function formatInviteMessage(invite: Invite, team: Schemas['Team']): string {
  return [
    `Join ${team.name} on Squadwell: ${invite.url}`,
    `Or choose "I have an invite code" in the app and enter ${formatInviteCode(invite)}. It works once, until ${formatExpiryDate(invite, team.timeZone)}.`,
  ].join('\n\n');
}

export function formatTeamInviteMessage(
  invites: readonly { playerName: string; invite: Invite }[],
  team: Schemas['Team'],
): string {
  return [
    `Join ${team.name} on Squadwell. Open the link under your own name, or enter your code in the app.`,
    ...invites.map(
      ({ playerName, invite }) => `${playerName}: ${formatInviteCode(invite)}\n${invite.url}`,
    ),
  ].join('\n\n');
}
