use super::*;

#[actix_web::test]
async fn load_is_rpe_times_minutes() {
    let (_, bea, session) = create_started_session().await;

    assert_eq!(session.submit_rpe(&bea, 7, 90).await["load"], 630);
}

#[actix_web::test]
async fn second_submission_updates_entry() {
    let (_, bea, session) = create_started_session().await;
    session.submit_rpe(&bea, 7, 90).await;

    session.submit_rpe(&bea, 5, 60).await;

    assert_eq!(bea.list_rpe_values("load").await, json!([300]));
}

#[actix_web::test]
async fn concurrent_submissions_store_one_entry() {
    let (_, bea, session) = create_started_session().await;

    futures_util::future::join_all((0..8).map(|_| session.submit_rpe(&bea, 7, 90))).await;

    assert_eq!(bea.list_rpe_values("load").await, json!([630]));
}

#[actix_web::test]
async fn load_belongs_to_local_date_of_start() {
    let team = spawn_app().await.create_team_in_zone("Europe/Oslo").await;
    let bea = team.add_player("Bea").await;
    let session = team.schedule_session(json!({ "startsAt": "2027-01-15T23:30:00Z" })).await;
    team.app.set_time("2027-01-17T12:00:00Z");

    assert_eq!(session.submit_rpe(&bea, 7, 90).await["date"], "2027-01-16");
}

#[actix_web::test]
async fn form_is_open_from_start_until_48_hours_after_end() {
    let (team, bea, session) = create_started_session().await;
    let mut statuses = Vec::new();

    for time in ["15T06:59:59", "15T07:00:00", "17T08:30:00", "17T08:30:01"] {
        team.app.set_time(&format!("2027-01-{time}Z"));
        statuses.push(session.post_answer(&bea.client, &bea, build_answer(7)).await.status);
    }

    assert_eq!(statuses, [409, 200, 200, 409]);
}

#[actix_web::test]
async fn entry_captured_in_window_is_stored_after_it_closes() {
    let (team, bea, session) = create_started_session().await;
    team.app.advance_days(5);

    let client = bea.client.with_header("X-Queue-Age-Ms", 4 * 24 * 3_600_000);
    session.post_answer(&client, &bea, build_answer(7)).await.expect_success();

    assert_eq!(bea.list_rpe_values("load").await, json!([630]));
}

#[actix_web::test]
async fn replay_after_window_gets_original_response() {
    let (team, bea, session) = create_started_session().await;
    let client = bea.client.with_header("Idempotency-Key", Uuid::new_v4());
    let entry = session.post_answer(&client, &bea, build_answer(7)).await.expect_success();
    team.app.advance_days(5);

    let replayed_entry = session.post_answer(&client, &bea, build_answer(7)).await.expect_success();

    assert_eq!(replayed_entry, entry);
}

#[actix_web::test]
async fn entry_with_later_capture_time_stays() {
    let (team, bea, session) = create_started_session().await;
    team.app.advance_minutes(120);
    session.post_answer(&team.owner, &bea, build_answer(5)).await.expect_success();

    let client = bea.client.with_header("X-Queue-Age-Ms", 60_000);
    let response = session.post_answer(&client, &bea, build_answer(7)).await;

    response.assert_error(409, "entrySuperseded");
    assert_eq!(bea.list_rpe_values("rpe").await, json!([5]));
}

#[actix_web::test]
async fn absence_replaces_load() {
    let (_, bea, session) = create_started_session().await;
    session.submit_rpe(&bea, 7, 90).await;

    session.post_answer(&bea.client, &bea, json!({ "absent": true })).await.expect_success();

    assert_eq!(bea.list_rpe_values("load").await, json!([null]));
}

#[actix_web::test]
async fn invalid_answer_names_field() {
    let (_, bea, session) = create_started_session().await;
    let invalid_answers = [
        ("rpe", json!({ "rpe": 11, "minutes": 90 })),
        ("rpe", json!({ "rpe": 6.5, "minutes": 90 })),
        ("rpe", json!({ "minutes": 90 })),
        ("minutes", json!({ "rpe": 7, "minutes": 0 })),
        ("minutes", json!({ "rpe": 7 })),
        ("absent", json!({ "rpe": 7, "minutes": 90, "absent": true })),
    ];

    for (field, answer) in invalid_answers {
        session.post_answer(&bea.client, &bea, answer).await.assert_invalid_field(field);
    }
}

#[actix_web::test]
async fn player_cannot_submit_for_teammate() {
    let (team, bea, session) = create_started_session().await;
    let kofi = team.add_player("Kofi").await;

    session.post_answer(&bea.client, &kofi, build_answer(7)).await.assert_error(404, "notFound");
}

#[actix_web::test]
async fn player_cannot_list_entries_of_teammate() {
    let (team, bea) = create_team_with_player().await;
    let kofi = team.add_player("Kofi").await;

    bea.client.get(&kofi.format_path("rpe")).await.assert_error(404, "notFound");
}

#[actix_web::test]
async fn archived_player_cannot_submit() {
    let (team, bea, session) = create_started_session().await;
    team.app.advance_minutes(100);
    team.archive_player(&bea).await;

    let response = session.post_answer(&bea.client, &bea, build_answer(7)).await;

    response.assert_error(409, "playerArchived");
}

#[actix_web::test]
async fn deleted_session_takes_no_new_entry() {
    let (_, bea, session) = create_started_session().await;
    session.delete("this").await;

    session.post_answer(&bea.client, &bea, build_answer(7)).await.assert_error(404, "notFound");
}
