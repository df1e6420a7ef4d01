pub mod app;
pub mod authenticator;
pub mod client;
pub mod database;
#[path = "../../../dev/fakes/mailer.rs"]
pub mod mailer;
pub mod media;
pub mod planning;
pub mod process;
#[path = "../../../dev/fakes/push_sender.rs"]
pub mod push_sender;
#[path = "../../../dev/fakes/receipt_verifier.rs"]
pub mod receipt_verifier;
#[path = "../../../dev/fakes/request_limiter.rs"]
pub mod request_limiter;
pub mod session;
pub mod smtp_server;
pub mod socket;
pub mod staff;
pub mod team;

pub use serde_json::{Value, json};
pub use uuid::Uuid;

pub use self::app::{TestApp, spawn_app};
pub use self::client::Client;
pub use self::session::TestSession;
pub use self::team::{TestPlayer, TestTeam, create_team_with_player};

/// Returns the values of `field` in an array of objects, as a JSON array.
pub fn pluck_field(objects: &Value, field: &str) -> Value {
    objects.as_array().unwrap().iter().map(|object| object[field].clone()).collect()
}

pub fn get_string(object: &Value, field: &str) -> String {
    object[field].as_str().unwrap_or_else(|| panic!("no string {field} in {object}")).to_owned()
}

pub fn merge_fields(mut object: Value, fields: Value) -> Value {
    object.as_object_mut().unwrap().extend(fields.as_object().unwrap().clone());
    object
}
