//! Ends memberships and transfers ownership.

use diesel_async::AsyncConnection;
use jiff::Timestamp;
use uuid::Uuid;

use super::access::{
    Caller, Permission, authorize_player, authorize_staff_resource, lock_and_authorize_team,
};
use super::invites::rotate_player_invites;
use super::plans::require_team_capacity;
use super::players::deactivate_player;

use crate::db;
use crate::db::connection::Connection;
use crate::db::events::{Audience, Topic, publish_event};
use crate::db::memberships::Membership;
use crate::domain::membership::{MembershipStatus, Role};
use crate::domain::plan::PlanLimit;
use crate::error::{AppError, AppResult, Conflict};

/// Removes a staff member, or revokes a staff invite.
pub async fn remove_staff_member(
    connection: &mut Connection,
    caller: Caller,
    membership_id: Uuid,
) -> AppResult<()> {
    connection
        .transaction(async |connection| {
            let team_id = get_staff_membership(connection, membership_id).await?.team_id;
            db::teams::lock_team(connection, team_id).await?;
            // The invite may have been redeemed while this waited for the lock.
            let membership = get_staff_membership(connection, membership_id).await?;
            let permission = Permission::Administer(Role::Owner);
            let access = authorize_staff_resource(connection, caller, team_id, permission).await?;
            if access.membership.id == membership.id {
                return Err(Conflict::OwnerCannotLeave.into());
            }
            end_membership(connection, &membership, caller.now).await
        })
        .await
}

async fn get_staff_membership(
    connection: &mut Connection,
    membership_id: Uuid,
) -> AppResult<Membership> {
    let membership = db::memberships::find_membership(connection, membership_id).await?;
    membership.filter(|membership| membership.role.is_staff()).ok_or(AppError::NotFound)
}

/// A player who leaves stays on the roster, without an account, and keeps their alerts.
pub async fn leave_team(
    connection: &mut Connection,
    caller: Caller,
    team_id: Uuid,
) -> AppResult<()> {
    connection
        .transaction(async |connection| {
            let permission = Permission::Administer(Role::Player);
            let access = lock_and_authorize_team(connection, caller, team_id, permission).await?;
            if access.membership.role == Role::Owner {
                return Err(Conflict::OwnerCannotLeave.into());
            }
            end_membership(connection, &access.membership, caller.now).await
        })
        .await
}

/// Takes the player off the roster for good. Their entries stay in the team's reports.
pub async fn remove_player(
    connection: &mut Connection,
    caller: Caller,
    player_id: Uuid,
) -> AppResult<()> {
    connection
        .transaction(async |connection| {
            authorize_player(connection, caller, player_id, Permission::Administer(Role::Staff))
                .await?;
            let player = db::players::lock_roster_player(connection, player_id).await?;
            deactivate_player(connection, &player, caller.now).await?;
            db::players::mark_player_removed(connection, player_id, caller.now).await?;
            match db::memberships::find_current_player_membership(connection, player_id).await? {
                Some(membership) => end_membership(connection, &membership, caller.now).await,
                None => {
                    publish_event(connection, player.team_id, Topic::Players, Audience::Staff).await
                }
            }
        })
        .await
}

/// Undoes the redemption of the player's invite. The membership is deleted instead of marked as
/// removed, so that deleting that account later does not erase the player.
pub async fn disconnect_player_account(
    connection: &mut Connection,
    caller: Caller,
    player_id: Uuid,
) -> AppResult<()> {
    connection
        .transaction(async |connection| {
            authorize_player(connection, caller, player_id, Permission::Administer(Role::Staff))
                .await?;
            let player = db::players::lock_roster_player(connection, player_id).await?;
            db::memberships::delete_active_player_membership(connection, player_id).await?;
            publish_event(connection, player.team_id, Topic::Players, Audience::Staff).await
        })
        .await
}

/// Makes an active staff member the owner. The previous owner stays as staff.
pub async fn transfer_ownership(
    connection: &mut Connection,
    caller: Caller,
    team_id: Uuid,
    membership_id: Uuid,
) -> AppResult<()> {
    connection
        .transaction(async |connection| {
            let permission = Permission::Administer(Role::Owner);
            let access = lock_and_authorize_team(connection, caller, team_id, permission).await?;
            let new_owner_id = db::memberships::find_membership(connection, membership_id)
                .await?
                .filter(|membership| {
                    membership.team_id == team_id && membership.role == Role::Staff
                })
                .filter(|membership| membership.status == MembershipStatus::Active)
                .and_then(|membership| membership.user_id)
                .ok_or_else(|| {
                    AppError::invalid_input("membershipId", "must be active staff of this team")
                })?;
            if access.team.archived_at.is_none() {
                require_team_capacity(connection, new_owner_id, team_id)
                    .await
                    .map_err(attribute_limit_to_new_owner)?;
            }
            db::memberships::set_role(connection, access.membership.id, Role::Staff).await?;
            db::memberships::set_role(connection, membership_id, Role::Owner).await?;
            db::teams::set_owner(connection, team_id, new_owner_id).await?;
            publish_event(connection, team_id, Topic::Memberships, Audience::WholeTeam).await
        })
        .await
}

/// The caller cannot lift this limit by upgrading their own plan.
fn attribute_limit_to_new_owner(error: AppError) -> AppError {
    match error {
        AppError::PlanLimitReached(_) => AppError::PlanLimitReached(PlanLimit::NewOwnerTeams),
        error => error,
    }
}

async fn end_membership(
    connection: &mut Connection,
    membership: &Membership,
    now: Timestamp,
) -> AppResult<()> {
    if membership.role.is_staff() && membership.status == MembershipStatus::Active {
        rotate_player_invites(connection, membership.team_id, now).await?;
    }
    db::memberships::end_membership(connection, membership.id).await?;
    let audience = Audience::StaffAndPlayers(membership.player_id.into_iter().collect());
    publish_event(connection, membership.team_id, Topic::Memberships, audience).await
}
