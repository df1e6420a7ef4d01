use diesel::QueryDsl;
use diesel_async::RunQueryDsl;
use squadwell_server::db::schema::{auth_tokens, sign_in_codes};

use crate::support::client::Response;
use crate::support::*;

const EMAIL: &str = "bea@example.test";

async fn post_code_request(app: &TestApp, email: &str) -> Response {
    app.create_anonymous_client().post("/auth/code/request", json!({ "email": email })).await
}

async fn verify_code(app: &TestApp, email: &str, code: &str) -> Response {
    let body = json!({ "email": email, "code": code });
    app.create_anonymous_client().post("/auth/code/verify", body).await
}

async fn fail_attempts(app: &TestApp, attempt_count: usize) {
    for _ in 0..attempt_count {
        verify_code(app, EMAIL, "wrong").await.assert_error(401, "codeNotValid");
    }
}

#[actix_web::test]
async fn emailed_code_gives_working_token() {
    let app = spawn_app().await;

    let client = app.sign_in(EMAIL).await;

    assert_eq!(client.get("/me").await.expect_success()["user"]["email"], EMAIL);
}

#[actix_web::test]
async fn address_ignores_case_and_surrounding_spaces() {
    let app = spawn_app().await;
    let first_client = app.sign_in(EMAIL).await;

    let second_client = app.sign_in("  Bea@Example.TEST ").await;

    assert_eq!(second_client.user_id, first_client.user_id);
}

#[actix_web::test]
async fn known_and_unknown_addresses_get_same_response() {
    let app = spawn_app().await;
    app.sign_in(EMAIL).await;

    let known = post_code_request(&app, EMAIL).await;
    let unknown = post_code_request(&app, "new@example.test").await;

    assert_eq!((known.status, known.bytes), (unknown.status, unknown.bytes));
}

#[actix_web::test]
async fn code_works_once() {
    let app = spawn_app().await;
    let code = app.request_code(EMAIL).await;
    verify_code(&app, EMAIL, &code).await.expect_success();

    verify_code(&app, EMAIL, &code).await.assert_error(401, "codeNotValid");
}

#[actix_web::test]
async fn code_expires_after_10_minutes() {
    let app = spawn_app().await;
    let code = app.request_code(EMAIL).await;

    app.advance_minutes(10);

    verify_code(&app, EMAIL, &code).await.assert_error(401, "codeNotValid");
}

#[actix_web::test]
async fn code_works_on_fifth_attempt() {
    let app = spawn_app().await;
    let code = app.request_code(EMAIL).await;

    fail_attempts(&app, 4).await;

    assert_eq!(verify_code(&app, EMAIL, &code).await.status, 200);
}

#[actix_web::test]
async fn code_is_refused_on_sixth_attempt() {
    let app = spawn_app().await;
    let code = app.request_code(EMAIL).await;

    fail_attempts(&app, 5).await;

    verify_code(&app, EMAIL, &code).await.assert_error(401, "codeNotValid");
}

#[actix_web::test]
async fn address_gets_5_codes_an_hour() {
    let app = spawn_app().await;
    for _ in 0..5 {
        app.request_code(EMAIL).await;
    }

    let response = post_code_request(&app, EMAIL).await;

    response.assert_error(429, "rateLimited");
    assert_eq!(response.get_header("Retry-After"), "3600");
}

#[actix_web::test]
async fn code_requests_work_again_after_an_hour() {
    let app = spawn_app().await;
    for _ in 0..5 {
        app.request_code(EMAIL).await;
    }

    app.advance_minutes(60);

    assert_eq!(post_code_request(&app, EMAIL).await.status, 204);
}

#[actix_web::test]
async fn correct_code_is_refused_after_20_failures_in_a_day() {
    let app = spawn_app().await;
    fail_attempts(&app, 20).await;

    let code = app.request_code(EMAIL).await;

    verify_code(&app, EMAIL, &code).await.assert_error(429, "rateLimited");
}

#[actix_web::test]
async fn database_holds_neither_code_nor_token() {
    let app = spawn_app().await;
    let token = app.sign_in(EMAIL).await.token.unwrap();
    let code = app.request_code(EMAIL).await;
    let connection = &mut *app.state.pool.get().await.unwrap();

    let (code_hmac, token_hash): (Vec<u8>, Vec<u8>) = (
        sign_in_codes::table.select(sign_in_codes::code_hmac).first(connection).await.unwrap(),
        auth_tokens::table.select(auth_tokens::token_hash).first(connection).await.unwrap(),
    );

    assert!(!String::from_utf8_lossy(&code_hmac).contains(&code));
    assert!(!String::from_utf8_lossy(&token_hash).contains(&token));
}

#[actix_web::test]
async fn sign_out_revokes_only_its_own_token() {
    let app = spawn_app().await;
    let (phone, tablet) = (app.sign_in(EMAIL).await, app.sign_in(EMAIL).await);

    phone.post("/auth/signout", json!({})).await.expect_success();

    assert_eq!([phone.get("/me").await.status, tablet.get("/me").await.status], [401, 200]);
}

#[actix_web::test]
async fn token_expires_after_90_days_without_use() {
    let app = spawn_app().await;
    let client = app.sign_in(EMAIL).await;

    app.advance_days(90);

    client.get("/me").await.assert_error(401, "unauthenticated");
}

#[actix_web::test]
async fn use_extends_token_lifetime() {
    let app = spawn_app().await;
    let client = app.sign_in(EMAIL).await;
    app.advance_days(89);
    client.get("/me").await.expect_success();

    app.advance_days(89);

    assert_eq!(client.get("/me").await.status, 200);
}

#[actix_web::test]
async fn sign_out_on_all_devices_revokes_only_the_callers_tokens() {
    let app = spawn_app().await;
    let clients = [app.sign_in(EMAIL).await, app.sign_in(EMAIL).await, app.create_user().await];

    clients[0].post("/auth/signout/all", json!({})).await.expect_success();

    let mut statuses = Vec::new();
    for client in clients {
        statuses.push(client.get("/me").await.status);
    }
    assert_eq!(statuses, [401, 401, 200]);
}
