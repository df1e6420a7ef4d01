//! Routes that inspect and control the fakes.

use actix_web::web::{Data, Json, ServiceConfig};
use actix_web::{HttpResponse, get, post, put};
use serde::{Deserialize, Serialize};
use squadwell_server::db::subscriptions::Subscription;
use squadwell_server::domain::calendar::BoundedTimestamp;
use squadwell_server::domain::email_address::EmailAddress;
use squadwell_server::domain::plan::{Plan, SubscriptionStatus};
use squadwell_server::error::{AppError, AppResult};
use squadwell_server::jobs::notifications::{Queue, drain_queue};
use squadwell_server::routes::auth::SignInResponse;
use squadwell_server::routes::http::input::{JsonBody, QueryParams};
use squadwell_server::services::auth_tokens::issue_token;
use squadwell_server::services::sign_in::SignIn;
use squadwell_server::state::AppState;
use squadwell_server::{db, jobs, services};

use crate::demo::logins::{TEST_LOGINS, TestLogin};
use crate::demo::reset_demo_data;
use crate::fakes::clock::AdjustableClock;
use crate::fakes::mailer::RecordingMailer;
use crate::fakes::push_sender::RecordingPushSender;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_emails)
        .service(list_pushes)
        .service(list_logins)
        .service(sign_in)
        .service(set_clock)
        .service(reset_data)
        .service(set_subscription);
}

#[derive(Deserialize)]
struct EmailQuery {
    to: EmailAddress,
}

#[derive(Serialize)]
struct EmailResponse {
    to: String,
    subject: String,
    text: String,
}

#[get("/dev/emails")]
async fn list_emails(
    mailer: Data<RecordingMailer>,
    QueryParams(query): QueryParams<EmailQuery>,
) -> Json<Vec<EmailResponse>> {
    let emails = mailer.list_emails_to(query.to.as_str()).await.into_iter().map(|email| {
        EmailResponse { to: email.to.as_str().to_owned(), subject: email.subject, text: email.text }
    });
    Json(emails.collect())
}

#[derive(Serialize)]
struct PushResponse {
    token: String,
    title: String,
    body: String,
}

/// Includes the pushes of every write that has returned, without waiting for the next tick.
#[get("/dev/pushes")]
async fn list_pushes(
    state: Data<AppState>,
    push_sender: Data<RecordingPushSender>,
) -> AppResult<Json<Vec<PushResponse>>> {
    drain_queue(&state, Queue::CompletionChecks).await?;
    drain_queue(&state, Queue::Pushes).await?;
    let pushes = push_sender.list_pushes().await.into_iter();
    let responses =
        pushes.map(|push| PushResponse { token: push.token, title: push.title, body: push.body });
    Ok(Json(responses.collect()))
}

#[get("/dev/logins")]
async fn list_logins() -> Json<&'static [TestLogin]> {
    Json(TEST_LOGINS)
}

#[derive(Deserialize)]
struct SignInRequest {
    email: EmailAddress,
}

/// Signs in without a code, for the test logins and the browser tests.
#[post("/dev/sign-in")]
async fn sign_in(
    state: Data<AppState>,
    JsonBody(body): JsonBody<SignInRequest>,
) -> AppResult<Json<SignInResponse>> {
    let connection = &mut *state.pool.get().await?;
    let user = db::users::find_or_insert_user(connection, &body.email, state.clock.now()).await?;
    let token = issue_token(connection, user.id, state.clock.now()).await?;
    Ok(Json(SignIn { token, user }.into()))
}

#[derive(Deserialize)]
struct ClockRequest {
    now: BoundedTimestamp,
}

#[put("/dev/clock")]
async fn set_clock(
    state: Data<AppState>,
    clock: Data<AdjustableClock>,
    JsonBody(body): JsonBody<ClockRequest>,
) -> AppResult<HttpResponse> {
    clock.set_time(body.now.get());
    jobs::run_due_jobs(&state).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Sets the clock, and replaces every team and user with demo data that ends at that time.
#[post("/dev/reset")]
async fn reset_data(
    state: Data<AppState>,
    clock: Data<AdjustableClock>,
    JsonBody(body): JsonBody<ClockRequest>,
) -> AppResult<HttpResponse> {
    clock.set_time(body.now.get());
    reset_demo_data(&state).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[derive(Deserialize)]
struct SubscriptionRequest {
    email: EmailAddress,
    plan: Plan,
    status: Option<SubscriptionStatus>,
}

#[put("/dev/subscriptions")]
async fn set_subscription(
    state: Data<AppState>,
    JsonBody(body): JsonBody<SubscriptionRequest>,
) -> AppResult<HttpResponse> {
    let connection = &mut *state.pool.get().await?;
    let user = db::users::find_user_by_email(connection, &body.email).await?;
    let subscription = Subscription {
        user_id: user.ok_or(AppError::NotFound)?.id,
        plan: body.plan,
        status: body.status.unwrap_or(SubscriptionStatus::Active),
        renews_at: None,
    };
    services::subscriptions::save_subscription(connection, &subscription).await?;
    Ok(HttpResponse::NoContent().finish())
}
