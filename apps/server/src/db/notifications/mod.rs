//! The notifications table, which is each user's inbox.

pub mod deliveries;
pub mod recipients;
pub mod schedules;
mod team_rows;

use serde::Serialize;

use super::prelude::*;
use super::schema::notifications;
use super::user_events::{UserEvent, publish_user_event};
use crate::domain::notification::{NotificationContent, NotificationKind};
use crate::error::AppResult;

#[derive(Debug, Selectable, Queryable, QueryableByName)]
#[diesel(table_name = notifications)]
pub struct Notification {
    pub id: i64,
    pub user_id: Uuid,
    pub key: String,
    pub team_id: Uuid,
    pub kind: NotificationKind,
    pub title: String,
    pub body: String,
    pub session_id: Option<Uuid>,
    pub player_id: Option<Uuid>,
    pub date: Option<Date>,
    pub created_at: Timestamp,
    pub expires_at: Timestamp,
    pub received_at: Option<Timestamp>,
    pub read_at: Option<Timestamp>,
}

pub struct NewNotification {
    pub content: NotificationContent,
    pub user_ids: Vec<Uuid>,
}

/// Records each notification for the users who do not have its key yet, and queues its push and
/// its email. Returns the number of new rows.
pub async fn record_notifications(
    connection: &mut Connection,
    new_notifications: &[NewNotification],
    now: Timestamp,
) -> AppResult<usize> {
    #[derive(Serialize)]
    struct Row<'a> {
        #[serde(flatten)]
        content: &'a NotificationContent,
        user_ids: &'a [Uuid],
        email_due_at: Option<Timestamp>,
    }
    let rows: Vec<_> = new_notifications
        .iter()
        .filter(|notification| !notification.user_ids.is_empty())
        .map(|NewNotification { content, user_ids }| Row {
            content,
            user_ids,
            email_due_at: content.kind.get_email_delay().map(|delay| now + delay),
        })
        .collect();
    if rows.is_empty() {
        return Ok(0);
    }

    let row_count = prepare_sql(
        "WITH content AS (
             SELECT * FROM jsonb_to_recordset($1) AS content (
                 key text, team_id uuid, kind text, title text, body text, session_id uuid,
                 player_id uuid, date date, expires_at timestamptz, user_ids uuid[],
                 email_due_at timestamptz
             )
         ), inserted AS (
             INSERT INTO notifications (user_id, key, team_id, kind, title, body, session_id,
                 player_id, date, expires_at, created_at)
             SELECT unnest(user_ids), key, team_id, kind, title, body, session_id,
                 player_id, date, expires_at, $2
             FROM content
             ON CONFLICT (user_id, key) DO NOTHING
             RETURNING id, key
         ), emails AS (
             INSERT INTO pending_emails (notification_id, due_at, attempt_count)
             SELECT id, email_due_at, 0 FROM inserted JOIN content USING (key)
             WHERE email_due_at IS NOT NULL
         )
         INSERT INTO pending_pushes (notification_id) SELECT id FROM inserted",
    )
    .bind::<sql_types::Jsonb, _>(serde_json::to_value(rows)?)
    .bind::<sql_types::Timestamptz, _>(now)
    .execute(connection)
    .await?;
    if row_count > 0 {
        publish_user_event(connection, &UserEvent::PushesQueued).await?;
    }
    Ok(row_count)
}

#[derive(QueryableByName)]
pub struct InboxRow {
    #[diesel(embed)]
    pub notification: Notification,
    /// Whether this is a reminder whose form has been submitted since.
    #[diesel(sql_type = sql_types::Bool)]
    pub is_answered: bool,
}

/// Lists the notifications of the user's current teams that sort before the given creation time and
/// id, newest first.
pub async fn list_inbox(
    connection: &mut Connection,
    user_id: Uuid,
    (before_time, before_id): (Timestamp, i64),
    limit: i64,
) -> QueryResult<Vec<InboxRow>> {
    prepare_sql(
        "SELECT notifications.*, coalesce(CASE kind
             WHEN 'wellnessReminder' THEN (
                 SELECT true FROM wellness_entries
                 WHERE player_id = memberships.player_id AND date = notifications.date
             )
             WHEN 'rpeReminder' THEN (
                 SELECT true FROM rpe_entries
                 WHERE player_id = memberships.player_id AND session_id = notifications.session_id
             )
         END, false) AS is_answered
         FROM notifications
         JOIN memberships ON memberships.team_id = notifications.team_id
             AND memberships.user_id = $1 AND memberships.status = 'active'
             -- Former staff who rejoin as a player lose the notifications about their teammates.
             AND (memberships.role <> 'player' OR notifications.kind NOT IN (
                 'lowWellness', 'rpeCompletion', 'weeklySummary', 'wellnessCompletion'
             ))
         WHERE notifications.user_id = $1 AND (notifications.created_at, notifications.id) < ($2, $3)
         ORDER BY notifications.created_at DESC, notifications.id DESC LIMIT $4",
    )
    .bind::<sql_types::Uuid, _>(user_id)
    .bind::<sql_types::Timestamptz, _>(before_time)
    .bind::<sql_types::BigInt, _>(before_id)
    .bind::<sql_types::BigInt, _>(limit)
    .load(connection)
    .await
}

pub async fn mark_received(
    connection: &mut Connection,
    user_id: Uuid,
    keys: &[String],
    now: Timestamp,
) -> QueryResult<usize> {
    diesel::update(notifications::table)
        .filter(notifications::user_id.eq(user_id).and(notifications::key.eq_any(keys)))
        .filter(notifications::received_at.is_null())
        .set(notifications::received_at.eq(now))
        .execute(connection)
        .await
}

pub async fn mark_read(
    connection: &mut Connection,
    user_id: Uuid,
    keys: &[String],
    now: Timestamp,
) -> QueryResult<usize> {
    diesel::update(notifications::table)
        .filter(notifications::user_id.eq(user_id).and(notifications::key.eq_any(keys)))
        .filter(notifications::read_at.is_null())
        .set(notifications::read_at.eq(now))
        .execute(connection)
        .await
}

pub async fn expire_session_notifications(
    connection: &mut Connection,
    session_ids: &[Uuid],
    now: Timestamp,
) -> QueryResult<usize> {
    diesel::update(notifications::table)
        .filter(notifications::session_id.eq_any(session_ids))
        .filter(notifications::expires_at.gt(now))
        .set(notifications::expires_at.eq(now))
        .execute(connection)
        .await
}

pub async fn delete_notifications_created_before(
    connection: &mut Connection,
    cutoff: Timestamp,
) -> QueryResult<usize> {
    // ORDER BY keeps the cached plan on the index; LIMIT bounds the work of one tick.
    prepare_sql(
        "DELETE FROM notifications WHERE id = ANY (ARRAY(
             SELECT id FROM notifications
             WHERE created_at < $1
             ORDER BY created_at LIMIT 5000 FOR UPDATE SKIP LOCKED
         ))",
    )
    .bind::<sql_types::Timestamptz, _>(cutoff)
    .execute(connection)
    .await
}
