use awc::ws::CloseCode;
use diesel_async::{RunQueryDsl, SimpleAsyncConnection};

use super::*;
use crate::support::process::wait_until;

#[actix_web::test]
async fn sigterm_lets_running_request_finish() {
    let (app, mut process, base_url) = spawn_binary(&[]).await;
    let user = app.create_user().await.with_base_url(&base_url);
    let mut lock_holder = app.database.connector.connect().await.unwrap();
    lock_holder.batch_execute("BEGIN; LOCK TABLE users").await.unwrap();

    let stop_server_then_unlock = async {
        let blocked_request_sql =
            "SELECT FROM pg_locks WHERE relation = 'users'::regclass AND NOT granted";
        wait_until(async || {
            let row_count = diesel::sql_query(blocked_request_sql).execute(&mut lock_holder).await;
            (row_count.unwrap() > 0).then_some(())
        })
        .await;
        process.send_sigterm();
        wait_until(async || process.read_log().contains("graceful").then_some(())).await;
        lock_holder.batch_execute("COMMIT").await.unwrap();
    };
    let (response, ()) = futures_util::join!(user.get("/me"), stop_server_then_unlock);

    assert_eq!(response.status, 200);
    assert!(process.wait_for_exit().await.success());
}

#[actix_web::test]
async fn sigterm_closes_sockets_with_the_restart_code() {
    let (app, mut process, base_url) = spawn_binary(&[]).await;
    let mut socket = app.create_user().await.with_base_url(&base_url).open_socket().await;

    process.send_sigterm();

    assert_eq!(socket.receive_close_code().await, Some(CloseCode::Restart));
    assert!(process.wait_for_exit().await.success());
}
