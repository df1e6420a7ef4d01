use super::*;
use crate::support::client::Response;

async fn remind_missing(team: &TestTeam, client: &Client) -> Response {
    client.post(&team.format_path("remind-missing"), json!({})).await
}

#[actix_web::test]
async fn result_counts_reached_players_and_those_without_an_account() {
    let team = spawn_app().await.create_team().await;
    team.add_player_with_device("Maya").await;
    team.add_player_with_device("Bea").await.submit_wellness(NORMAL_ITEMS).await;
    team.add_player("Finn").await;

    let result = remind_missing(&team, &team.owner).await.expect_success();
    team.app.run_due_jobs().await;

    assert_eq!(result, json!({ "remindedCount": 1, "noAccountCount": 1 }));
    assert_eq!(team.app.list_push_titles("Maya", "").await, [WELLNESS_REMINDER_TITLE]);
    assert_eq!(team.app.list_push_titles("Bea", "").await, NO_TITLES);
}

#[actix_web::test]
async fn each_player_gets_one_reminder_with_wellness_before_rpe() {
    let team = spawn_app().await.create_team().await;
    let maya = team.add_joined_player("Maya").await;
    let bea = team.add_joined_player("Bea").await;
    team.schedule_pressing(json!({})).await;
    team.app.set_time("2027-01-15T18:40:00Z");
    bea.submit_wellness(NORMAL_ITEMS).await;

    remind_missing(&team, &team.owner).await.expect_success();

    for (player, kind) in [(maya, "wellnessReminder"), (bea, "rpeReminder")] {
        let inbox = player.client.get("/notifications").await.expect_success();
        assert_eq!(pluck_field(&pluck_field(&inbox["items"], "message"), "kind"), json!([kind]));
    }
}

#[actix_web::test]
async fn reminding_works_once_an_hour_per_team() {
    let team = spawn_app().await.create_team().await;
    team.add_joined_player("Maya").await;
    let physio = team.add_staff_member().await;
    remind_missing(&team, &team.owner).await.expect_success();

    team.app.advance_minutes(59);
    let early_response = remind_missing(&team, &physio).await;
    team.app.advance_minutes(1);
    let later_response = remind_missing(&team, &physio).await;

    early_response.assert_error(429, "rateLimited");
    assert_eq!(early_response.body["details"]["retryAfterSeconds"], 60);
    assert_eq!(later_response.expect_success()["remindedCount"], 1);
}

#[actix_web::test]
async fn call_that_reaches_nobody_does_not_use_the_hour() {
    let team = spawn_app().await.create_team().await;
    remind_missing(&team, &team.owner).await.expect_success();
    team.add_joined_player("Maya").await;

    let result = remind_missing(&team, &team.owner).await.expect_success();

    assert_eq!(result["remindedCount"], 1);
}

#[actix_web::test]
async fn player_cannot_remind() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_joined_player("Maya").await;

    remind_missing(&team, &player.client).await.assert_error(403, "forbidden");
}
