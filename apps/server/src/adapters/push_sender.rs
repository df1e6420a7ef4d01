use async_trait::async_trait;
use itertools::Itertools;
use uuid::Uuid;

use crate::db::connection::Connection;
use crate::db::events::MAX_IDS_PER_EVENT;
use crate::db::user_events::{UserEvent, publish_user_event};
use crate::error::AppResult;

/// One notification for one device.
#[derive(Debug, Clone)]
pub struct Push {
    pub user_id: Uuid,
    pub token: String,
    pub title: String,
    pub body: String,
}

#[async_trait]
pub trait PushSender: Send + Sync {
    /// `connection` is in the transaction that dequeues `pushes`; after an error they are retried.
    async fn send_pushes(&self, connection: &mut Connection, pushes: &[Push]) -> AppResult<()>;
}

/// Tells each user's WebSockets, in every server process, to read the inbox.
pub struct SocketPushSender;

#[async_trait]
impl PushSender for SocketPushSender {
    async fn send_pushes(&self, connection: &mut Connection, pushes: &[Push]) -> AppResult<()> {
        let user_ids = pushes.iter().map(|push| push.user_id).unique().collect_vec();
        for chunk in user_ids.chunks(MAX_IDS_PER_EVENT) {
            publish_user_event(connection, &UserEvent::InboxChanged(chunk.to_vec())).await?;
        }
        Ok(())
    }
}
