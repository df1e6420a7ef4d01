use squadwell_server::domain::plan::Plan;

use crate::support::*;

#[actix_web::test]
async fn archived_team_refuses_entries() {
    let (team, player) = create_team_with_player().await;
    team.archive().await;

    let response = player.put_wellness(&player.client, "2027-01-15", [4; 5]).await;

    response.assert_error(409, "teamArchived");
}

#[actix_web::test]
async fn archived_team_gives_its_read_only_reason() {
    let team = spawn_app().await.create_team().await;

    team.archive().await;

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
    team.change_plan(Plan::Free).await;
    team.archive().await;
    let second_team = json!({ "id": Uuid::new_v4(), "name": "U16", "timeZone": "UTC" });
    team.owner.post("/teams", second_team).await.expect_success();

    let response = team.owner.post(&team.format_path("restore"), json!({})).await;

    response.assert_error(402, "planLimitReached");
}
