use crate::support::*;

#[actix_web::test]
async fn player_lists_only_assigned_sessions() {
    let (team, bea) = create_team_with_player().await;
    let kofi = team.add_player("Kofi").await;
    team.schedule_session(json!({ "title": "Gym", "allPlayers": false, "playerIds": [kofi.id] }))
        .await;
    team.schedule_session(json!({ "title": "Pool", "allPlayers": false, "playerIds": [bea.id] }))
        .await;

    let sessions = team.list_sessions_as(&bea.client, "upcoming").await;

    assert_eq!(pluck_field(&sessions, "title"), json!(["Pool"]));
}

#[actix_web::test]
async fn session_detail_tells_player_nothing_of_teammates() {
    let (team, bea) = create_team_with_player().await;
    let kofi = team.add_player("Kofi").await;
    let session =
        team.schedule_session(json!({ "allPlayers": false, "playerIds": [bea.id, kofi.id] })).await;
    session.submit_rpe(&kofi, 7, 90).await;

    let detail = bea.client.get(&session.path).await.expect_success();

    assert!(!detail.to_string().contains(&kofi.id), "{detail}");
    assert_eq!(detail["session"]["completion"], Value::Null);
}

#[actix_web::test]
async fn unassigned_session_is_not_found_for_player() {
    let (team, bea) = create_team_with_player().await;
    let kofi = team.add_player("Kofi").await;
    let session =
        team.schedule_session(json!({ "allPlayers": false, "playerIds": [kofi.id] })).await;

    bea.client.get(&session.path).await.assert_error(404, "notFound");
}

#[actix_web::test]
async fn session_of_another_team_is_not_found() {
    let (team, _) = create_team_with_player().await;
    let session = team.schedule_session(json!({})).await;
    let other_team = team.app.create_team().await;

    other_team.owner.get(&session.path).await.assert_error(404, "notFound");
}

#[actix_web::test]
async fn player_cannot_create_edit_or_delete_session() {
    let (team, bea) = create_team_with_player().await;
    let session = team.schedule_session(json!({})).await;

    let responses = [
        bea.client.post(&team.format_path("sessions"), team.build_session_request(json!({}))).await,
        session.put_fields(&bea.client, "this", json!({})).await,
        bea.client.delete(&session.path).await,
    ];

    assert_eq!(responses.map(|response| response.status), [403; 3]);
}

#[actix_web::test]
async fn staff_member_creates_session() {
    let (team, _) = create_team_with_player().await;
    let physio = team.add_staff_member().await;

    let response =
        physio.post(&team.format_path("sessions"), team.build_session_request(json!({}))).await;

    assert_eq!(response.expect_success()["title"], "Pressing");
}

#[actix_web::test]
async fn player_of_another_team_cannot_be_assigned() {
    let (team, _) = create_team_with_player().await;
    let outsider = team.app.create_team().await.add_player("Kofi").await;

    let response =
        team.post_session_request(json!({ "allPlayers": false, "playerIds": [outsider.id] })).await;

    response.assert_invalid_field("playerIds");
}
