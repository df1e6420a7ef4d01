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

/// Logs one player's effort in a new session for the whole team that starts now.
async fn log_session(
    team: &TestTeam,
    player: &TestPlayer,
    session_type: &str,
    (rpe, minutes): (i16, i16),
) -> TestSession {
    let session = team.schedule_session(json!({ "type": session_type })).await;
    session.submit_rpe(player, rpe, minutes).await;
    session
}

async fn get_report(team: &TestTeam, query: &str) -> Value {
    team.owner.get(&team.format_path(&format!("report?{query}"))).await.expect_success()
}

/// Adds a player with a new tag, and returns the tag's id.
async fn add_tagged_player(team: &TestTeam, name: &str) -> String {
    let tag_id = team.create_tag("Keepers").await;
    let player = json!({ "id": Uuid::new_v4(), "name": name, "tagIds": [tag_id] });
    team.owner.post(&team.format_path("players"), player).await.expect_success();
    tag_id
}
