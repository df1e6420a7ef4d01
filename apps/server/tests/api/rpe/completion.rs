use super::*;

async fn get_dashboard_counts(team: &TestTeam) -> Value {
    let completion = &team.get_dashboard().await["rpeCompletion"];
    json!([completion["completed"], completion["expected"]])
}

#[actix_web::test]
async fn rpe_of_zero_is_completed_form() {
    let (team, bea, session) = create_started_session().await;
    team.add_player("Kofi").await;

    session.submit_rpe(&bea, 0, 90).await;

    assert_eq!(get_dashboard_counts(&team).await, json!([1, 2]));
}

#[actix_web::test]
async fn absent_player_is_not_expected() {
    let (team, bea, session) = create_started_session().await;
    team.add_player("Kofi").await;

    session.post_answer(&bea.client, &bea, json!({ "absent": true })).await.expect_success();

    assert_eq!(get_dashboard_counts(&team).await, json!([0, 1]));
}

#[actix_web::test]
async fn archived_player_is_not_expected() {
    let (team, bea, _) = create_started_session().await;
    team.add_player("Kofi").await;
    team.app.advance_minutes(100);

    team.archive_player(&bea).await;

    assert_eq!(get_dashboard_counts(&team).await, json!([0, 1]));
}

#[actix_web::test]
async fn dashboard_counts_only_open_forms() {
    let (team, _, _) = create_started_session().await;
    team.schedule_session(json!({ "startsAt": "2027-01-17T07:00:00Z" })).await;
    team.schedule_session(json!({ "startsAt": "2027-01-19T07:00:00Z" })).await;

    team.app.set_time("2027-01-18T07:00:00Z");

    assert_eq!(get_dashboard_counts(&team).await, json!([0, 1]));
}

#[actix_web::test]
async fn dashboard_has_no_percent_without_open_forms() {
    let (team, _) = create_team_with_player().await;

    assert_eq!(team.get_dashboard().await["rpeCompletion"]["percent"], Value::Null);
}

#[actix_web::test]
async fn player_added_after_close_leaves_completion_unchanged() {
    let (team, bea, session) = create_started_session().await;
    session.submit_rpe(&bea, 7, 90).await;
    team.app.advance_days(7);

    team.add_player("Kofi").await;

    assert_eq!(
        session.get_detail().await["session"]["completion"],
        json!({ "completed": 1, "expected": 1, "percent": 100 })
    );
}

#[actix_web::test]
async fn player_archived_after_close_stays_in_completion() {
    let (team, bea, session) = create_started_session().await;
    team.app.advance_days(7);

    team.archive_player(&bea).await;

    assert_eq!(session.get_detail().await["session"]["completion"]["expected"], 1);
}
