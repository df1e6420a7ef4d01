use serde_json::{Value, json};
use webauthn_authenticator_rs::softpasskey::SoftPasskey;
use webauthn_authenticator_rs::{AuthenticatorBackend, WebauthnAuthenticator};

use super::app::{PUBLIC_URL, TestApp};
use super::client::Client;

pub const REGISTER_PATH: &str = "/auth/passkey/register";
pub const ASSERT_PATH: &str = "/auth/passkey/assert";

/// A software authenticator with one credential. It cannot store discoverable credentials, so
/// this type stores the credential id instead.
pub struct Authenticator {
    soft_passkey: SoftPasskey,
    pub credential_id: Value,
}

impl Authenticator {
    pub fn new() -> Self {
        Self { soft_passkey: SoftPasskey::new(true), credential_id: Value::Null }
    }

    /// Returns the body for `REGISTER_PATH`.
    pub fn sign_registration(&mut self, mut challenge: Value) -> Value {
        challenge["options"]["authenticatorSelection"]["requireResidentKey"] = json!(false);
        let options = serde_json::from_value(json!({ "publicKey": challenge["options"] })).unwrap();
        let credential =
            self.soft_passkey.do_registration(PUBLIC_URL.parse().unwrap(), options).unwrap();
        self.credential_id = json!(credential.id);
        json!({ "challengeId": challenge["challengeId"], "credential": credential, "name": "iPhone" })
    }

    /// Returns the body for `ASSERT_PATH`.
    pub fn sign_assertion(&mut self, mut challenge: Value, origin: &str) -> Value {
        challenge["options"]["allowCredentials"] =
            json!([{ "type": "public-key", "id": self.credential_id }]);
        let options = serde_json::from_value(challenge["options"].take()).unwrap();
        let credential =
            self.soft_passkey.perform_auth(origin.parse().unwrap(), options, 1000).unwrap();
        json!({ "challengeId": challenge["challengeId"], "credential": credential })
    }

    pub async fn create_registration(&mut self, user: &Client) -> Value {
        self.sign_registration(request_challenge(user, REGISTER_PATH).await)
    }

    pub async fn create_assertion(&mut self, app: &TestApp, origin: &str) -> Value {
        let challenge = request_challenge(&app.create_anonymous_client(), ASSERT_PATH).await;
        self.sign_assertion(challenge, origin)
    }
}

impl Client {
    pub async fn register_passkey(&self) -> Authenticator {
        let mut authenticator = Authenticator::new();
        let registration = authenticator.create_registration(self).await;
        self.post(REGISTER_PATH, registration).await.expect_success();
        authenticator
    }
}

pub async fn request_challenge(client: &Client, path: &str) -> Value {
    client.post(&format!("{path}/challenge"), json!({})).await.expect_success()
}
