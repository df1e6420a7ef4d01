use futures_util::join;

use super::*;

async fn post_player(team: &TestTeam, client: &Client) -> Response {
    client.post(&team.format_path("players"), json!({ "id": Uuid::new_v4(), "name": "New" })).await
}

async fn fill_roster(team: &TestTeam, player_count: usize) {
    for index in 0..player_count {
        team.add_player(&format!("Player {index}")).await;
    }
}

fn sort_statuses((first, second): (Response, Response)) -> (u16, u16) {
    (first.status.min(second.status), first.status.max(second.status))
}

#[actix_web::test]
async fn second_team_on_free_is_refused_and_not_created() {
    let team = create_team_on_plan(Plan::Free).await;

    post_team(&team.app, &team.owner).await.assert_plan_limit("teams");

    assert_eq!(list_read_only_reasons(&team.owner).await, json!([null]));
}

#[actix_web::test]
async fn retried_creation_of_only_team_is_not_refused() {
    let team = create_team_on_plan(Plan::Free).await;

    let body = json!({ "id": team.id, "name": "U18", "timeZone": "UTC" });

    assert_eq!(team.owner.post("/teams", body).await.status, 200);
}

#[actix_web::test]
async fn concurrent_first_teams_on_free_give_one_team() {
    let app = spawn_app().await;
    let owner = app.create_user().await;

    let responses = join!(post_team(&app, &owner), post_team(&app, &owner));

    assert_eq!(sort_statuses(responses), (200, 402));
}

#[actix_web::test]
async fn pro_allows_5_teams() {
    let team = create_team_on_plan(Plan::Pro).await;
    for _ in 2..=5 {
        add_younger_team(&team).await;
    }

    post_team(&team.app, &team.owner).await.assert_plan_limit("teams");
}

#[actix_web::test]
async fn writable_team_count_equals_each_plans_limit() {
    let team = create_team_on_plan(Plan::Club).await;
    for _ in 2..=20 {
        add_younger_team(&team).await;
    }

    for plan in Plan::ALL {
        team.change_plan(plan).await;
        let reasons = list_read_only_reasons(&team.owner).await;
        let writable_count = reasons.as_array().unwrap().iter().filter(|it| it.is_null()).count();
        assert_eq!(writable_count, usize::from(plan.get_limits().max_team_count), "{plan:?}");
    }
}

#[actix_web::test]
async fn concurrent_additions_to_14_players_on_free_give_one_refusal() {
    let team = create_team_on_plan(Plan::Free).await;
    fill_roster(&team, 14).await;

    let responses = join!(post_player(&team, &team.owner), post_player(&team, &team.owner));

    assert_eq!(sort_statuses(responses), (200, 402));
    assert_eq!(team.get_dashboard().await["playerCount"], 15);
}

#[actix_web::test]
async fn archived_player_does_not_count() {
    let team = create_team_on_plan(Plan::Free).await;
    fill_roster(&team, 14).await;
    team.archive_player(&team.add_player("Archived").await).await;

    assert_eq!(post_player(&team, &team.owner).await.status, 200);
}

#[actix_web::test]
async fn restoring_player_to_full_roster_is_refused() {
    let team = create_team_on_plan(Plan::Free).await;
    let player = team.add_player("Archived").await;
    team.archive_player(&player).await;
    fill_roster(&team, 15).await;

    team.owner.post(&player.format_path("restore"), json!({})).await.assert_plan_limit("players");
}

#[actix_web::test]
async fn owners_plan_governs_staff_on_larger_plan() {
    let team = create_team_on_plan(Plan::Free).await;
    fill_roster(&team, 15).await;
    let staff = team.add_staff_member().await;
    team.app.set_subscription(&staff, Plan::Club, SubscriptionStatus::Active).await;

    post_player(&team, &staff).await.assert_plan_limit("players");
}

#[actix_web::test]
async fn oversized_roster_keeps_reporting() {
    let team = create_team_on_plan(Plan::Pro).await;
    fill_roster(&team, 15).await;
    let sixteenth_player = team.add_joined_player("Maya").await;

    team.change_plan(Plan::Free).await;

    assert_eq!(sixteenth_player.submit_wellness([5; 5]).await["score"], 100);
}

#[actix_web::test]
async fn oversized_roster_cannot_grow() {
    let team = create_team_on_plan(Plan::Pro).await;
    fill_roster(&team, 16).await;

    team.change_plan(Plan::Free).await;

    post_player(&team, &team.owner).await.assert_plan_limit("players");
}

#[actix_web::test]
async fn grace_counts_as_paid() {
    let team = create_team_on_plan(Plan::Free).await;
    team.app.set_subscription(&team.owner, Plan::Pro, SubscriptionStatus::Grace).await;

    add_younger_team(&team).await;

    assert_eq!(list_read_only_reasons(&team.owner).await, json!([null, null]));
}

#[actix_web::test]
async fn expired_counts_as_free() {
    let team = create_team_on_plan(Plan::Free).await;
    team.app.set_subscription(&team.owner, Plan::Club, SubscriptionStatus::Expired).await;

    post_team(&team.app, &team.owner).await.assert_plan_limit("teams");
}

/// Returns a team that a downgrade made read-only, and its player, who has one entry.
async fn create_read_only_team() -> (TestTeam, TestPlayer) {
    let team = add_younger_team(&create_team_on_plan(Plan::Pro).await).await;
    let player = team.add_joined_player("Maya").await;
    player.submit_wellness([4; 5]).await;
    team.change_plan(Plan::Free).await;
    (team, player)
}

#[actix_web::test]
async fn downgrade_keeps_oldest_team_writable() {
    let (team, _) = create_read_only_team().await;

    assert_eq!(list_read_only_reasons(&team.owner).await, json!([null, "planLimit"]));
}

#[actix_web::test]
async fn read_only_team_says_so_to_its_players() {
    let (_, player) = create_read_only_team().await;

    assert_eq!(list_read_only_reasons(&player.client).await, json!(["planLimit"]));
}

#[actix_web::test]
async fn read_only_team_refuses_entries_and_keeps_stored_ones() {
    let (_, player) = create_read_only_team().await;

    let response = player.put_wellness(&player.client, "2027-01-15", [5; 5]).await;

    response.assert_plan_limit("readOnlyTeam");
    assert_eq!(player.list_wellness_scores().await, json!([75]));
}

#[actix_web::test]
async fn read_only_team_allows_archiving_player() {
    let (team, player) = create_read_only_team().await;

    team.archive_player(&player).await;

    assert_eq!(team.get_dashboard().await["playerCount"], 0);
}

#[actix_web::test]
async fn upgrade_makes_read_only_team_writable() {
    let (team, player) = create_read_only_team().await;

    team.change_plan(Plan::Pro).await;

    assert_eq!(player.submit_wellness([5; 5]).await["score"], 100);
}

#[actix_web::test]
async fn staff_see_owners_plan() {
    let team = create_team_on_plan(Plan::Pro).await;
    let staff = team.add_staff_member().await;

    let team_plan = staff.get(&team.format_path("plan")).await.expect_success();

    assert_eq!(team_plan["effective"]["plan"], "pro");
}
