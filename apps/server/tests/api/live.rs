use squadwell_server::state::AppState;

use crate::support::app::start_http_server;
use crate::support::socket::Socket;
use crate::support::*;

impl Client {
    /// Causes a `membershipsChanged` message. Messages arrive in commit order, so receiving it next
    /// shows that the socket got nothing for earlier writes.
    async fn publish_marker(&self) {
        let body = json!({ "id": Uuid::new_v4(), "name": "Marker", "timeZone": "UTC" });
        self.post("/teams", body).await.expect_success();
    }
}

fn create_wellness_message(team: &TestTeam) -> Value {
    json!({ "type": "teamChanged", "teamId": team.id, "topic": "wellness" })
}

#[actix_web::test]
async fn wellness_entry_reaches_staff_without_values() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_player("Maya").await;
    let mut socket = team.owner.open_socket().await;

    player.submit_wellness([4, 4, 4, 4, 4]).await;

    assert_eq!(socket.receive_message().await, create_wellness_message(&team));
}

#[actix_web::test]
async fn event_reaches_socket_of_another_server_process() {
    let app = spawn_app().await;
    let team = app.create_team().await;
    let player = team.add_joined_player("Maya").await;
    let remote_owner =
        team.owner.with_base_url(&start_http_server(&app.create_second_process_state()));
    let mut socket = remote_owner.open_socket().await;

    player.submit_wellness([4, 4, 4, 4, 4]).await;

    assert_eq!(socket.receive_message().await, create_wellness_message(&team));
}

#[actix_web::test]
async fn teammate_socket_receives_nothing() {
    let team = spawn_app().await.create_team().await;
    let teammate = team.add_joined_player("Bea").await;
    let mut socket = teammate.client.open_socket().await;

    team.add_joined_player("Maya").await.submit_wellness([1, 1, 1, 1, 1]).await;

    teammate.client.publish_marker().await;
    assert_eq!(socket.receive_message().await, json!({ "type": "membershipsChanged" }));
}

#[actix_web::test]
async fn staff_of_another_team_receives_nothing() {
    let app = spawn_app().await;
    let (team, other_team) = (app.create_team().await, app.create_team().await);
    let mut socket = other_team.owner.open_socket().await;

    team.add_player("Maya").await.submit_wellness([4, 4, 4, 4, 4]).await;

    other_team.owner.publish_marker().await;
    assert_eq!(socket.receive_message().await, json!({ "type": "membershipsChanged" }));
}

#[actix_web::test]
async fn open_socket_receives_events_of_team_joined_later() {
    let app = spawn_app().await;
    let team = app.create_team().await;
    let player = team.add_player("Maya").await;
    let client = app.create_user().await;
    let mut socket = client.open_socket().await;
    client.redeem_invite(&player.invite_code).await.expect_success();

    player.submit_wellness([4, 4, 4, 4, 4]).await;

    assert_eq!(socket.receive_message().await, json!({ "type": "membershipsChanged" }));
    assert_eq!(socket.receive_message().await["topic"], "memberships");
    assert_eq!(socket.receive_message().await, create_wellness_message(&team));
}

#[actix_web::test]
async fn removed_member_is_told_and_receives_no_later_event() {
    let app = spawn_app().await;
    let team = app.create_team().await;
    let player = team.add_player("Maya").await;
    let physio = team.add_staff_member().await;
    let mut socket = physio.open_socket().await;

    let sql = "UPDATE memberships SET status = 'removed' WHERE role = 'staff'";
    app.database.execute_sql(sql).await;
    player.submit_wellness([4, 4, 4, 4, 4]).await;

    assert_eq!(socket.receive_message().await, json!({ "type": "membershipsChanged" }));
    physio.publish_marker().await;
    assert_eq!(socket.receive_message().await, json!({ "type": "membershipsChanged" }));
}

#[actix_web::test]
async fn sign_out_closes_socket_of_that_token() {
    let app = spawn_app().await;
    let user = app.create_user().await;
    let mut socket = user.open_socket().await;

    user.post("/auth/signout", json!({})).await.expect_success();

    assert_eq!(socket.receive_message().await, json!({ "type": "unauthenticated" }));
    assert_eq!(socket.receive_message().await, "closed");
}

#[actix_web::test]
async fn sign_out_keeps_socket_of_another_device() {
    let app = spawn_app().await;
    let phone = app.create_user().await;
    let tablet = app.sign_in(&phone.email).await;
    let mut socket = tablet.open_socket().await;

    phone.post("/auth/signout", json!({})).await.expect_success();

    tablet.publish_marker().await;
    assert_eq!(socket.receive_message().await, json!({ "type": "membershipsChanged" }));
}

#[actix_web::test]
async fn account_deletion_closes_socket() {
    let app = spawn_app().await;
    let mut socket = app.create_user().await.open_socket().await;

    app.database.execute_sql("DELETE FROM users").await;

    assert_eq!(socket.receive_message().await, json!({ "type": "unauthenticated" }));
    assert_eq!(socket.receive_message().await, "closed");
}

#[actix_web::test]
async fn unknown_token_is_refused() {
    let app = spawn_app().await;

    let mut socket = Socket::open(&app.base_url, json!({ "token": "unknown" })).await;

    assert_eq!(socket.receive_message().await, json!({ "type": "unauthenticated" }));
    assert_eq!(socket.receive_message().await, "closed");
}

#[actix_web::test]
async fn first_message_without_token_closes_socket() {
    let app = spawn_app().await;

    let mut socket = Socket::open(&app.base_url, json!({ "type": "hello" })).await;

    assert_eq!(socket.receive_message().await, "closed");
}

#[actix_web::test]
async fn eleventh_socket_of_user_is_refused() {
    let app = spawn_app().await;
    let user = app.create_user().await;
    let _sockets = futures_util::future::join_all((0..10).map(|_| user.open_socket())).await;

    let mut socket = Socket::open(&user.base_url, json!({ "token": user.token })).await;

    assert_eq!(socket.receive_message().await, "closed");
}

#[actix_web::test]
async fn lost_listen_connection_closes_sockets_then_recovers() {
    let app = spawn_app().await;
    let user = app.create_user().await;
    let mut socket = user.open_socket().await;

    let sql = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND pid <> pg_backend_pid()";
    app.database.execute_sql(sql).await;

    assert_eq!(socket.receive_message().await, "closed");
    let mut user_with_new_pool = user.clone();
    let pool = app.database.connector.create_pool(1.try_into().unwrap()).unwrap();
    user_with_new_pool.base_url = start_http_server(&AppState { pool, ..app.state.clone() });
    let mut socket = user_with_new_pool.open_socket().await;
    user_with_new_pool.publish_marker().await;
    assert_eq!(socket.receive_message().await, json!({ "type": "membershipsChanged" }));
}

#[actix_web::test]
async fn request_without_upgrade_is_invalid() {
    let app = spawn_app().await;
    let client = app.create_anonymous_client();

    client.get("/live").await.assert_invalid_field("Upgrade");
}
