use super::*;

async fn arrange_two_players() -> (TestTeam, TestPlayer, TestPlayer) {
    let team = spawn_app().await.create_team().await;
    let (maya, bea) = (team.add_joined_player("Maya").await, team.add_player("Bea").await);
    (team, maya, bea)
}

#[actix_web::test]
async fn last_wellness_entry_tells_staff_once() {
    let (team, maya, bea) = arrange_two_players().await;

    tokio::join!(maya.submit_wellness(NORMAL_ITEMS), bea.submit_wellness(NORMAL_ITEMS));
    team.app.run_due_jobs().await;
    team.app.run_jobs_at("2027-01-15T11:00:00Z").await;

    let items = team.owner.list_inbox("wellnessCompletion").await;
    assert_eq!(pluck_field(&json!(items), "createdAt"), json!(["2027-01-15T07:00:00Z"]));
    assert_eq!(items[0]["message"]["title"], "U18: all wellness forms are in");
}

#[actix_web::test]
async fn missing_wellness_count_reaches_staff_at_11_00() {
    let (team, maya, _) = arrange_two_players().await;
    maya.submit_wellness(NORMAL_ITEMS).await;

    team.app.run_jobs_at("2027-01-15T10:59:59Z").await;
    team.app.run_jobs_at("2027-01-15T11:00:00Z").await;

    let items = team.owner.list_inbox("wellnessCompletion").await;
    assert_eq!(pluck_field(&json!(items), "createdAt"), json!(["2027-01-15T11:00:00Z"]));
    assert_eq!(items[0]["message"]["title"], "U18: 1 wellness form is missing");
    assert_eq!(items[0]["message"]["body"], "1/2 submitted today.");
}

#[actix_web::test]
async fn team_without_players_sends_nothing() {
    let team = spawn_app().await.create_team().await;
    team.schedule_pressing(json!({})).await;

    team.app.run_jobs_at("2027-01-16T11:00:00Z").await;
    team.app.run_jobs_at("2027-01-18T11:00:00Z").await;

    assert_eq!(team.owner.get("/notifications").await.expect_success()["items"], json!([]));
}

#[actix_web::test]
async fn last_rpe_entry_tells_staff_once() {
    let (team, maya, bea) = arrange_two_players().await;
    let session_path = team.schedule_pressing(json!({})).await;
    team.app.set_time("2027-01-15T18:40:00Z");

    for player in [maya, bea] {
        player.log_rpe_at_path(&session_path).await;
        team.app.run_due_jobs().await;
    }
    team.app.run_jobs_at("2027-01-16T11:00:00Z").await;

    let items = team.owner.list_inbox("rpeCompletion").await;
    assert_eq!(pluck_field(&json!(items), "createdAt"), json!(["2027-01-15T18:40:00Z"]));
    assert_eq!(items[0]["message"]["body"], "2/2 submitted for Pressing.");
}

#[actix_web::test]
async fn missing_rpe_count_reaches_staff_only_at_the_next_11_00() {
    let (team, ..) = arrange_two_players().await;
    team.schedule_pressing(json!({})).await;

    for time in ["15T19:00", "16T10:59", "16T11:00", "17T11:00"] {
        team.app.run_jobs_at(&format!("2027-01-{time}:00Z")).await;
    }

    let items = team.owner.list_inbox("rpeCompletion").await;
    assert_eq!(pluck_field(&json!(items), "createdAt"), json!(["2027-01-16T11:00:00Z"]));
    assert_eq!(items[0]["message"]["title"], "U18: 2 RPE forms are missing");
}

#[actix_web::test]
async fn rpe_completion_leaves_out_a_player_archived_after_the_start() {
    let (team, maya, bea) = arrange_two_players().await;
    let session_path = team.schedule_pressing(json!({})).await;
    team.app.set_time("2027-01-15T18:40:00Z");
    team.archive_player(&bea).await;

    maya.log_rpe_at_path(&session_path).await;
    team.app.run_due_jobs().await;

    let bodies = team.owner.list_message_fields("rpeCompletion", "body").await;
    assert_eq!(bodies, ["1/1 submitted for Pressing."]);
}

#[actix_web::test]
async fn check_that_arrives_during_a_batch_waits_for_the_next_tick() {
    let (team, maya, _) = arrange_two_players().await;
    maya.submit_wellness(NORMAL_ITEMS).await;
    let database = &team.app.database;
    let enqueue_during_batch = "
        CREATE FUNCTION enqueue_check() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
            INSERT INTO completion_checks (team_id) VALUES (OLD.team_id); RETURN NULL;
        END $$;
        CREATE TRIGGER arrival AFTER DELETE ON completion_checks
            FOR EACH ROW WHEN (OLD.id = 1) EXECUTE FUNCTION enqueue_check()";
    database.execute_sql(enqueue_during_batch).await;

    team.app.run_due_jobs().await;

    let query = "SELECT id::text AS name FROM completion_checks";
    assert_eq!(database.query_names(query, &[]).await, ["2"]);
}
