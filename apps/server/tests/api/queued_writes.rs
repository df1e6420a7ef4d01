use crate::support::team::create_items;
use crate::support::*;

const HOUR_MS: i64 = 3_600_000;

fn add_idempotency_key(client: &Client) -> Client {
    client.with_header("Idempotency-Key", Uuid::new_v4())
}

fn add_queue_age(client: &Client, age_ms: i64) -> Client {
    client.with_header("X-Queue-Age-Ms", age_ms)
}

/// Staff enter 75 at 09:00; the player's entry from 08:00 arrives at 12:00.
async fn send_superseded_entry(
    team: &TestTeam,
    player: &TestPlayer,
    score: i16,
) -> client::Response {
    team.app.set_time("2027-01-15T09:00:00Z");
    player.put_wellness(&team.owner, "2027-01-15", create_items(75)).await.expect_success();
    team.app.set_time("2027-01-15T12:00:00Z");
    let client = add_queue_age(&player.client, 4 * HOUR_MS);
    player.put_wellness(&client, "2027-01-15", create_items(score)).await
}

#[actix_web::test]
async fn entry_captured_before_midnight_is_stored_under_day_of_capture() {
    let (team, player) = create_team_with_player().await;
    team.app.set_time("2027-01-16T07:00:00Z");
    let client = add_queue_age(&player.client, 7 * HOUR_MS + 10 * 60_000);

    let entry = player.put_wellness(&client, "2027-01-15", [4; 5]).await.expect_success();

    assert_eq!(
        json!([entry["date"], entry["capturedAt"]]),
        json!(["2027-01-15", "2027-01-15T23:50:00Z"])
    );
}

#[actix_web::test]
async fn entry_captured_after_midnight_for_previous_day_is_refused() {
    let (team, player) = create_team_with_player().await;
    team.app.set_time("2027-01-16T00:01:00Z");

    let response = player.put_wellness(&player.client, "2027-01-15", [4; 5]).await;

    response.assert_error(409, "entryWindowClosed");
}

#[actix_web::test]
async fn negative_queue_age_is_0() {
    let (_, player) = create_team_with_player().await;
    let client = add_queue_age(&player.client, -HOUR_MS);

    let entry = player.put_wellness(&client, "2027-01-15", [4; 5]).await.expect_success();

    assert_eq!(entry["capturedAt"], "2027-01-15T07:00:00Z");
}

#[actix_web::test]
async fn queue_age_above_28_days_is_refused() {
    let (_, player) = create_team_with_player().await;
    let client = add_queue_age(&player.client, 28 * 24 * HOUR_MS + 1);

    player.put_wellness(&client, "2026-12-18", [4; 5]).await.assert_invalid_field("X-Queue-Age-Ms");
}

#[actix_web::test]
async fn entry_with_later_capture_time_stays() {
    let (team, player) = create_team_with_player().await;

    let response = send_superseded_entry(&team, &player, 90).await;

    response.assert_error(409, "entrySuperseded");
    assert_eq!(player.list_wellness_scores().await, json!([75]));
}

#[actix_web::test]
async fn superseded_low_entry_opens_its_alert() {
    let (team, player) = create_team_with_player().await;

    send_superseded_entry(&team, &player, 40).await;

    assert_eq!(team.list_alert_values("value").await, json!([40.0]));
}

#[actix_web::test]
async fn entry_captured_before_player_was_archived_is_stored() {
    let (team, player) = create_team_with_player().await;
    team.archive_player(&player).await;

    let client = add_queue_age(&player.client, HOUR_MS);
    player.put_wellness(&client, "2027-01-15", [4; 5]).await.expect_success();

    assert_eq!(player.list_wellness_scores().await, json!([75]));
}

#[actix_web::test]
async fn replay_after_28_days_gets_original_response() {
    let (team, player) = create_team_with_player().await;
    let client = add_idempotency_key(&player.client);
    let original = player.put_wellness(&client, "2027-01-15", [4; 5]).await.expect_success();
    team.app.advance_days(29);
    team.app.run_due_jobs().await;

    let replay = player.put_wellness(&client, "2027-01-15", [4; 5]).await.expect_success();

    assert_eq!(replay, original);
}

#[actix_web::test]
async fn replay_does_not_undo_later_edit() {
    let (_, player) = create_team_with_player().await;
    let client = add_idempotency_key(&player.client);
    player.put_wellness(&client, "2027-01-15", [4; 5]).await.expect_success();
    player.submit_wellness([5; 5]).await;

    player.put_wellness(&client, "2027-01-15", [4; 5]).await.expect_success();

    assert_eq!(player.list_wellness_scores().await, json!([100]));
}

#[actix_web::test]
async fn concurrent_requests_with_one_key_all_succeed() {
    let (_, player) = create_team_with_player().await;
    let client = add_idempotency_key(&player.client);

    let requests = (0..4).map(|_| player.put_wellness(&client, "2027-01-15", [4; 5]));
    let responses = futures_util::future::join_all(requests).await;

    assert_eq!(responses.iter().map(|response| response.status).collect::<Vec<_>>(), [200; 4]);
}

#[actix_web::test]
async fn key_of_another_user_does_not_return_their_response() {
    let (team, player) = create_team_with_player().await;
    let key = Uuid::new_v4();
    let client = player.client.with_header("Idempotency-Key", key);
    player.put_wellness(&client, "2027-01-15", [4; 5]).await.expect_success();
    let outsider = team.app.create_user().await.with_header("Idempotency-Key", key);

    player.put_wellness(&outsider, "2027-01-15", [4; 5]).await.assert_error(404, "notFound");
}

#[actix_web::test]
async fn key_reused_for_another_path_is_refused() {
    let (team, player) = create_team_with_player().await;
    let client = add_idempotency_key(&player.client);
    player.put_wellness(&client, "2027-01-15", [4; 5]).await.expect_success();
    team.app.advance_days(1);

    player
        .put_wellness(&client, "2027-01-16", [4; 5])
        .await
        .assert_invalid_field("Idempotency-Key");
}

#[actix_web::test]
async fn idempotency_record_expires_after_35_days() {
    let (team, player) = create_team_with_player().await;
    let client = add_idempotency_key(&player.client);
    player.put_wellness(&client, "2027-01-15", [4; 5]).await.expect_success();

    team.app.advance_days(36);
    team.app.run_due_jobs().await;

    player.put_wellness(&client, "2027-01-15", [4; 5]).await.assert_error(409, "entryWindowClosed");
}

#[actix_web::test]
async fn staff_entry_captured_before_account_deletion_is_refused() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_joined_player("Maya").await;
    team.app.advance_minutes(60);
    player.client.delete("/me").await.expect_success();

    let staff = team.owner.with_header("X-Queue-Age-Ms", 60_000);
    let response = player.put_wellness(&staff, "2027-01-15", [4; 5]).await;

    response.assert_error(409, "playerArchived");
}
