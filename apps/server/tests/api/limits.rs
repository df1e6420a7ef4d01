//! The limits that hold on every plan. SQL inserts the rows below each limit.

use crate::support::*;

async fn insert_archived_players(team: &TestTeam, player_count: usize) {
    let sql = format!(
        "INSERT INTO players (id, team_id, name, created_at, archived_at)
         SELECT gen_random_uuid(), id, 'Archived', created_at, created_at
         FROM teams, generate_series(1, {player_count})"
    );
    team.app.database.execute_sql(&sql).await;
}

async fn insert_past_sessions(team: &TestTeam, session_count: usize) {
    let sql = format!(
        "INSERT INTO sessions (id, team_id, title, session_type, starts_at, planned_minutes,
             ends_at, rpe_closes_at, all_players, created_at, captured_at)
         SELECT gen_random_uuid(), id, 'Past', 'gym', '2020-01-01 10:00Z', 60,
             '2020-01-01 11:00Z', '2020-01-03 11:00Z', true, created_at, created_at
         FROM teams, generate_series(1, {session_count})"
    );
    team.app.database.execute_sql(&sql).await;
}

async fn insert_archived_teams(app: &TestApp, owner: &Client, team_count: usize) {
    let sql = format!(
        "WITH new_teams AS (
             INSERT INTO teams
                 (id, owner_id, name, time_zone, low_wellness_threshold, created_at, archived_at)
             SELECT gen_random_uuid(), '{}', 'Archived', 'UTC', 60, '2020-01-01', '2020-01-01'
             FROM generate_series(1, {team_count})
             RETURNING *
         )
         INSERT INTO memberships (id, team_id, user_id, role, status, created_at)
         SELECT gen_random_uuid(), id, owner_id, 'owner', 'active', created_at FROM new_teams",
        owner.user_id
    );
    app.database.execute_sql(&sql).await;
}

#[actix_web::test]
async fn team_has_at_most_10_000_players_with_the_archived_ones() {
    let team = spawn_app().await.create_team().await;
    insert_archived_players(&team, 9_999).await;
    team.add_player("Bea").await;

    let body = json!({ "id": Uuid::new_v4(), "name": "Kofi" });
    let response = team.owner.post(&team.format_path("players"), body).await;

    response.assert_error(409, "playerLimitReached");
}

#[actix_web::test]
async fn import_past_10_000_players_is_refused() {
    let team = spawn_app().await.create_team().await;
    insert_archived_players(&team, 9_999).await;

    let path = team.format_path("imports");
    let response = team.owner.post_file(&path, &[("kind", "roster")], b"Bea\nKofi").await;

    response.assert_error(409, "playerLimitReached");
}

#[actix_web::test]
async fn team_has_at_most_20_000_sessions() {
    let team = spawn_app().await.create_team().await;
    insert_past_sessions(&team, 19_999).await;
    team.schedule_session(json!({})).await;

    team.post_session_request(json!({})).await.assert_error(409, "sessionLimitReached");
}

#[actix_web::test]
async fn series_that_ends_past_the_session_limit_is_refused() {
    let team = spawn_app().await.create_team().await;
    insert_past_sessions(&team, 19_999).await;

    let repeat = json!({ "weekdays": [5], "until": "2027-01-22" });
    let response = team.post_session_request(json!({ "repeat": repeat })).await;

    response.assert_error(409, "sessionLimitReached");
}

#[actix_web::test]
async fn team_at_its_limits_accepts_reports() {
    let (team, player) = create_team_with_player().await;
    let session = team.schedule_session(json!({})).await;
    insert_archived_players(&team, 9_999).await;
    insert_past_sessions(&team, 19_999).await;

    let wellness_entry = player.submit_wellness([4; 5]).await;
    let rpe_entry = session.submit_rpe(&player, 7, 90).await;

    assert_eq!([&wellness_entry["score"], &rpe_entry["load"]], [75, 630]);
}

#[actix_web::test]
async fn user_with_1_000_teams_cannot_create_another() {
    let app = spawn_app().await;
    let user = app.create_user().await;
    insert_archived_teams(&app, &user, 1_000).await;

    let body = json!({ "id": Uuid::new_v4(), "name": "U16", "timeZone": "UTC" });

    user.post("/teams", body).await.assert_error(409, "membershipLimitReached");
}

#[actix_web::test]
async fn user_with_1_000_teams_cannot_join_another() {
    let team = spawn_app().await.create_team().await;
    let (player, user) = (team.add_player("Bea").await, team.app.create_user().await);
    insert_archived_teams(&team.app, &user, 1_000).await;

    user.redeem_invite(&player.invite_code).await.assert_error(409, "membershipLimitReached");
}
