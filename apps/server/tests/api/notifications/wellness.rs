use squadwell_server::domain::plan::{Plan, SubscriptionStatus};

use super::*;

#[actix_web::test]
async fn reminder_reaches_only_active_players_without_an_entry() {
    let app = spawn_app().await;
    let team = app.create_team().await;
    team.add_player_with_device("missing").await;
    team.add_player_with_device("submitted").await.submit_wellness(NORMAL_ITEMS).await;
    team.archive_player(&team.add_player_with_device("archived").await).await;
    team.owner.register_device("coach", &[]).await;

    app.run_jobs_at("2027-01-15T08:00:00Z").await;

    let pushes = app.push_sender.list_pushes().await;
    let pushes: Vec<_> = pushes.iter().map(|push| (&*push.token, &*push.title)).collect();
    assert_eq!(pushes, [("missing", WELLNESS_REMINDER_TITLE)]);
}

#[actix_web::test]
async fn london_reminder_goes_out_at_08_00_local_time_across_the_clock_change() {
    let app = spawn_app().await;
    app.set_time("2027-03-27T06:00:00Z");
    app.create_team_in_zone("Europe/London").await.add_player_with_device("Maya").await;

    let mut push_counts = Vec::new();
    for time in ["27T07:59:59", "27T08:00:00", "28T06:59:59", "28T07:00:00", "28T08:00:00"] {
        app.run_jobs_at(&format!("2027-03-{time}Z")).await;
        push_counts.push(app.list_push_titles("Maya", "").await.len());
    }

    assert_eq!(push_counts, [0, 1, 1, 2, 2]);
}

#[actix_web::test]
async fn reminder_follows_a_changed_time_zone() {
    let app = spawn_app().await;
    app.set_time("2027-01-15T06:00:00Z");
    let team = app.create_team().await;
    team.add_player_with_device("Maya").await;
    app.run_due_jobs().await;
    let details = json!({ "name": "U18", "timeZone": "Europe/Oslo" });
    team.owner.put(&format!("/teams/{}", team.id), details).await.expect_success();

    app.run_jobs_at("2027-01-15T07:00:00Z").await;

    assert_eq!(app.list_push_titles("Maya", "").await, [WELLNESS_REMINDER_TITLE]);
}

#[actix_web::test]
async fn days_of_downtime_give_only_the_current_reminder() {
    let app = spawn_app().await;
    let player = app.create_team().await.add_player_with_device("Maya").await;

    app.run_jobs_at("2027-01-17T10:00:00Z").await;

    assert_eq!(player.client.list_message_fields("wellnessReminder", "date").await, ["2027-01-17"]);
}

#[actix_web::test]
async fn clock_set_back_repeats_no_reminder() {
    let app = spawn_app().await;
    app.create_team().await.add_player_with_device("Maya").await;

    for time in ["08:00", "07:00", "08:00"] {
        app.run_jobs_at(&format!("2027-01-15T{time}:00Z")).await;
    }

    assert_eq!(app.list_push_titles("Maya", "").await, [WELLNESS_REMINDER_TITLE]);
}

#[actix_web::test]
async fn team_over_the_plan_limit_sends_no_reminder() {
    let app = spawn_app().await;
    let first_team = app.create_team().await;
    app.advance_minutes(1);
    let team = TestTeam { id: Uuid::new_v4().to_string(), ..first_team };
    let body = json!({ "id": team.id, "name": "U16", "timeZone": "UTC" });
    team.owner.post("/teams", body).await.expect_success();
    let player = team.add_player_with_device("Maya").await;
    team.schedule_pressing(json!({})).await;
    app.set_subscription(&team.owner, Plan::Club, SubscriptionStatus::Expired).await;

    app.run_jobs_at("2027-01-15T16:30:00Z").await;

    assert_eq!(app.list_push_titles("Maya", "").await, NO_TITLES);
    assert_eq!(player.client.get("/reminders").await.expect_success()["items"], json!([]));
}

#[actix_web::test]
async fn low_entry_warns_each_staff_member_without_name_or_score() {
    let app = spawn_app().await;
    let team = app.create_team().await;
    team.owner.register_device("coach", &[]).await;
    team.add_staff_member().await.register_device("physio", &[]).await;
    team.add_player_with_device("teammate").await;

    team.add_player_with_device("Maya").await.submit_wellness(LOW_ITEMS).await;
    app.run_due_jobs().await;

    let pushes = app.push_sender.list_pushes().await;
    let mut pushes: Vec<_> =
        pushes.iter().map(|push| [&*push.token, &push.title, &push.body]).collect();
    pushes.sort_unstable();
    let body = "Open Squadwell to see who and why.";
    assert_eq!(pushes, [["coach", WARNING_TITLE, body], ["physio", WARNING_TITLE, body]]);
}

#[actix_web::test]
async fn saving_a_low_entry_three_times_gives_one_push() {
    let app = spawn_app().await;
    let team = app.create_team().await;
    team.owner.register_device("coach", &[]).await;
    let player = team.add_joined_player("Maya").await;

    for _ in 0..3 {
        player.submit_wellness(LOW_ITEMS).await;
        app.run_due_jobs().await;
    }

    assert_eq!(app.list_push_titles("coach", "attention").await, [WARNING_TITLE]);
}

#[actix_web::test]
async fn edit_to_a_lower_score_warns_again() {
    let app = spawn_app().await;
    let team = app.create_team().await;
    team.owner.register_device("coach", &[]).await;
    let player = team.add_joined_player("Maya").await;
    player.submit_wellness(LOW_ITEMS).await;

    player.submit_wellness([2, 2, 2, 2, 2]).await;
    app.run_due_jobs().await;

    assert_eq!(app.list_push_titles("coach", "attention").await, [WARNING_TITLE; 2]);
}

#[actix_web::test]
async fn toggle_stops_the_push_and_keeps_the_alert() {
    let app = spawn_app().await;
    let team = app.create_team().await;
    team.owner.register_device("coach", &["lowWellness"]).await;

    team.add_joined_player("Maya").await.submit_wellness(LOW_ITEMS).await;
    app.run_due_jobs().await;

    assert_eq!(app.list_push_titles("coach", "attention").await, NO_TITLES);
    assert_eq!(team.list_alert_values("kind").await, json!(["lowWellness"]));
}

#[actix_web::test]
async fn wellness_toggle_controls_the_reminder_per_device() {
    let app = spawn_app().await;
    let player = app.create_team().await.add_player_with_device("phone").await;
    player.client.register_device("tablet", &["wellness"]).await;

    app.run_jobs_at("2027-01-15T08:00:00Z").await;

    assert_eq!(app.list_push_titles("phone", "").await, [WELLNESS_REMINDER_TITLE]);
    assert_eq!(app.list_push_titles("tablet", "").await, NO_TITLES);
}
