use jiff::ToSpan;

use crate::support::*;

/// Logs `load` AU, a multiple of 10, for a session at 07:00Z on `day`; day 0 is 15 January.
async fn log_load(team: &TestTeam, player: &TestPlayer, day: i64, load: i16) -> TestSession {
    set_day(team, day, "07:00");
    let session = team.schedule_session(json!({})).await;
    session.submit_rpe(player, 10, load / 10).await;
    session
}

fn set_day(team: &TestTeam, day: i64, time: &str) {
    team.app.set_time(&format!("{}T{time}:00Z", jiff::civil::date(2027, 1, 15) + day.days()));
}

async fn run_jobs_at(team: &TestTeam, day: i64, time: &str) {
    set_day(team, day, time);
    team.app.run_due_jobs().await;
}

async fn log_loads(team: &TestTeam, player: &TestPlayer, days: &[i64], load: i16) {
    for day in days {
        log_load(team, player, *day, load).await;
    }
}

/// Opens an alert at a ratio of 2.0 on day 27, 11 February. The ratio stays high until day 33.
async fn create_high_load_player() -> (TestTeam, TestPlayer, TestSession) {
    let (team, player) = create_team_with_player().await;
    log_loads(&team, &player, &[0, 14], 1500).await;
    let session = log_load(&team, &player, 27, 3000).await;
    (team, player, session)
}

async fn get_profile_load(team: &TestTeam, player: &TestPlayer) -> Value {
    team.get_profile(player).await["load"].take()
}

#[actix_web::test]
async fn profile_shows_ratio_of_2_with_alert() {
    let (team, player, _) = create_high_load_player().await;

    let profile = team.get_profile(&player).await;

    assert_eq!(profile["load"]["metrics"]["ratio"], 2.0);
    assert_eq!(pluck_field(&profile["alerts"], "kind"), json!(["highLoad"]));
}

#[actix_web::test]
async fn doubled_fourth_week_gives_ratio_of_1_6_and_alert() {
    let (team, player) = create_team_with_player().await;
    log_loads(&team, &player, &[0, 2, 4, 7, 9, 11, 14, 16, 18], 600).await;

    log_loads(&team, &player, &[22, 23, 24, 25, 26, 27], 600).await;

    assert_eq!(get_profile_load(&team, &player).await["metrics"]["ratio"], 1.6);
    assert_eq!(team.list_alert_values("value").await, json!([1.6]));
}

#[actix_web::test]
async fn no_ratio_means_no_alert() {
    let (team, player) = create_team_with_player().await;
    log_load(&team, &player, 0, 100).await;

    log_load(&team, &player, 19, 3000).await;

    assert_eq!(team.list_alerts().await, json!([]));
}

#[actix_web::test]
async fn underload_opens_no_alert() {
    let (team, player) = create_team_with_player().await;
    log_load(&team, &player, 0, 3000).await;

    log_load(&team, &player, 27, 100).await;

    assert_eq!(get_profile_load(&team, &player).await["metrics"]["status"], "underload");
    assert_eq!(team.list_alerts().await, json!([]));
}

#[actix_web::test]
async fn absence_does_not_start_history() {
    let (team, player) = create_team_with_player().await;
    let session = team.schedule_session(json!({})).await;
    session.post_answer(&player.client, &player, json!({ "absent": true })).await.expect_success();

    log_load(&team, &player, 27, 600).await;

    assert_eq!(get_profile_load(&team, &player).await["metrics"]["historyDayCount"], 1);
}

#[actix_web::test]
async fn alert_opens_at_local_midnight_without_write() {
    let team = spawn_app().await.create_team_in_zone("Europe/Oslo").await;
    let player = team.add_player("Bea").await;
    log_loads(&team, &player, &[0, 17, 26], 1500).await;
    run_jobs_at(&team, 27, "22:59").await;
    assert_eq!(team.list_alerts().await, json!([]));

    run_jobs_at(&team, 27, "23:00").await;

    assert_eq!(team.list_alert_values("date").await, json!(["2027-02-12"]));
    assert_eq!(team.list_alert_values("value").await, json!([2.0]));
}

#[actix_web::test]
async fn concurrent_jobs_open_one_alert() {
    let (team, player) = create_team_with_player().await;
    log_loads(&team, &player, &[0, 17, 26], 1500).await;
    set_day(&team, 28, "00:00");

    futures_util::future::join_all((0..3).map(|_| team.app.run_due_jobs())).await;

    assert_eq!(team.list_alert_values("editedAt").await, json!([null]));
}

#[actix_web::test]
async fn one_alert_covers_continuous_period() {
    let (team, player, _) = create_high_load_player().await;
    run_jobs_at(&team, 28, "00:00").await;

    log_load(&team, &player, 29, 600).await;

    assert_eq!(team.list_alert_values("date").await, json!(["2027-02-11"]));
}

#[actix_web::test]
async fn alert_resolves_on_later_day_with_normal_ratio() {
    let (team, _, _) = create_high_load_player().await;

    run_jobs_at(&team, 34, "00:00").await;

    assert_eq!(team.list_alert_values("resolution").await, json!(["cleared"]));
}

#[actix_web::test]
async fn same_day_correction_leaves_alert_until_midnight() {
    let (team, player, session) = create_high_load_player().await;
    session.submit_rpe(&player, 1, 30).await;
    assert_eq!(team.list_alert_values("state").await, json!(["open"]));

    run_jobs_at(&team, 28, "00:00").await;

    assert_eq!(team.list_alert_values("state").await, json!(["resolved"]));
}

#[actix_web::test]
async fn manually_resolved_alert_stays_resolved_during_its_period() {
    let (team, player, _) = create_high_load_player().await;
    let path = format!("/alerts/{}/resolve", get_string(&team.list_alerts().await[0], "id"));
    team.owner.post(&path, json!({ "asOf": team.app.now() })).await.expect_success();

    log_load(&team, &player, 29, 600).await;

    assert_eq!(team.list_alert_values("state").await, json!(["resolved"]));
}

#[actix_web::test]
async fn new_period_opens_new_alert_also_after_downtime() {
    let (team, player, _) = create_high_load_player().await;

    log_load(&team, &player, 45, 3000).await;

    assert_eq!(team.list_alert_values("state").await, json!(["open", "resolved"]));
}

#[actix_web::test]
async fn moving_session_into_acute_window_opens_alert() {
    let (team, player) = create_team_with_player().await;
    log_load(&team, &player, 0, 1500).await;
    let session = log_load(&team, &player, 14, 1500).await;
    set_day(&team, 27, "07:00");

    session.edit(json!({ "startsAt": "2027-02-10T07:00:00Z" })).await;

    assert_eq!(team.list_alert_values("value").await, json!([2.0]));
}

#[actix_web::test]
async fn archived_player_gets_no_alert_at_midnight() {
    let (team, player) = create_team_with_player().await;
    log_loads(&team, &player, &[0, 17, 26], 1500).await;
    team.archive_player(&player).await;

    run_jobs_at(&team, 28, "00:00").await;

    assert_eq!(team.list_alerts().await, json!([]));
}

#[actix_web::test]
async fn profile_counts_forms_of_ended_sessions_in_28_days() {
    let (team, player, _) = create_high_load_player().await;
    for starts_at in ["2027-01-14T17:00:00Z", "2027-02-01T17:00:00Z", "2027-02-11T17:00:00Z"] {
        team.schedule_session(json!({ "startsAt": starts_at })).await;
    }
    set_day(&team, 27, "12:00");

    let load = get_profile_load(&team, &player).await;

    assert_eq!(load["forms"], json!({ "completed": 3, "expected": 4, "percent": 75 }));
}

#[actix_web::test]
async fn load_route_sums_each_day_and_fills_empty_days() {
    let (team, player) = create_team_with_player().await;
    log_loads(&team, &player, &[0, 0, 2], 300).await;

    let path = player.format_path("load?from=2027-01-15&to=2027-01-17");
    let load = player.client.get(&path).await.expect_success();

    assert_eq!(pluck_field(&load["days"], "load"), json!([600, 0, 300]));
}

#[actix_web::test]
async fn load_range_over_366_days_is_refused() {
    let (_, player) = create_team_with_player().await;

    let response =
        player.client.get(&player.format_path("load?from=2026-01-01&to=2027-01-02")).await;

    response.assert_invalid_field("to");
}

#[actix_web::test]
async fn player_cannot_read_load_of_teammate() {
    let (team, bea) = create_team_with_player().await;
    let kofi = team.add_player("Kofi").await;

    let response = bea.client.get(&kofi.format_path("load?from=2027-01-01&to=2027-01-02")).await;

    response.assert_error(404, "notFound");
}

/// Leaves the clock on day 27 at a ratio of 1.33, which becomes 2.0 on day 28.
async fn log_loads_that_peak_on_day_28(team: &TestTeam, player: &TestPlayer) {
    log_loads(team, player, &[0, 17, 26], 1500).await;
    run_jobs_at(team, 27, "20:00").await;
}

#[actix_web::test]
async fn restoring_player_with_high_ratio_opens_alert() {
    let (team, player) = create_team_with_player().await;
    log_loads_that_peak_on_day_28(&team, &player).await;
    team.archive_player(&player).await;
    run_jobs_at(&team, 28, "07:00").await;

    team.owner.post(&player.format_path("restore"), json!({})).await.expect_success();

    assert_eq!(team.list_alert_values("value").await, json!([2.0]));
}

#[actix_web::test]
async fn time_zone_change_to_next_date_opens_alert() {
    let (team, player) = create_team_with_player().await;
    log_loads_that_peak_on_day_28(&team, &player).await;

    let details = json!({ "name": "U18", "timeZone": "Pacific/Auckland" });
    team.owner.put(&format!("/teams/{}", team.id), details).await.expect_success();

    assert_eq!(team.list_alert_values("value").await, json!([2.0]));
}

#[actix_web::test]
async fn failing_evaluation_does_not_block_other_players() {
    let (failing_team, ..) = create_high_load_player().await;
    let team = failing_team.app.create_team().await;
    let player = team.add_joined_player("Maya").await;
    team.app
        .database
        .execute_sql("UPDATE player_active_periods SET starts_at = '2027-01-01'")
        .await;
    log_loads_that_peak_on_day_28(&team, &player).await;
    let sql = "UPDATE alerts SET trigger = '{}';
               UPDATE load_evaluations SET due_at = '2027-01-01'
               WHERE player_id IN (SELECT player_id FROM alerts)";
    team.app.database.execute_sql(sql).await;

    run_jobs_at(&team, 28, "00:00").await;

    assert_eq!(team.list_alert_values("value").await, json!([2.0]));
}
