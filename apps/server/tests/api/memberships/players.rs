use crate::support::*;

#[actix_web::test]
async fn player_who_leaves_stays_on_roster_without_account() {
    let (team, player) = create_team_with_player().await;

    team.leave_as(&player.client).await;

    assert_eq!(pluck_field(&team.list_roster_players().await, "hasAccount"), json!([false]));
}

#[actix_web::test]
async fn player_who_leaves_loses_access() {
    let (team, player) = create_team_with_player().await;

    team.leave_as(&player.client).await;

    player.client.get(&player.format_path("wellness")).await.assert_error(403, "membershipRemoved");
}

#[actix_web::test]
async fn removed_player_is_off_roster() {
    let (team, player) = create_team_with_player().await;

    team.remove_player(&player).await;

    assert_eq!(team.list_roster_players().await, json!([]));
}

#[actix_web::test]
async fn removed_player_loses_access() {
    let (team, player) = create_team_with_player().await;

    team.remove_player(&player).await;

    player.client.get(&player.format_path("wellness")).await.assert_error(403, "membershipRemoved");
}

#[actix_web::test]
async fn removed_player_keeps_entries() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_player("Bea").await;
    player.submit_wellness([4; 5]).await;

    team.remove_player(&player).await;

    assert_eq!(player.list_wellness_scores().await, json!([75]));
}

#[actix_web::test]
async fn removing_player_revokes_their_invite() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_player("Bea").await;

    team.remove_player(&player).await;

    let user = team.app.create_user().await;
    user.redeem_invite(&player.invite_code).await.assert_error(404, "codeNotValid");
}

#[actix_web::test]
async fn archived_team_allows_removal_of_player() {
    let (team, player) = create_team_with_player().await;
    team.archive().await;

    team.remove_player(&player).await;

    assert_eq!(team.list_roster_players().await, json!([]));
}

#[actix_web::test]
async fn disconnected_account_loses_access_to_player() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_joined_player("Maya").await;

    team.owner.delete(&player.format_path("account")).await.expect_success();

    player.client.get(&player.format_path("home")).await.assert_error(404, "notFound");
}

#[actix_web::test]
async fn deletion_of_disconnected_account_keeps_player_on_roster() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_joined_player("Maya").await;
    team.owner.delete(&player.format_path("account")).await.expect_success();

    player.client.delete("/me").await.expect_success();

    assert_eq!(pluck_field(&team.list_roster_players().await, "name"), json!(["Maya"]));
}
