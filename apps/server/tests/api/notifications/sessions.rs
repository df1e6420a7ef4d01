use super::*;

const REMINDER_TITLE: &str = "U18: Pressing";
const RPE_TITLE: &str = "U18: how hard was it?";

async fn arrange_session() -> (TestTeam, TestPlayer, String) {
    let team = spawn_app().await.create_team().await;
    let player = team.add_player_with_device("Maya").await;
    let session_path = team.schedule_pressing(json!({})).await;
    (team, player, session_path)
}

/// Runs the jobs at each time of the first day, and counts Maya's pushes with `title` after each.
async fn count_pushes_at(app: &TestApp, title: &str, times: &[&str]) -> Vec<usize> {
    let mut push_counts = Vec::new();
    for time in times {
        app.run_jobs_at(&format!("2027-01-15T{time}:00Z")).await;
        push_counts.push(app.list_push_titles("Maya", title).await.len());
    }
    push_counts
}

#[actix_web::test]
async fn reminder_goes_out_once_at_its_offset() {
    let (team, ..) = arrange_session().await;

    assert_eq!(
        count_pushes_at(&team.app, REMINDER_TITLE, &["16:29", "16:30", "16:31"]).await,
        [0, 1, 1]
    );
}

#[actix_web::test]
async fn reminder_reaches_only_assigned_players() {
    let team = spawn_app().await.create_team().await;
    let maya = team.add_player_with_device("Maya").await;
    team.add_player_with_device("Bea").await;
    team.schedule_pressing(json!({ "allPlayers": false, "playerIds": [maya.id] })).await;

    team.app.run_jobs_at("2027-01-15T16:30:00Z").await;

    assert_eq!(team.app.list_push_titles("Maya", "Pressing").await, [REMINDER_TITLE]);
    assert_eq!(team.app.list_push_titles("Bea", "Pressing").await, NO_TITLES);
}

#[actix_web::test]
async fn recipients_are_resolved_at_send_time() {
    let (team, maya, _) = arrange_session().await;
    team.archive_player(&maya).await;
    team.add_player_with_device("Bea").await;

    team.app.run_jobs_at("2027-01-15T16:30:00Z").await;

    assert_eq!(team.app.list_push_titles("Maya", "Pressing").await, NO_TITLES);
    assert_eq!(team.app.list_push_titles("Bea", "Pressing").await, [REMINDER_TITLE]);
}

#[actix_web::test]
async fn session_without_offset_has_no_reminder() {
    let team = spawn_app().await.create_team().await;
    team.add_player_with_device("Maya").await;
    team.schedule_pressing(json!({ "reminderMinutes": null })).await;

    assert_eq!(count_pushes_at(&team.app, REMINDER_TITLE, &["16:59"]).await, [0]);
}

#[actix_web::test]
async fn downtime_gives_no_reminder_for_a_session_that_has_started() {
    let (team, ..) = arrange_session().await;

    assert_eq!(count_pushes_at(&team.app, REMINDER_TITLE, &["17:00"]).await, [0]);
}

#[actix_web::test]
async fn edit_after_the_reminder_does_not_repeat_it() {
    let (team, _, session_path) = arrange_session().await;
    team.app.run_jobs_at("2027-01-15T16:30:00Z").await;

    team.owner
        .put(&session_path, build_session_body(json!({ "notes": "Boots" })))
        .await
        .expect_success();
    team.app.run_due_jobs().await;

    assert_eq!(
        team.app.list_push_titles("Maya", "").await,
        [REMINDER_TITLE, WELLNESS_REMINDER_TITLE]
    );
}

#[actix_web::test]
async fn move_tells_the_players() {
    let (team, maya, session_path) = arrange_session().await;

    let body = build_session_body(json!({ "startsAt": "2027-01-15T19:00:00Z" }));
    team.owner.put(&session_path, body).await.expect_success();

    let bodies = maya.client.list_message_fields("sessionMoved", "body").await;
    assert_eq!(bodies, ["Pressing is moved to Fri 15 Jan at 19:00."]);
}

#[actix_web::test]
async fn move_moves_the_reminder() {
    let (team, _, session_path) = arrange_session().await;

    let body = build_session_body(json!({ "startsAt": "2027-01-15T19:00:00Z" }));
    team.owner.put(&session_path, body).await.expect_success();

    assert_eq!(count_pushes_at(&team.app, REMINDER_TITLE, &["16:30", "18:30"]).await, [0, 1]);
}

#[actix_web::test]
async fn move_expires_the_reminder_that_was_sent() {
    let (team, maya, session_path) = arrange_session().await;
    team.app.run_jobs_at("2027-01-15T16:30:00Z").await;

    let body = build_session_body(json!({ "startsAt": "2027-01-15T19:00:00Z" }));
    team.owner.put(&session_path, body).await.expect_success();

    assert_eq!(maya.client.list_inbox("sessionReminder").await[0]["isCurrent"], false);
}

#[actix_web::test]
async fn deletion_replaces_both_reminders_with_a_notice() {
    let (team, maya, session_path) = arrange_session().await;
    maya.submit_wellness(NORMAL_ITEMS).await;

    team.owner.delete(&session_path).await.expect_success();
    count_pushes_at(&team.app, "", &["16:30", "19:00"]).await;

    assert_eq!(team.app.list_push_titles("Maya", "").await, ["U18: session cancelled"]);
}

#[actix_web::test]
async fn deleting_a_series_sends_one_notice() {
    let team = spawn_app().await.create_team().await;
    let maya = team.add_joined_player("Maya").await;
    let repeat = json!({ "repeat": { "weekdays": [5], "until": "2027-02-05" } });
    let session_path = team.schedule_pressing(repeat).await;

    team.owner.delete(&format!("{session_path}?scope=thisAndFollowing")).await.expect_success();

    let bodies = maya.client.list_message_fields("sessionCancelled", "body").await;
    assert_eq!(bodies, ["Pressing on Fri 15 Jan at 17:00 is cancelled. So are the 3 after it."]);
}

#[actix_web::test]
async fn deleting_a_past_session_sends_no_notice() {
    let (team, maya, session_path) = arrange_session().await;
    team.app.set_time("2027-01-15T20:00:00Z");

    team.owner.delete(&session_path).await.expect_success();

    assert_eq!(maya.client.list_inbox("sessionCancelled").await.len(), 0);
}

#[actix_web::test]
async fn rpe_reminder_goes_out_30_minutes_after_the_end() {
    let (team, ..) = arrange_session().await;

    assert_eq!(
        count_pushes_at(&team.app, RPE_TITLE, &["18:59", "19:00", "19:01"]).await,
        [0, 1, 1]
    );
}

#[actix_web::test]
async fn rpe_reminder_skips_a_player_who_has_logged() {
    let (team, maya, session_path) = arrange_session().await;
    team.app.set_time("2027-01-15T18:40:00Z");

    maya.log_rpe_at_path(&session_path).await;

    assert_eq!(count_pushes_at(&team.app, RPE_TITLE, &["19:00"]).await, [0]);
}

#[actix_web::test]
async fn rpe_toggle_controls_the_rpe_reminder() {
    let (team, maya, _) = arrange_session().await;

    maya.client.register_device("Maya", &["rpe"]).await;

    assert_eq!(count_pushes_at(&team.app, RPE_TITLE, &["19:00"]).await, [0]);
}

#[actix_web::test]
async fn device_reminders_share_their_ids_with_the_servers() {
    let (team, maya, _) = arrange_session().await;
    let reminders = maya.client.get("/reminders").await.expect_success()["items"].take();
    let todays_reminders = json!(reminders.as_array().unwrap()[..3]);

    count_pushes_at(&team.app, "", &["08:00", "16:30", "19:00"]).await;

    let mut inbox = maya.client.get("/notifications").await.expect_success()["items"].take();
    inbox.as_array_mut().unwrap().reverse();
    assert_eq!(pluck_field(&inbox, "message"), pluck_field(&todays_reminders, "message"));
    assert_eq!(pluck_field(&inbox, "createdAt"), pluck_field(&todays_reminders, "dueAt"));
}

#[actix_web::test]
async fn device_reminders_leave_out_a_submitted_form() {
    let team = spawn_app().await.create_team().await;
    let maya = team.add_joined_player("Maya").await;

    maya.submit_wellness(NORMAL_ITEMS).await;

    let reminders = maya.client.get("/reminders").await.expect_success();
    assert_eq!(reminders["items"][0]["dueAt"], "2027-01-16T08:00:00Z");
}

#[actix_web::test]
async fn device_reminders_stay_below_the_ios_limit() {
    let team = spawn_app().await.create_team().await;
    let maya = team.add_joined_player("Maya").await;
    let daily = json!({ "repeat": { "weekdays": [1, 2, 3, 4, 5, 6, 7], "until": "2027-02-05" } });

    team.schedule_pressing(daily.clone()).await;
    team.schedule_pressing(daily).await;

    let reminders = maya.client.get("/reminders").await.expect_success();
    assert_eq!(reminders["items"].as_array().unwrap().len(), 60);
}

#[actix_web::test]
async fn player_who_is_out_gets_no_session_or_rpe_reminder() {
    let (team, maya, _) = arrange_session().await;
    team.add_player_with_device("Bea").await;
    team.set_status(&maya, "out").await;

    let reminder_counts = count_pushes_at(&team.app, REMINDER_TITLE, &["16:30"]).await;
    let rpe_counts = count_pushes_at(&team.app, RPE_TITLE, &["19:00"]).await;

    assert_eq!([reminder_counts, rpe_counts], [[0], [0]]);
    assert_eq!(team.app.list_push_titles("Bea", RPE_TITLE).await, [RPE_TITLE]);
}

#[actix_web::test]
async fn player_who_is_out_is_told_of_a_move() {
    let (team, maya, session_path) = arrange_session().await;
    team.set_status(&maya, "out").await;

    let body = build_session_body(json!({ "startsAt": "2027-01-15T19:00:00Z" }));
    team.owner.put(&session_path, body).await.expect_success();

    assert_eq!(maya.client.list_inbox("sessionMoved").await.len(), 1);
}

#[actix_web::test]
async fn player_who_is_out_is_told_of_a_cancellation() {
    let (team, maya, session_path) = arrange_session().await;
    team.set_status(&maya, "out").await;

    team.owner.delete(&session_path).await.expect_success();

    assert_eq!(maya.client.list_inbox("sessionCancelled").await.len(), 1);
}

#[actix_web::test]
async fn unassigned_player_is_not_told_of_a_cancellation() {
    let (team, maya, _) = arrange_session().await;
    let bea = team.add_player("Bea").await;
    let session_path =
        team.schedule_pressing(json!({ "allPlayers": false, "playerIds": [bea.id] })).await;

    team.owner.delete(&session_path).await.expect_success();

    assert_eq!(maya.client.list_inbox("sessionCancelled").await.len(), 0);
}
