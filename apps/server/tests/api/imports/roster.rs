use itertools::Itertools;

use super::get_counts;
use crate::support::*;

const FILE: &str = "First name;Last name;Position;Email;Tags\n\
                    Maya;Okafor;Winger;maya@example.test;Rehab, Starters\n\
                    Jonas;Lind;;;starters";

#[actix_web::test]
async fn players_get_their_details() {
    let team = spawn_app().await.create_team().await;

    team.import_file("roster", FILE).await;

    let players = team.list_roster_players().await;
    assert_eq!(pluck_field(&players, "name"), json!(["Jonas Lind", "Maya Okafor"]));
    assert_eq!(pluck_field(&players, "position"), json!([null, "Winger"]));
}

#[actix_web::test]
async fn players_share_a_tag_in_any_case() {
    let team = spawn_app().await.create_team().await;

    team.import_file("roster", FILE).await;

    let roster = team.owner.get(&team.format_path("roster")).await.expect_success();
    assert_eq!(pluck_field(&roster["tags"], "label"), json!(["Rehab", "Starters"]));
    assert_eq!(roster["players"][0]["tagIds"], json!([roster["tags"][1]["id"]]));
}

#[actix_web::test]
async fn second_import_adds_nothing() {
    let team = spawn_app().await.create_team().await;
    team.import_file("roster", FILE).await;

    let summary = team.import_file("roster", FILE).await;

    assert_eq!(get_counts(&summary), [0, 0, 2, 0]);
}

#[actix_web::test]
async fn existing_player_gains_a_missing_detail_and_keeps_a_stored_one() {
    let team = spawn_app().await.create_team().await;
    team.import_file("roster", "name,position\nJonas,\nMaya,Winger").await;

    team.import_file("roster", "name,position\nJonas,Keeper\nMaya,Keeper").await;

    let players = team.list_roster_players().await;
    assert_eq!(pluck_field(&players, "position"), json!(["Keeper", "Winger"]));
}

#[actix_web::test]
async fn names_match_whatever_their_case_accents_and_order() {
    let team = spawn_app().await.create_team().await;
    team.add_player("Bea Ibáñez").await;
    team.add_player("Maya Okafor").await;

    let preview = team.preview_file("roster", "name\nBEA  IBANEZ\n\"Okafor, Maya\"\nJonas").await;

    let matched_names = pluck_field(&preview["players"], "matchedPlayerName");
    assert_eq!(matched_names, json!(["Bea Ibáñez", "Maya Okafor", null]));
}

#[actix_web::test]
async fn name_of_two_players_is_a_question() {
    let team = spawn_app().await.create_team().await;
    team.add_player("Alex Kim").await;
    team.add_player("Alex Kim").await;

    let preview = team.preview_file("roster", "Alex Kim\nAlex Kim (2)").await;

    assert_eq!(pluck_field(&preview["players"], "status"), json!(["ambiguous", "ambiguous"]));
}

#[actix_web::test]
async fn repeated_name_is_added_once() {
    let team = spawn_app().await.create_team().await;

    let summary = team.import_file("roster", "Zoë\nzoe").await;

    assert_eq!(get_counts(&summary), [1, 0, 0, 1]);
}

#[actix_web::test]
async fn skipped_name_is_not_added() {
    let team = spawn_app().await.create_team().await;
    let options = json!({ "players": [{ "name": "U18 list", "target": { "type": "skip" } }] });

    team.post_import("imports", "roster", b"U18 list\nMaya", options).await.expect_success();

    assert_eq!(pluck_field(&team.list_roster_players().await, "name"), json!(["Maya"]));
}

#[actix_web::test]
async fn tag_51_is_a_problem() {
    let team = spawn_app().await.create_team().await;
    let tags = (1..=51).map(|number| format!("T{number}")).join(",");

    let preview = team.preview_file("roster", format!("name,tags\nMaya,\"{tags}\"")).await;

    assert_eq!(pluck_field(&preview["problems"], "value"), json!(["T51"]));
}

#[actix_web::test]
async fn import_sends_no_email() {
    let team = spawn_app().await.create_team().await;

    team.import_file("roster", FILE).await;
    team.app.run_due_jobs().await;

    assert!(team.app.mailer.list_emails_to("maya@example.test").await.is_empty());
}
