mod deletion;
mod export;
mod profile;

use crate::support::team::create_items;
use crate::support::*;

const NAME: &str = "Maya Okafor";
const EMAIL: &str = "maya.okafor@example.test";
const COMMENT: &str = "Left knee is swollen";
const BIRTH_DATE: &str = "2010-04-23";

async fn put_commented_entry(client: &Client, player: &TestPlayer) {
    let queued_client = client.with_header("Idempotency-Key", Uuid::new_v4());
    player.put_comment(&queued_client, [4, 3, 2, 3, 4], COMMENT).await.expect_success();
}

/// Returns a player whose name, address, comments and birth date have reached every table that can
/// hold them. They have the scores 55 yesterday and today, and 630 AU; a teammate has 75 today.
async fn create_player_with_history() -> (TestTeam, TestPlayer) {
    let app = spawn_app().await;
    let team = app.create_team().await;
    let player = TestPlayer { client: app.sign_in(EMAIL).await, ..team.add_player(NAME).await };
    let details = json!({ "name": NAME, "birthDate": BIRTH_DATE, "tagIds": [] });
    team.owner.put(&format!("/players/{}", player.id), details).await.expect_success();
    player.client.redeem_invite(&player.invite_code).await.expect_success();
    player.client.put("/me", json!({ "displayName": NAME })).await.expect_success();
    player.client.register_passkey().await;
    player.upload_photo().await;

    put_commented_entry(&team.owner, &player).await;
    let device = json!({ "token": "installation-1", "platform": "ios" });
    player.client.post("/device-tokens", device).await.expect_success();
    app.advance_days(1);
    team.owner.post(&team.format_path("remind-missing"), json!({})).await.expect_success();
    let assignment = json!({ "allPlayers": false, "playerIds": [player.id] });
    let queued_owner = team.owner.with_header("Idempotency-Key", Uuid::new_v4());
    let request = team.build_session_request(assignment);
    queued_owner.post(&team.format_path("sessions"), request).await.expect_success();
    team.schedule_session(json!({ "title": "Gym" })).await.submit_rpe(&player, 7, 90).await;
    put_commented_entry(&player.client, &player).await;
    team.add_player("Teammate").await.submit_wellness(create_items(75)).await;

    let other_team = app.create_team().await;
    other_team.invite_staff_member(EMAIL).await;
    let invited_player = json!({ "id": Uuid::new_v4(), "name": "Trialist", "email": EMAIL });
    other_team
        .owner
        .post(&other_team.format_path("players"), invited_player)
        .await
        .expect_success();
    app.request_code(EMAIL).await;
    app.run_due_jobs().await;
    (team, player)
}
