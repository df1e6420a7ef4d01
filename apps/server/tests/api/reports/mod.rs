//! Today is Friday 2027-01-15 in these tests, unless one moves the clock.

mod completion;
mod export;
mod figures;
mod periods;

use crate::support::app::START_TIME;
use crate::support::team::create_items;
use crate::support::*;

/// Returns a team with the player "Maya", both created `day_count` days before today.
async fn create_team_days_ago(day_count: i64) -> (TestTeam, TestPlayer) {
    let app = spawn_app().await;
    app.advance_days(-day_count);
    let team = app.create_team().await;
    let player = team.add_player("Maya").await;
    app.set_time(START_TIME);
    (team, player)
}

/// Runs `action` with the clock `day_count` days before today.
async fn run_days_ago<T>(app: &TestApp, day_count: i64, action: impl Future<Output = T>) -> T {
    app.advance_days(-day_count);
    let result = action.await;
    app.advance_days(day_count);
    result
}

/// Submits each `(days ago, score)`.
async fn submit_scores(player: &TestPlayer, scores: &[(i64, i16)]) {
    for (day_count, score) in scores {
        run_days_ago(&player.app, *day_count, player.submit_wellness(create_items(*score))).await;
    }
}

/// Creates a session for the whole team that starts now, and returns its id.
async fn start_session(team: &TestTeam, session_type: &str) -> String {
    let id = Uuid::new_v4().to_string();
    let body = json!({
        "id": id, "title": "Pressing", "type": session_type, "startsAt": team.app.now(),
        "plannedMinutes": 90, "allPlayers": true, "playerIds": [],
    });
    team.owner.post(&team.format_path("sessions"), body).await.expect_success();
    id
}

async fn post_rpe(player: &TestPlayer, session_id: &str, mut answer: Value) {
    answer["playerId"] = json!(player.id);
    player.client.post(&format!("/sessions/{session_id}/rpe"), answer).await.expect_success();
}

/// Logs one player's effort in a new session. Returns the session's id.
async fn log_session(
    team: &TestTeam,
    player: &TestPlayer,
    session_type: &str,
    (rpe, minutes): (i16, i16),
) -> String {
    let session_id = start_session(team, session_type).await;
    post_rpe(player, &session_id, json!({ "rpe": rpe, "minutes": minutes })).await;
    session_id
}

async fn get_report(team: &TestTeam, query: &str) -> Value {
    team.owner.get(&team.format_path(&format!("report?{query}"))).await.expect_success()
}

/// Adds a player with a new tag, and returns the tag's id.
async fn add_tagged_player(team: &TestTeam, name: &str) -> Uuid {
    let tag_id = Uuid::new_v4();
    let tag = json!({ "id": tag_id, "label": "Keepers", "color": "#3CC8F0" });
    team.owner.post(&team.format_path("tags"), tag).await.expect_success();
    let player = json!({ "id": Uuid::new_v4(), "name": name, "tagIds": [tag_id] });
    team.owner.post(&team.format_path("players"), player).await.expect_success();
    tag_id
}
