use super::*;

#[actix_web::test]
async fn uploaded_photo_becomes_the_players_photo() {
    let (team, player) = create_team_with_player().await;

    let url = player.upload_photo().await;

    assert_eq!(team.list_photo_urls().await, json!([url]));
}

#[actix_web::test]
async fn uploaded_logo_becomes_the_teams_logo() {
    let (team, player) = create_team_with_player().await;

    let url = team.upload_logo().await;

    let me = player.client.get("/me").await.expect_success();
    assert_eq!(me["memberships"][0]["team"]["logoUrl"], url);
}

#[actix_web::test]
async fn photo_is_readable_only_by_staff_and_its_player() {
    let (team, player) = create_team_with_player().await;
    let url = player.upload_photo().await;
    let clients = [
        player.client,
        team.add_staff_member().await,
        team.add_joined_player("Teammate").await.client,
        team.app.create_user().await,
        team.app.create_anonymous_client(),
    ];

    let mut statuses = Vec::new();
    for client in clients {
        statuses.push(client.get(&url).await.status);
    }

    assert_eq!(statuses, [200, 200, 404, 404, 401]);
}

#[actix_web::test]
async fn logo_is_readable_only_by_members() {
    let (team, player) = create_team_with_player().await;
    let url = team.upload_logo().await;

    assert_eq!(player.client.get(&url).await.status, 200);
    assert_eq!(team.app.create_user().await.get(&url).await.status, 404);
}

#[actix_web::test]
async fn player_cannot_change_a_teammates_photo() {
    let (team, player) = create_team_with_player().await;
    let teammate = team.add_joined_player("Teammate").await;

    player.post_photo(&teammate.client, &create_jpeg(8, 8)).await.assert_error(404, "notFound");
}

#[actix_web::test]
async fn player_cannot_change_the_logo() {
    let (team, player) = create_team_with_player().await;

    let response =
        player.client.post_file("/media", &[("teamId", &team.id)], &create_jpeg(8, 8)).await;

    response.assert_error(403, "forbidden");
}

#[actix_web::test]
async fn upload_needs_exactly_one_owner() {
    let (team, player) = create_team_with_player().await;
    let both_owners = [("teamId", team.id.as_str()), ("playerId", player.id.as_str())];

    for fields in [&[], both_owners.as_slice()] {
        let response = team.owner.post_file("/media", fields, &create_jpeg(8, 8)).await;
        response.assert_invalid_field("playerId");
    }
}

#[actix_web::test]
async fn json_body_is_refused() {
    let app = spawn_app().await;
    let user = app.create_user().await;

    user.post("/media", json!({})).await.assert_invalid_field("body");
}
