use super::get_counts;
use crate::support::*;

fn create_file(rows: &str) -> String {
    format!("player,date,sleep,pain,fatigue,stress,mood,comment\n{rows}")
}

#[actix_web::test]
async fn rows_become_scored_entries() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_player("Maya").await;
    let file = create_file("Maya,2027-01-04,4,3,2,3,4\nmaya,2027-01-05,5,5,5,5,5");

    team.import_file("wellness", file).await;

    assert_eq!(player.list_wellness_scores().await, json!([100, 55]));
}

#[actix_web::test]
async fn second_import_adds_nothing() {
    let team = spawn_app().await.create_team().await;
    let file = create_file("Maya,2027-01-04,4,3,2,3,4,Sore knee");
    team.import_file("wellness", &file).await;

    let summary = team.import_file("wellness", &file).await;

    assert_eq!(get_counts(&summary), [0, 0, 1, 0]);
}

#[actix_web::test]
async fn own_entry_of_a_player_stays() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_joined_player("Maya").await;
    player.submit_wellness([4; 5]).await;

    team.import_file("wellness", create_file("Maya,2027-01-15,5,5,5,5,5")).await;

    assert_eq!(player.list_wellness_scores().await, json!([75]));
}

#[actix_web::test]
async fn entry_queued_before_the_import_replaces_the_imported_one() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_joined_player("Maya").await;
    team.import_file("wellness", create_file("Maya,2027-01-15,5,5,5,5,5")).await;

    let client = player.client.with_header("X-Queue-Age-Ms", 3_600_000);
    player.put_wellness(&client, "2027-01-15", [4; 5]).await.expect_success();

    assert_eq!(player.list_wellness_scores().await, json!([75]));
}

#[actix_web::test]
async fn import_with_another_scale_corrects_imported_entries() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_player("Maya").await;
    let file = create_file("Maya,2027-01-04,5,1,5,5,5");
    team.import_file("wellness", &file).await;
    let scale = json!({ "range": "oneToFive", "isReversed": true });
    let options = json!({ "scales": [{ "field": "pain", "scale": scale }] });

    team.post_import("imports", "wellness", file.as_ref(), options).await.expect_success();

    assert_eq!(player.list_wellness_scores().await, json!([100]));
}

#[actix_web::test]
async fn latest_response_of_a_date_wins() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_player("Maya").await;
    let file = create_file("Maya,2027-01-04 09:00,5,5,5,5,5\nMaya,2027-01-04 07:00,3,3,3,3,3");

    team.import_file("wellness", file).await;

    assert_eq!(player.list_wellness_scores().await, json!([100]));
}

#[actix_web::test]
async fn only_an_entry_for_today_opens_an_alert() {
    let team = spawn_app().await.create_team().await;
    let file = create_file("Maya,2027-01-14,1,1,1,1,1\nJonas,2027-01-15,1,1,1,1,1");

    team.import_file("wellness", file).await;

    assert_eq!(team.list_alert_values("date").await, json!(["2027-01-15"]));
}

#[actix_web::test]
async fn imported_comment_is_not_unread() {
    let team = spawn_app().await.create_team().await;

    team.import_file("wellness", create_file("Maya,2027-01-14,4,4,4,4,4,Exams")).await;

    assert_eq!(team.get_dashboard().await["unreadComments"], json!([]));
}
