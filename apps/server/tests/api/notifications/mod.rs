mod completion;
mod delivery;
mod emails;
mod inbox;
mod remind_missing;
mod sessions;
mod weekly_summary;
mod wellness;

use crate::support::*;

const LOW_ITEMS: [i16; 5] = [4, 3, 2, 3, 4];
const NORMAL_ITEMS: [i16; 5] = [4, 4, 4, 4, 4];
const WARNING_TITLE: &str = "U18: a player needs your attention";
const WELLNESS_REMINDER_TITLE: &str = "U18: how are you today?";
const NO_TITLES: [&str; 0] = [];

impl TestApp {
    async fn run_jobs_at(&self, timestamp: &str) {
        self.set_time(timestamp);
        self.run_due_jobs().await;
    }

    /// Lists the pushes to the device `token` whose title contains `text`, oldest first.
    async fn list_push_titles(&self, token: &str, text: &str) -> Vec<String> {
        let pushes = self.push_sender.list_pushes().await.into_iter();
        pushes
            .filter(|push| push.token == token && push.title.contains(text))
            .map(|push| push.title)
            .collect()
    }
}

impl Client {
    /// Registers the device with every toggle on, except for `disabled_toggles`.
    async fn register_device(&self, token: &str, disabled_toggles: &[&str]) {
        let toggles: serde_json::Map<_, _> =
            ["wellness", "rpe", "lowWellness", "sessions", "weeklySummary"]
                .into_iter()
                .map(|name| (name.to_owned(), json!(!disabled_toggles.contains(&name))))
                .collect();
        let body = json!({ "token": token, "platform": "ios", "toggles": toggles });
        self.post("/device-tokens", body).await.expect_success();
    }

    /// Lists the inbox items of `kind`, newest first.
    async fn list_inbox(&self, kind: &str) -> Vec<Value> {
        let page = self.get("/notifications").await.expect_success();
        let items = page["items"].as_array().unwrap().iter();
        items.filter(|item| item["message"]["kind"] == kind).cloned().collect()
    }

    /// Lists one field of the messages of `kind`, newest first.
    async fn list_message_fields(&self, kind: &str, field: &str) -> Vec<String> {
        self.list_inbox(kind).await.iter().map(|item| get_string(&item["message"], field)).collect()
    }
}

impl TestTeam {
    /// Adds a player whose device token is their name.
    async fn add_player_with_device(&self, name: &str) -> TestPlayer {
        let player = self.add_joined_player(name).await;
        player.client.register_device(name, &[]).await;
        player
    }

    /// Creates the session of `build_session_body`, and returns its path.
    async fn schedule_pressing(&self, overrides: Value) -> String {
        let body = build_session_body(overrides);
        let session = self.owner.post(&self.format_path("sessions"), body).await.expect_success();
        format!("/sessions/{}", get_string(&session, "id"))
    }
}

impl TestPlayer {
    async fn log_rpe_at_path(&self, session_path: &str) {
        let body = json!({ "playerId": self.id, "rpe": 7, "minutes": 90 });
        self.client.post(&format!("{session_path}/rpe"), body).await.expect_success();
    }
}

/// "Pressing" is for the whole team from 17:00 to 18:30 on the first day, with a reminder at 16:30.
fn build_session_body(overrides: Value) -> Value {
    let defaults = json!({
        "id": Uuid::new_v4(), "title": "Pressing", "type": "training",
        "startsAt": "2027-01-15T17:00:00Z", "plannedMinutes": 90, "allPlayers": true,
        "reminderMinutes": 30,
    });
    merge_fields(defaults, overrides)
}
