use super::client::Response;
use super::*;

/// 300 AU at school on 15 January, unless `fields` differ.
pub fn create_external_training_body(fields: Value) -> Value {
    let defaults = json!({ "date": "2027-01-15", "activity": "school", "rpe": 5, "minutes": 60 });
    merge_fields(defaults, fields)
}

impl TestTeam {
    pub async fn put_availability(&self, player: &TestPlayer, body: Value) -> Response {
        self.owner.put(&player.format_path("availability"), body).await
    }

    pub async fn set_status(&self, player: &TestPlayer, status: &str) {
        self.put_availability(player, json!({ "status": status })).await.expect_success();
    }
}

impl TestPlayer {
    /// Logs a new entry, and returns its path.
    pub async fn log_external_training(&self, fields: Value) -> String {
        let path = self.format_path(&format!("external-training/{}", Uuid::new_v4()));
        self.client.put(&path, create_external_training_body(fields)).await.expect_success();
        path
    }
}
