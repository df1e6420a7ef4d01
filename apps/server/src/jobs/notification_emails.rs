//! Emails the weekly summary, and each low-wellness warning that no device has shown.

use anyhow::Context;
use futures_util::future::join_all;

use crate::adapters::mailer::Email;
use crate::db;
use crate::db::connection::Connection;
use crate::db::device_tokens::Device;
use crate::db::notifications::deliveries::{PendingEmail, delete_pending_email, lease_due_emails};
use crate::domain::notification::{NotificationCategory, NotificationKind};
use crate::error::{AppError, AppResult};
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
    let email = compose_email(&mut *state.pool.get().await?, pending_email).await?;
    if let Some(email) = email {
        state.mailer.send_email(email).await.map_err(AppError::EmailUnavailable)?;
    }
    delete_pending_email(&mut *state.pool.get().await?, pending_email.notification.id).await?;
    Ok(())
}

/// Returns `None` when the email is no longer needed or the user has switched it off.
async fn compose_email(
    connection: &mut Connection,
    PendingEmail { notification, address, is_staff_member }: &PendingEmail,
) -> AppResult<Option<Email>> {
    let is_received = notification.received_at.or(notification.read_at).is_some();
    if !is_staff_member || (notification.kind == NotificationKind::LowWellness && is_received) {
        return Ok(None);
    }
    let devices = db::device_tokens::list_devices(connection, notification.user_id).await?;
    if !is_email_enabled(&devices, notification.kind.get_category()) {
        return Ok(None);
    }
    Ok(Some(Email {
        to: address.parse().context("the stored email address is invalid")?,
        subject: notification.title.clone(),
        text: format!(
            "{}\n\n{}\nYou will find it under the bell in the app.\n\n\
             To stop these emails, open Settings in Squadwell, then Notifications.\n",
            notification.title, notification.body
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
