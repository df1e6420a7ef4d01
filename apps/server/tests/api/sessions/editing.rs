use crate::support::*;

#[actix_web::test]
async fn session_has_form_window_and_reminder_times() {
    let (team, _) = create_team_with_player().await;
    let fields = json!({ "startsAt": "2027-01-15T17:30:00Z", "reminderMinutes": 30 });

    let session = team.post_session_request(fields).await.expect_success();

    assert_eq!(
        ["reminderAt", "opensAt", "endsAt", "rpeReminderAt", "closesAt"].map(|key| &session[key]),
        [
            "2027-01-15T17:00:00Z",
            "2027-01-15T17:30:00Z",
            "2027-01-15T19:00:00Z",
            "2027-01-15T19:30:00Z",
            "2027-01-17T19:00:00Z"
        ]
    );
}

#[actix_web::test]
async fn invalid_field_is_named() {
    let (team, _) = create_team_with_player().await;
    let invalid_fields = [
        ("id", Value::Null),
        ("title", json!(" ")),
        ("type", json!("party")),
        ("startsAt", json!("9999-01-01T00:00:00Z")),
        ("plannedMinutes", json!(0)),
        ("plannedMinutes", json!(301)),
        ("reminderMinutes", json!(45)),
        ("notes", json!("x".repeat(1001))),
    ];

    for (field, value) in invalid_fields {
        team.post_session_request(json!({ field: value })).await.assert_invalid_field(field);
    }
}

#[actix_web::test]
async fn empty_selection_is_refused() {
    let (team, _) = create_team_with_player().await;

    let response = team.post_session_request(json!({ "allPlayers": false })).await;

    response.assert_invalid_field("playerIds");
}

#[actix_web::test]
async fn archived_player_is_left_out_of_new_session() {
    let (team, bea) = create_team_with_player().await;
    let kofi = team.add_player("Kofi").await;
    team.archive_player(&kofi).await;

    team.schedule_session(json!({ "allPlayers": false, "playerIds": [bea.id, kofi.id] })).await;

    assert_eq!(team.list_upcoming_values("playerIds").await, json!([[bea.id]]));
}

#[actix_web::test]
async fn replayed_creation_stores_one_session() {
    let (team, _) = create_team_with_player().await;
    let client = team.owner.with_header("Idempotency-Key", Uuid::new_v4());
    let request = team.build_session_request(json!({}));
    client.post(&team.format_path("sessions"), request.clone()).await.expect_success();

    client.post(&team.format_path("sessions"), request).await.expect_success();

    assert_eq!(team.list_upcoming_values("title").await, json!(["Pressing"]));
}

#[actix_web::test]
async fn replayed_deletion_succeeds() {
    let (team, _) = create_team_with_player().await;
    let session = team.schedule_session(json!({})).await;
    let client = team.owner.with_header("Idempotency-Key", Uuid::new_v4());
    client.delete(&session.path).await.expect_success();

    assert_eq!(client.delete(&session.path).await.status, 204);
}

#[actix_web::test]
async fn edit_captured_before_stored_edit_is_superseded() {
    let (team, _) = create_team_with_player().await;
    let session = team.schedule_session(json!({})).await;
    team.app.advance_minutes(10);
    session.edit(json!({ "title": "Later" })).await;

    let client = team.owner.with_header("X-Queue-Age-Ms", 60_000);
    let response = session.put_fields(&client, "this", json!({ "title": "Earlier" })).await;

    response.assert_error(409, "entrySuperseded");
}

#[actix_web::test]
async fn deleted_session_cannot_be_edited() {
    let (team, _) = create_team_with_player().await;
    let session = team.schedule_session(json!({})).await;
    session.delete("this").await;

    session.put_fields(&team.owner, "this", json!({})).await.assert_error(404, "notFound");
}

#[actix_web::test]
async fn editing_session_keeps_logged_load() {
    let (team, bea) = create_team_with_player().await;
    let session = team.schedule_session(json!({})).await;
    session.submit_rpe(&bea, 7, 90).await;

    session.edit(json!({ "plannedMinutes": 30 })).await;

    assert_eq!(bea.list_rpe_values("load").await, json!([630]));
}

#[actix_web::test]
async fn unassigning_player_keeps_logged_load() {
    let (team, bea) = create_team_with_player().await;
    let kofi = team.add_player("Kofi").await;
    let session = team.schedule_session(json!({})).await;
    session.submit_rpe(&bea, 7, 90).await;

    session.edit(json!({ "allPlayers": false, "playerIds": [kofi.id] })).await;

    assert_eq!(bea.list_rpe_values("load").await, json!([630]));
}

#[actix_web::test]
async fn deleting_session_keeps_logged_load() {
    let (team, bea) = create_team_with_player().await;
    let session = team.schedule_session(json!({})).await;
    session.submit_rpe(&bea, 7, 90).await;

    session.delete("this").await;

    assert_eq!(bea.list_rpe_values("load").await, json!([630]));
}

#[actix_web::test]
async fn moving_session_to_another_date_moves_its_load() {
    let (team, bea) = create_team_with_player().await;
    let session = team.schedule_session(json!({})).await;
    session.submit_rpe(&bea, 7, 90).await;

    session.edit(json!({ "startsAt": "2027-01-14T18:00:00Z" })).await;

    assert_eq!(bea.list_rpe_values("date").await, json!(["2027-01-14"]));
}
