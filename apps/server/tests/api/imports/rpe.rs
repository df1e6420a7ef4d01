use super::get_counts;
use crate::support::*;

const TWO_SESSIONS: &str = "Maya,2027-01-04,5,60\nMaya,2027-01-04,5,60";

fn create_file(rows: &str) -> String {
    format!("player,date,rpe,minutes\n{rows}")
}

async fn get_load(player: &TestPlayer, date: &str) -> Value {
    let path = player.format_path(&format!("load?from={date}&to={date}"));
    player.client.get(&path).await.expect_success()["days"][0]["load"].take()
}

/// Logs RPE 7 for 90 minutes on 15 January.
pub async fn log_session(team: &TestTeam, player: &TestPlayer) {
    team.schedule_session(json!({})).await.submit_rpe(player, 7, 90).await;
}

#[actix_web::test]
async fn identical_rows_are_separate_sessions() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_player("Maya").await;

    team.import_file("rpe", create_file(TWO_SESSIONS)).await;

    assert_eq!(get_load(&player, "2027-01-04").await, 600);
}

#[actix_web::test]
async fn concurrent_imports_of_one_file_add_it_once() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_player("Maya").await;
    let file = create_file(TWO_SESSIONS);

    tokio::join!(team.import_file("rpe", &file), team.import_file("rpe", &file));

    assert_eq!(get_load(&player, "2027-01-04").await, 600);
}

#[actix_web::test]
async fn extended_file_adds_only_its_new_rows() {
    let team = spawn_app().await.create_team().await;
    team.import_file("rpe", create_file(TWO_SESSIONS)).await;

    let file = create_file(&format!("{TWO_SESSIONS}\nMaya,2027-01-04,5,60"));
    let summary = team.import_file("rpe", file).await;

    assert_eq!(get_counts(&summary), [1, 0, 2, 0]);
}

#[actix_web::test]
async fn session_logged_in_the_app_is_not_counted_twice() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_joined_player("Maya").await;
    log_session(&team, &player).await;

    team.import_file("rpe", create_file("Maya,2027-01-15,3,30\nMaya,2027-01-15,7,90")).await;

    assert_eq!(get_load(&player, "2027-01-15").await, 720);
}

#[actix_web::test]
async fn row_that_contradicts_a_logged_session_is_a_problem() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_joined_player("Maya").await;
    log_session(&team, &player).await;

    let preview = team.preview_file("rpe", create_file("Maya,2027-01-15,7,85")).await;

    assert_eq!(pluck_field(&preview["problems"], "code"), json!(["conflictingSession"]));
}

#[actix_web::test]
async fn import_evaluates_only_todays_ratio() {
    let team = spawn_app().await.create_team().await;
    let rows = ["2026-12-19", "2027-01-08", "2027-01-09", "2027-01-15"]
        .map(|date| format!("Maya,{date},10,150"));

    team.import_file("rpe", create_file(&rows.join("\n"))).await;

    let alerts = team.list_alerts().await;
    assert_eq!(pluck_field(&alerts, "date"), json!(["2027-01-15"]));
    assert_eq!(alerts[0]["value"], 2.0);
}

#[actix_web::test]
async fn row_past_20_imported_entries_of_a_date_is_a_problem() {
    let team = spawn_app().await.create_team().await;
    team.import_file("rpe", create_file(&"Maya,2027-01-04,5,60\n".repeat(19))).await;

    let rows = "Maya,2027-01-04,6,60\nMaya,2027-01-04,7,60\nMaya,2027-01-05,7,60";
    let preview = team.preview_file("rpe", create_file(rows)).await;

    assert_eq!(pluck_field(&preview["problems"], "code"), json!(["tooManySessions"]));
    assert_eq!(get_counts(&preview["summary"]), [2, 0, 0, 1]);
}

#[actix_web::test]
async fn imported_entries_at_their_limit_leave_room_for_the_players_own() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_joined_player("Maya").await;
    team.import_file("rpe", create_file(&"Maya,2027-01-15,1,1\n".repeat(20))).await;

    log_session(&team, &player).await;

    assert_eq!(get_load(&player, "2027-01-15").await, 650);
}
