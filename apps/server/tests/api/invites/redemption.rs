use super::*;

#[actix_web::test]
async fn redeeming_links_user_to_player() {
    let (team, player, user) = create_invited_player().await;

    let membership = user.redeem_invite(&player.invite_code).await.expect_success();

    assert_eq!(
        json!([membership["teamId"], membership["role"], membership["playerId"]]),
        json!([team.id, "player", player.id])
    );
}

#[actix_web::test]
async fn code_is_read_in_any_case_with_spaces_and_hyphens() {
    let (_, player, user) = create_invited_player().await;
    let (first_half, second_half) = player.invite_code.split_at(4);

    let response =
        user.redeem_invite(&format!(" {} - {second_half} ", first_half.to_lowercase())).await;

    assert_eq!(response.status, 200);
}

#[actix_web::test]
async fn preview_names_team_player_and_staff() {
    let (team, player, user) = create_invited_player().await;
    let physio = team.app.sign_in("priya@example.test").await;
    physio.redeem_invite(&team.invite_staff_member(&physio.email).await).await.expect_success();

    let preview = user.post("/invites/preview", json!({ "code": player.invite_code })).await.body;

    assert_eq!(json!([preview["teamName"], preview["playerName"]]), json!(["U18", "Bea"]));
    assert!(preview["staffNames"].as_array().unwrap().contains(&json!("priya")));
}

#[actix_web::test]
async fn used_code_is_not_valid() {
    let (team, player, user) = create_invited_player().await;
    user.redeem_invite(&player.invite_code).await.expect_success();

    let response = team.app.create_user().await.redeem_invite(&player.invite_code).await;

    response.assert_error(404, "codeNotValid");
}

#[actix_web::test]
async fn code_expires_after_14_days() {
    let (team, player, user) = create_invited_player().await;

    team.app.advance_days(14);

    user.redeem_invite(&player.invite_code).await.assert_error(404, "codeNotValid");
}

#[actix_web::test]
async fn reissuing_replaces_old_code() {
    let (team, player, user) = create_invited_player().await;

    let invite = team.owner.post(&player.format_path("invite"), json!({})).await.expect_success();

    let old_code_status = user.redeem_invite(&player.invite_code).await.status;
    let new_code_status = user.redeem_invite(&get_string(&invite, "inviteCode")).await.status;
    assert_eq!([old_code_status, new_code_status], [404, 200]);
}

#[actix_web::test]
async fn concurrent_redemptions_give_one_membership() {
    let (team, player, first_user) = create_invited_player().await;
    let second_user = team.app.create_user().await;

    let (first, second) = futures_util::join!(
        first_user.redeem_invite(&player.invite_code),
        second_user.redeem_invite(&player.invite_code)
    );

    let mut statuses = [first.status, second.status];
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 404]);
}

#[actix_web::test]
async fn staff_invite_is_not_valid_for_another_address() {
    let (team, _, user) = create_invited_player().await;

    let code = team.invite_staff_member("physio@example.test").await;

    user.redeem_invite(&code).await.assert_error(404, "codeNotValid");
}

#[actix_web::test]
async fn valid_code_is_refused_after_10_failures_in_an_hour() {
    let (_, player, user) = create_invited_player().await;
    for _ in 0..10 {
        user.redeem_invite("AAAAAAAA").await.assert_error(404, "codeNotValid");
    }

    user.redeem_invite(&player.invite_code).await.assert_error(429, "rateLimited");
}

#[actix_web::test]
async fn member_cannot_consume_another_invite_of_same_team() {
    let (team, player, user) = create_invited_player().await;

    team.owner.redeem_invite(&player.invite_code).await.assert_error(409, "alreadyMember");

    assert_eq!(user.redeem_invite(&player.invite_code).await.status, 200);
}

#[actix_web::test]
async fn user_can_be_owner_in_one_team_and_player_in_another() {
    let (team, player, _) = create_invited_player().await;
    team.app.advance_minutes(1);
    let coach = team.app.create_team().await.owner;

    coach.redeem_invite(&player.invite_code).await.expect_success();

    let me = coach.get("/me").await.expect_success();
    assert_eq!(pluck_field(&me["memberships"], "role"), json!(["player", "owner"]));
}
