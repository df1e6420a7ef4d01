mod edits;
mod life_cycle;
mod notes;
mod opening;
mod pain_regions;
mod read_marks;

use crate::support::*;

async fn create_team_with_player() -> (TestTeam, TestPlayer) {
    let team = spawn_app().await.create_team().await;
    let player = team.add_joined_player("Maya").await;
    (team, player)
}

async fn list_alert_field(team: &TestTeam, field: &str) -> Value {
    pluck_field(&team.list_alerts().await, field)
}

/// Posts `action`, "seen" or "resolve", for the team's newest alert.
async fn post_alert_action(
    team: &TestTeam,
    action: &str,
    as_of: jiff::Timestamp,
) -> client::Response {
    let alert_id = get_string(&team.list_alerts().await[0], "id");
    team.owner.post(&format!("/alerts/{alert_id}/{action}"), json!({ "asOf": as_of })).await
}
