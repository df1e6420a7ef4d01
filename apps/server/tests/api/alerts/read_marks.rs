use super::*;
use crate::support::team::create_items;

async fn submit_low_entry(player: &TestPlayer, comment: &str) {
    player.put_comment(&player.client, create_items(55), comment).await.expect_success();
}

async fn list_unread_comments(team: &TestTeam, player: &TestPlayer) -> Value {
    team.get_profile(player).await["unreadComments"].take()
}

#[actix_web::test]
async fn profile_lists_an_unread_comment_that_is_older_than_its_trend() {
    let (team, player) = create_team_with_player().await;
    submit_low_entry(&player, "Can we talk?").await;

    team.app.advance_days(40);

    let expected = json!([{ "date": "2027-01-15", "comment": "Can we talk?" }]);
    assert_eq!(list_unread_comments(&team, &player).await, expected);
}

#[actix_web::test]
async fn shown_comment_is_read_at_any_age() {
    let (team, player) = create_team_with_player().await;
    submit_low_entry(&player, "Can we talk?").await;
    team.app.advance_days(40);

    team.mark_player_seen(&player, team.app.now(), list_unread_comments(&team, &player).await)
        .await;

    assert_eq!(list_unread_comments(&team, &player).await, json!([]));
}

#[actix_web::test]
async fn comment_that_was_not_shown_stays_unread() {
    let (team, player) = create_team_with_player().await;
    submit_low_entry(&player, "Can we talk?").await;

    team.mark_player_seen(&player, team.app.now(), json!([])).await;
    post_alert_action(&team, "seen", team.app.now()).await.expect_success();

    assert_eq!(list_unread_comments(&team, &player).await[0]["comment"], "Can we talk?");
}

#[actix_web::test]
async fn comment_that_changed_after_it_was_shown_stays_unread() {
    let (team, player) = create_team_with_player().await;
    submit_low_entry(&player, "Fine").await;
    let shown_comments = list_unread_comments(&team, &player).await;
    submit_low_entry(&player, "Not fine").await;

    team.mark_player_seen(&player, team.app.now(), shown_comments).await;

    assert_eq!(list_unread_comments(&team, &player).await[0]["comment"], "Not fine");
}

#[actix_web::test]
async fn player_sees_when_their_entry_was_read() {
    let (team, player) = create_team_with_player().await;
    player.submit_wellness(create_items(55)).await;
    team.app.set_time("2027-01-15T20:00:00Z");

    post_alert_action(&team, "seen", team.app.now()).await.expect_success();

    let home = player.client.get(&player.format_path("home")).await.expect_success();
    assert_eq!(home["wellness"]["entries"][0]["readAt"], "2027-01-15T20:00:00Z");
}
