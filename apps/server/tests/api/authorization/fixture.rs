use std::collections::HashMap;

use crate::support::app::PUBLIC_URL;
use crate::support::authenticator::Authenticator;
use crate::support::*;

pub const NEW_USER_EMAIL: &str = "new@example.test";

/// A team with one of every resource, and a second team whose owner is the outsider.
pub struct Fixture {
    pub team: TestTeam,
    pub other_team: TestTeam,
    /// The subject of every `/players/{id}` path, and the only player of the session.
    pub player: TestPlayer,
    pub invited_player: TestPlayer,
    pub teammate: TestPlayer,
    pub staff: Client,
    pub staff_membership_id: String,
    /// A former staff member.
    pub removed_member: Client,
    /// A valid code for `NEW_USER_EMAIL`.
    pub sign_in_code: String,
    /// Request bodies that answer open challenges of `player`.
    pub passkey_registration: Value,
    pub passkey_assertion: Value,
    /// The value of `{id}`, by the part of the path that precedes it.
    pub resource_ids: HashMap<&'static str, String>,
}

pub fn create_session_body(player_id: &str) -> Value {
    json!({
        "id": Uuid::new_v4(), "title": "Pressing", "type": "training", "plannedMinutes": 60,
        "startsAt": "2027-01-15T05:00:00Z", "allPlayers": false, "playerIds": [player_id],
        "plannedRpe": 6
    })
}

pub fn create_tag_body(label: &str) -> Value {
    json!({ "id": Uuid::new_v4(), "label": label, "color": "#3CC8F0" })
}

/// Posts `body` as the owner, and returns the id of the new resource.
pub async fn create_resource(team: &TestTeam, path_suffix: &str, body: Value) -> String {
    get_string(&team.owner.post(&team.format_path(path_suffix), body).await.expect_success(), "id")
}

impl Fixture {
    pub async fn create() -> Self {
        let app = spawn_app().await;
        let team = app.create_team().await;
        let player = team.add_joined_player("Bea").await;
        let staff = team.add_staff_member().await;
        let removed_member = team.add_staff_member().await;
        team.remove_staff_member(&removed_member).await;
        let mut authenticator = player.client.register_passkey().await;
        let staff_membership_id = team.get_membership_id(&staff).await;

        let mut resource_ids = create_team_resources(&team, &player).await;
        let passkeys = player.client.get("/me/passkeys").await.expect_success();
        resource_ids.insert("/me/passkeys/", get_string(&passkeys["items"][0], "id"));
        resource_ids.insert("/staff/", staff_membership_id.clone());

        Self {
            other_team: app.create_team().await,
            invited_player: team.add_player("Gia").await,
            teammate: team.add_joined_player("Amir").await,
            sign_in_code: app.request_code(NEW_USER_EMAIL).await,
            passkey_registration: Authenticator::new().create_registration(&player.client).await,
            passkey_assertion: authenticator.create_assertion(&app, PUBLIC_URL).await,
            team,
            player,
            staff,
            staff_membership_id,
            removed_member,
            resource_ids,
        }
    }

    /// In the order of `table::Statuses`.
    pub fn list_callers(&self) -> impl Iterator<Item = (&'static str, Client)> {
        [
            ("anonymous", self.team.app.create_anonymous_client()),
            ("outsider", self.other_team.owner.clone()),
            ("removed member", self.removed_member.clone()),
            ("teammate", self.teammate.client.clone()),
            ("player", self.player.client.clone()),
            ("staff", self.staff.clone()),
            ("owner", self.team.owner.clone()),
        ]
        .into_iter()
    }

    pub fn fill_path(&self, template: &str) -> String {
        let path = template
            .replace("{code}", &self.invited_player.invite_code)
            .replace("{date}", "2027-01-15")
            .replace("{entryId}", &self.resource_ids["/external-training/"])
            .replace("{monday}", "2027-01-04");
        let Some((prefix, suffix)) = path.split_once("{id}") else {
            return path;
        };
        let id = self.resource_ids.get(prefix);
        format!("{prefix}{}{suffix}", id.unwrap_or_else(|| panic!("no resource id for {prefix}")))
    }
}

async fn create_team_resources(
    team: &TestTeam,
    player: &TestPlayer,
) -> HashMap<&'static str, String> {
    let tag_id = create_resource(team, "tags", create_tag_body("Rehab")).await;
    let body = json!({
        "id": Uuid::new_v4(), "name": "Kofi", "email": "kofi@example.test", "tagIds": [tag_id]
    });
    let emailed_player = team.owner.post(&team.format_path("players"), body).await.expect_success();

    let session_id = create_resource(team, "sessions", create_session_body(&player.id)).await;
    let queued_client = player.client.with_header("Idempotency-Key", Uuid::new_v4());
    let rpe_body = json!({ "playerId": player.id, "rpe": 7, "minutes": 60 });
    queued_client.post(&format!("/sessions/{session_id}/rpe"), rpe_body).await.expect_success();
    player.submit_wellness([2; 5]).await;
    let alert_id = get_string(&team.list_alerts().await[0], "id");
    let note = json!({ "id": Uuid::new_v4(), "text": "Iced the knee" });
    team.owner.post(&format!("/alerts/{alert_id}/notes"), note.clone()).await.expect_success();
    team.set_status(player, "modified").await;
    let entry_path = player.log_external_training(json!({})).await;
    team.upload_logo().await;

    HashMap::from([
        ("/alert-notes/", get_string(&note, "id")),
        ("/alerts/", alert_id),
        ("/external-training/", entry_path.replace(&player.format_path("external-training/"), "")),
        ("/invites/", get_string(&emailed_player["invite"], "id")),
        ("/media/", player.upload_photo().await.replace("/media/", "")),
        ("/players/", player.id.clone()),
        ("/sessions/", session_id),
        ("/tags/", tag_id),
        ("/teams/", team.id.clone()),
    ])
}
