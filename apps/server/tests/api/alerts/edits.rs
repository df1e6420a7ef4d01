use super::*;
use crate::support::team::create_items;

#[actix_web::test]
async fn edit_to_normal_score_keeps_alert_and_marks_it_edited() {
    let (team, player) = create_team_with_player().await;
    player.submit_wellness(create_items(55)).await;

    player.submit_wellness(create_items(90)).await;

    let alert = &team.list_alerts().await[0];
    assert_eq!(
        json!([alert["state"], alert["value"], alert["editedAt"]]),
        json!(["open", 55.0, "2027-01-15T07:00:00Z"])
    );
}

#[actix_web::test]
async fn edit_does_not_resolve_alert_of_earlier_date() {
    let (team, player) = create_team_with_player().await;
    player.submit_daily_wellness(&[create_items(55)]).await;
    player.submit_wellness(create_items(50)).await;

    player.submit_wellness(create_items(90)).await;

    assert_eq!(team.list_alert_values("state").await, json!(["open", "open"]));
}

#[actix_web::test]
async fn edit_from_normal_to_low_score_opens_alert() {
    let (team, player) = create_team_with_player().await;
    player.submit_wellness(create_items(90)).await;

    player.submit_wellness(create_items(55)).await;

    assert_eq!(team.list_alert_values("value").await, json!([55.0]));
}

#[actix_web::test]
async fn edit_to_lower_score_reopens_resolved_alert() {
    let (team, player) = create_team_with_player().await;
    player.submit_wellness(create_items(55)).await;
    post_alert_action(&team, "resolve", team.app.now()).await.expect_success();

    player.submit_wellness(create_items(40)).await;

    let alert = &team.list_alerts().await[0];
    assert_eq!(
        json!([alert["state"], alert["value"], alert["seenAt"]]),
        json!(["open", 40.0, null])
    );
}

#[actix_web::test]
async fn edit_to_new_item_of_1_reopens_alert_despite_higher_score() {
    let (team, player) = create_team_with_player().await;
    player.submit_wellness(create_items(55)).await;
    post_alert_action(&team, "resolve", team.app.now()).await.expect_success();

    player.submit_wellness([5, 1, 5, 5, 5]).await;

    let alert = &team.list_alerts().await[0];
    assert_eq!(json!([alert["state"], alert["trigger"]["items"]["pain"]]), json!(["open", 1]));
}

#[actix_web::test]
async fn edit_to_higher_low_score_leaves_alert_resolved() {
    let (team, player) = create_team_with_player().await;
    player.submit_wellness(create_items(40)).await;
    post_alert_action(&team, "resolve", team.app.now()).await.expect_success();

    player.submit_wellness(create_items(55)).await;

    assert_eq!(team.list_alert_values("state").await, json!(["resolved"]));
}

#[actix_web::test]
async fn resolving_is_refused_after_an_unseen_worse_edit() {
    let (team, player) = create_team_with_player().await;
    player.submit_wellness(create_items(55)).await;
    let opened_at = get_string(&team.list_alerts().await[0], "openedAt").parse().unwrap();
    team.app.advance_minutes(1);
    player.submit_wellness(create_items(30)).await;

    post_alert_action(&team, "resolve", opened_at).await.assert_error(409, "alertChanged");
}
