use crate::support::*;

const NOTE: &str = "Suspected meniscus tear";

async fn mark_out(team: &TestTeam, player: &TestPlayer) {
    let body = json!({ "status": "out", "note": NOTE, "expectedReturnDate": "2027-01-25" });
    team.put_availability(player, body).await.expect_success();
}

async fn get_availability(team: &TestTeam, player: &TestPlayer) -> Value {
    team.get_profile(player).await["availability"].take()
}

async fn get_expected_count(session: &TestSession) -> Value {
    session.get_detail().await["session"]["completion"]["expected"].take()
}

#[actix_web::test]
async fn staff_screens_show_the_status_with_its_note_and_return_date() {
    let (team, bea) = create_team_with_player().await;
    mark_out(&team, &bea).await;
    let session = team.schedule_session(json!({})).await;

    let roster = team.owner.get(&team.format_path("roster")).await.expect_success();

    let expected = json!({
        "status": "out", "note": NOTE, "expectedReturnDate": "2027-01-25",
        "since": "2027-01-15T07:00:00Z",
    });
    assert_eq!(roster["players"][0]["availability"], expected);
    assert_eq!(team.get_dashboard().await["restrictedPlayers"][0]["availability"], expected);
    assert_eq!(session.get_detail().await["participants"][0]["availability"], expected);
    assert_eq!(get_availability(&team, &bea).await, expected);
}

#[actix_web::test]
async fn player_gets_their_status_and_return_date() {
    let (team, bea) = create_team_with_player().await;
    mark_out(&team, &bea).await;

    let home = bea.client.get(&bea.format_path("home")).await.expect_success();

    assert_eq!(
        home["availability"],
        json!({ "status": "out", "expectedReturnDate": "2027-01-25" })
    );
}

#[actix_web::test]
async fn no_response_to_the_player_holds_the_note() {
    let (team, bea) = create_team_with_player().await;
    mark_out(&team, &bea).await;
    let session = team.schedule_session(json!({})).await;

    for path in [bea.format_path("home"), session.path, "/me/export".to_owned()] {
        let body = bea.client.get(&path).await.expect_success();
        assert!(!body.to_string().contains(NOTE), "{path}");
    }
}

#[actix_web::test]
async fn data_download_holds_the_periods() {
    let (team, bea) = create_team_with_player().await;
    mark_out(&team, &bea).await;
    team.app.advance_days(1);
    team.set_status(&bea, "modified").await;

    let export = bea.client.get("/me/export").await.expect_success();

    let statuses = pluck_field(&export["data"]["availabilityPeriods"], "status");
    assert_eq!(statuses, json!(["out", "modified"]));
}

#[actix_web::test]
async fn account_deletion_erases_the_note() {
    let (team, bea) = create_team_with_player().await;
    mark_out(&team, &bea).await;
    let session = team.schedule_session(json!({})).await;
    team.app.advance_days(3);

    bea.client.delete("/me").await.expect_success();

    let availability = session.get_detail().await["participants"][0]["availability"].take();
    assert_eq!([&availability["status"], &availability["note"]], [&json!("out"), &Value::Null]);
}

#[actix_web::test]
async fn only_the_player_who_is_out_owes_no_rpe() {
    let (team, bea) = create_team_with_player().await;
    team.set_status(&team.add_player("Amir").await, "modified").await;
    team.add_player("Gia").await;
    team.set_status(&bea, "out").await;

    team.schedule_session(json!({})).await;

    assert_eq!(team.get_dashboard().await["rpeCompletion"]["expected"], 2);
}

#[actix_web::test]
async fn each_session_keeps_the_status_at_its_start() {
    let (team, bea) = create_team_with_player().await;
    let mut sessions = Vec::new();
    for status in ["available", "out", "available"] {
        team.set_status(&bea, status).await;
        sessions.push(team.schedule_session(json!({})).await);
        team.app.advance_minutes(1);
    }

    let counts = futures_util::future::join_all(sessions.iter().map(get_expected_count)).await;

    assert_eq!(counts, [1, 0, 1]);
}

#[actix_web::test]
async fn player_who_is_out_can_still_log_load() {
    let (team, bea) = create_team_with_player().await;
    team.set_status(&bea, "out").await;
    let session = team.schedule_session(json!({})).await;

    session.submit_rpe(&bea, 2, 30).await;

    assert_eq!(team.get_dashboard().await["rpeCompletion"]["completed"], 1);
}

#[actix_web::test]
async fn player_home_marks_the_sessions_that_need_no_rpe() {
    let (team, bea) = create_team_with_player().await;
    team.schedule_session(json!({})).await;
    team.app.advance_minutes(1);
    team.set_status(&bea, "out").await;
    team.schedule_session(json!({})).await;

    let home = bea.client.get(&bea.format_path("home")).await.expect_success();

    assert_eq!(pluck_field(&home["sessions"], "isExcused"), json!([false, true]));
}

#[actix_web::test]
async fn editing_the_note_keeps_the_start_and_a_passed_return_date() {
    let (team, bea) = create_team_with_player().await;
    mark_out(&team, &bea).await;
    team.app.advance_days(20);

    let body = json!({ "status": "out", "note": "Jogging", "expectedReturnDate": "2027-01-25" });
    team.put_availability(&bea, body).await.expect_success();

    let availability = get_availability(&team, &bea).await;
    assert_eq!(
        [&availability["note"], &availability["since"]],
        ["Jogging", "2027-01-15T07:00:00Z"]
    );
}

#[actix_web::test]
async fn new_return_date_in_the_past_is_refused() {
    let (team, bea) = create_team_with_player().await;

    let body = json!({ "status": "out", "expectedReturnDate": "2027-01-14" });

    team.put_availability(&bea, body).await.assert_invalid_field("expectedReturnDate");
}

#[actix_web::test]
async fn dashboard_leaves_out_an_archived_player() {
    let (team, bea) = create_team_with_player().await;
    mark_out(&team, &bea).await;

    team.archive_player(&bea).await;

    assert_eq!(team.get_dashboard().await["restrictedPlayers"], json!([]));
}

#[actix_web::test]
async fn report_expects_no_rpe_from_a_player_who_is_out() {
    let (team, bea) = create_team_with_player().await;
    mark_out(&team, &bea).await;
    team.schedule_session(json!({ "startsAt": "2027-01-15T10:00:00Z" })).await;
    team.app.advance_days(1);

    let report = team.owner.get(&team.format_path("report?range=week")).await.expect_success();

    assert_eq!(
        report["team"]["rpeCompletion"],
        json!({ "completed": 0, "expected": 0, "percent": null })
    );
}
