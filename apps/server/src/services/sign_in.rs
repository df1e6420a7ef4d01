//! Sign-in by one-time code. Known and unknown addresses get the same responses.

use diesel_async::AsyncConnection;
use jiff::SignedDuration;

use super::auth_tokens::issue_token;
use super::rate_limit::RateLimit;
use crate::adapters::mailer::Email;
use crate::db;
use crate::db::sign_in_codes::SignInCode;
use crate::db::users::User;
use crate::domain::credentials::{
    MAX_ATTEMPTS_PER_CODE, SIGN_IN_CODE_LIFETIME, generate_sign_in_code,
};
use crate::domain::email_address::EmailAddress;
use crate::error::{AppError, AppResult};
use crate::state::AppState;

const CODE_REQUEST_LIMIT: RateLimit =
    RateLimit { name: "codeRequest", max_event_count: 5, window: SignedDuration::from_hours(1) };
const CODE_FAILURE_LIMIT: RateLimit =
    RateLimit { name: "codeFailure", max_event_count: 20, window: SignedDuration::from_hours(24) };

pub struct SignIn {
    pub token: String,
    pub user: User,
}

/// Emails a new code, which replaces any earlier code of the address.
pub async fn request_code(state: &AppState, email: EmailAddress) -> AppResult<()> {
    let now = state.clock.now();
    let code = generate_sign_in_code();
    let stored_code = SignInCode {
        email: email.as_str().to_owned(),
        code_hmac: state.auth_secret.calculate_code_hmac(&email, &code),
        failure_count: 0,
        expires_at: now + SIGN_IN_CODE_LIFETIME,
    };
    let request_event_id = state
        .pool
        .get()
        .await?
        .transaction(async |connection| {
            CODE_REQUEST_LIMIT.check_limit(connection, email.as_str(), now).await?;
            db::sign_in_codes::upsert_code(connection, &stored_code).await?;
            CODE_REQUEST_LIMIT.record_event(connection, email.as_str(), now).await
        })
        .await?;

    // The connection is back in the pool, so a slow SMTP server cannot exhaust it.
    if let Err(error) = state.mailer.send_email(create_code_email(email, &code)).await {
        db::rate_limit_events::delete_event(&mut *state.pool.get().await?, request_event_id)
            .await?;
        return Err(AppError::EmailUnavailable(error));
    }
    Ok(())
}

/// Consumes the code, and creates the user at their first sign-in.
pub async fn verify_code(state: &AppState, email: &EmailAddress, code: &str) -> AppResult<SignIn> {
    let now = state.clock.now();
    let mut connection = state.pool.get().await?;
    // A wrong code is `Ok(None)`, because its failure counts must commit.
    let sign_in = connection
        .transaction(async |connection| {
            CODE_FAILURE_LIMIT.check_limit(connection, email.as_str(), now).await?;
            let stored_code =
                db::sign_in_codes::find_code_for_update(connection, email.as_str()).await?;
            let is_valid = stored_code.is_some_and(|stored_code| {
                now < stored_code.expires_at
                    && stored_code.failure_count < MAX_ATTEMPTS_PER_CODE
                    && state.auth_secret.verify_code(email, code, &stored_code.code_hmac)
            });
            if !is_valid {
                db::sign_in_codes::increment_failure_count(connection, email.as_str()).await?;
                CODE_FAILURE_LIMIT.record_event(connection, email.as_str(), now).await?;
                return AppResult::Ok(None);
            }
            db::sign_in_codes::delete_code(connection, email.as_str()).await?;
            let user = db::users::find_or_insert_user(connection, email, now).await?;
            let token = issue_token(connection, user.id, now).await?;
            Ok(Some(SignIn { token, user }))
        })
        .await?;
    sign_in.ok_or(AppError::SignInCodeNotValid)
}

fn create_code_email(to: EmailAddress, code: &str) -> Email {
    let lifetime_minutes = SIGN_IN_CODE_LIFETIME.as_mins();
    Email {
        to,
        subject: "Your Squadwell sign-in code".to_owned(),
        text: format!(
            "Your Squadwell code is {code}\n\n\
             It works once, for the next {lifetime_minutes} minutes.\n\
             If you didn't ask for it, you can ignore this email.\n"
        ),
    }
}
