import type { Schemas } from '../src/api/types';

export function buildInvite(overrides: Partial<Schemas['Invite']> = {}): Schemas['Invite'] {
  const inviteCode = overrides.inviteCode ?? 'K7MPX4QA';
  return {
    id: `invite-${inviteCode}`,
    inviteCode,
    url: `https://squadwell.example.com/join/${inviteCode}`,
    expiresAt: '2027-03-25T08:30:00Z',
    email: null,
    emailStatus: null,
    ...overrides,
  };
}
