//! The memberships that are pending invites.

use super::memberships::Membership;
use super::prelude::*;
use super::schema::memberships;
use crate::domain::membership::{InviteEmailStatus, MembershipStatus, Role};

pub async fn find_invite_for_update(
    connection: &mut Connection,
    invite_code: &str,
    now: Timestamp,
) -> QueryResult<Option<Membership>> {
    Membership::query()
        .filter(memberships::invite_code.eq(invite_code))
        .filter(memberships::invite_expires_at.gt(now))
        .for_update()
        .get_result(connection)
        .await
        .optional()
}

pub async fn lock_valid_player_invites(
    connection: &mut Connection,
    team_id: Uuid,
    now: Timestamp,
) -> QueryResult<Vec<Membership>> {
    Membership::query()
        .filter(memberships::team_id.eq(team_id).and(memberships::role.eq(Role::Player)))
        .filter(memberships::invite_expires_at.gt(now))
        .for_update()
        .load(connection)
        .await
}

pub async fn activate_membership(
    connection: &mut Connection,
    membership_id: Uuid,
    user_id: Uuid,
) -> QueryResult<usize> {
    diesel::update(memberships::table.find(membership_id))
        .set((
            memberships::user_id.eq(user_id),
            memberships::status.eq(MembershipStatus::Active),
            memberships::invite_code.eq(None::<String>),
            memberships::invite_expires_at.eq(None::<Timestamp>),
            memberships::invited_email.eq(None::<String>),
            memberships::invite_email_status.eq(None::<InviteEmailStatus>),
        ))
        .execute(connection)
        .await
}

pub async fn delete_player_invite(
    connection: &mut Connection,
    player_id: Uuid,
) -> QueryResult<usize> {
    diesel::delete(memberships::table)
        .filter(memberships::player_id.eq(player_id))
        .filter(memberships::status.eq(MembershipStatus::Invited))
        .execute(connection)
        .await
}

pub async fn delete_staff_invite(
    connection: &mut Connection,
    team_id: Uuid,
    email: &str,
) -> QueryResult<usize> {
    diesel::delete(memberships::table)
        .filter(memberships::team_id.eq(team_id).and(memberships::role.eq(Role::Staff)))
        .filter(memberships::status.eq(MembershipStatus::Invited))
        .filter(memberships::invited_email.eq(email))
        .execute(connection)
        .await
}

pub async fn set_invited_email(
    connection: &mut Connection,
    player_id: Uuid,
    email: Option<&str>,
) -> QueryResult<usize> {
    diesel::update(memberships::table)
        .filter(memberships::player_id.eq(player_id))
        .filter(memberships::status.eq(MembershipStatus::Invited))
        .set((
            memberships::invited_email.eq(email),
            memberships::invite_email_status.eq(None::<InviteEmailStatus>),
        ))
        .execute(connection)
        .await
}

/// Does nothing when the invite was redeemed, revoked or readdressed since `email` was read.
pub async fn set_invite_email_status(
    connection: &mut Connection,
    invite_id: Uuid,
    email: &str,
    status: InviteEmailStatus,
) -> QueryResult<usize> {
    diesel::update(memberships::table.find(invite_id))
        .filter(memberships::invited_email.eq(email))
        .set(memberships::invite_email_status.eq(status))
        .execute(connection)
        .await
}
