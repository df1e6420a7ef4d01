//! Staff see the pending player codes, so the end of a staff membership replaces them.

use super::*;

#[actix_web::test]
async fn removal_of_staff_revokes_pending_player_codes() {
    let (team, player, user) = create_invited_player().await;

    team.remove_staff_member(&team.add_staff_member().await).await;

    user.redeem_invite(&player.invite_code).await.assert_error(404, "codeNotValid");
}

#[actix_web::test]
async fn removal_of_staff_revokes_the_code_of_an_archived_player() {
    let (team, player, user) = create_invited_player().await;
    team.archive_player(&player).await;

    team.remove_staff_member(&team.add_staff_member().await).await;

    user.redeem_invite(&player.invite_code).await.assert_error(404, "codeNotValid");
}

#[actix_web::test]
async fn removal_of_staff_issues_new_player_codes() {
    let (team, player, user) = create_invited_player().await;
    team.remove_staff_member(&team.add_staff_member().await).await;

    let invites = team.owner.get(&team.format_path("invites")).await.expect_success();
    let code = get_string(&invites["pending"][0]["invite"], "inviteCode");

    assert_eq!(user.redeem_invite(&code).await.expect_success()["playerId"], player.id);
}

#[actix_web::test]
async fn staff_member_who_leaves_revokes_pending_player_codes() {
    let (team, player, user) = create_invited_player().await;
    let member = team.add_staff_member().await;

    team.leave_as(&member).await;

    user.redeem_invite(&player.invite_code).await.assert_error(404, "codeNotValid");
}

#[actix_web::test]
async fn deletion_of_a_staff_account_revokes_pending_player_codes() {
    let (team, player, user) = create_invited_player().await;

    team.add_staff_member().await.delete("/me").await.expect_success();

    user.redeem_invite(&player.invite_code).await.assert_error(404, "codeNotValid");
}

#[actix_web::test]
async fn player_who_leaves_revokes_no_code() {
    let (team, player, user) = create_invited_player().await;
    let teammate = team.add_joined_player("Kofi").await;

    team.leave_as(&teammate.client).await;

    assert_eq!(user.redeem_invite(&player.invite_code).await.status, 200);
}

#[actix_web::test]
async fn revoking_a_staff_invite_revokes_no_player_code() {
    let (team, player, user) = create_invited_player().await;
    team.invite_staff_member("physio@example.test").await;
    let invite_id = get_string(&team.list_staff().await["invites"][0], "id");

    team.owner.delete(&format!("/staff/{invite_id}")).await.expect_success();

    assert_eq!(user.redeem_invite(&player.invite_code).await.status, 200);
}
