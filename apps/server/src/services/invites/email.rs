//! Invite emails. They are sent after the invite is committed, so a failure loses nothing: it is
//! recorded on the invite, where staff see it.

use anyhow::Context;
use diesel_async::AsyncConnection;
use jiff::SignedDuration;
use uuid::Uuid;

use crate::adapters::mailer::Email;
use crate::db;
use crate::db::connection::Connection;
use crate::db::memberships::Membership;
use crate::domain::invite_code::{format_invite_code, format_invite_url};
use crate::domain::membership::{InviteEmailStatus, MembershipStatus, Role};
use crate::domain::public_url::PublicUrl;
use crate::error::{AppError, AppResult};
use crate::services::access::{Caller, Permission, authorize_staff_resource};
use crate::services::rate_limit::RateLimit;
use crate::state::AppState;

const DAY: SignedDuration = SignedDuration::from_hours(24);
const SENDER_LIMIT: RateLimit =
    RateLimit { name: "inviteEmailSender", max_event_count: 300, window: DAY };
const RECIPIENT_LIMIT: RateLimit =
    RateLimit { name: "inviteEmailRecipient", max_event_count: 5, window: DAY };

/// Returns the invite if the caller may email it, and it has an address and a valid code.
pub async fn authorize_invite_email(
    connection: &mut Connection,
    caller: Caller,
    invite_id: Uuid,
) -> AppResult<Membership> {
    let invite = db::memberships::find_membership(connection, invite_id)
        .await?
        .filter(|membership| membership.status == MembershipStatus::Invited)
        .ok_or(AppError::NotFound)?;
    let required_role = if invite.role.is_staff() { Role::Owner } else { Role::Staff };
    authorize_staff_resource(connection, caller, invite.team_id, Permission::Write(required_role))
        .await?;
    if invite.is_expired(caller.now) {
        return Err(AppError::InviteCodeNotValid);
    }
    if invite.invited_email.is_none() {
        return Err(AppError::invalid_input("email", "the invite has no email address"));
    }
    Ok(invite)
}

/// Emails the player's valid invite, unless an attempt was already made.
pub async fn send_first_invite_email(
    state: &AppState,
    caller: Caller,
    player_id: Uuid,
) -> AppResult<()> {
    let invite =
        db::memberships::find_current_player_membership(&*state.pool.get().await?, player_id)
            .await?
            .filter(|invite| {
                invite.invite_email_status.is_none() && !invite.is_expired(caller.now)
            });
    if let Some(invite) = invite {
        send_invite_email(state, caller, invite).await?;
    }
    Ok(())
}

/// Returns `invite` with the outcome in `invite_email_status`, or unchanged without an address.
/// The caller must not hold a pooled connection.
pub async fn send_invite_email(
    state: &AppState,
    caller: Caller,
    invite: Membership,
) -> AppResult<Membership> {
    let Some(address) = &invite.invited_email else {
        return Ok(invite);
    };
    let status = match attempt_delivery(state, caller, &invite, address).await {
        Ok(status) => status,
        Err(AppError::RateLimited { .. }) => InviteEmailStatus::RateLimited,
        Err(error) => return Err(error),
    };
    let connection = &mut *state.pool.get().await?;
    db::invites::set_invite_email_status(connection, invite.id, address, status).await?;
    Ok(Membership { invite_email_status: Some(status), ..invite })
}

async fn attempt_delivery(
    state: &AppState,
    caller: Caller,
    invite: &Membership,
    address: &str,
) -> AppResult<InviteEmailStatus> {
    let sender = caller.user_id.to_string();
    let (email, recipient_event_id) = state
        .pool
        .get()
        .await?
        .transaction(async |connection| {
            SENDER_LIMIT.check_limit(connection, &sender, caller.now).await?;
            RECIPIENT_LIMIT.check_limit(connection, address, caller.now).await?;
            SENDER_LIMIT.record_event(connection, &sender, caller.now).await?;
            let event_id = RECIPIENT_LIMIT.record_event(connection, address, caller.now).await?;
            let email =
                create_email(connection, &state.public_url, caller, invite, address).await?;
            AppResult::Ok((email, event_id))
        })
        .await?;

    let Err(error) = state.mailer.send_email(email).await else {
        return Ok(InviteEmailStatus::Sent);
    };
    tracing::warn!(invite_id = %invite.id, %error, "the invite email could not be sent");
    db::rate_limit_events::delete_event(&mut *state.pool.get().await?, recipient_event_id).await?;
    Ok(InviteEmailStatus::Failed)
}

/// The email omits the player's name, because the address may be mistyped.
async fn create_email(
    connection: &mut Connection,
    public_url: &PublicUrl,
    caller: Caller,
    invite: &Membership,
    address: &str,
) -> AppResult<Email> {
    let team = db::teams::find_team(connection, invite.team_id).await?.ok_or(AppError::NotFound)?;
    let sender_name = db::users::get_user(connection, caller.user_id).await?.display_name;
    let (code, expires_at) = (invite.invite_code.as_deref().zip(invite.invite_expires_at))
        .with_context(|| format!("membership {} is not an invite", invite.id))?;
    let (role_name, sign_in_note) = if invite.role.is_staff() {
        ("staff", " Sign in with this email address to use it.")
    } else {
        ("a player", "")
    };
    Ok(Email {
        to: address.parse().context("the stored invited_email is not an email address")?,
        subject: format!("Join {} on Squadwell", team.name),
        text: format!(
            "{sender_name} has invited you to join {team_name} on Squadwell as {role_name}.\n\n\
             Open this link on your phone:\n{url}\n\n\
             Or choose \"I have an invite code\" in the app and enter {formatted_code}\n\n\
             The invite works once, until {expiry_date}.{sign_in_note}\n\
             If you weren't expecting it, you can ignore this email.\n",
            team_name = team.name,
            url = format_invite_url(public_url, code),
            formatted_code = format_invite_code(code),
            expiry_date = team.time_zone.get_local_date(expires_at).strftime("%-d %B %Y"),
        ),
    })
}
