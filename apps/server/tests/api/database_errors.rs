//! The status of a write that PostgreSQL fails.

use crate::support::client::Response;
use crate::support::*;

const BEFORE_INSERT: &str = "TRIGGER fault BEFORE INSERT ON wellness_entries";
const AT_COMMIT: &str =
    "CONSTRAINT TRIGGER fault AFTER INSERT ON wellness_entries INITIALLY DEFERRED FOR EACH ROW";
const TERMINATE_CONNECTION: &str =
    "PERFORM pg_terminate_backend(pg_backend_pid()); PERFORM pg_sleep(30)";

/// Submits a wellness entry while `trigger` runs the PL/pgSQL `statements`.
async fn submit_with_fault(player: &TestPlayer, trigger: &str, statements: &str) -> Response {
    let sql = format!(
        "DROP FUNCTION IF EXISTS inject_fault CASCADE;
         CREATE FUNCTION inject_fault() RETURNS trigger LANGUAGE plpgsql
             AS $$ BEGIN {statements}; RETURN NEW; END $$;
         CREATE {trigger} EXECUTE FUNCTION inject_fault()"
    );
    player.app.database.execute_sql(&sql).await;
    player.put_wellness(&player.client, "2027-01-15", [4; 5]).await
}

#[actix_web::test]
async fn transient_condition_gives_503() {
    let (_, player) = create_team_with_player().await;

    for condition in [
        "admin_shutdown",
        "cannot_connect_now",
        "connection_does_not_exist",
        "crash_shutdown",
        "deadlock_detected",
        "disk_full",
        "idle_in_transaction_session_timeout",
        "io_error",
        "lock_not_available",
        "query_canceled",
        "read_only_sql_transaction",
        "too_many_connections",
    ] {
        let response =
            submit_with_fault(&player, BEFORE_INSERT, &format!("RAISE {condition}")).await;

        assert_eq!(response.status, 503, "{condition}");
    }
}

#[actix_web::test]
async fn connection_terminated_during_a_statement_gives_503() {
    let (_, player) = create_team_with_player().await;

    let response = submit_with_fault(&player, BEFORE_INSERT, TERMINATE_CONNECTION).await;

    response.assert_error(503, "unavailable");
}

#[actix_web::test]
async fn connection_terminated_during_the_commit_gives_503() {
    let (_, player) = create_team_with_player().await;

    let response = submit_with_fault(&player, AT_COMMIT, TERMINATE_CONNECTION).await;

    response.assert_error(503, "unavailable");
}

#[actix_web::test]
async fn fault_in_a_query_gives_500() {
    let (_, player) = create_team_with_player().await;

    let response = submit_with_fault(&player, BEFORE_INSERT, "RAISE division_by_zero").await;

    response.assert_error(500, "internal");
}
