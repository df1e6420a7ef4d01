use itertools::Itertools;
use squadwell_server::domain::plan::Plan;

use super::get_counts;
use crate::support::*;

const AMBIGUOUS_DATE_FILE: &str = "player,date,rpe,minutes\nMaya,01/02/2026,5,60";

#[actix_web::test]
async fn preview_stores_nothing() {
    let team = spawn_app().await.create_team().await;

    let preview = team.preview_file("roster", "Maya Okafor").await;

    assert_eq!(get_counts(&preview["summary"]), [1, 0, 0, 0]);
    assert_eq!(team.list_roster_players().await, json!([]));
}

#[actix_web::test]
async fn player_cannot_preview_or_import() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_joined_player("Maya").await;

    for route in ["imports/preview", "imports"] {
        let path = team.format_path(route);
        let response = player.client.post_file(&path, &[("kind", "roster")], b"Jonas").await;

        response.assert_error(403, "forbidden");
    }
}

#[actix_web::test]
async fn import_with_an_open_question_is_refused() {
    let team = spawn_app().await.create_team().await;

    let response =
        team.post_import("imports", "rpe", AMBIGUOUS_DATE_FILE.as_ref(), json!({})).await;

    response.assert_invalid_field("options");
}

#[actix_web::test]
async fn answered_date_order_is_used() {
    let team = spawn_app().await.create_team().await;
    let options = json!({ "dateOrder": "dayFirst" });

    let response = team.post_import("imports", "rpe", AMBIGUOUS_DATE_FILE.as_ref(), options).await;

    assert_eq!(response.expect_success()["firstDate"], "2026-02-01");
}

#[actix_web::test]
async fn import_past_the_player_limit_stores_nothing() {
    let team = spawn_app().await.create_team().await;
    team.change_plan(Plan::Free).await;
    let file = (1..=16).map(|number| format!("Athlete{number}x Smith")).join("\n");

    let response = team.post_import("imports", "roster", file.as_ref(), json!({})).await;

    response.assert_error(402, "planLimitReached");
    assert_eq!(team.list_roster_players().await, json!([]));
}

#[actix_web::test]
async fn file_of_10_mb_is_read() {
    let team = spawn_app().await.create_team().await;
    let file = format!("Maya{}", " ".repeat(10 * 1024 * 1024 - 4));

    assert_eq!(team.preview_file("roster", file).await["summary"]["rowCount"], 1);
}

#[actix_web::test]
async fn file_above_10_mb_is_refused() {
    let team = spawn_app().await.create_team().await;
    let file = vec![b'a'; 10 * 1024 * 1024 + 1];

    let response = team.post_import("imports/preview", "roster", &file, json!({})).await;

    response.assert_error(413, "payloadTooLarge");
}

#[actix_web::test]
async fn broken_workbook_is_unreadable() {
    let team = spawn_app().await.create_team().await;

    let response = team.post_import("imports/preview", "rpe", b"PK\x03\x04cut", json!({})).await;

    response.assert_error(422, "fileUnreadable");
}

#[actix_web::test]
async fn unknown_kind_is_invalid() {
    let team = spawn_app().await.create_team().await;

    let response = team.post_import("imports/preview", "sessions", b"Maya", json!({})).await;

    response.assert_invalid_field("kind");
}

#[actix_web::test]
async fn player_of_another_team_cannot_be_chosen() {
    let team = spawn_app().await.create_team().await;
    let outsider = team.app.create_team().await.add_player("Maya").await;
    let target = json!({ "type": "existing", "id": outsider.id });
    let options = json!({ "players": [{ "name": "Maya", "target": target }] });

    let response = team.post_import("imports", "roster", b"Maya,Winger", options).await;

    response.assert_invalid_field("options");
}
