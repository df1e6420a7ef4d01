use crate::support::*;

#[actix_web::test]
async fn staff_list_has_owner_first() {
    let team = spawn_app().await.create_team().await;
    team.add_staff_member().await;

    assert_eq!(pluck_field(&team.list_staff().await["members"], "role"), json!(["owner", "staff"]));
}

#[actix_web::test]
async fn owner_sees_pending_staff_invites() {
    let team = spawn_app().await.create_team().await;
    team.invite_staff_member("physio@example.test").await;

    let invites = team.list_staff().await["invites"].take();

    assert_eq!(pluck_field(&invites, "email"), json!(["physio@example.test"]));
}

#[actix_web::test]
async fn staff_member_sees_no_staff_invites() {
    let team = spawn_app().await.create_team().await;
    let member = team.add_staff_member().await;
    team.invite_staff_member("physio@example.test").await;

    let staff = member.get(&team.format_path("staff")).await.expect_success();

    assert_eq!(staff["invites"], json!([]));
}

#[actix_web::test]
async fn revoked_staff_invite_cannot_be_redeemed() {
    let team = spawn_app().await.create_team().await;
    let user = team.app.create_user().await;
    let code = team.invite_staff_member(&user.email).await;
    let invite_id = get_string(&team.list_staff().await["invites"][0], "id");

    team.owner.delete(&format!("/staff/{invite_id}")).await.expect_success();

    user.redeem_invite(&code).await.assert_error(404, "codeNotValid");
}

#[actix_web::test]
async fn removed_staff_member_loses_access_at_once() {
    let team = spawn_app().await.create_team().await;
    let member = team.add_staff_member().await;

    team.remove_staff_member(&member).await;

    member.get(&team.format_path("dashboard")).await.assert_error(403, "membershipRemoved");
    assert_eq!(team.get_membership(&member).await, Value::Null);
}

#[actix_web::test]
async fn removed_staff_member_can_be_invited_again() {
    let team = spawn_app().await.create_team().await;
    let member = team.add_staff_member().await;
    team.remove_staff_member(&member).await;

    member.redeem_invite(&team.invite_staff_member(&member.email).await).await.expect_success();

    assert_eq!(member.get(&team.format_path("dashboard")).await.status, 200);
}

#[actix_web::test]
async fn owner_cannot_remove_own_membership() {
    let team = spawn_app().await.create_team().await;
    let membership_id = team.get_membership_id(&team.owner).await;

    let response = team.owner.delete(&format!("/staff/{membership_id}")).await;

    response.assert_error(409, "ownerCannotLeave");
}

#[actix_web::test]
async fn owner_cannot_leave() {
    let team = spawn_app().await.create_team().await;

    let response = team.owner.post(&team.format_path("leave"), json!({})).await;

    response.assert_error(409, "ownerCannotLeave");
}

#[actix_web::test]
async fn archived_team_allows_removal_of_staff() {
    let team = spawn_app().await.create_team().await;
    let member = team.add_staff_member().await;
    team.archive().await;

    team.remove_staff_member(&member).await;

    assert_eq!(team.get_membership(&member).await, Value::Null);
}

#[actix_web::test]
async fn team_has_at_most_50_staff_and_staff_invites() {
    let team = spawn_app().await.create_team().await;
    for index in 0..49 {
        team.invite_staff_member(&format!("staff{index}@example.test")).await;
    }

    let body = json!({ "email": "physio@example.test" });
    let response = team.owner.post(&team.format_path("staff-invites"), body).await;

    response.assert_error(409, "staffLimitReached");
}
