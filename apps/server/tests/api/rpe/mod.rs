mod completion;
mod player_entry;
mod staff_entry;

use crate::support::*;

/// The session starts at 07:00 on 15 January, and its form closes at 08:30 on the 17th.
async fn create_started_session() -> (TestTeam, TestPlayer, TestSession) {
    let (team, player) = create_team_with_player().await;
    let session = team.schedule_session(json!({})).await;
    (team, player, session)
}

fn build_answer(rpe: i16) -> Value {
    json!({ "rpe": rpe, "minutes": 90 })
}
