mod deletion;
mod invite_delivery;
mod tags;

use squadwell_server::domain::plan::{Plan, SubscriptionStatus};

use crate::support::team::create_items;
use crate::support::*;

impl TestTeam {
    pub async fn archive(&self) {
        self.owner.post(&self.format_path("archive"), json!({})).await.expect_success();
    }

    async fn get_settings(&self) -> Value {
        self.get_membership(&self.owner).await["team"].take()
    }

    async fn put_details(&self, body: Value) -> client::Response {
        self.owner.put(&format!("/teams/{}", self.id), body).await
    }

    async fn put_threshold(&self, threshold: i16) -> client::Response {
        let body = json!({ "lowWellnessThreshold": threshold });
        self.owner.put(&self.format_path("threshold"), body).await
    }

    async fn get_threshold_preview(&self) -> Value {
        self.owner.get(&self.format_path("threshold-preview")).await.expect_success()
    }
}

#[actix_web::test]
async fn update_saves_details() {
    let team = spawn_app().await.create_team().await;

    let body = json!({
        "name": "U19", "sport": "Rugby", "timeZone": "Europe/Oslo", "seasonStart": "2026-08-01"
    });
    team.put_details(body).await.expect_success();

    let settings = team.get_settings().await;
    let values = ["name", "sport", "timeZone", "seasonStart"].map(|field| &settings[field]);
    assert_eq!(values, ["U19", "Rugby", "Europe/Oslo", "2026-08-01"]);
}

#[actix_web::test]
async fn future_season_start_is_refused() {
    let team = spawn_app().await.create_team().await;

    let body = json!({ "name": "U18", "timeZone": "UTC", "seasonStart": "2027-01-16" });

    team.put_details(body).await.assert_invalid_field("seasonStart");
}

#[actix_web::test]
async fn time_zone_change_rewrites_no_stored_date() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_player("Bea").await;
    player.submit_wellness([4; 5]).await;

    let body = json!({ "name": "U18", "timeZone": "America/Los_Angeles" });
    team.put_details(body).await.expect_success();

    let page = team.owner.get(&player.format_path("wellness")).await.expect_success();
    assert_eq!(pluck_field(&page["items"], "date"), json!(["2027-01-15"]));
    assert_eq!(team.get_dashboard().await["date"], "2027-01-14");
}

#[actix_web::test]
async fn threshold_outside_30_to_80_is_refused() {
    let team = spawn_app().await.create_team().await;

    team.put_threshold(29).await.assert_invalid_field("lowWellnessThreshold");
    team.put_threshold(81).await.assert_invalid_field("lowWellnessThreshold");
}

#[actix_web::test]
async fn threshold_change_applies_only_to_later_entries() {
    let team = spawn_app().await.create_team().await;
    let (earlier_player, later_player) =
        (team.add_player("Bea").await, team.add_player("Gia").await);
    earlier_player.submit_wellness(create_items(65)).await;

    team.put_threshold(70).await.expect_success();
    later_player.submit_wellness(create_items(65)).await;

    assert_eq!(pluck_field(&team.list_alerts().await, "playerId"), json!([later_player.id]));
}

#[actix_web::test]
async fn threshold_preview_counts_low_scores_and_items_of_1() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_player("Bea").await;
    player.submit_daily_wellness(&[create_items(55), create_items(60), [5, 1, 5, 5, 5]]).await;

    let preview = team.get_threshold_preview().await;

    let options = [0, 30, 31].map(|index| preview["options"][index].clone());
    let expected_options = [
        json!({ "threshold": 30, "flaggedCount": 1 }),
        json!({ "threshold": 60, "flaggedCount": 2 }),
        json!({ "threshold": 61, "flaggedCount": 3 }),
    ];
    assert_eq!(options, expected_options);
}

#[actix_web::test]
async fn threshold_preview_covers_28_days() {
    let team = spawn_app().await.create_team().await;
    team.add_player("Bea").await.submit_daily_wellness(&[[4; 5], [4; 5]]).await;

    team.app.advance_days(26);

    assert_eq!(team.get_threshold_preview().await["entryCount"], 1);
}

#[actix_web::test]
async fn archived_team_refuses_entries() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_joined_player("Bea").await;

    team.archive().await;

    player
        .put_wellness(&player.client, "2027-01-15", [4; 5])
        .await
        .assert_error(409, "teamArchived");
    assert_eq!(team.get_settings().await["readOnlyReason"], "archived");
}

#[actix_web::test]
async fn restored_team_accepts_entries() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_joined_player("Bea").await;
    team.archive().await;

    team.owner.post(&team.format_path("restore"), json!({})).await.expect_success();

    assert_eq!(player.submit_wellness([4; 5]).await["score"], 75);
}

#[actix_web::test]
async fn restoring_team_beyond_plan_limit_is_refused() {
    let team = spawn_app().await.create_team().await;
    team.app.set_subscription(&team.owner, Plan::Free, SubscriptionStatus::Active).await;
    team.archive().await;
    let second_team = json!({ "id": Uuid::new_v4(), "name": "U16", "timeZone": "UTC" });
    team.owner.post("/teams", second_team).await.expect_success();

    let response = team.owner.post(&team.format_path("restore"), json!({})).await;

    response.assert_error(402, "planLimitReached");
}
