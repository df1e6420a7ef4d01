pub mod email;

use diesel_async::AsyncConnection;
use jiff::{SignedDuration, Timestamp};
use uuid::Uuid;

use super::access::{
    Caller, Permission, TeamAccess, authorize_player, authorize_team, lock_and_authorize_team,
};
use super::limits::check_membership_limit;
use super::rate_limit::RateLimit;
use crate::db;
use crate::db::connection::Connection;
use crate::db::events::{Audience, Topic, publish_event};
use crate::db::memberships::Membership;
use crate::db::players::Player;
use crate::domain::email_address::EmailAddress;
use crate::domain::invite_code::{INVITE_LIFETIME, generate_invite_code, normalize_invite_code};
use crate::domain::membership::{MAX_STAFF_COUNT, MembershipStatus, Role};
use crate::error::{AppError, AppResult, Conflict};

const INVITE_FAILURE_LIMIT: RateLimit =
    RateLimit { name: "inviteFailure", max_event_count: 10, window: SignedDuration::from_hours(1) };

/// Inserts a player invite, or a staff invite when `player_id` is `None`.
pub async fn insert_invite(
    connection: &mut Connection,
    team_id: Uuid,
    player_id: Option<Uuid>,
    email: Option<&str>,
    now: Timestamp,
) -> AppResult<Membership> {
    let invite = Membership {
        id: Uuid::now_v7(),
        team_id,
        user_id: None,
        role: if player_id.is_some() { Role::Player } else { Role::Staff },
        player_id,
        status: MembershipStatus::Invited,
        invite_code: Some(generate_invite_code()),
        invite_expires_at: Some(now + INVITE_LIFETIME),
        invited_email: email.map(str::to_owned),
        created_at: now,
        invite_email_status: None,
    };
    db::memberships::insert_membership(connection, &invite).await?;
    Ok(invite)
}

/// Revokes the player's pending code and issues a new one.
pub async fn reissue_player_invite(
    connection: &mut Connection,
    caller: Caller,
    player_id: Uuid,
) -> AppResult<Membership> {
    connection
        .transaction(async |connection| {
            authorize_player(connection, caller, player_id, Permission::Write(Role::Staff)).await?;
            let player = db::players::lock_roster_player(connection, player_id).await?;
            let current =
                db::memberships::find_current_player_membership(connection, player_id).await?;
            if current.as_ref().is_some_and(|current| current.status == MembershipStatus::Active) {
                return Err(Conflict::AlreadyMember.into());
            }
            let email = current.and_then(|current| current.invited_email);
            let invite =
                replace_player_invite(connection, &player, email.as_deref(), caller.now).await?;
            publish_event(connection, player.team_id, Topic::Players, Audience::Staff).await?;
            Ok(invite)
        })
        .await
}

/// Issues a new code to each active player whose invite is expired or missing.
pub async fn renew_player_invites(
    connection: &mut Connection,
    caller: Caller,
    team_id: Uuid,
) -> AppResult<()> {
    connection
        .transaction(async |connection| {
            let permission = Permission::Write(Role::Staff);
            lock_and_authorize_team(connection, caller, team_id, permission).await?;
            db::players::lock_team_players(connection, team_id).await?;
            for (player, membership) in
                db::memberships::list_player_memberships(connection, team_id).await?
            {
                if membership.as_ref().is_none_or(|invite| invite.is_expired(caller.now)) {
                    let email = membership.and_then(|invite| invite.invited_email);
                    replace_player_invite(connection, &player, email.as_deref(), caller.now)
                        .await?;
                }
            }
            publish_event(connection, team_id, Topic::Players, Audience::Staff).await
        })
        .await
}

/// Replaces every valid player code of the team. Call it when a staff membership ends: staff see
/// these codes, and each opens a player's history to any account.
pub async fn rotate_player_invites(
    connection: &mut Connection,
    team_id: Uuid,
    now: Timestamp,
) -> AppResult<()> {
    let players = db::players::lock_team_players(connection, team_id).await?;
    for invite in db::invites::lock_valid_player_invites(connection, team_id, now).await? {
        if let Some(player) = players.iter().find(|player| Some(player.id) == invite.player_id) {
            replace_player_invite(connection, player, invite.invited_email.as_deref(), now).await?;
        }
    }
    publish_event(connection, team_id, Topic::Players, Audience::Staff).await
}

/// Changes the address of a locked player's pending invite. A code that may have reached the
/// previous address is revoked, because that address may belong to someone else.
pub async fn change_invited_email(
    connection: &mut Connection,
    player: &Player,
    email: Option<&str>,
    now: Timestamp,
) -> AppResult<()> {
    match db::memberships::find_current_player_membership(connection, player.id).await? {
        Some(current) if current.status == MembershipStatus::Active => {}
        Some(invite) if invite.invited_email.as_deref() == email => {}
        Some(invite) if invite.invite_email_status.is_none() => {
            db::invites::set_invited_email(connection, player.id, email).await?;
        }
        None if email.is_none() => {}
        _ => {
            replace_player_invite(connection, player, email, now).await?;
        }
    }
    Ok(())
}

async fn replace_player_invite(
    connection: &mut Connection,
    player: &Player,
    email: Option<&str>,
    now: Timestamp,
) -> AppResult<Membership> {
    db::invites::delete_player_invite(connection, player.id).await?;
    insert_invite(connection, player.team_id, Some(player.id), email, now).await
}

/// Issues a code that only `email` can redeem, and revokes an earlier code for that address.
pub async fn invite_staff_member(
    connection: &mut Connection,
    caller: Caller,
    team_id: Uuid,
    email: &EmailAddress,
) -> AppResult<Membership> {
    connection
        .transaction(async |connection| {
            let permission = Permission::Write(Role::Owner);
            lock_and_authorize_team(connection, caller, team_id, permission).await?;
            if let Some(user) = db::users::find_user_by_email(connection, email).await? {
                refuse_active_member(connection, user.id, team_id).await?;
            }
            db::invites::delete_staff_invite(connection, team_id, email.as_str()).await?;
            let staff = db::memberships::list_staff_memberships(connection, team_id).await?;
            if staff.len() >= MAX_STAFF_COUNT {
                return Err(Conflict::StaffLimitReached.into());
            }
            publish_event(connection, team_id, Topic::Memberships, Audience::Staff).await?;
            insert_invite(connection, team_id, None, Some(email.as_str()), caller.now).await
        })
        .await
}

/// Returns the invite that `code` would redeem for the caller.
pub async fn preview_invite(
    connection: &mut Connection,
    caller: Caller,
    code: &str,
) -> AppResult<Membership> {
    connection
        .transaction(async |connection| find_redeemable_invite(connection, caller, code).await)
        .await?
        .ok_or(AppError::InviteCodeNotValid)
}

pub async fn redeem_invite(
    connection: &mut Connection,
    caller: Caller,
    code: &str,
) -> AppResult<TeamAccess> {
    connection
        .transaction(async |connection| {
            let Some(invite) = find_redeemable_invite(connection, caller, code).await? else {
                return Ok(None);
            };
            check_membership_limit(connection, caller.user_id).await?;
            db::invites::activate_membership(connection, invite.id, caller.user_id).await?;
            let audience = Audience::StaffAndPlayers(invite.player_id.into_iter().collect());
            publish_event(connection, invite.team_id, Topic::Memberships, audience).await?;
            let permission = Permission::Read(Role::Player);
            authorize_team(connection, caller, invite.team_id, permission).await.map(Some)
        })
        .await?
        .ok_or(AppError::InviteCodeNotValid)
}

/// Locks the invite. An invalid code is `Ok(None)`, because its failure count must commit.
async fn find_redeemable_invite(
    connection: &mut Connection,
    caller: Caller,
    code: &str,
) -> AppResult<Option<Membership>> {
    let subject = caller.user_id.to_string();
    INVITE_FAILURE_LIMIT.check_limit(connection, &subject, caller.now).await?;
    let user = db::users::get_user(connection, caller.user_id).await?;
    let code = normalize_invite_code(code);
    let invite = db::invites::find_invite_for_update(connection, &code, caller.now)
        .await?
        .filter(|invite| !invite.role.is_staff() || invite.invited_email == Some(user.email));
    match &invite {
        Some(invite) => refuse_active_member(connection, caller.user_id, invite.team_id).await?,
        None => {
            INVITE_FAILURE_LIMIT.record_event(connection, &subject, caller.now).await?;
        }
    }
    Ok(invite)
}

async fn refuse_active_member(
    connection: &mut Connection,
    user_id: Uuid,
    team_id: Uuid,
) -> AppResult<()> {
    match db::memberships::find_team_membership(connection, user_id, team_id).await? {
        Some(existing) if existing.membership.status == MembershipStatus::Active => {
            Err(Conflict::AlreadyMember.into())
        }
        _ => Ok(()),
    }
}
