use squadwell_server::domain::plan::Plan;

use super::*;

fn get_dates(report: &Value) -> Value {
    json!([report["period"]["from"], report["period"]["to"]])
}

#[actix_web::test]
async fn week_includes_sixth_day_before_today_and_excludes_seventh() {
    let (team, player) = create_team_days_ago(10).await;
    submit_scores(&player, &[(7, 40), (6, 60), (0, 80)]).await;

    let report = get_report(&team, "range=week").await;

    assert_eq!(get_dates(&report), json!(["2027-01-09", "2027-01-15"]));
    assert_eq!(report["team"]["current"]["wellness"]["score"], 70.0);
}

#[actix_web::test]
async fn period_ends_on_teams_local_date() {
    let team = spawn_app().await.create_team_in_zone("Europe/Oslo").await;
    team.app.set_time("2027-01-15T23:50:00Z");

    let report = get_report(&team, "range=fourWeeks").await;

    assert_eq!(get_dates(&report), json!(["2026-12-20", "2027-01-16"]));
}

#[actix_web::test]
async fn season_runs_from_teams_season_start() {
    let (team, _) = create_team_days_ago(30).await;
    team.app.database.execute_sql("UPDATE teams SET season_start = '2027-01-01'").await;

    let report = get_report(&team, "range=season").await;

    assert_eq!(
        pluck_field(&report["period"]["buckets"], "from"),
        json!(["2027-01-01", "2027-01-04", "2027-01-11"])
    );
}

#[actix_web::test]
async fn season_buckets_start_with_first_week_that_has_player() {
    let (team, _) = create_team_days_ago(8).await;

    let report = get_report(&team, "range=season").await;

    assert_eq!(get_dates(&report), json!(["2026-01-16", "2027-01-15"]));
    assert_eq!(
        pluck_field(&report["period"]["buckets"], "from"),
        json!(["2027-01-04", "2027-01-11"])
    );
}

#[actix_web::test]
async fn earlier_period_exists_until_first_player_was_added() {
    let (team, _) = create_team_days_ago(10).await;

    let this_week = get_report(&team, "range=week").await;
    let last_week = get_report(&team, "range=week&offset=1").await;

    assert_eq!(this_week["period"]["hasEarlierPeriod"], true);
    assert_eq!(last_week["period"]["hasEarlierPeriod"], false);
}

#[actix_web::test]
async fn largest_offset_gives_empty_report() {
    let (team, _) = create_team_days_ago(0).await;

    assert_eq!(get_report(&team, "range=season&offset=520").await["players"], json!([]));
}

#[actix_web::test]
async fn negative_offset_is_refused() {
    let (team, _) = create_team_days_ago(0).await;

    let response = team.owner.get(&team.format_path("report?range=week&offset=-1")).await;

    response.assert_invalid_field("offset");
}

#[actix_web::test]
async fn free_limits_season_to_56_days_with_notice() {
    let (team, player) = create_team_days_ago(60).await;
    submit_scores(&player, &[(56, 40), (55, 80)]).await;
    team.change_plan(Plan::Free).await;

    let report = get_report(&team, "range=season").await;

    assert_eq!(get_dates(&report), json!(["2026-11-21", "2027-01-15"]));
    assert_eq!(report["period"]["isTruncated"], true);
    assert_eq!(report["team"]["current"]["wellness"]["score"], 80.0);
}

#[actix_web::test]
async fn free_refuses_period_before_56_days() {
    let (team, _) = create_team_days_ago(0).await;
    team.change_plan(Plan::Free).await;

    let response = team.owner.get(&team.format_path("report?range=week&offset=8")).await;

    response.assert_plan_limit("reportHistory");
}

#[actix_web::test]
async fn free_omits_comparison_with_period_before_56_days() {
    let (team, player) = create_team_days_ago(60).await;
    submit_scores(&player, &[(56, 40), (55, 80)]).await;
    team.change_plan(Plan::Free).await;

    let report = get_report(&team, "range=week&offset=7").await;

    assert_eq!(report["team"]["previous"], json!(null));
    assert_eq!(report["players"][0]["scoreChange"], json!(null));
}

#[actix_web::test]
async fn ratio_on_free_uses_load_before_56_days() {
    let (team, player) = create_team_days_ago(80).await;
    for day_count in [76, 49] {
        run_days_ago(&team.app, day_count, log_session(&team, &player, "gym", (5, 100))).await;
    }
    team.change_plan(Plan::Free).await;

    let report = get_report(&team, "range=week&offset=7").await;

    assert_eq!(report["players"][0]["loadMetrics"]["ratio"], 2.0);
}
