use super::*;
use crate::support::team::create_items;

#[actix_web::test]
async fn opening_alert_marks_it_seen() {
    let (team, player) = create_team_with_player().await;
    player.submit_wellness(create_items(55)).await;

    post_alert_action(&team, "seen", team.app.now()).await.expect_success();

    assert_eq!(team.list_alert_values("state").await, json!(["seen"]));
}

#[actix_web::test]
async fn opening_profile_marks_alert_seen_and_leaves_it_on_dashboard() {
    let (team, player) = create_team_with_player().await;
    player.submit_wellness(create_items(55)).await;

    team.open_profile(&player).await;

    assert_eq!(team.get_dashboard().await["attention"][0]["alerts"][0]["state"], "seen");
}

#[actix_web::test]
async fn cached_profile_does_not_mark_newer_alert_seen() {
    let (team, player) = create_team_with_player().await;
    let cached_at = team.app.now();
    team.app.advance_minutes(1);
    player.submit_wellness(create_items(55)).await;

    team.mark_player_seen(&player, cached_at, json!([])).await;

    assert_eq!(team.list_alert_values("state").await, json!(["open"]));
}

#[actix_web::test]
async fn alert_stays_open_over_days_without_entries() {
    let (team, player) = create_team_with_player().await;
    player.submit_wellness(create_items(55)).await;

    team.app.advance_days(3);
    team.app.run_due_jobs().await;

    assert_eq!(team.list_alert_values("state").await, json!(["open"]));
}

#[actix_web::test]
async fn normal_entry_on_monday_resolves_unseen_alert_of_friday() {
    let (team, player) = create_team_with_player().await;
    player.submit_wellness(create_items(55)).await;
    team.app.advance_days(3);

    player.submit_wellness(create_items(75)).await;

    let alert = &team.list_alerts().await[0];
    assert_eq!(
        json!([alert["state"], alert["resolution"], alert["seenAt"]]),
        json!(["resolved", "cleared", null])
    );
}

#[actix_web::test]
async fn late_entry_does_not_resolve_newer_alert() {
    let (team, player) = create_team_with_player().await;
    team.app.advance_days(1);
    player.submit_wellness(create_items(55)).await;
    let delayed_client = player.client.with_header("X-Queue-Age-Ms", 24 * 3_600_000);

    player.put_wellness(&delayed_client, "2027-01-15", create_items(90)).await.expect_success();

    assert_eq!(team.list_alert_values("state").await, json!(["open"]));
}

#[actix_web::test]
async fn resolving_alert_resolves_earlier_alerts_of_its_kind() {
    let (team, player) = create_team_with_player().await;
    player.submit_daily_wellness(&[create_items(55), create_items(50)]).await;

    post_alert_action(&team, "resolve", team.app.now()).await.expect_success();

    assert_eq!(team.list_alert_values("resolution").await, json!(["manual", "manual"]));
}

#[actix_web::test]
async fn archiving_player_resolves_their_alerts() {
    let (team, player) = create_team_with_player().await;
    player.submit_wellness(create_items(55)).await;

    team.archive_player(&player).await;

    assert_eq!(team.list_alert_values("state").await, json!(["resolved"]));
}
