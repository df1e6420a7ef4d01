import { getBody, signInUser, type TestTeam, type TestUser } from './arrange';

export async function addStaffMember({ teamId, coach }: TestTeam): Promise<TestUser> {
  const user = await signInUser();
  const { inviteCode } = await getBody(
    coach.api.POST('/teams/{id}/staff-invites', {
      params: { path: { id: teamId } },
      body: { email: user.email },
    }),
  );
  await user.api.POST('/invites/redeem', { body: { code: inviteCode } });
  return user;
}
