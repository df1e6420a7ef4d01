use crate::support::*;

impl TestTeam {
    async fn put_details(&self, body: Value) -> client::Response {
        self.owner.put(&format!("/teams/{}", self.id), body).await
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
