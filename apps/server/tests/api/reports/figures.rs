use super::*;

#[actix_web::test]
async fn missing_entry_is_gap_and_left_out_of_mean() {
    let (team, player) = create_team_days_ago(2).await;
    submit_scores(&player, &[(2, 80), (1, 60)]).await;

    let row = get_report(&team, "range=week").await["players"][0].take();

    assert_eq!(row["figures"]["wellness"]["score"], 70.0);
    assert_eq!(row["scores"], json!([null, null, null, null, 80.0, 60.0, null]));
}

#[actix_web::test]
async fn team_has_mean_of_each_item() {
    let (team, player) = create_team_days_ago(0).await;
    player.submit_wellness([1, 2, 3, 4, 5]).await;
    team.add_player("Tomás").await.submit_wellness([2, 2, 5, 5, 5]).await;

    let report = get_report(&team, "range=week").await;

    assert_eq!(
        report["team"]["buckets"][6]["wellness"],
        json!({ "score": 60.0, "sleep": 1.5, "pain": 2.0, "fatigue": 4.0, "stress": 4.5, "mood": 5.0 })
    );
}

#[actix_web::test]
async fn score_change_compares_with_previous_period() {
    let (team, player) = create_team_days_ago(14).await;
    submit_scores(&player, &[(14, 30), (13, 90), (7, 80), (0, 70)]).await;

    assert_eq!(get_report(&team, "range=week").await["players"][0]["scoreChange"], -15.0);
}

#[actix_web::test]
async fn day_is_compared_with_players_own_baseline() {
    let (team, player) = create_team_days_ago(7).await;
    submit_scores(&player, &[7, 6, 5, 4, 3, 2, 1].map(|day_count| (day_count, 80))).await;
    submit_scores(&player, &[(0, 65)]).await;

    let report = get_report(&team, "range=week").await;

    assert_eq!(
        report["players"][0]["baselineDifferences"],
        json!([null, null, null, null, null, null, -15.0])
    );
}

#[actix_web::test]
async fn season_has_trend_of_weekly_means() {
    let (team, player) = create_team_days_ago(21).await;
    submit_scores(&player, &[(21, 90), (14, 85), (7, 80), (0, 75)]).await;

    let report = get_report(&team, "range=season").await;

    assert_eq!(report["team"]["scoreTrend"], json!({ "intercept": 90.0, "slope": -5.0 }));
}

#[actix_web::test]
async fn team_load_is_per_player_and_split_by_session_type() {
    let (team, player) = create_team_days_ago(0).await;
    team.add_player("Tomás").await;
    log_session(&team, &player, "training", (7, 90)).await;
    log_session(&team, &player, "gym", (4, 50)).await;

    let figures = get_report(&team, "range=week").await["team"]["current"].take();

    assert_eq!(figures["load"], 415.0);
    assert_eq!(
        figures["loadByType"],
        json!({ "training": 315.0, "match": 0.0, "gym": 100.0, "recovery": 0.0, "other": 0.0 })
    );
}

#[actix_web::test]
async fn rpe_0_counts_towards_mean() {
    let (team, player) = create_team_days_ago(0).await;
    log_session(&team, &player, "match", (8, 90)).await;
    log_session(&team, &player, "recovery", (0, 30)).await;

    assert_eq!(get_report(&team, "range=week").await["team"]["current"]["meanRpe"], 4.0);
}

#[actix_web::test]
async fn weekly_load_averages_over_days_on_roster() {
    let (team, player) = create_team_days_ago(13).await;
    log_session(&team, &player, "match", (10, 100)).await;

    assert_eq!(get_report(&team, "range=season").await["team"]["current"]["weeklyLoad"], 500.0);
}

#[actix_web::test]
async fn deleted_session_keeps_its_load() {
    let (team, player) = create_team_days_ago(0).await;
    let session = log_session(&team, &player, "training", (7, 90)).await;

    session.delete("this").await;

    let report = get_report(&team, "range=week").await;
    assert_eq!(report["players"][0]["figures"]["loadByType"]["training"], 630.0);
}

#[actix_web::test]
async fn load_without_session_has_type_other() {
    let (team, player) = create_team_days_ago(0).await;
    log_session(&team, &player, "training", (7, 90)).await;
    team.app.database.execute_sql("UPDATE rpe_entries SET session_id = NULL").await;

    let report = get_report(&team, "range=week").await;

    assert_eq!(report["players"][0]["figures"]["loadByType"]["other"], 630.0);
}

#[actix_web::test]
async fn row_counts_alerts_of_period() {
    let (team, player) = create_team_days_ago(7).await;
    submit_scores(&player, &[(7, 40), (1, 45), (0, 50)]).await;

    assert_eq!(get_report(&team, "range=week").await["players"][0]["alertCount"], 2);
}

#[actix_web::test]
async fn removed_players_data_stays_under_their_name() {
    let (team, player) = create_team_days_ago(1).await;
    submit_scores(&player, &[(1, 80)]).await;

    team.remove_player(&player).await;

    let row = get_report(&team, "range=week").await["players"][0].take();
    assert_eq!(json!([row["name"], row["removed"], row["scores"][5]]), json!(["Maya", true, 80.0]));
}

#[actix_web::test]
async fn player_archived_before_period_has_no_row() {
    let (team, player) = create_team_days_ago(10).await;
    run_days_ago(&team.app, 8, team.archive_player(&player)).await;

    assert_eq!(get_report(&team, "range=week").await["players"], json!([]));
}

#[actix_web::test]
async fn tag_filters_rows_and_team_figures() {
    let (team, player) = create_team_days_ago(0).await;
    player.submit_wellness([5; 5]).await;
    let tag_id = add_tagged_player(&team, "Amir").await;

    let report = get_report(&team, &format!("range=week&tagId={tag_id}")).await;

    assert_eq!(pluck_field(&report["players"], "name"), json!(["Amir"]));
    assert_eq!(report["team"]["current"]["wellness"], json!(null));
}

#[actix_web::test]
async fn tag_of_another_team_is_not_found() {
    let (team, _) = create_team_days_ago(0).await;
    let tag_id = add_tagged_player(&team.app.create_team().await, "Amir").await;

    let path = team.format_path(&format!("report?range=week&tagId={tag_id}"));

    team.owner.get(&path).await.assert_error(404, "notFound");
}

#[actix_web::test]
async fn player_report_has_player_and_team_means() {
    let (team, player) = create_team_days_ago(0).await;
    submit_scores(&player, &[(0, 60)]).await;
    submit_scores(&team.add_player("Tomás").await, &[(0, 90)]).await;

    let report = team.owner.get(&player.format_path("report?range=week")).await.expect_success();

    assert_eq!(report["series"]["current"]["wellness"]["score"], 60.0);
    assert_eq!(report["team"]["current"]["wellness"]["score"], 75.0);
}

#[actix_web::test]
async fn player_cannot_read_any_report() {
    let (team, _) = create_team_days_ago(0).await;
    let player = team.add_joined_player("Tomás").await;

    for path in [
        team.format_path("report?range=week"),
        player.format_path("report?range=week"),
        format!("/reports/export.xlsx?teamId={}&range=week", team.id),
    ] {
        player.client.get(&path).await.assert_error(403, "forbidden");
    }
}
