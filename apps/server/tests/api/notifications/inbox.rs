use super::*;

/// Returns a player who got the 08:00 reminder.
async fn arrange_reminder() -> TestPlayer {
    let player = spawn_app().await.create_team().await.add_joined_player("Maya").await;
    player.app.run_jobs_at("2027-01-15T08:00:00Z").await;
    player
}

async fn get_reminder(player: &TestPlayer) -> Value {
    player.client.list_inbox("wellnessReminder").await.remove(0)
}

#[actix_web::test]
async fn new_notification_is_current_and_unread() {
    let reminder = get_reminder(&arrange_reminder().await).await;

    let flags = ["isCurrent", "isReceived", "isRead"].map(|field| reminder[field].clone());
    assert_eq!(flags, [true, false, false]);
}

#[actix_web::test]
async fn marking_as_read_is_stored() {
    let player = arrange_reminder().await;
    let ids = player.client.list_message_fields("wellnessReminder", "id").await;

    player.client.post("/notifications/read", json!({ "ids": ids })).await.expect_success();

    assert_eq!(get_reminder(&player).await["isRead"], true);
}

#[actix_web::test]
async fn another_user_cannot_mark_a_notification() {
    let player = arrange_reminder().await;
    let ids = player.client.list_message_fields("wellnessReminder", "id").await;

    let other_user = player.app.create_user().await;
    other_user.post("/notifications/read", json!({ "ids": ids })).await.expect_success();

    assert_eq!(get_reminder(&player).await["isRead"], false);
}

#[actix_web::test]
async fn reminder_is_not_current_once_the_form_is_in() {
    let player = arrange_reminder().await;

    player.submit_wellness(NORMAL_ITEMS).await;

    assert_eq!(get_reminder(&player).await["isCurrent"], false);
}

#[actix_web::test]
async fn reminder_is_not_current_after_midnight() {
    let player = arrange_reminder().await;

    player.app.set_time("2027-01-16T00:00:00Z");

    assert_eq!(get_reminder(&player).await["isCurrent"], false);
}

#[actix_web::test]
async fn notification_is_deleted_after_30_days() {
    let player = arrange_reminder().await;

    player.app.run_jobs_at("2027-02-14T08:00:01Z").await;

    assert_eq!(player.client.list_message_fields("wellnessReminder", "date").await, ["2027-02-14"]);
}

#[actix_web::test]
async fn removed_member_loses_the_teams_notifications() {
    let player = arrange_reminder().await;

    player.app.database.execute_sql("UPDATE memberships SET status = 'removed'").await;

    assert_eq!(player.client.get("/notifications").await.expect_success()["items"], json!([]));
}

#[actix_web::test]
async fn cursor_continues_after_50_items() {
    let player = arrange_reminder().await;
    let sql = "INSERT INTO notifications (user_id, key, team_id, kind, title, body, created_at, expires_at)
        SELECT user_id, index, team_id, kind, 'copy', body, created_at, expires_at
        FROM notifications, generate_series(1, 50) AS index";
    player.app.database.execute_sql(sql).await;

    let cursor =
        get_string(&player.client.get("/notifications").await.expect_success(), "nextCursor");
    let page = player.client.get(&format!("/notifications?cursor={cursor}")).await.expect_success();

    let titles = pluck_field(&pluck_field(&page["items"], "message"), "title");
    assert_eq!(titles, json!([WELLNESS_REMINDER_TITLE]));
}

#[actix_web::test]
async fn former_staff_member_who_joins_as_a_player_loses_staff_notifications() {
    let team = spawn_app().await.create_team().await;
    let member = team.add_staff_member().await;
    team.add_player("Maya").await.submit_wellness(LOW_ITEMS).await;
    team.app.run_due_jobs().await;
    team.remove_staff_member(&member).await;

    let body = json!({ "id": Uuid::new_v4(), "name": "Bea", "email": member.email });
    let player = team.owner.post(&team.format_path("players"), body).await.expect_success();
    member.redeem_invite(&get_string(&player, "inviteCode")).await.expect_success();

    assert_eq!(member.get("/notifications").await.expect_success()["items"], json!([]));
}
