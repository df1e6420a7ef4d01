use std::process::{Command, Output};

use super::*;
use crate::support::process::ServerProcess;

async fn submit_receipt(client: &Client, receipt: &str) -> Response {
    client.post("/me/subscription/receipts", json!({ "receipt": receipt })).await
}

/// Returns the effective plan and the status.
async fn get_plan_state(client: &Client) -> Value {
    let subscription = client.get("/me/subscription").await.expect_success();
    json!([subscription["effective"]["plan"], subscription["status"]])
}

async fn create_subscriber(receipt: &str) -> (TestApp, Client) {
    let app = spawn_app().await;
    let user = app.create_user().await;
    submit_receipt(&user, receipt).await.expect_success();
    (app, user)
}

async fn run_jobs_after_days(app: &TestApp, day_count: i64) {
    app.advance_days(day_count);
    app.run_due_jobs().await;
}

fn run_set_plan(app: &TestApp, arguments: &[&str]) -> Output {
    let mut command = Command::new(env!("CARGO_BIN_EXE_squadwell-server"));
    command.arg("set-plan").args(arguments).env("DATABASE_URL", &app.database.url);
    command.output().unwrap()
}

#[actix_web::test]
async fn subscription_lists_limits_of_every_plan() {
    let app = spawn_app().await;
    let user = app.create_user().await;

    let subscription = user.get("/me/subscription").await.expect_success();

    let limits = pluck_field(&subscription["plans"], "limits");
    assert_eq!(pluck_field(&limits, "maxTeamCount"), json!([1, 5, 20]));
    assert_eq!(pluck_field(&limits, "maxPlayerCount"), json!([15, 50, 100]));
    assert_eq!(pluck_field(&limits, "reportHistoryDayCount"), json!([56, null, null]));
    assert_eq!(pluck_field(&limits, "allowsExport"), json!([false, true, true]));
}

#[actix_web::test]
async fn verified_receipt_sets_plan() {
    let (_app, user) = create_subscriber("fake:pro:1").await;

    assert_eq!(get_plan_state(&user).await, json!(["pro", "active"]));
}

#[actix_web::test]
async fn plan_reported_by_app_is_ignored() {
    let app = spawn_app().await;
    let user = app.create_user().await;

    let body = json!({ "receipt": "fake:pro:1", "plan": "club" });
    let subscription = user.post("/me/subscription/receipts", body).await.expect_success();

    assert_eq!(subscription["plan"], "pro");
}

#[actix_web::test]
async fn unconfirmed_receipt_is_refused() {
    let app = spawn_app().await;
    let user = app.create_user().await;

    submit_receipt(&user, "club").await.assert_error(409, "receiptNotValid");
}

#[actix_web::test]
async fn production_server_refuses_fake_receipt() {
    let app = spawn_app().await;
    // The production server reads the system clock, against which the token must not be expired.
    app.set_time(&jiff::Timestamp::now().to_string());
    let mut user = app.create_user().await;
    let process = ServerProcess::spawn(&app.database.url, &[]);
    user.base_url = process.wait_for_url().await;

    submit_receipt(&user, "fake:pro:1").await.assert_error(409, "receiptNotValid");

    assert_eq!(get_plan_state(&user).await, json!(["free", "active"]));
}

#[actix_web::test]
async fn receipt_pays_for_one_account() {
    let (app, _) = create_subscriber("fake:pro:1").await;
    let other_user = app.create_user().await;

    submit_receipt(&other_user, "fake:pro:1").await.assert_error(409, "purchaseInUse");
}

#[actix_web::test]
async fn restored_smaller_plan_does_not_replace_active_larger_one() {
    let (_app, user) = create_subscriber("fake:club:1").await;

    submit_receipt(&user, "fake:pro:2").await.expect_success();

    assert_eq!(get_plan_state(&user).await, json!(["club", "active"]));
}

#[actix_web::test]
async fn missed_renewal_starts_grace_period() {
    let (app, user) = create_subscriber("fake:pro:1").await;

    run_jobs_after_days(&app, 30).await;

    assert_eq!(get_plan_state(&user).await, json!(["pro", "grace"]));
}

#[actix_web::test]
async fn plan_expires_7_days_after_missed_renewal() {
    let (app, user) = create_subscriber("fake:pro:1").await;

    run_jobs_after_days(&app, 37).await;

    assert_eq!(get_plan_state(&user).await, json!(["free", "expired"]));
}

#[actix_web::test]
async fn renewal_ends_grace_period() {
    let (app, user) = create_subscriber("fake:pro:1").await;
    run_jobs_after_days(&app, 36).await;

    submit_receipt(&user, "fake:pro:1").await.expect_success();

    assert_eq!(get_plan_state(&user).await, json!(["pro", "active"]));
}

#[actix_web::test]
async fn set_plan_command_sets_plan_and_renewal_date() {
    let app = spawn_app().await;
    let user = app.create_user().await;

    let output = run_set_plan(&app, &[&user.email, "club", "--renews-on", "2199-08-01"]);

    assert!(output.status.success(), "{output:?}");
    let subscription = user.get("/me/subscription").await.expect_success();
    assert_eq!(subscription["effective"]["plan"], "club");
    assert_eq!(subscription["renewsAt"], "2199-08-01T00:00:00Z");
}

#[actix_web::test]
async fn set_plan_command_names_unknown_address() {
    let output = run_set_plan(&spawn_app().await, &["nobody@example.test", "pro"]);

    assert!(!output.status.success());
    let message = String::from_utf8(output.stderr).unwrap();
    assert!(message.contains("no account has the address nobody@example.test"), "{message}");
}
