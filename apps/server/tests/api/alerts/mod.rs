mod edits;
mod life_cycle;
mod notes;
mod opening;
mod pain_regions;
mod read_marks;

use crate::support::*;

/// Posts `action`, "seen" or "resolve", for the team's newest alert.
async fn post_alert_action(
    team: &TestTeam,
    action: &str,
    as_of: jiff::Timestamp,
) -> client::Response {
    let alert_id = get_string(&team.list_alerts().await[0], "id");
    team.owner.post(&format!("/alerts/{alert_id}/{action}"), json!({ "asOf": as_of })).await
}
