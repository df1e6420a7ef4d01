use super::*;
use crate::support::client::Response;
use crate::support::team::create_wellness_body;

async fn put_pain(player: &TestPlayer, pain: i16, regions: &[&str]) -> Response {
    let mut body = create_wellness_body([3, pain, 3, 4, 3]);
    body["painRegions"] = json!(regions);
    player.client.put(&player.format_path("wellness/2027-01-15"), body).await
}

async fn get_alert_regions(team: &TestTeam) -> Value {
    team.list_alerts().await[0]["trigger"]["painRegions"].take()
}

async fn get_profile_entry(team: &TestTeam, player: &TestPlayer) -> Value {
    let mut profile = team.get_profile(player).await;
    profile["wellness"]["entries"][0].take()
}

#[actix_web::test]
async fn regions_are_stored_once_each_from_head_to_foot() {
    let (team, player) = create_team_with_player().await;

    put_pain(&player, 3, &["leftKnee", "neck", "leftKnee"]).await.expect_success();

    assert_eq!(get_profile_entry(&team, &player).await["painRegions"], json!(["neck", "leftKnee"]));
}

#[actix_web::test]
async fn regions_are_refused_at_pain_4() {
    let (_, player) = create_team_with_player().await;

    put_pain(&player, 4, &["leftKnee"]).await.assert_invalid_field("painRegions");
}

#[actix_web::test]
async fn unknown_region_is_refused() {
    let (_, player) = create_team_with_player().await;

    put_pain(&player, 1, &["tail"]).await.assert_error(422, "invalidInput");
}

#[actix_web::test]
async fn alert_holds_the_regions_of_its_entry() {
    let (team, player) = create_team_with_player().await;

    put_pain(&player, 1, &["leftKnee"]).await.expect_success();

    assert_eq!(get_alert_regions(&team).await, json!(["leftKnee"]));
}

#[actix_web::test]
async fn corrected_region_reaches_the_alert_without_reopening_it() {
    let (team, player) = create_team_with_player().await;
    put_pain(&player, 1, &["rightKnee"]).await.expect_success();
    post_alert_action(&team, "seen", team.app.now()).await.expect_success();

    put_pain(&player, 1, &["leftKnee"]).await.expect_success();

    assert_eq!(get_alert_regions(&team).await, json!(["leftKnee"]));
    assert_eq!(team.list_alert_values("state").await, json!(["seen"]));
}

#[actix_web::test]
async fn edit_to_no_pain_keeps_the_regions_of_the_alert() {
    let (team, player) = create_team_with_player().await;
    put_pain(&player, 1, &["leftKnee"]).await.expect_success();

    put_pain(&player, 5, &[]).await.expect_success();

    assert_eq!(get_alert_regions(&team).await, json!(["leftKnee"]));
}

#[actix_web::test]
async fn changed_region_makes_the_entry_unread() {
    let (team, player) = create_team_with_player().await;
    put_pain(&player, 1, &[]).await.expect_success();
    post_alert_action(&team, "seen", team.app.now()).await.expect_success();

    let entry = put_pain(&player, 1, &["leftKnee"]).await.expect_success();

    assert_eq!(entry["readAt"], json!(null));
}

#[actix_web::test]
async fn export_holds_the_regions() {
    let (_, player) = create_team_with_player().await;
    put_pain(&player, 1, &["leftKnee"]).await.expect_success();

    let export = player.client.get("/me/export").await.expect_success();

    assert_eq!(export["data"]["wellnessEntries"][0]["painRegions"], json!(["leftKnee"]));
}

#[actix_web::test]
async fn account_deletion_erases_the_regions() {
    let (team, player) = create_team_with_player().await;
    put_pain(&player, 1, &["leftKnee"]).await.expect_success();

    player.client.delete("/me").await.expect_success();

    assert_eq!(get_alert_regions(&team).await, json!([]));
    assert_eq!(get_profile_entry(&team, &player).await["painRegions"], json!([]));
}
