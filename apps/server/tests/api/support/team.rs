use serde_json::{Value, json};
use squadwell_server::domain::plan::{Plan, SubscriptionStatus};
use uuid::Uuid;

use super::app::TestApp;
use super::client::{Client, Response};
use super::{get_string, pluck_field};

pub struct TestTeam {
    pub app: TestApp,
    pub id: String,
    pub owner: Client,
}

pub struct TestPlayer {
    pub app: TestApp,
    pub id: String,
    pub invite_code: String,
    /// The player's own client once they have joined, and the owner's before.
    pub client: Client,
}

impl TestApp {
    /// Creates the team "U18" in UTC, with a new owner on the Club plan.
    pub async fn create_team(&self) -> TestTeam {
        self.create_team_in_zone("UTC").await
    }

    pub async fn create_team_in_zone(&self, time_zone: &str) -> TestTeam {
        let owner = self.create_user().await;
        self.set_subscription(&owner, Plan::Club, SubscriptionStatus::Active).await;
        let id = Uuid::new_v4().to_string();
        let body = json!({ "id": id, "name": "U18", "timeZone": time_zone });
        owner.post("/teams", body).await.expect_success();
        TestTeam { app: self.clone(), id, owner }
    }
}

impl TestTeam {
    /// Returns `/teams/{id}/{suffix}`.
    pub fn format_path(&self, suffix: &str) -> String {
        format!("/teams/{}/{suffix}", self.id)
    }

    /// Adds a player without an account.
    pub async fn add_player(&self, name: &str) -> TestPlayer {
        let body = json!({ "id": Uuid::new_v4(), "name": name });
        let player = self.owner.post(&self.format_path("players"), body).await.expect_success();
        TestPlayer {
            app: self.app.clone(),
            id: get_string(&player, "id"),
            invite_code: get_string(&player, "inviteCode"),
            client: self.owner.clone(),
        }
    }

    pub async fn add_joined_player(&self, name: &str) -> TestPlayer {
        let player = self.add_player(name).await;
        let client = self.app.create_user().await;
        client.redeem_invite(&player.invite_code).await.expect_success();
        TestPlayer { client, ..player }
    }

    pub async fn add_staff_member(&self) -> Client {
        let client = self.app.create_user().await;
        let code = self.invite_staff_member(&client.email).await;
        client.redeem_invite(&code).await.expect_success();
        client
    }

    /// Returns the invite code.
    pub async fn invite_staff_member(&self, email: &str) -> String {
        let path = self.format_path("staff-invites");
        let invite = self.owner.post(&path, json!({ "email": email })).await.expect_success();
        get_string(&invite, "inviteCode")
    }

    pub async fn archive_player(&self, player: &TestPlayer) {
        self.owner.post(&player.format_path("archive"), json!({})).await.expect_success();
    }

    pub async fn get_dashboard(&self) -> Value {
        self.owner.get(&self.format_path("dashboard")).await.expect_success()
    }

    /// Returns the first page of alerts, newest first.
    pub async fn list_alerts(&self) -> Value {
        self.owner.get(&self.format_path("alerts")).await.expect_success()["items"].take()
    }
}

impl TestPlayer {
    /// Returns `/players/{id}/{suffix}`.
    pub fn format_path(&self, suffix: &str) -> String {
        format!("/players/{}/{suffix}", self.id)
    }

    /// Submits sleep, pain, fatigue, stress and mood for today in UTC, and returns the entry.
    pub async fn submit_wellness(&self, items: [i16; 5]) -> Value {
        self.put_wellness(&self.client, &self.app.today().to_string(), items).await.expect_success()
    }

    pub async fn put_wellness(&self, client: &Client, date: &str, items: [i16; 5]) -> Response {
        client
            .put(&self.format_path(&format!("wellness/{date}")), create_wellness_body(items))
            .await
    }

    /// Submits one entry a day, and leaves the clock on the day after the last.
    pub async fn submit_daily_wellness(&self, daily_items: &[[i16; 5]]) {
        for items in daily_items {
            self.submit_wellness(*items).await;
            self.app.advance_days(1);
        }
    }

    /// Newest first.
    pub async fn list_wellness_scores(&self) -> Value {
        let page = self.client.get(&self.format_path("wellness")).await.expect_success();
        pluck_field(&page["items"], "score")
    }
}

impl Client {
    pub async fn redeem_invite(&self, code: &str) -> Response {
        self.post("/invites/redeem", json!({ "code": code })).await
    }
}

pub fn create_wellness_body([sleep, pain, fatigue, stress, mood]: [i16; 5]) -> Value {
    json!({ "sleep": sleep, "pain": pain, "fatigue": fatigue, "stress": stress, "mood": mood })
}

/// Returns items that give `score`, from 25 to 100, with no item of 1.
pub fn create_items(score: i16) -> [i16; 5] {
    let sum = score / 5 + 5;
    [0, 1, 2, 3, 4].map(|index| (sum + index) / 5)
}
