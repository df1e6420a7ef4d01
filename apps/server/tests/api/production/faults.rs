use std::cell::{Cell, RefCell};
use std::time::Duration;

use diesel::prelude::*;
use diesel_async::{RunQueryDsl, SimpleAsyncConnection};
use futures_util::{StreamExt, stream};
use jiff::civil::Date;
use jiff::tz::TimeZone;
use jiff::{Timestamp, ToSpan};
use squadwell_server::db::schema::{alerts, idempotency_records, wellness_entries};

use super::*;
use crate::support::process::wait_until;
use crate::support::team::{create_items, create_wellness_body};

const TERMINATE_CONNECTIONS: &str = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'squadwell-server-under-test'";

/// Its connections have a name, so that a test can terminate only those.
async fn start_process(app: &TestApp) -> (ServerProcess, String) {
    let mut url: url::Url = app.database.url.parse().unwrap();
    url.query_pairs_mut().append_pair("application_name", "squadwell-server-under-test");
    let process = ServerProcess::spawn(url.as_str(), &[("REQUESTS_PER_SECOND", "100000")]);
    let base_url = process.wait_for_url().await;
    (process, base_url)
}

async fn spawn_app_on_real_time() -> TestApp {
    let app = spawn_app().await;
    app.set_time(&Timestamp::now().to_string());
    app
}

/// Sends the entry as the app's outbox does: with one key, until the server acknowledges it.
async fn deliver_entry(
    http_client: &awc::Client,
    base_url: &RefCell<String>,
    player: &TestPlayer,
    date: Date,
    score: i16,
) {
    let key = Uuid::new_v4().to_string();
    let captured_at = TimeZone::UTC.to_timestamp(date.at(12, 0, 0, 0)).unwrap();
    wait_until(async || {
        let url =
            format!("{}{}", base_url.borrow(), player.format_path(&format!("wellness/{date}")));
        let queue_age = Timestamp::now().duration_since(captured_at).as_millis().to_string();
        let request = http_client
            .put(url)
            .bearer_auth(player.client.token.as_ref().unwrap())
            .insert_header(("Idempotency-Key", key.as_str()))
            .insert_header(("X-Queue-Age-Ms", queue_age));
        let mut response =
            request.send_json(&create_wellness_body(create_items(score))).await.ok()?;
        let body = response.body().await.ok()?;
        assert!(matches!(response.status().as_u16(), 200 | 503), "{body:?}");
        response.status().is_success().then_some(())
    })
    .await;
}

#[actix_web::test]
async fn each_of_10_000_writes_is_stored_once_despite_kills_and_terminated_connections() {
    let app = spawn_app_on_real_time().await;
    let mut players = Vec::new();
    for _ in 0..4 {
        let team = app.create_team().await;
        for index in 0..100 {
            players.push(team.add_player(&format!("Player {index}")).await);
        }
    }
    let (mut process, base_url) = start_process(&app).await;
    let (base_url, acknowledged_count) = (RefCell::new(base_url), Cell::new(0));
    let http_client = awc::Client::builder().timeout(Duration::from_secs(15)).finish();

    // Every fifth entry is low. The others score 60, so that no entry is an early warning.
    let send_entries = stream::iter(&players).for_each_concurrent(8, |player| async {
        for age in (1..=25).rev() {
            let score = if age % 5 == 0 { 55 } else { 60 };
            deliver_entry(&http_client, &base_url, player, app.today() - age.days(), score).await;
            acknowledged_count.set(acknowledged_count.get() + 1);
        }
    });
    let inject_faults = async {
        for fault_index in 1..20 {
            wait_until(async || (acknowledged_count.get() >= fault_index * 500).then_some(()))
                .await;
            if fault_index % 2 == 0 {
                app.database.execute_sql(TERMINATE_CONNECTIONS).await;
            } else {
                process.child.kill().unwrap();
                let (new_process, new_base_url) = start_process(&app).await;
                process = new_process;
                base_url.replace(new_base_url);
            }
        }
    };
    futures_util::join!(send_entries, inject_faults);

    let connection = &mut *app.state.pool.get().await.unwrap();
    let unedited_entries = wellness_entries::table
        .filter(wellness_entries::created_at.eq(wellness_entries::updated_at));
    let counts: [i64; 3] = [
        unedited_entries.count().get_result(connection).await.unwrap(),
        idempotency_records::table.count().get_result(connection).await.unwrap(),
        alerts::table.filter(alerts::revision.eq(1)).count().get_result(connection).await.unwrap(),
    ];
    assert_eq!(counts, [10_000, 10_000, 2_000]);
}

#[actix_web::test]
async fn live_updates_resume_after_terminated_connections() {
    let team = spawn_app_on_real_time().await.create_team().await;
    let player = team.add_player("Maya").await;
    let (_process, base_url) = start_process(&team.app).await;
    let owner = team.owner.with_base_url(&base_url);
    let mut socket = owner.open_socket().await;

    team.app.database.execute_sql(TERMINATE_CONNECTIONS).await;

    // A closed socket makes the app reconnect and refetch.
    assert_eq!(socket.receive_message().await, "closed");
    let mut socket = wait_until(async || owner.try_open_socket().await).await;
    player.submit_wellness([4; 5]).await;
    assert_eq!(socket.receive_message().await["topic"], "wellness");
}

#[actix_web::test]
async fn exhausted_pool_gives_503() {
    let (app, _process, base_url) = spawn_binary(&[("DATABASE_POOL_SIZE", "1")]).await;
    let user = app.create_user().await.with_base_url(&base_url);
    let mut lock_holder = app.database.connector.connect().await.unwrap();
    lock_holder.batch_execute("BEGIN; LOCK TABLE auth_tokens").await.unwrap();

    // At most one request gets the connection, and blocks on the lock.
    let requests = [Box::pin(user.get("/me")), Box::pin(user.get("/me"))];
    let (response, ..) = futures_util::future::select_all(requests).await;

    response.assert_error(503, "unavailable");
}
