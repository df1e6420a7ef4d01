use crate::support::*;

impl TestTeam {
    pub async fn list_staff(&self) -> Value {
        self.owner.get(&self.format_path("staff")).await.expect_success()
    }

    pub async fn get_membership_id(&self, member: &Client) -> String {
        get_string(&self.get_membership(member).await, "id")
    }

    /// Returns the member's entry for this team in `/me`, or null.
    pub async fn get_membership(&self, member: &Client) -> Value {
        let me = member.get("/me").await.expect_success();
        let mut memberships = me["memberships"].as_array().unwrap().iter();
        memberships.find(|membership| membership["teamId"] == self.id).cloned().unwrap_or_default()
    }

    pub async fn remove_staff_member(&self, member: &Client) {
        let membership_id = self.get_membership_id(member).await;
        self.owner.delete(&format!("/staff/{membership_id}")).await.expect_success();
    }

    async fn transfer_to(&self, membership_id: &str) -> client::Response {
        let body = json!({ "membershipId": membership_id });
        self.owner.post(&self.format_path("transfer"), body).await
    }

    async fn remove_player_from_roster(&self, player: &TestPlayer) {
        self.owner.delete(&format!("/players/{}", player.id)).await.expect_success();
    }

    async fn list_roster_players(&self) -> Value {
        self.owner.get(&self.format_path("roster")).await.expect_success()["players"].take()
    }
}

#[actix_web::test]
async fn staff_list_has_owner_first_and_pending_invites() {
    let team = spawn_app().await.create_team().await;
    team.add_staff_member().await;
    team.invite_staff_member("physio@example.test").await;

    let staff = team.list_staff().await;

    assert_eq!(pluck_field(&staff["members"], "role"), json!(["owner", "staff"]));
    assert_eq!(pluck_field(&staff["invites"], "email"), json!(["physio@example.test"]));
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
async fn player_who_leaves_stays_on_roster_without_account() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_joined_player("Bea").await;

    player.client.post(&team.format_path("leave"), json!({})).await.expect_success();

    assert_eq!(pluck_field(&team.list_roster_players().await, "hasAccount"), json!([false]));
    player.client.get(&player.format_path("wellness")).await.assert_error(403, "membershipRemoved");
}

#[actix_web::test]
async fn transfer_swaps_owner_and_staff_roles() {
    let team = spawn_app().await.create_team().await;
    let member = team.add_staff_member().await;

    team.transfer_to(&team.get_membership_id(&member).await).await.expect_success();

    assert_eq!(team.get_membership(&member).await["role"], "owner");
    assert_eq!(team.get_membership(&team.owner).await["role"], "staff");
}

#[actix_web::test]
async fn transfer_to_member_at_team_limit_is_refused() {
    let team = spawn_app().await.create_team().await;
    let member = team.add_staff_member().await;
    let own_team = json!({ "id": Uuid::new_v4(), "name": "U16", "timeZone": "UTC" });
    member.post("/teams", own_team).await.expect_success();

    let response = team.transfer_to(&team.get_membership_id(&member).await).await;

    response.assert_error(402, "planLimitReached");
    assert_eq!(response.body["details"]["limit"], "newOwnerTeams");
}

#[actix_web::test]
async fn transfer_to_player_is_refused() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_joined_player("Bea").await;

    let response = team.transfer_to(&team.get_membership_id(&player.client).await).await;

    response.assert_invalid_field("membershipId");
}

#[actix_web::test]
async fn transfer_to_removed_staff_member_is_refused() {
    let team = spawn_app().await.create_team().await;
    let member = team.add_staff_member().await;
    let membership_id = team.get_membership_id(&member).await;
    team.remove_staff_member(&member).await;

    team.transfer_to(&membership_id).await.assert_invalid_field("membershipId");
}

#[actix_web::test]
async fn one_of_two_concurrent_transfers_succeeds() {
    let team = spawn_app().await.create_team().await;
    let first_id = team.get_membership_id(&team.add_staff_member().await).await;
    let second_id = team.get_membership_id(&team.add_staff_member().await).await;

    let (first, second) = tokio::join!(team.transfer_to(&first_id), team.transfer_to(&second_id));

    let mut statuses = [first.status, second.status];
    statuses.sort();
    assert_eq!(statuses, [204, 403]);
}

#[actix_web::test]
async fn removed_player_is_off_roster_and_loses_access() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_joined_player("Bea").await;

    team.remove_player_from_roster(&player).await;

    assert_eq!(team.list_roster_players().await, json!([]));
    player.client.get(&player.format_path("wellness")).await.assert_error(403, "membershipRemoved");
}

#[actix_web::test]
async fn removed_player_keeps_entries() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_player("Bea").await;
    player.submit_wellness([4; 5]).await;

    team.remove_player_from_roster(&player).await;

    assert_eq!(player.list_wellness_scores().await, json!([75]));
}

#[actix_web::test]
async fn removing_player_revokes_their_invite() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_player("Bea").await;

    team.remove_player_from_roster(&player).await;

    let user = team.app.create_user().await;
    user.redeem_invite(&player.invite_code).await.assert_error(404, "codeNotValid");
}

#[actix_web::test]
async fn archived_team_allows_removal_and_transfer() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_player("Bea").await;
    let (removed_member, new_owner) =
        (team.add_staff_member().await, team.add_staff_member().await);
    team.archive().await;

    team.remove_player_from_roster(&player).await;
    team.remove_staff_member(&removed_member).await;
    team.transfer_to(&team.get_membership_id(&new_owner).await).await.expect_success();

    let members = team.list_staff().await["members"].take();
    assert_eq!(pluck_field(&members, "email"), json!([new_owner.email, team.owner.email]));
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

#[actix_web::test]
async fn removed_staff_member_cannot_redeem_player_code_that_they_saw() {
    let team = spawn_app().await.create_team().await;
    let (member, player) = (team.add_staff_member().await, team.add_player("Maya").await);

    team.remove_staff_member(&member).await;

    member.redeem_invite(&player.invite_code).await.assert_error(404, "codeNotValid");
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
