use crate::support::client::Response;
use crate::support::planning::create_external_training_body;
use crate::support::*;

async fn put_new_entry(player: &TestPlayer, fields: Value) -> Response {
    let path = player.format_path(&format!("external-training/{}", Uuid::new_v4()));
    player.client.put(&path, create_external_training_body(fields)).await
}

#[actix_web::test]
async fn entry_is_listed_with_its_activity() {
    let (_, bea) = create_team_with_player().await;

    bea.log_external_training(json!({ "activity": "otherClub" })).await;

    assert_eq!(bea.list_rpe_values("externalActivity").await, json!(["otherClub"]));
}

#[actix_web::test]
async fn load_can_open_a_high_load_alert() {
    let (team, bea) = create_team_with_player().await;
    bea.log_external_training(json!({ "date": "2026-12-19" })).await;

    bea.log_external_training(json!({})).await;

    assert_eq!(team.list_alert_values("value").await, json!([2.0]));
}

#[actix_web::test]
async fn completion_ignores_the_entry() {
    let (team, bea) = create_team_with_player().await;
    team.schedule_session(json!({})).await;

    bea.log_external_training(json!({})).await;

    let expected = json!({ "completed": 0, "expected": 1, "percent": 0 });
    assert_eq!(team.get_dashboard().await["rpeCompletion"], expected);
}

#[actix_web::test]
async fn correction_replaces_the_entry() {
    let (_, bea) = create_team_with_player().await;
    let path = bea.log_external_training(json!({})).await;

    let body = create_external_training_body(json!({ "rpe": 7 }));
    bea.client.put(&path, body).await.expect_success();

    assert_eq!(bea.list_rpe_values("load").await, json!([420]));
}

#[actix_web::test]
async fn deletion_removes_the_load() {
    let (_, bea) = create_team_with_player().await;
    let path = bea.log_external_training(json!({})).await;

    bea.client.delete(&path).await.expect_success();

    assert_eq!(bea.list_rpe_values("load").await, json!([]));
}

#[actix_web::test]
async fn correction_captured_earlier_is_superseded() {
    let (_, bea) = create_team_with_player().await;
    let path = bea.log_external_training(json!({})).await;

    let queued_client = bea.client.with_header("X-Queue-Age-Ms", 60_000);
    let response = queued_client.put(&path, create_external_training_body(json!({}))).await;

    response.assert_error(409, "entrySuperseded");
}

#[actix_web::test]
async fn date_must_be_in_the_last_28_days() {
    let (_, bea) = create_team_with_player().await;
    let mut statuses = Vec::new();

    for date in ["2026-12-18", "2026-12-19", "2027-01-15", "2027-01-16"] {
        statuses.push(put_new_entry(&bea, json!({ "date": date })).await.status);
    }

    assert_eq!(statuses, [409, 200, 200, 409]);
}

#[actix_web::test]
async fn entry_older_than_28_days_cannot_be_deleted() {
    let (team, bea) = create_team_with_player().await;
    let path = bea.log_external_training(json!({})).await;

    team.app.advance_days(28);

    bea.client.delete(&path).await.assert_error(409, "entryWindowClosed");
}

#[actix_web::test]
async fn eleventh_entry_of_a_date_is_refused() {
    let (_, bea) = create_team_with_player().await;
    for _ in 0..10 {
        bea.log_external_training(json!({})).await;
    }

    put_new_entry(&bea, json!({})).await.assert_error(409, "externalEntryLimitReached");
}

#[actix_web::test]
async fn session_entry_cannot_be_deleted_as_external_training() {
    let (team, bea) = create_team_with_player().await;
    let entry = team.schedule_session(json!({})).await.submit_rpe(&bea, 7, 90).await;

    let path = bea.format_path(&format!("external-training/{}", get_string(&entry, "id")));

    bea.client.delete(&path).await.assert_error(404, "notFound");
}

#[actix_web::test]
async fn entry_of_a_teammate_cannot_be_replaced() {
    let (team, bea) = create_team_with_player().await;
    let amir = team.add_joined_player("Amir").await;
    let path = amir.log_external_training(json!({})).await.replace(&amir.id, &bea.id);

    let response = bea.client.put(&path, create_external_training_body(json!({}))).await;

    response.assert_error(404, "notFound");
}

#[actix_web::test]
async fn data_download_labels_the_entry() {
    let (_, bea) = create_team_with_player().await;
    bea.log_external_training(json!({})).await;

    let export = bea.client.get("/me/export").await.expect_success();

    assert_eq!(pluck_field(&export["data"]["rpeEntries"], "externalActivity"), json!(["school"]));
}
