use async_trait::async_trait;
use squadwell_server::adapters::push_sender::{Push, PushSender, SocketPushSender};
use squadwell_server::db::connection::Connection;
use squadwell_server::error::AppResult;
use tokio::sync::Mutex;

/// Records each push in memory, then delivers it like the production sender.
#[derive(Default)]
pub struct RecordingPushSender {
    pushes: Mutex<Vec<Push>>,
}

impl RecordingPushSender {
    /// Oldest first.
    pub async fn list_pushes(&self) -> Vec<Push> {
        self.pushes.lock().await.clone()
    }
}

#[async_trait]
impl PushSender for RecordingPushSender {
    async fn send_pushes(&self, connection: &mut Connection, pushes: &[Push]) -> AppResult<()> {
        self.pushes.lock().await.extend_from_slice(pushes);
        SocketPushSender.send_pushes(connection, pushes).await
    }
}
