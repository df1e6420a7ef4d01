//! Imported history beside the rest of the product: reports, exports, notifications and accounts.

use super::get_counts;
use super::rpe::log_session;
use crate::support::*;

const WELLNESS_FILE: &str = "player,date,sleep,pain,fatigue,stress,mood,comment\n\
                             Bea Ibáñez,2027-01-10,4,3,2,3,4,Sore knee\n\
                             =1+1,2027-01-11,5,5,5,5,5,";
const RPE_FILE: &str = "player,date,rpe,minutes\n\
                        Bea Ibáñez,2027-01-09,5,60\n\
                        Bea Ibáñez,2027-01-09,5,60\n\
                        =1+1,2027-01-11,0,30";

/// Has imported entries, and entries that a player made in the app.
async fn create_team_with_history() -> (TestTeam, TestPlayer) {
    let team = spawn_app().await.create_team_in_zone("Pacific/Auckland").await;
    let player = team.add_joined_player("Bea Ibáñez").await;
    player.submit_wellness([4; 5]).await;
    log_session(&team, &player).await;
    team.import_file("wellness", WELLNESS_FILE).await;
    team.import_file("rpe", RPE_FILE).await;
    (team, player)
}

async fn export_workbook(team: &TestTeam) -> Vec<u8> {
    let path = format!("/reports/export.xlsx?teamId={}&range=season", team.id);
    team.owner.get(&path).await.bytes.to_vec()
}

async fn get_week_figures(team: &TestTeam) -> Value {
    let mut report = team.owner.get(&team.format_path("report?range=week")).await.expect_success();
    report["team"]["current"].take()
}

/// Each player's name, scores and daily loads from 9 to 15 January.
async fn list_scores_and_loads(team: &TestTeam) -> Value {
    let mut rows = Vec::new();
    for player in team.list_roster_players().await.as_array().unwrap() {
        let path =
            format!("/players/{}/load?from=2027-01-09&to=2027-01-15", get_string(player, "id"));
        let days = team.owner.get(&path).await.expect_success()["days"].take();
        rows.push(json!([player["name"], player["recentScores"], pluck_field(&days, "load")]));
    }
    rows.sort_by_key(|row| row[0].to_string());
    rows.into()
}

#[actix_web::test]
async fn export_gives_a_new_team_the_same_scores_and_loads() {
    let (team, _) = create_team_with_history().await;
    let workbook = export_workbook(&team).await;
    let new_team = team.app.create_team().await;

    new_team.import_file("wellness", &workbook).await;
    new_team.import_file("rpe", &workbook).await;

    let expected_rows = json!([
        ["=1+1", [null, null, 100, null, null, null, null], [0, 0, 0, 0, 0, 0, 0]],
        ["Bea Ibáñez", [null, 55, null, null, null, null, 75], [600, 0, 0, 0, 0, 0, 630]],
    ]);
    assert_eq!(list_scores_and_loads(&team).await, expected_rows);
    assert_eq!(list_scores_and_loads(&new_team).await, expected_rows);
}

#[actix_web::test]
async fn export_adds_nothing_to_its_own_team() {
    let (team, _) = create_team_with_history().await;
    let workbook = export_workbook(&team).await;

    let wellness_summary = team.import_file("wellness", &workbook).await;
    let rpe_summary = team.import_file("rpe", &workbook).await;

    assert_eq!(get_counts(&wellness_summary), [0, 0, 3, 0]);
    assert_eq!(get_counts(&rpe_summary), [0, 0, 4, 0]);
}

#[actix_web::test]
async fn imported_day_before_a_player_was_added_counts_as_completed() {
    let (team, _) = create_team_with_history().await;

    let figures = get_week_figures(&team).await;

    // Two imported days, and today for both players.
    assert_eq!(figures["wellnessCompletion"]["completed"], 3);
    assert_eq!(figures["wellnessCompletion"]["expected"], 4);
}

#[actix_web::test]
async fn weekly_load_spreads_over_the_imported_days() {
    let team = spawn_app().await.create_team().await;

    team.import_file("rpe", "player,date,rpe,minutes\nMaya,2027-01-09,7,100").await;

    assert_eq!(get_week_figures(&team).await["weeklyLoad"], 700.0);
}

#[actix_web::test]
async fn alerts_of_an_import_notify_nobody() {
    let team = spawn_app().await.create_team().await;
    let rpe_file = "player,date,rpe,minutes\nMaya,2026-12-19,1,10\nMaya,2027-01-15,10,150";
    let wellness_file = "player,date,sleep,pain,fatigue,stress,mood\nMaya,2027-01-15,1,1,1,1,1";

    team.import_file("rpe", rpe_file).await;
    team.import_file("wellness", wellness_file).await;
    team.app.run_due_jobs().await;

    assert_eq!(team.list_alerts().await.as_array().unwrap().len(), 2);
    assert_eq!(team.owner.get("/notifications").await.expect_success()["items"], json!([]));
}

#[actix_web::test]
async fn data_download_of_a_player_has_their_imported_entries() {
    let (_, player) = create_team_with_history().await;

    let download = player.client.get("/me/export").await.expect_success().to_string();

    assert!(download.contains("Sore knee") && download.contains("2027-01-09"), "{download}");
}

#[actix_web::test]
async fn account_deletion_erases_imported_comments() {
    let (team, player) = create_team_with_history().await;

    player.client.delete("/me").await.expect_success();

    let page = team.owner.get(&player.format_path("wellness")).await.expect_success();
    assert_eq!(pluck_field(&page["items"], "comment"), json!([null, null]));
}
