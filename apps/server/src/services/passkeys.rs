//! WebAuthn ceremonies. A challenge is consumed by its first answer, valid or not.

use anyhow::Context;
use diesel_async::AsyncConnection;
use jiff::Timestamp;
use serde::Serialize;
use serde_json::{Value, json};
use url::Url;
use uuid::Uuid;
use webauthn_rs::prelude::{Passkey, PublicKeyCredential, RegisterPublicKeyCredential};
use webauthn_rs::{DEFAULT_AUTHENTICATOR_TIMEOUT, WebauthnBuilder};

use super::access::Caller;
use super::auth_tokens::issue_token;
use super::sign_in::SignIn;
use crate::db;
use crate::db::connection::Connection;
use crate::db::passkeys::{Challenge, StoredPasskey};
use crate::domain::app_identity::AppIdentity;
use crate::domain::public_url::PublicUrl;
use crate::domain::user::{MAX_PASSKEY_COUNT, PasskeyName};
use crate::error::{AppError, AppResult, Conflict};
use crate::state::AppState;

pub struct IssuedChallenge {
    pub id: Uuid,
    /// The options for the authenticator, in WebAuthn's JSON form.
    pub options: Value,
}

/// Accepts ceremonies from `public_url`, which is the origin on iOS, and from the Android builds.
pub fn configure_webauthn<'a>(
    public_url: &'a PublicUrl,
    app_identity: &AppIdentity,
) -> anyhow::Result<WebauthnBuilder<'a>> {
    let mut builder =
        WebauthnBuilder::new(public_url.domain(), public_url.as_url())?.rp_name("Squadwell");
    for fingerprint in &app_identity.android_cert_fingerprints {
        builder = builder.append_allowed_origin(&Url::parse(&fingerprint.format_origin())?);
    }
    Ok(builder)
}

pub async fn start_registration(state: &AppState, caller: Caller) -> AppResult<IssuedChallenge> {
    let connection = &mut *state.pool.get().await?;
    let user = db::users::get_user(connection, caller.user_id).await?;
    let passkeys = list_passkeys_below_limit(connection, user.id).await?;
    let excluded_ids = passkeys.into_iter().map(|passkey| passkey.credential_id).collect();
    let (challenge, registration) = state
        .webauthn
        .start_passkey_registration(user.id, &user.email, &user.display_name, Some(excluded_ids))
        .context("cannot start a passkey registration")?;

    let mut options = challenge.public_key;
    // The app reads no extension output.
    options.extensions = None;
    // The sign-in challenge names no credential, so the passkey must be discoverable.
    options.authenticator_selection = serde_json::from_value(json!({
        "residentKey": "required",
        "requireResidentKey": true,
        "userVerification": "required",
    }))?;
    issue_challenge(connection, Some(user.id), options, registration, caller.now).await
}

pub async fn finish_registration(
    state: &AppState,
    caller: Caller,
    challenge_id: Uuid,
    credential: &RegisterPublicKeyCredential,
    name: PasskeyName,
) -> AppResult<StoredPasskey> {
    let connection = &mut *state.pool.get().await?;
    let registration =
        db::passkeys::consume_challenge(connection, challenge_id, Some(caller.user_id), caller.now)
            .await?
            .ok_or_else(|| AppError::invalid_input("challengeId", "is unknown, used or expired"))?;
    let passkey = state
        .webauthn
        .finish_passkey_registration(credential, &serde_json::from_value(registration)?)
        .map_err(|error| AppError::invalid_input("credential", error))?;

    let stored_passkey = StoredPasskey {
        id: Uuid::now_v7(),
        user_id: caller.user_id,
        credential_id: passkey.cred_id().clone(),
        credential: serde_json::to_value(&passkey)?,
        name: name.into_string(),
        created_at: caller.now,
        last_used_at: None,
    };
    connection
        .transaction(async |connection| {
            db::users::lock_user(connection, caller.user_id).await?;
            list_passkeys_below_limit(connection, caller.user_id).await?;
            db::passkeys::insert_passkey(connection, &stored_passkey).await?;
            AppResult::Ok(())
        })
        .await?;
    Ok(stored_passkey)
}

/// The challenge is the same for everyone, so it reveals nothing about an address.
pub async fn start_sign_in(state: &AppState) -> AppResult<IssuedChallenge> {
    let (challenge, authentication) = state
        .webauthn
        .start_discoverable_authentication()
        .context("cannot start a passkey authentication")?;
    let mut options = challenge.public_key;
    options.extensions = None;
    let connection = &mut *state.pool.get().await?;
    issue_challenge(connection, None, options, authentication, state.clock.now()).await
}

pub async fn finish_sign_in(
    state: &AppState,
    challenge_id: Uuid,
    assertion: &PublicKeyCredential,
) -> AppResult<SignIn> {
    let now = state.clock.now();
    let connection = &mut *state.pool.get().await?;
    let authentication = db::passkeys::consume_challenge(connection, challenge_id, None, now)
        .await?
        .ok_or(AppError::PasskeyNotValid)?;
    let authentication = serde_json::from_value(authentication)?;

    connection
        .transaction(async |connection| {
            let stored_passkey =
                db::passkeys::find_passkey_for_update(connection, assertion.get_credential_id())
                    .await?
                    .ok_or(AppError::PasskeyNotValid)?;
            let mut passkey: Passkey = serde_json::from_value(stored_passkey.credential)?;
            let result = state
                .webauthn
                .finish_discoverable_authentication_v2(assertion, authentication, &passkey)
                .map_err(|_| AppError::PasskeyNotValid)?;
            passkey.update_credential(&result);
            let credential = serde_json::to_value(&passkey)?;
            db::passkeys::record_use(connection, stored_passkey.id, credential, now).await?;

            let user = db::users::get_user(connection, stored_passkey.user_id).await?;
            Ok(SignIn { token: issue_token(connection, user.id, now).await?, user })
        })
        .await
}

/// Fails when the user has `MAX_PASSKEY_COUNT` passkeys.
async fn list_passkeys_below_limit(
    connection: &mut Connection,
    user_id: Uuid,
) -> AppResult<Vec<StoredPasskey>> {
    let passkeys = db::passkeys::list_passkeys(connection, user_id).await?;
    if passkeys.len() >= MAX_PASSKEY_COUNT {
        return Err(Conflict::PasskeyLimitReached.into());
    }
    Ok(passkeys)
}

async fn issue_challenge(
    connection: &mut Connection,
    user_id: Option<Uuid>,
    options: impl Serialize,
    ceremony_state: impl Serialize,
    now: Timestamp,
) -> AppResult<IssuedChallenge> {
    let challenge = Challenge {
        id: Uuid::new_v4(),
        user_id,
        state: serde_json::to_value(ceremony_state)?,
        expires_at: now + DEFAULT_AUTHENTICATOR_TIMEOUT,
    };
    db::passkeys::insert_challenge(connection, &challenge).await?;
    Ok(IssuedChallenge { id: challenge.id, options: serde_json::to_value(options)? })
}
