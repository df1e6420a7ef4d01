//! Routes PostgreSQL events to this process's WebSockets.

mod listener;
mod registry;

use std::sync::Arc;

use serde::Serialize;
use tokio::sync::{Notify, SetOnce, mpsc};
use utoipa::ToSchema;
use uuid::Uuid;

use self::registry::Subscriber;
use crate::db::connection::Connector;
use crate::db::events::Topic;

/// A socket with this many unsent messages is dropped. Its app reconnects and refetches.
const SOCKET_QUEUE_CAPACITY: usize = 256;
const SUBSCRIPTION_QUEUE_CAPACITY: usize = 4096;

/// A text frame from the server. It names what changed and holds no values.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum LiveMessage {
    /// Every later change is reported. Earlier ones need a refetch.
    Ready,
    Heartbeat,
    #[serde(rename_all = "camelCase")]
    TeamChanged {
        team_id: Uuid,
        topic: Topic,
    },
    /// The user joined or left a team, or their role changed.
    MembershipsChanged,
    InboxChanged,
    /// The bearer token is unknown, expired or revoked. The socket then closes.
    Unauthenticated,
}

/// A handle to the task that listens for events. The task ends when the last handle is dropped.
#[derive(Clone)]
pub struct LiveHub {
    subscribers: mpsc::Sender<Subscriber>,
    pushes_queued: Arc<Notify>,
    shutdown: Arc<SetOnce<()>>,
}

impl LiveHub {
    pub fn start(connector: Connector) -> Self {
        let (subscribers, new_subscribers) = mpsc::channel(SUBSCRIPTION_QUEUE_CAPACITY);
        let pushes_queued = Arc::new(Notify::new());
        tokio::spawn(listener::run_listener(connector, new_subscribers, pushes_queued.clone()));
        Self { subscribers, pushes_queued, shutdown: Arc::default() }
    }

    /// Returns the user's messages, starting with `Ready`. The channel closes when the hub refuses
    /// or drops the subscriber, or cannot guarantee that it saw every event.
    pub fn subscribe_user(
        &self,
        user_id: Uuid,
        auth_token_id: Uuid,
    ) -> mpsc::Receiver<LiveMessage> {
        let (sender, receiver) = mpsc::channel(SOCKET_QUEUE_CAPACITY);
        if self.subscribers.try_send(Subscriber { user_id, auth_token_id, sender }).is_err() {
            tracing::warn!("the subscription queue is full");
        }
        receiver
    }

    /// Returns when any process has queued a push since the previous call.
    pub async fn wait_for_queued_pushes(&self) {
        self.pushes_queued.notified().await;
    }

    /// Tells every socket of this process to close, also those that open later.
    pub fn begin_shutdown(&self) {
        self.shutdown.set(()).ok();
    }

    pub async fn wait_for_shutdown(&self) {
        self.shutdown.wait().await;
    }
}
