//! An id from another team, in a body or query, is refused even when the caller is staff of both.

use super::fixture::{Fixture, create_resource, create_session_body, create_tag_body};
use super::request::{Request, call};
use crate::support::media::create_jpeg;
use crate::support::*;

const WELLNESS_FILE: &str = "Name,Date,Sleep,Pain,Fatigue,Stress,Mood\nZoe,2027-01-10,4,4,4,4,4\n";

/// Resources of `Fixture::other_team`.
struct ForeignIds {
    player: String,
    tag: String,
    session: String,
    staff_membership: String,
}

async fn create_foreign_ids(team: &TestTeam) -> ForeignIds {
    let player = team.add_player("Zoe").await.id;
    ForeignIds {
        tag: create_resource(team, "tags", create_tag_body("Keepers")).await,
        session: create_resource(team, "sessions", create_session_body(&player)).await,
        staff_membership: team.get_membership_id(&team.add_staff_member().await).await,
        player,
    }
}

/// Assigns the rows of `WELLNESS_FILE` to `player_id`.
fn format_import_options(player_id: &str) -> String {
    let target = json!({ "type": "existing", "id": player_id });
    json!({ "players": [{ "name": "Zoe", "target": target }] }).to_string()
}

#[rustfmt::skip]
fn list_rows(fixture: &Fixture, foreign: &ForeignIds) -> Vec<(u16, Request)> {
    let new_id = Uuid::new_v4();
    let rpe_entry = json!({ "playerId": foreign.player, "rpe": 5, "minutes": 60 });
    let mut session_with_foreign_id = create_session_body(&fixture.player.id);
    session_with_foreign_id["id"] = json!(foreign.session);
    let mut draft_of_foreign_session = create_session_body(&foreign.player);
    draft_of_foreign_session["sessionId"] = json!(foreign.session);
    let import_options = format_import_options(&foreign.player);
    let import_fields = [("kind", "wellness"), ("options", import_options.as_str())];
    let tag_query = format!("range=week&tagId={}", foreign.tag);

    vec![
        (409, call("POST /teams").with_json(json!({ "id": fixture.other_team.id, "name": "U16", "timeZone": "UTC" }))),
        (409, call("POST /teams/{id}/players").with_json(json!({ "id": foreign.player, "name": "Finn" }))),
        (422, call("POST /teams/{id}/players").with_json(json!({ "id": new_id, "name": "Finn", "tagIds": [foreign.tag] }))),
        (422, call("PUT /players/{id}").with_json(json!({ "name": "Bea", "tagIds": [foreign.tag] }))),
        (409, call("POST /teams/{id}/tags").with_json(json!({ "id": foreign.tag, "label": "New", "color": "#3CC8F0" }))),
        (422, call("POST /teams/{id}/transfer").with_json(json!({ "membershipId": foreign.staff_membership }))),
        (409, call("POST /teams/{id}/sessions").with_json(session_with_foreign_id)),
        (422, call("POST /teams/{id}/sessions").with_json(create_session_body(&foreign.player))),
        (422, call("PUT /sessions/{id}").with_json(create_session_body(&foreign.player))),
        (422, call("POST /teams/{id}/load-projection").with_json(create_session_body(&foreign.player))),
        (404, call("POST /teams/{id}/load-projection").with_json(draft_of_foreign_session)),
        (404, call("POST /sessions/{id}/rpe").with_json(rpe_entry.clone())),
        (404, call("POST /sessions/{id}/rpe/batch").with_json(json!({ "entries": [rpe_entry] }))),
        (404, call("POST /sessions/{id}/rpe/batch").with_json(json!({ "entries": [], "deletedPlayerIds": [foreign.player] }))),
        (422, call("POST /teams/{id}/imports").with_file(&import_fields, WELLNESS_FILE)),
        (422, call("POST /teams/{id}/imports/preview").with_file(&import_fields, WELLNESS_FILE)),
        (404, call("GET /teams/{id}/report").with_query(&tag_query)),
        (404, call("GET /reports/export.xlsx").with_query(&format!("teamId={}&{tag_query}", fixture.team.id))),
    ]
}

#[actix_web::test]
async fn ids_from_another_team_are_refused() {
    let fixture = Fixture::create().await;
    let foreign_ids = create_foreign_ids(&fixture.other_team).await;
    let owner = &fixture.team.owner;
    let code = fixture.other_team.invite_staff_member(&owner.email).await;
    owner.redeem_invite(&code).await.expect_success();

    let mut mismatches = Vec::new();
    for (expected, request) in list_rows(&fixture, &foreign_ids) {
        let response = request.send(&fixture, owner).await;
        if response.status != expected {
            let (operation, status, body) = (request.operation, response.status, response.body);
            mismatches.push(format!("{operation}: expected {expected}, got {status} {body}"));
        }
    }

    assert!(mismatches.is_empty(), "\n{}", mismatches.join("\n"));
}

#[actix_web::test]
async fn image_for_player_of_another_team_is_refused() {
    let app = spawn_app().await;
    let team = app.create_team().await;
    let foreign_player = app.create_team().await.add_player("Zoe").await;

    let fields = [("playerId", foreign_player.id.as_str()), ("teamId", team.id.as_str())];
    let response = team.owner.post_file("/media", &fields, &create_jpeg(8, 8)).await;

    response.assert_error(422, "invalidInput");
}

#[actix_web::test]
async fn player_cannot_log_rpe_for_teammate_in_same_session() {
    let team = spawn_app().await.create_team().await;
    let (player, teammate) = (team.add_joined_player("Bea").await, team.add_player("Amir").await);
    let mut session = create_session_body(&player.id);
    session["playerIds"] = json!([player.id, teammate.id]);
    let session_id = create_resource(&team, "sessions", session).await;

    let body = json!({ "playerId": teammate.id, "rpe": 5, "minutes": 60 });
    let response = player.client.post(&format!("/sessions/{session_id}/rpe"), body).await;

    response.assert_error(404, "notFound");
}
