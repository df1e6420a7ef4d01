use super::*;

fn get_counts(completion: &Value) -> Value {
    json!([completion["completed"], completion["expected"], completion["percent"]])
}

async fn get_wellness_counts(team: &TestTeam) -> Value {
    get_counts(&get_report(team, "range=week").await["team"]["current"]["wellnessCompletion"])
}

async fn get_rpe_counts(team: &TestTeam, query: &str) -> Value {
    get_counts(&get_report(team, query).await["team"]["rpeCompletion"])
}

#[actix_web::test]
async fn one_entry_from_18_players_without_sessions_is_1_of_18() {
    let (team, player) = create_team_days_ago(0).await;
    for index in 2..=18 {
        team.add_player(&format!("Player {index}")).await;
    }
    player.submit_wellness([4; 5]).await;

    assert_eq!(get_wellness_counts(&team).await, json!([1, 18, 5]));
}

#[actix_web::test]
async fn wellness_is_expected_from_day_of_addition() {
    let (team, player) = create_team_days_ago(2).await;
    submit_scores(&player, &[(2, 80), (1, 80)]).await;

    assert_eq!(get_wellness_counts(&team).await, json!([2, 3, 66]));
}

#[actix_web::test]
async fn archived_days_are_not_expected() {
    let (team, player) = create_team_days_ago(10).await;
    run_days_ago(&team.app, 5, team.archive_player(&player)).await;
    team.owner.post(&player.format_path("restore"), json!({})).await.expect_success();

    assert_eq!(get_wellness_counts(&team).await, json!([0, 2, 0]));
}

#[actix_web::test]
async fn entry_on_day_of_archiving_is_expected() {
    let (team, player) = create_team_days_ago(0).await;
    player.submit_wellness([4; 5]).await;

    team.archive_player(&player).await;

    assert_eq!(get_wellness_counts(&team).await, json!([1, 1, 100]));
}

#[actix_web::test]
async fn only_days_with_an_entry_are_expected_before_addition() {
    let (team, player) = create_team_days_ago(0).await;
    player.submit_wellness([4; 5]).await;
    team.app.database.execute_sql("UPDATE wellness_entries SET date = '2027-01-12'").await;

    assert_eq!(get_wellness_counts(&team).await, json!([1, 2, 50]));
}

#[actix_web::test]
async fn no_expected_rpe_form_gives_no_percentage() {
    let (team, _) = create_team_days_ago(0).await;

    assert_eq!(get_rpe_counts(&team, "range=week").await, json!([0, 0, null]));
}

#[actix_web::test]
async fn rpe_counts_closed_and_open_forms_in_range() {
    let (team, player) = create_team_days_ago(7).await;
    for day_count in [7, 6] {
        run_days_ago(&team.app, day_count, team.schedule_session(json!({}))).await;
    }
    log_session(&team, &player, "training", (7, 90)).await;

    assert_eq!(get_rpe_counts(&team, "range=week").await, json!([1, 2, 50]));
}

#[actix_web::test]
async fn session_that_has_not_started_is_not_expected() {
    let (team, _) = create_team_days_ago(1).await;
    team.schedule_session(json!({})).await;

    team.app.advance_minutes(-1);

    assert_eq!(get_rpe_counts(&team, "range=week").await, json!([0, 0, null]));
}

#[actix_web::test]
async fn absent_player_is_not_expected() {
    let (team, player) = create_team_days_ago(0).await;
    let absent_player = team.add_player("Tomás").await;
    let session = log_session(&team, &player, "training", (7, 90)).await;

    session
        .post_answer(&team.owner, &absent_player, json!({ "absent": true }))
        .await
        .expect_success();

    assert_eq!(get_rpe_counts(&team, "range=week").await, json!([1, 1, 100]));
}

#[actix_web::test]
async fn player_added_today_leaves_last_weeks_completion() {
    let (team, player) = create_team_days_ago(7).await;
    run_days_ago(&team.app, 7, log_session(&team, &player, "training", (7, 90))).await;

    team.add_player("Tomás").await;

    assert_eq!(get_rpe_counts(&team, "range=week&offset=1").await, json!([1, 1, 100]));
}

#[actix_web::test]
async fn missing_forms_cover_the_28_days_of_the_ratio() {
    let (team, _) = create_team_days_ago(28).await;
    for day_count in [28, 27, 1] {
        run_days_ago(&team.app, day_count, team.schedule_session(json!({}))).await;
    }

    assert_eq!(get_report(&team, "range=week").await["players"][0]["missingFormCount"], 2);
}
