use crate::support::*;

impl TestTeam {
    async fn transfer_to(&self, membership_id: &str) -> client::Response {
        let body = json!({ "membershipId": membership_id });
        self.owner.post(&self.format_path("transfer"), body).await
    }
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

    response.assert_plan_limit("newOwnerTeams");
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
async fn archived_team_allows_transfer() {
    let team = spawn_app().await.create_team().await;
    let member = team.add_staff_member().await;
    team.archive().await;

    team.transfer_to(&team.get_membership_id(&member).await).await.expect_success();

    assert_eq!(team.get_membership(&member).await["role"], "owner");
}
