//! One task owns the `LISTEN` connection and the registry. PostgreSQL delivers events in commit
//! order, and the task reloads a user's access before it takes the next event, so no event that
//! commits after a removal reaches the removed member.

use std::pin::pin;
use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use diesel::pg::PgNotification;
use futures_util::StreamExt;
use tokio::sync::{Notify, mpsc};
use tokio::time::{interval, sleep, timeout};
use uuid::Uuid;

use super::LiveMessage;
use super::registry::{Registry, Subscriber};
use crate::db::connection::{Connection, Connector};
use crate::db::events::TEAM_EVENT_CHANNEL;
use crate::db::listener::{UserAccess, listen_for_events, load_user_access};
use crate::db::user_events::UserEvent;

const RECONNECT_DELAY: Duration = Duration::from_secs(1);
/// A connection that died without a TCP reset is only noticed by a query.
const HEALTH_CHECK_INTERVAL: Duration = Duration::from_secs(20);
const QUERY_TIMEOUT: Duration = Duration::from_secs(10);

pub async fn run_listener(
    connector: Connector,
    mut new_subscribers: mpsc::Receiver<Subscriber>,
    pushes_queued: Arc<Notify>,
) {
    while !new_subscribers.is_closed() {
        // Returning drops the registry, which closes every socket, so that each app refetches.
        if let Err(error) = forward_events(&connector, &mut new_subscribers, &pushes_queued).await {
            tracing::error!(?error, "the LISTEN connection failed");
            sleep(RECONNECT_DELAY).await;
        }
    }
}

async fn forward_events(
    connector: &Connector,
    new_subscribers: &mut mpsc::Receiver<Subscriber>,
    pushes_queued: &Notify,
) -> anyhow::Result<()> {
    let connection = &mut connector.connect().await?;
    timeout(QUERY_TIMEOUT, listen_for_events(connection)).await??;
    let mut registry = Registry::default();
    let mut health_checks = interval(HEALTH_CHECK_INTERVAL);
    loop {
        tokio::select! {
            // Events go first, so that a new socket gets none from before it opened.
            biased;
            notification = receive_notification(connection) => {
                handle_notification(connection, &mut registry, pushes_queued, notification?).await?;
            }
            subscriber = new_subscribers.recv() => {
                let Some(subscriber) = subscriber else { return Ok(()) };
                let access = load_access(connection, subscriber.user_id).await?;
                registry.add_subscriber(subscriber, access);
            }
            _ = health_checks.tick() => {
                timeout(QUERY_TIMEOUT, listen_for_events(connection)).await??;
                registry.remove_closed_subscribers();
            }
        }
    }
}

async fn receive_notification(connection: &mut Connection) -> anyhow::Result<PgNotification> {
    let notification = pin!(connection.notifications_stream()).next().await;
    Ok(notification.context("PostgreSQL closed the connection")??)
}

async fn handle_notification(
    connection: &mut Connection,
    registry: &mut Registry,
    pushes_queued: &Notify,
    PgNotification { channel, payload, .. }: PgNotification,
) -> anyhow::Result<()> {
    if channel == TEAM_EVENT_CHANNEL {
        registry.send_team_event(&serde_json::from_str(&payload)?);
        return Ok(());
    }
    match serde_json::from_str(&payload)? {
        UserEvent::AccessChanged(user_id) if registry.has_user(user_id) => {
            registry.update_access(user_id, load_access(connection, user_id).await?);
        }
        UserEvent::AccessChanged(_) => {}
        UserEvent::PushesQueued => pushes_queued.notify_one(),
        UserEvent::InboxChanged(user_ids) => {
            for user_id in user_ids {
                registry.send_to_user(user_id, LiveMessage::InboxChanged);
            }
        }
    }
    Ok(())
}

async fn load_access(connection: &mut Connection, user_id: Uuid) -> anyhow::Result<UserAccess> {
    Ok(timeout(QUERY_TIMEOUT, load_user_access(connection, user_id)).await??)
}
