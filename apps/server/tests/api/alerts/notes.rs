use super::*;
use crate::support::client::Response;
use crate::support::team::create_items;

const NOTE: &str = "Iced the knee";

struct NoteFixture {
    team: TestTeam,
    player: TestPlayer,
    physio: Client,
    alert_path: String,
    note_path: String,
}

impl NoteFixture {
    /// The physio "Priya Nair" has written `NOTE` on the player's only alert.
    async fn create() -> Self {
        let (team, player) = create_team_with_player().await;
        player.submit_wellness(create_items(55)).await;
        let physio = team.add_staff_member().await;
        physio.put("/me", json!({ "displayName": "Priya Nair" })).await.expect_success();
        let alert_path = format!("/alerts/{}", get_string(&team.list_alerts().await[0], "id"));
        let note_id = Uuid::new_v4();
        let body = json!({ "id": note_id, "text": NOTE });
        physio.post(&format!("{alert_path}/notes"), body).await.expect_success();
        Self { team, player, physio, alert_path, note_path: format!("/alert-notes/{note_id}") }
    }

    async fn post_note(&self, client: &Client, text: &str) -> Response {
        let body = json!({ "id": Uuid::new_v4(), "text": text });
        client.post(&format!("{}/notes", self.alert_path), body).await
    }

    async fn list_note_field(&self, field: &str) -> Value {
        pluck_field(&self.team.owner.get(&self.alert_path).await.expect_success()["notes"], field)
    }
}

async fn export_note_texts(client: &Client) -> Value {
    pluck_field(&client.get("/me/export").await.expect_success()["data"]["alertNotes"], "text")
}

#[actix_web::test]
async fn other_staff_see_note_with_its_author() {
    let fixture = NoteFixture::create().await;

    assert_eq!(fixture.list_note_field("text").await, json!([NOTE]));
    assert_eq!(fixture.list_note_field("authorName").await, json!(["Priya Nair"]));
}

#[actix_web::test]
async fn dashboard_and_profile_show_the_newest_note() {
    let fixture = NoteFixture::create().await;
    let NoteFixture { team, player, .. } = &fixture;
    team.app.advance_minutes(5);

    fixture.post_note(&team.owner, "Called her parents").await.expect_success();

    let dashboard = team.get_dashboard().await;
    let profile = team.get_profile(player).await;
    assert_eq!(dashboard["attention"][0]["latestNote"]["text"], "Called her parents");
    assert_eq!(profile["latestNote"]["text"], "Called her parents");
}

#[actix_web::test]
async fn alerts_of_one_entry_share_their_notes() {
    let (team, player) = create_team_with_player().await;
    player.submit_daily_wellness(&[create_items(80); 7]).await;
    player.submit_wellness(create_items(55)).await;
    let alerts = team.list_alerts().await;
    let paths = [0, 1].map(|index| format!("/alerts/{}", get_string(&alerts[index], "id")));

    let body = json!({ "id": Uuid::new_v4(), "text": NOTE });
    team.owner.post(&format!("{}/notes", paths[0]), body).await.expect_success();

    assert_eq!(team.owner.get(&paths[1]).await.expect_success()["notes"][0]["text"], NOTE);
}

#[actix_web::test]
async fn no_response_to_the_player_contains_a_note() {
    let NoteFixture { player, .. } = NoteFixture::create().await;
    let paths = [&player.format_path("home"), &player.format_path("wellness"), "/me/export"];

    for path in paths {
        let body = player.client.get(path).await.expect_success().to_string();
        assert!(!body.contains(NOTE), "{path}");
    }
}

#[actix_web::test]
async fn replayed_note_is_stored_once() {
    let fixture = NoteFixture::create().await;
    let queued_client = fixture.physio.with_header("Idempotency-Key", Uuid::new_v4());
    fixture.team.app.advance_minutes(1);

    fixture.post_note(&queued_client, "Bike only").await.expect_success();
    fixture.post_note(&queued_client, "Bike only").await.expect_success();

    assert_eq!(fixture.list_note_field("text").await, json!([NOTE, "Bike only"]));
}

#[actix_web::test]
async fn note_with_an_existing_id_is_refused() {
    let fixture = NoteFixture::create().await;
    let body = json!({ "id": fixture.list_note_field("id").await[0], "text": "Overwritten" });

    let response = fixture.team.owner.post(&format!("{}/notes", fixture.alert_path), body).await;

    response.assert_error(409, "alreadyExists");
}

#[actix_web::test]
async fn note_has_1_to_500_code_points() {
    let fixture = NoteFixture::create().await;

    fixture.post_note(&fixture.physio, &"😀".repeat(500)).await.expect_success();
    fixture.post_note(&fixture.physio, &"😀".repeat(501)).await.assert_invalid_field("text");
    fixture.post_note(&fixture.physio, " ").await.assert_invalid_field("text");
}

#[actix_web::test]
async fn author_deletes_their_note() {
    let fixture = NoteFixture::create().await;

    fixture.physio.delete(&fixture.note_path).await.expect_success();

    assert_eq!(fixture.list_note_field("text").await, json!([]));
}

#[actix_web::test]
async fn other_staff_cannot_delete_a_note() {
    let fixture = NoteFixture::create().await;
    let colleague = fixture.team.add_staff_member().await;

    colleague.delete(&fixture.note_path).await.assert_error(403, "forbidden");
}

#[actix_web::test]
async fn account_deletion_of_the_player_erases_the_notes_about_them() {
    let fixture = NoteFixture::create().await;

    fixture.player.client.delete("/me").await.expect_success();

    assert_eq!(fixture.list_note_field("text").await, json!([]));
}

#[actix_web::test]
async fn note_about_a_deleted_player_is_refused() {
    let fixture = NoteFixture::create().await;
    fixture.player.client.delete("/me").await.expect_success();

    fixture.post_note(&fixture.physio, NOTE).await.assert_error(409, "playerArchived");
}

#[actix_web::test]
async fn account_deletion_of_the_author_keeps_the_note_without_a_name() {
    let fixture = NoteFixture::create().await;

    fixture.physio.delete("/me").await.expect_success();

    assert_eq!(fixture.list_note_field("authorName").await, json!([null]));
}

#[actix_web::test]
async fn export_holds_only_the_callers_own_notes() {
    let fixture = NoteFixture::create().await;

    assert_eq!(export_note_texts(&fixture.physio).await, json!([NOTE]));
    assert_eq!(export_note_texts(&fixture.team.owner).await, json!([]));
}

#[actix_web::test]
async fn export_of_former_staff_holds_no_note_text() {
    let NoteFixture { team, physio, .. } = NoteFixture::create().await;

    team.leave_as(&physio).await;

    assert_eq!(export_note_texts(&physio).await, json!([null]));
}

#[actix_web::test]
async fn alert_has_at_most_50_notes() {
    let fixture = NoteFixture::create().await;
    // The fixture has the first note.
    for _ in 1..50 {
        fixture.post_note(&fixture.physio, NOTE).await.expect_success();
    }

    fixture.post_note(&fixture.physio, NOTE).await.assert_error(409, "noteLimitReached");
}
