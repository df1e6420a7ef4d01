use std::sync::Arc;

use async_trait::async_trait;
use squadwell_server::adapters::push_sender::{Push, PushSender};
use squadwell_server::db::connection::Connection;
use squadwell_server::error::AppResult;
use squadwell_server::jobs;
use squadwell_server::state::AppState;

use super::*;

/// Fails as a process does that stops before its transaction commits.
struct CrashingPushSender;

#[async_trait]
impl PushSender for CrashingPushSender {
    async fn send_pushes(&self, _: &mut Connection, _: &[Push]) -> AppResult<()> {
        Err(anyhow::anyhow!("the process stopped").into())
    }
}

#[actix_web::test]
async fn two_processes_record_and_send_each_notification_once() {
    let team = spawn_app().await.create_team().await;
    let app = &team.app;
    let maya = team.add_player_with_device("Maya").await;
    team.schedule_pressing(json!({})).await;
    let second_state = app.create_second_process_state();
    app.set_time("2027-01-15T16:30:00Z");

    tokio::try_join!(jobs::run_due_jobs(&app.state), jobs::run_due_jobs(&second_state)).unwrap();

    assert_eq!(app.list_push_titles("Maya", "").await, ["U18: Pressing", WELLNESS_REMINDER_TITLE]);
    let inbox = maya.client.get("/notifications").await.expect_success();
    assert_eq!(inbox["items"].as_array().unwrap().len(), 2);
}

#[actix_web::test]
async fn restart_during_sending_delivers_the_one_recorded_notification() {
    let app = spawn_app().await;
    let maya = app.create_team().await.add_player_with_device("Maya").await;
    app.set_time("2027-01-15T08:00:00Z");
    let crashing_state =
        AppState { push_sender: Arc::new(CrashingPushSender), ..app.state.clone() };
    jobs::run_due_jobs(&crashing_state).await.unwrap_err();

    jobs::run_due_jobs(&app.create_second_process_state()).await.unwrap();

    assert_eq!(app.list_push_titles("Maya", "").await, [WELLNESS_REMINDER_TITLE]);
    assert_eq!(maya.client.list_inbox("wellnessReminder").await.len(), 1);
}

#[actix_web::test]
async fn warning_reaches_the_socket_without_a_tick() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_joined_player("Maya").await;
    team.owner.register_device("coach", &[]).await;
    let mut socket = team.owner.open_socket().await;
    tokio::spawn(jobs::notifications::dispatch_pushes(team.app.state.clone()));

    player.submit_wellness(LOW_ITEMS).await;

    assert_eq!(socket.receive_message().await["topic"], "wellness");
    assert_eq!(socket.receive_message().await, json!({ "type": "inboxChanged" }));
}

#[actix_web::test]
async fn token_registered_twice_gets_one_push() {
    let app = spawn_app().await;
    let player = app.create_team().await.add_player_with_device("Maya").await;
    let body = json!({ "token": "Maya", "platform": "android" });
    player.client.post("/device-tokens", body).await.expect_success();

    app.run_jobs_at("2027-01-15T08:00:00Z").await;

    assert_eq!(app.list_push_titles("Maya", "").await, [WELLNESS_REMINDER_TITLE]);
}

#[actix_web::test]
async fn token_belongs_to_the_user_who_registered_it_last() {
    let app = spawn_app().await;
    app.create_team().await.add_player_with_device("shared").await;
    app.create_user().await.register_device("shared", &[]).await;

    app.run_jobs_at("2027-01-15T08:00:00Z").await;

    assert_eq!(app.list_push_titles("shared", "").await, NO_TITLES);
}

#[actix_web::test]
async fn signed_out_device_gets_no_push() {
    let app = spawn_app().await;
    let player = app.create_team().await.add_player_with_device("Maya").await;
    player.client.post("/auth/signout", json!({})).await.expect_success();

    app.run_jobs_at("2027-01-15T08:00:00Z").await;

    assert_eq!(app.list_push_titles("Maya", "").await, NO_TITLES);
}

#[actix_web::test]
async fn invalid_device_fields_are_refused() {
    let app = spawn_app().await;
    let user = app.create_user().await;

    for (body, field) in [
        (json!({ "token": "", "platform": "ios" }), "token"),
        (json!({ "token": "a", "platform": "palm" }), "platform"),
    ] {
        user.post("/device-tokens", body).await.assert_invalid_field(field);
    }
}

#[actix_web::test]
async fn team_with_unknown_time_zone_blocks_no_reminder_of_another_team() {
    let app = spawn_app().await;
    let (undecodable_team, team) = (app.create_team().await, app.create_team().await);
    undecodable_team.add_player("Bea").await.submit_wellness(NORMAL_ITEMS).await;
    undecodable_team.schedule_pressing(json!({})).await;
    team.add_player_with_device("Maya").await;
    team.schedule_pressing(json!({})).await;
    let sql =
        format!("UPDATE teams SET time_zone = 'Mars/Olympus' WHERE id = '{}'", undecodable_team.id);
    app.database.execute_sql(&sql).await;

    app.run_jobs_at("2027-01-15T16:30:00Z").await;

    assert_eq!(app.list_push_titles("Maya", "").await, ["U18: Pressing", WELLNESS_REMINDER_TITLE]);
}
