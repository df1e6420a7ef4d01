use crate::support::app::PUBLIC_URL;
use crate::support::authenticator::{ASSERT_PATH, Authenticator, REGISTER_PATH, request_challenge};
use crate::support::client::Response;
use crate::support::*;

/// The origin of the Android build whose certificate fingerprint is AB:AB:...
const ANDROID_ORIGIN: &str = "android:apk-key-hash:q6urq6urq6urq6urq6urq6urq6urq6urq6urq6urq6s";

impl Client {
    async fn list_passkeys(&self) -> Value {
        self.get("/me/passkeys").await.expect_success()["items"].take()
    }
}

async fn post_assertion(app: &TestApp, assertion: Value) -> Response {
    app.create_anonymous_client().post(ASSERT_PATH, assertion).await
}

async fn create_user_with_passkey() -> (TestApp, Client, Authenticator) {
    let app = spawn_app().await;
    let user = app.create_user().await;
    let authenticator = user.register_passkey().await;
    (app, user, authenticator)
}

#[actix_web::test]
async fn registered_passkey_signs_its_user_in() {
    let (app, user, mut authenticator) = create_user_with_passkey().await;
    let assertion = authenticator.create_assertion(&app, PUBLIC_URL).await;

    let sign_in = post_assertion(&app, assertion).await.expect_success();

    let mut client = app.create_anonymous_client();
    client.token = Some(get_string(&sign_in, "token"));
    assert_eq!(client.get("/me").await.expect_success()["user"]["id"], user.user_id);
}

#[actix_web::test]
async fn configured_android_build_signs_in() {
    let (app, _, mut authenticator) = create_user_with_passkey().await;
    let assertion = authenticator.create_assertion(&app, ANDROID_ORIGIN).await;

    assert_eq!(post_assertion(&app, assertion).await.status, 200);
}

#[actix_web::test]
async fn assertion_from_another_origin_gets_401() {
    let (app, _, mut authenticator) = create_user_with_passkey().await;

    for origin in ["https://other.example.test", "android:apk-key-hash:AAAA"] {
        let assertion = authenticator.create_assertion(&app, origin).await;
        post_assertion(&app, assertion).await.assert_error(401, "passkeyNotValid");
    }
}

#[actix_web::test]
async fn replayed_assertion_gets_401() {
    let (app, _, mut authenticator) = create_user_with_passkey().await;
    let assertion = authenticator.create_assertion(&app, PUBLIC_URL).await;
    post_assertion(&app, assertion.clone()).await.expect_success();

    post_assertion(&app, assertion).await.assert_error(401, "passkeyNotValid");
}

#[actix_web::test]
async fn assertion_for_another_challenge_gets_401() {
    let (app, _, mut authenticator) = create_user_with_passkey().await;
    let mut assertion = authenticator.create_assertion(&app, PUBLIC_URL).await;
    let other_challenge = request_challenge(&app.create_anonymous_client(), ASSERT_PATH).await;
    assertion["challengeId"] = other_challenge["challengeId"].clone();

    post_assertion(&app, assertion).await.assert_error(401, "passkeyNotValid");
}

#[actix_web::test]
async fn failed_assertion_consumes_its_challenge() {
    let (app, _, mut authenticator) = create_user_with_passkey().await;
    let assertion = authenticator.create_assertion(&app, PUBLIC_URL).await;
    let mut unsigned_assertion = assertion.clone();
    unsigned_assertion["credential"]["response"]["signature"] = json!("AAAA");
    post_assertion(&app, unsigned_assertion).await.assert_error(401, "passkeyNotValid");

    post_assertion(&app, assertion).await.assert_error(401, "passkeyNotValid");
}

#[actix_web::test]
async fn challenge_expires_after_5_minutes() {
    let (app, _, mut authenticator) = create_user_with_passkey().await;
    let assertion = authenticator.create_assertion(&app, PUBLIC_URL).await;

    app.advance_minutes(5);

    post_assertion(&app, assertion).await.assert_error(401, "passkeyNotValid");
}

#[actix_web::test]
async fn passkey_works_while_sign_in_codes_are_rate_limited() {
    let (app, user, mut authenticator) = create_user_with_passkey().await;
    let wrong_code = json!({ "email": user.email, "code": "wrong" });
    for _ in 0..20 {
        user.post("/auth/code/verify", wrong_code.clone()).await;
    }
    assert_eq!(user.post("/auth/code/verify", wrong_code).await.status, 429);

    let assertion = authenticator.create_assertion(&app, PUBLIC_URL).await;

    assert_eq!(post_assertion(&app, assertion).await.status, 200);
}

#[actix_web::test]
async fn registration_requires_a_discoverable_credential() {
    let app = spawn_app().await;
    let user = app.create_user().await;

    let challenge = request_challenge(&user, REGISTER_PATH).await;

    assert_eq!(challenge["options"]["authenticatorSelection"]["residentKey"], "required");
}

#[actix_web::test]
async fn registration_excludes_existing_passkeys() {
    let (_app, user, authenticator) = create_user_with_passkey().await;

    let challenge = request_challenge(&user, REGISTER_PATH).await;

    let excluded_ids = pluck_field(&challenge["options"]["excludeCredentials"], "id");
    assert_eq!(excluded_ids, json!([authenticator.credential_id]));
}

#[actix_web::test]
async fn registration_challenge_is_single_use() {
    let app = spawn_app().await;
    let user = app.create_user().await;
    let registration = Authenticator::new().create_registration(&user).await;
    user.post(REGISTER_PATH, registration.clone()).await.expect_success();

    user.post(REGISTER_PATH, registration).await.assert_invalid_field("challengeId");
}

#[actix_web::test]
async fn registration_challenge_of_another_user_is_refused() {
    let app = spawn_app().await;
    let registration = Authenticator::new().create_registration(&app.create_user().await).await;

    let response = app.create_user().await.post(REGISTER_PATH, registration).await;

    response.assert_invalid_field("challengeId");
}

#[actix_web::test]
async fn user_has_at_most_20_passkeys() {
    let app = spawn_app().await;
    let user = app.create_user().await;
    for _ in 0..20 {
        user.register_passkey().await;
    }

    let response = user.post("/auth/passkey/register/challenge", json!({})).await;

    response.assert_error(409, "passkeyLimitReached");
}

#[actix_web::test]
async fn list_shows_when_a_passkey_was_last_used() {
    let (app, user, mut authenticator) = create_user_with_passkey().await;
    app.advance_minutes(30);
    let assertion = authenticator.create_assertion(&app, PUBLIC_URL).await;

    post_assertion(&app, assertion).await.expect_success();

    let passkeys = user.list_passkeys().await;
    assert_eq!(pluck_field(&passkeys, "lastUsedAt"), json!(["2027-01-15T07:30:00Z"]));
}

#[actix_web::test]
async fn removed_passkey_gets_401() {
    let (app, user, mut authenticator) = create_user_with_passkey().await;
    let passkey_id = get_string(&user.list_passkeys().await[0], "id");

    user.delete(&format!("/me/passkeys/{passkey_id}")).await.expect_success();

    let assertion = authenticator.create_assertion(&app, PUBLIC_URL).await;
    post_assertion(&app, assertion).await.assert_error(401, "passkeyNotValid");
}

#[actix_web::test]
async fn another_user_cannot_remove_a_passkey() {
    let (app, user, _) = create_user_with_passkey().await;
    let passkey_id = get_string(&user.list_passkeys().await[0], "id");

    let response = app.create_user().await.delete(&format!("/me/passkeys/{passkey_id}")).await;

    response.assert_error(404, "notFound");
}

#[actix_web::test]
async fn apple_association_names_the_configured_app() {
    let app = spawn_app().await;
    let client = app.create_anonymous_client();

    let response = client.get("/.well-known/apple-app-site-association").await;

    assert_eq!(response.get_header("Content-Type"), "application/json");
    assert_eq!(
        response.body,
        json!({
            "webcredentials": { "apps": ["ABCDE12345.app.squadwell"] },
            "applinks": { "details": [
                { "appIDs": ["ABCDE12345.app.squadwell"], "components": [{ "/": "/join/*" }] },
            ] },
        })
    );
}

#[actix_web::test]
async fn asset_links_name_the_configured_app() {
    let app = spawn_app().await;
    let client = app.create_anonymous_client();

    let asset_links = client.get("/.well-known/assetlinks.json").await.expect_success();

    let fingerprint = ["AB"; 32].join(":");
    assert_eq!(
        asset_links[0]["target"],
        json!({
            "namespace": "android_app",
            "package_name": "app.squadwell",
            "sha256_cert_fingerprints": [fingerprint],
        })
    );
}
