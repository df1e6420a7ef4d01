//! Records the notifications that are due, and hands recorded ones to the `PushSender`.

use diesel_async::AsyncConnection;
use jiff::Timestamp;

use crate::adapters::push_sender::Push;
use crate::db;
use crate::db::connection::Connection;
use crate::db::notifications::deliveries::{list_device_notifications, take_pending_pushes};
use crate::error::AppResult;
use crate::services::notifications::{completion, sessions, team_tasks};
use crate::state::AppState;

const PUSH_BATCH_SIZE: i64 = 1000;

#[derive(Debug, Clone, Copy)]
pub enum Queue {
    TeamTasks,
    SessionReminders,
    CompletionChecks,
    Pushes,
}

/// Handles batches until none is due. A batch commits with its results, so after a crash it runs
/// again. A process waits for the batch of another, so on return the work that was due is done.
pub async fn drain_queue(state: &AppState, queue: Queue) -> AppResult<()> {
    let connection = &mut *state.pool.get().await?;
    while connection
        .transaction(async |connection| run_batch(state, connection, queue).await)
        .await?
    {}
    Ok(())
}

/// Returns whether another batch may be due.
async fn run_batch(state: &AppState, connection: &mut Connection, queue: Queue) -> AppResult<bool> {
    db::locks::acquire_transaction_lock(connection, &format!("notifications:{queue:?}")).await?;
    let now = state.clock.now();
    Ok(match queue {
        Queue::TeamTasks => team_tasks::run_team_tasks(connection, now).await? > 0,
        Queue::SessionReminders => sessions::send_due_reminders(connection, now).await? > 0,
        Queue::CompletionChecks => completion::run_completion_checks(connection, now).await?,
        Queue::Pushes => send_pushes(state, connection, now).await? > 0,
    })
}

async fn send_pushes(
    state: &AppState,
    connection: &mut Connection,
    now: Timestamp,
) -> AppResult<usize> {
    let notification_ids = take_pending_pushes(connection, PUSH_BATCH_SIZE).await?;
    if notification_ids.is_empty() {
        return Ok(0);
    }
    let pushes: Vec<_> = list_device_notifications(connection, &notification_ids, now)
        .await?
        .into_iter()
        .filter(|row| row.toggles.is_enabled(row.notification.kind.get_category()))
        .map(|row| Push {
            user_id: row.notification.user_id,
            token: row.token,
            title: row.notification.title,
            body: row.notification.body,
        })
        .collect();
    state.push_sender.send_pushes(connection, &pushes).await?;
    Ok(notification_ids.len())
}

/// Sends each push as soon as it is queued, without waiting for the next tick.
pub async fn dispatch_pushes(state: AppState) {
    loop {
        state.live_hub.wait_for_queued_pushes().await;
        if let Err(error) = drain_queue(&state, Queue::Pushes).await {
            tracing::error!(?error, "cannot send pushes; the next tick retries");
        }
    }
}
