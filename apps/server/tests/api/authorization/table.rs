use super::fixture::{Fixture, NEW_USER_EMAIL, create_session_body, create_tag_body};
use super::request::{Request, call};
use crate::support::app::START_TIME;
use crate::support::media::create_jpeg;
use crate::support::planning::create_external_training_body;
use crate::support::team::create_wellness_body;
use crate::support::*;

/// Stands for any 2xx status.
pub const OK: u16 = 200;

/// For: anonymous, outsider, removed member, teammate, player, staff, owner.
pub type Statuses = [u16; 7];

const PUBLIC: Statuses = [OK; 7];
const SIGNED_IN: Statuses = [401, OK, OK, OK, OK, OK, OK];
const MEMBER: Statuses = [401, 404, 403, OK, OK, OK, OK];
const STAFF: Statuses = [401, 404, 403, 403, 403, OK, OK];
const OWNER: Statuses = [401, 404, 403, 403, 403, 403, OK];
/// A player's own data, which staff also reach.
const PLAYER_OR_STAFF: Statuses = [401, 404, 403, 404, OK, OK, OK];
/// The player can see the resource, but only staff may call the operation.
const STAFF_ON_PLAYER: Statuses = [401, 404, 403, 404, 403, OK, OK];
/// No player may know that the resource exists.
const STAFF_RESOURCE: Statuses = [401, 404, 403, 404, 404, OK, OK];
/// Members get `alreadyMember`.
const NON_MEMBER: Statuses = [401, OK, OK, 409, 409, 409, 409];

#[rustfmt::skip]
pub fn list_rows(fixture: &Fixture) -> Vec<(Statuses, Request)> {
    let (team_id, player_id) = (fixture.team.id.as_str(), fixture.player.id.as_str());
    let new_id = Uuid::new_v4();
    let as_of = json!({ "asOf": START_TIME });
    let invite_code = json!({ "code": fixture.invited_player.invite_code });
    let rpe_entry = json!({ "playerId": player_id, "rpe": 5, "minutes": 60 });
    let date_range = "from=2027-01-01&to=2027-01-15";
    let roster_file = "Name\nJonas Lind\n";

    vec![
        // Public pages and sign-in
        (PUBLIC, call("GET /.well-known/apple-app-site-association")),
        (PUBLIC, call("GET /.well-known/assetlinks.json")),
        (PUBLIC, call("GET /join/{code}")),
        (PUBLIC, call("GET /ready")),
        // The socket authenticates by its first message; see `live.rs`.
        ([422; 7], call("GET /live")),
        (PUBLIC, call("POST /auth/code/request").with_json(json!({ "email": NEW_USER_EMAIL }))),
        (PUBLIC, call("POST /auth/code/verify").with_json(json!({ "email": NEW_USER_EMAIL, "code": fixture.sign_in_code }))),
        (PUBLIC, call("POST /auth/passkey/assert/challenge")),
        (PUBLIC, call("POST /auth/passkey/assert").with_json(fixture.passkey_assertion.clone())),
        (SIGNED_IN, call("POST /auth/passkey/register/challenge")),
        ([401, 422, 422, 422, OK, 422, 422], call("POST /auth/passkey/register").with_json(fixture.passkey_registration.clone())),
        (SIGNED_IN, call("POST /auth/signout")),
        (SIGNED_IN, call("POST /auth/signout/all")),

        // Account
        (SIGNED_IN, call("GET /me")),
        (SIGNED_IN, call("PUT /me").with_json(json!({ "displayName": "Alex" }))),
        // The outsider and the owner each own a team.
        ([401, 409, OK, OK, OK, OK, 409], call("DELETE /me")),
        (SIGNED_IN, call("GET /me/export")),
        (SIGNED_IN, call("GET /me/passkeys")),
        ([401, 404, 404, 404, OK, 404, 404], call("DELETE /me/passkeys/{id}")),

        // Teams
        (SIGNED_IN, call("GET /teams")),
        (SIGNED_IN, call("POST /teams").with_json(json!({ "id": new_id, "name": "U16", "timeZone": "UTC" }))),
        (STAFF, call("PUT /teams/{id}").with_json(json!({ "name": "U19", "timeZone": "UTC" }))),
        (STAFF, call("GET /teams/{id}/dashboard")),
        (STAFF, call("GET /teams/{id}/threshold-preview")),
        (STAFF, call("PUT /teams/{id}/threshold").with_json(json!({ "lowWellnessThreshold": 50 }))),
        (OWNER, call("POST /teams/{id}/archive")),
        (OWNER, call("POST /teams/{id}/restore")),
        (OWNER, call("POST /teams/{id}/delete").with_json(json!({ "confirmation": "U18" }))),
        (STAFF, call("GET /teams/{id}/tags")),
        (STAFF, call("POST /teams/{id}/tags").with_json(create_tag_body("Starters"))),
        (STAFF_RESOURCE, call("PUT /tags/{id}").with_json(create_tag_body("Starters"))),
        (STAFF_RESOURCE, call("DELETE /tags/{id}")),

        // Staff and invites
        (STAFF, call("GET /teams/{id}/staff")),
        (OWNER, call("POST /teams/{id}/staff-invites").with_json(json!({ "email": NEW_USER_EMAIL }))),
        ([401, 404, 403, 404, 404, 403, OK], call("DELETE /staff/{id}")),
        (OWNER, call("POST /teams/{id}/transfer").with_json(json!({ "membershipId": fixture.staff_membership_id }))),
        ([401, 404, 403, OK, OK, OK, 409], call("POST /teams/{id}/leave")),
        (STAFF, call("GET /teams/{id}/invites")),
        (STAFF, call("POST /teams/{id}/invites/renew")),
        (STAFF_RESOURCE, call("POST /invites/{id}/email")),
        // The player has already joined.
        ([401, 404, 403, 404, 403, 409, 409], call("POST /players/{id}/invite")),
        (NON_MEMBER, call("POST /invites/preview").with_json(invite_code.clone())),
        (NON_MEMBER, call("POST /invites/redeem").with_json(invite_code)),

        // Players
        (STAFF, call("GET /teams/{id}/roster")),
        (STAFF, call("POST /teams/{id}/players").with_json(json!({ "id": new_id, "name": "Finn" }))),
        (STAFF_ON_PLAYER, call("PUT /players/{id}").with_json(json!({ "name": "Bea", "tagIds": [] }))),
        (STAFF_ON_PLAYER, call("DELETE /players/{id}")),
        (STAFF_ON_PLAYER, call("DELETE /players/{id}/account")),
        (STAFF_ON_PLAYER, call("POST /players/{id}/archive")),
        (STAFF_ON_PLAYER, call("POST /players/{id}/restore")),
        (STAFF_ON_PLAYER, call("GET /players/{id}/profile")),
        (PLAYER_OR_STAFF, call("GET /players/{id}/home")),

        // Photos and logos
        (PLAYER_OR_STAFF, call("POST /media").with_file(&[("playerId", player_id)], create_jpeg(8, 8))),
        (STAFF, call("POST /media").with_file(&[("teamId", team_id)], create_jpeg(8, 8))),
        (PLAYER_OR_STAFF, call("GET /media/{id}")),
        (PLAYER_OR_STAFF, call("DELETE /players/{id}/photo")),
        (STAFF, call("DELETE /teams/{id}/logo")),

        // Wellness and alerts
        (PLAYER_OR_STAFF, call("GET /players/{id}/wellness")),
        (PLAYER_OR_STAFF, call("PUT /players/{id}/wellness/{date}").with_json(create_wellness_body([4; 5]))),
        (STAFF, call("GET /teams/{id}/alerts")),
        (STAFF_RESOURCE, call("GET /alerts/{id}")),
        (STAFF_RESOURCE, call("POST /alerts/{id}/seen").with_json(as_of.clone())),
        (STAFF_RESOURCE, call("POST /alerts/{id}/resolve").with_json(as_of.clone())),
        (STAFF_RESOURCE, call("POST /alerts/{id}/notes").with_json(json!({ "id": new_id, "text": "Called home" }))),
        // The owner wrote the note.
        ([401, 404, 403, 404, 404, 403, OK], call("DELETE /alert-notes/{id}")),
        (STAFF_ON_PLAYER, call("POST /players/{id}/seen").with_json(as_of)),

        // Sessions and load
        (MEMBER, call("GET /teams/{id}/sessions").with_query("period=past")),
        (MEMBER, call("GET /teams/{id}/calendar").with_query(date_range)),
        (STAFF, call("POST /teams/{id}/sessions").with_json(create_session_body(player_id))),
        (PLAYER_OR_STAFF, call("GET /sessions/{id}")),
        (STAFF_ON_PLAYER, call("PUT /sessions/{id}").with_json(create_session_body(player_id))),
        (STAFF_ON_PLAYER, call("DELETE /sessions/{id}")),
        (PLAYER_OR_STAFF, call("POST /sessions/{id}/rpe").with_json(rpe_entry.clone())),
        (PLAYER_OR_STAFF, call("POST /sessions/{id}/rpe/batch").with_json(json!({ "entries": [rpe_entry] }))),
        (PLAYER_OR_STAFF, call("GET /players/{id}/rpe")),
        (PLAYER_OR_STAFF, call("GET /players/{id}/load").with_query(date_range)),

        // Availability, planned load and external training
        (STAFF_ON_PLAYER, call("PUT /players/{id}/availability").with_json(json!({ "status": "out" }))),
        (STAFF, call("POST /teams/{id}/load-projection").with_json(create_session_body(player_id))),
        (PLAYER_OR_STAFF, call("PUT /players/{id}/external-training/{entryId}").with_json(create_external_training_body(json!({})))),
        (PLAYER_OR_STAFF, call("DELETE /players/{id}/external-training/{entryId}")),

        // Imports
        (STAFF, call("POST /teams/{id}/imports/preview").with_file(&[("kind", "roster")], roster_file)),
        (STAFF, call("POST /teams/{id}/imports").with_file(&[("kind", "roster")], roster_file)),

        // Notifications
        (SIGNED_IN, call("POST /device-tokens").with_json(json!({ "token": new_id, "platform": "ios" }))),
        (SIGNED_IN, call("GET /notifications")),
        (SIGNED_IN, call("POST /notifications/received").with_json(json!({ "ids": [] }))),
        (SIGNED_IN, call("POST /notifications/read").with_json(json!({ "ids": [] }))),
        (SIGNED_IN, call("GET /reminders")),
        (STAFF, call("POST /teams/{id}/remind-missing")),
        (STAFF, call("GET /teams/{id}/weekly-summaries/{monday}")),

        // Reports and plans
        (STAFF, call("GET /teams/{id}/report").with_query("range=week")),
        (STAFF_ON_PLAYER, call("GET /players/{id}/report").with_query("range=week")),
        (STAFF, call("GET /reports/export.xlsx").with_query(&format!("teamId={team_id}&range=week"))),
        (STAFF, call("GET /teams/{id}/plan")),
        (SIGNED_IN, call("GET /me/subscription")),
        (SIGNED_IN, call("POST /me/subscription/receipts").with_json(json!({ "receipt": "fake:club:1" }))),
    ]
}
