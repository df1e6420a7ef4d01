use diesel_async::AsyncConnection;
use jiff::{SignedDuration, Timestamp};

use crate::db;
use crate::db::connection::Connection;
use crate::db::players::Player;
use crate::error::{AppError, AppResult};
use crate::services::load::evaluate_high_load;
use crate::state::AppState;

/// Limits one tick, so that midnight in a large time zone does not delay the other jobs.
const MAX_PLAYERS_PER_TICK: usize = 2000;
const RETRY_DELAY: SignedDuration = SignedDuration::from_mins(5);

/// Evaluates the highLoad alert of each player whose local midnight has passed. With nothing due
/// it costs one index lookup.
pub async fn evaluate_due_players(state: &AppState) -> AppResult<()> {
    let now = state.clock.now();
    let connection = &mut *state.pool.get().await?;
    for _ in 0..MAX_PLAYERS_PER_TICK {
        let has_evaluated =
            connection.transaction(async |connection| evaluate_next_player(connection, now).await);
        if !has_evaluated.await? {
            break;
        }
    }
    Ok(())
}

/// Returns false when no player is due. A failed evaluation is postponed, so that it does not block
/// the players behind it.
async fn evaluate_next_player(connection: &mut Connection, now: Timestamp) -> AppResult<bool> {
    let Some(player) = db::load::lock_next_due_player(connection, now).await? else {
        return Ok(false);
    };
    let result = connection
        .transaction(async |connection| evaluate_player(connection, &player, now).await)
        .await;
    if let Err(error) = result {
        tracing::error!(player_id = %player.id, ?error, "cannot evaluate the load ratio");
        db::load::schedule_evaluation(connection, player.id, now + RETRY_DELAY).await?;
    }
    Ok(true)
}

async fn evaluate_player(
    connection: &mut Connection,
    player: &Player,
    now: Timestamp,
) -> AppResult<()> {
    let team = db::teams::find_team(connection, player.team_id).await?.ok_or(AppError::NotFound)?;
    evaluate_high_load(connection, &team, player, now).await
}
