//! Emails the weekly summary, and each low-wellness warning that no device has shown.

use anyhow::Context;
use futures_util::future::join_all;
use jiff::Timestamp;

use crate::adapters::mailer::Email;
use crate::db;
use crate::db::connection::Connection;
use crate::db::device_tokens::Device;
use crate::db::notifications::Notification;
use crate::db::notifications::deliveries::{PendingEmail, delete_pending_email, lease_due_emails};
use crate::domain::membership::Role;
use crate::domain::notification::{NotificationCategory, NotificationKind};
use crate::error::{AppError, AppResult};
use crate::services::access::{Caller, Permission, authorize_team};
use crate::services::notifications::weekly_summary::{format_team_figures, load_week};
use crate::state::AppState;

/// The emails of a batch are sent concurrently, so a batch ends well within its lease.
const BATCH_SIZE: i64 = 5;

/// Stops at the first batch in which every email fails. Failed emails stay queued.
pub async fn send_due_emails(state: &AppState) -> AppResult<()> {
    loop {
        let batch =
            lease_due_emails(&mut *state.pool.get().await?, state.clock.now(), BATCH_SIZE).await?;
        let results = join_all(batch.iter().map(|email| send_pending_email(state, email))).await;
        for error in results.iter().filter_map(|result| result.as_ref().err()) {
            tracing::error!(?error, "cannot send a notification email; it stays queued");
        }
        if results.iter().all(Result::is_err) {
            return Ok(());
        }
    }
}

async fn send_pending_email(state: &AppState, pending_email: &PendingEmail) -> AppResult<()> {
    let email =
        compose_email(&mut *state.pool.get().await?, pending_email, state.clock.now()).await?;
    if let Some(email) = email {
        state.mailer.send_email(email).await.map_err(AppError::EmailUnavailable)?;
    }
    delete_pending_email(&mut *state.pool.get().await?, pending_email.notification.id).await?;
    Ok(())
}

/// Returns `None` when the email is no longer needed or the user has switched it off.
async fn compose_email(
    connection: &mut Connection,
    PendingEmail { notification, address }: &PendingEmail,
    now: Timestamp,
) -> AppResult<Option<Email>> {
    let Notification { user_id, team_id, kind, title, body, .. } = notification;
    let caller = Caller { user_id: *user_id, now };
    let access =
        match authorize_team(connection, caller, *team_id, Permission::Read(Role::Staff)).await {
            Err(AppError::NotFound | AppError::Forbidden | AppError::MembershipRemoved) => {
                return Ok(None);
            }
            result => result?,
        };
    let devices = db::device_tokens::list_devices(connection, *user_id).await?;
    if !is_email_enabled(&devices, kind.get_category()) {
        return Ok(None);
    }

    let details = match (kind, notification.date) {
        (NotificationKind::WeeklySummary, Some(monday)) => {
            format_team_figures(&load_week(connection, access, monday, now).await?)
        }
        _ if notification.received_at.or(notification.read_at).is_some() => return Ok(None),
        _ => "You get this email because none of your phones has shown the warning.".to_owned(),
    };
    Ok(Some(Email {
        to: address.parse().context("the stored email address is invalid")?,
        subject: title.clone(),
        text: format!(
            "{title}\n{body}\n\n{details}\n\n\
             To stop these emails, open Settings in Squadwell, then Notifications.\n"
        ),
    }))
}

/// Follows the signed-in devices or, without one, the last device. `devices` are newest first.
fn is_email_enabled(devices: &[Device], category: NotificationCategory) -> bool {
    let is_enabled = |device: &Device| device.toggles.is_enabled(category);
    let mut signed_in_devices =
        devices.iter().filter(|device| device.auth_token_id.is_some()).peekable();
    match signed_in_devices.peek() {
        Some(_) => signed_in_devices.any(is_enabled),
        None => devices.first().is_none_or(is_enabled),
    }
}
