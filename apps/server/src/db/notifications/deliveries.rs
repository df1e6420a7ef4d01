//! The queues of pushes and emails.

use super::Notification;
use crate::db::device_tokens::NotificationToggles;
use crate::db::prelude::*;
use crate::db::schema::pending_emails;

#[derive(QueryableByName)]
struct NotificationIdRow {
    #[diesel(sql_type = sql_types::BigInt)]
    notification_id: i64,
}

/// Dequeues up to `limit` notification ids, oldest first.
pub async fn take_pending_pushes(connection: &mut Connection, limit: i64) -> QueryResult<Vec<i64>> {
    let rows: Vec<NotificationIdRow> = prepare_sql(
        "DELETE FROM pending_pushes WHERE notification_id = ANY (ARRAY(
             SELECT notification_id FROM pending_pushes
             ORDER BY notification_id LIMIT $1 FOR UPDATE SKIP LOCKED
         ))
         RETURNING notification_id",
    )
    .bind::<sql_types::BigInt, _>(limit)
    .load(connection)
    .await?;
    Ok(rows.into_iter().map(|row| row.notification_id).collect())
}

#[derive(QueryableByName)]
pub struct DeviceNotification {
    #[diesel(embed)]
    pub notification: Notification,
    #[diesel(sql_type = sql_types::Text)]
    pub token: String,
    #[diesel(embed)]
    pub toggles: NotificationToggles,
}

/// Pairs each unexpired notification with the signed-in devices of its user, if still a member.
pub async fn list_device_notifications(
    connection: &mut Connection,
    notification_ids: &[i64],
    now: Timestamp,
) -> QueryResult<Vec<DeviceNotification>> {
    prepare_sql(
        "SELECT notifications.*, token, wellness, rpe, low_wellness, sessions, weekly_summary
         FROM notifications
         JOIN memberships USING (team_id, user_id)
         JOIN device_tokens USING (user_id)
         WHERE notifications.id = ANY ($1) AND notifications.expires_at > $2
             AND memberships.status = 'active' AND device_tokens.auth_token_id IS NOT NULL
         ORDER BY notifications.id, token",
    )
    .bind::<sql_types::Array<sql_types::BigInt>, _>(notification_ids)
    .bind::<sql_types::Timestamptz, _>(now)
    .load(connection)
    .await
}

#[derive(QueryableByName)]
pub struct PendingEmail {
    #[diesel(embed)]
    pub notification: Notification,
    #[diesel(sql_type = sql_types::Text)]
    pub address: String,
}

/// Returns up to `limit` due emails, warnings first, and postpones each by a minute per attempt, up
/// to 15 minutes. An email stays queued until `delete_pending_email`, so a crash loses none.
pub async fn lease_due_emails(
    connection: &mut Connection,
    now: Timestamp,
    limit: i64,
) -> QueryResult<Vec<PendingEmail>> {
    prepare_sql(
        "WITH leased AS (
             UPDATE pending_emails SET attempt_count = attempt_count + 1,
                 due_at = $1 + least(attempt_count + 1, 15) * interval '1 minute'
             WHERE notification_id = ANY (ARRAY(
                 SELECT notification_id FROM pending_emails WHERE due_at <= $1
                 ORDER BY (SELECT kind <> 'lowWellness' FROM notifications WHERE id = notification_id),
                     due_at
                 LIMIT $2 FOR UPDATE SKIP LOCKED
             ))
             RETURNING notification_id
         )
         SELECT notifications.*, users.email AS address
         FROM leased
         JOIN notifications ON notifications.id = leased.notification_id
         JOIN users ON users.id = notifications.user_id",
    )
    .bind::<sql_types::Timestamptz, _>(now)
    .bind::<sql_types::BigInt, _>(limit)
    .load(connection)
    .await
}

pub async fn delete_pending_email(
    connection: &mut Connection,
    notification_id: i64,
) -> QueryResult<usize> {
    diesel::delete(pending_emails::table.find(notification_id)).execute(connection).await
}
