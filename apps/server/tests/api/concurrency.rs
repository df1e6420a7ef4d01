//! Requests that overlap with another transaction, in an order that row locks enforce.

use diesel_async::{RunQueryDsl, SimpleAsyncConnection};
use futures_util::join;
use squadwell_server::db::connection::Connection;

use crate::support::process::wait_until;
use crate::support::*;

const LOW_ITEMS: [i16; 5] = [4, 3, 2, 3, 4];

/// Runs `sql` in a transaction that stays open.
async fn begin_transaction(app: &TestApp, sql: &str) -> Connection {
    let mut connection = app.database.connector.connect().await.unwrap();
    connection.batch_execute(&format!("BEGIN; {sql}")).await.unwrap();
    connection
}

async fn wait_for_blocked_queries(app: &TestApp, expected_count: usize) {
    let sql = "SELECT FROM pg_stat_activity
               WHERE datname = current_database() AND wait_event_type = 'Lock'";
    let mut connection = app.database.connector.connect().await.unwrap();
    wait_until(async || {
        let row_count = diesel::sql_query(sql).execute(&mut connection).await.unwrap();
        (row_count == expected_count).then_some(())
    })
    .await;
}

async fn commit_when_blocking(app: &TestApp, mut connection: Connection, blocked_count: usize) {
    wait_for_blocked_queries(app, blocked_count).await;
    connection.batch_execute("COMMIT").await.unwrap();
}

#[actix_web::test]
async fn low_entry_during_deletion_of_staff_account_gets_retryable_status() {
    let (team, player) = create_team_with_player().await;
    let staff = team.add_staff_member().await;
    let sql = format!("DELETE FROM users WHERE id = '{}'", staff.user_id);
    let deletion = begin_transaction(&team.app, &sql).await;

    let (response, ()) = join!(
        player.put_wellness(&player.client, "2027-01-15", LOW_ITEMS),
        commit_when_blocking(&team.app, deletion, 1),
    );

    response.assert_error(503, "unavailable");
}

#[actix_web::test]
async fn team_deletion_does_not_deadlock_with_rpe_entry() {
    let (team, player) = create_team_with_player().await;
    let session = team.schedule_session(json!({})).await;
    let lock_holder = begin_transaction(&team.app, "SELECT FROM players FOR UPDATE").await;
    let deletion_path = team.format_path("delete");
    let submit_second = async {
        wait_for_blocked_queries(&team.app, 1).await;
        session.post_answer(&player.client, &player, json!({ "rpe": 7, "minutes": 90 })).await
    };

    let (deletion, submission, ()) = join!(
        team.owner.post(&deletion_path, json!({ "confirmation": "U18" })),
        submit_second,
        commit_when_blocking(&team.app, lock_holder, 2),
    );

    assert_eq!((deletion.status, submission.status), (204, 404));
}

#[actix_web::test]
async fn renewal_gives_no_invite_to_player_who_is_being_removed() {
    let team = spawn_app().await.create_team().await;
    team.add_player("Bea").await;
    team.app.advance_days(14);
    let sql = "UPDATE players SET archived_at = created_at, removed_at = created_at;
               DELETE FROM memberships WHERE role = 'player'";
    let removal = begin_transaction(&team.app, sql).await;
    let path = team.format_path("invites/renew");

    let (response, ()) =
        join!(team.owner.post(&path, json!({})), commit_when_blocking(&team.app, removal, 1));

    response.expect_success();
    let connection = &mut *team.app.state.pool.get().await.unwrap();
    let invites = diesel::sql_query("SELECT FROM memberships WHERE role = 'player'");
    assert_eq!(invites.execute(connection).await.unwrap(), 0);
}
