use jiff::Timestamp;
use serde_json::{Value, json};
use squadwell_server::domain::plan::{Plan, SubscriptionStatus};
use uuid::Uuid;

use super::app::{TestApp, spawn_app};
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

/// Returns a team with the joined player Bea.
pub async fn create_team_with_player() -> (TestTeam, TestPlayer) {
    let team = spawn_app().await.create_team().await;
    let player = team.add_joined_player("Bea").await;
    (team, player)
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

    pub async fn remove_player(&self, player: &TestPlayer) {
        self.owner.delete(&format!("/players/{}", player.id)).await.expect_success();
    }

    pub async fn list_roster_players(&self) -> Value {
        self.owner.get(&self.format_path("roster")).await.expect_success()["players"].take()
    }

    pub async fn archive(&self) {
        self.owner.post(&self.format_path("archive"), json!({})).await.expect_success();
    }

    pub async fn change_plan(&self, plan: Plan) {
        self.app.set_subscription(&self.owner, plan, SubscriptionStatus::Active).await;
    }

    pub async fn post_tag(&self, label: &str) -> Response {
        let body = json!({ "id": Uuid::new_v4(), "label": label, "color": "#3CC8F0" });
        self.owner.post(&self.format_path("tags"), body).await
    }

    /// Returns the tag's id.
    pub async fn create_tag(&self, label: &str) -> String {
        get_string(&self.post_tag(label).await.expect_success(), "id")
    }

    /// Returns `field` of each alert, newest first.
    pub async fn list_alert_values(&self, field: &str) -> Value {
        pluck_field(&self.list_alerts().await, field)
    }

    pub async fn get_profile(&self, player: &TestPlayer) -> Value {
        self.owner.get(&player.format_path("profile")).await.expect_success()
    }

    /// Reads the profile and marks what it shows as seen, as the app does.
    pub async fn open_profile(&self, player: &TestPlayer) {
        let shown_comments = self.get_profile(player).await["unreadComments"].take();
        self.mark_player_seen(player, self.app.now(), shown_comments).await;
    }

    pub async fn mark_player_seen(
        &self,
        player: &TestPlayer,
        as_of: Timestamp,
        shown_comments: Value,
    ) {
        let body = json!({ "asOf": as_of, "shownComments": shown_comments });
        self.owner.post(&player.format_path("seen"), body).await.expect_success();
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

    /// Sends `items` and `comment` for today in UTC.
    pub async fn put_comment(&self, client: &Client, items: [i16; 5], comment: &str) -> Response {
        let mut body = create_wellness_body(items);
        body["comment"] = json!(comment);
        client.put(&self.format_path(&format!("wellness/{}", self.app.today())), body).await
    }

    /// Submits `comment` with the score 100.
    pub async fn submit_comment(&self, comment: &str) -> Value {
        self.put_comment(&self.client, [5; 5], comment).await.expect_success()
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
