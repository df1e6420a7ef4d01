mod projection;
mod reads;
mod writes;

use super::prelude::*;
use super::rpe::RpeEntryResponse;
use crate::db::connection::Connection;
use crate::db::rpe_entries::RpeEntry;
use crate::db::sessions::schedule::{Schedule, ScheduledSession};
use crate::domain::completion::Completion;
use crate::domain::session::{SessionType, calculate_correction_close};
use crate::services::access::TeamAccess;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .configure(projection::configure_routes)
        .configure(reads::configure_routes)
        .configure(writes::configure_routes);
}

/// Staff get all of the team's sessions, and a player gets their own.
pub fn get_caller_schedule(access: &TeamAccess, now: Timestamp) -> Schedule {
    Schedule { team_id: access.team.id, player_id: access.membership.player_id, now }
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Session)]
pub struct SessionResponse {
    id: Uuid,
    /// Shared by the occurrences of a weekly repeat.
    #[schema(required)]
    series_id: Option<Uuid>,
    title: String,
    #[serde(rename = "type")]
    session_type: SessionType,
    starts_at: Timestamp,
    planned_minutes: i16,
    /// Null for a player, whose rating it would bias.
    #[schema(required)]
    planned_rpe: Option<i16>,
    ends_at: Timestamp,
    /// The RPE form is open from `opensAt` to `closesAt`, inclusive.
    opens_at: Timestamp,
    closes_at: Timestamp,
    /// Until then, staff can mark an absence and correct or delete a stored entry.
    correctable_until: Timestamp,
    #[schema(required)]
    reminder_minutes: Option<i16>,
    #[schema(required)]
    reminder_at: Option<Timestamp>,
    rpe_reminder_at: Timestamp,
    #[schema(required)]
    notes: Option<String>,
    all_players: bool,
    /// The selected players. Empty with `allPlayers`, and for a player.
    player_ids: Vec<Uuid>,
    /// Null before the start, and for a player.
    #[schema(required)]
    completion: Option<Completion>,
    /// The player's own entry. Null for staff.
    #[schema(required)]
    own_entry: Option<RpeEntryResponse>,
    /// Whether the player is out at the start, and so owes no RPE. False for staff.
    is_excused: bool,
}

impl SessionResponse {
    fn new(row: ScheduledSession, schedule: Schedule, own_entry: Option<RpeEntry>) -> Self {
        let ScheduledSession { session, player_ids, is_excused, counts } = row;
        let has_completion = schedule.player_id.is_none() && session.starts_at <= schedule.now;
        Self {
            id: session.id,
            series_id: session.series_id,
            session_type: session.session_type,
            starts_at: session.starts_at,
            planned_minutes: session.planned_minutes,
            planned_rpe: session.planned_rpe.filter(|_| schedule.player_id.is_none()),
            ends_at: session.ends_at,
            opens_at: session.starts_at,
            closes_at: session.rpe_closes_at,
            correctable_until: calculate_correction_close(session.rpe_closes_at),
            reminder_minutes: session.reminder_minutes,
            reminder_at: session.get_reminder_time(),
            rpe_reminder_at: session.get_rpe_reminder_time(),
            all_players: session.all_players,
            player_ids,
            completion: has_completion.then(|| counts.to_completion()),
            own_entry: own_entry
                .map(|entry| RpeEntryResponse::new(entry, Some(session.title.clone()))),
            is_excused,
            title: session.title,
            notes: session.notes,
        }
    }

    /// Converts `rows`, with the entries of the schedule's player.
    pub async fn load_all(
        connection: &Connection,
        schedule: Schedule,
        rows: Vec<ScheduledSession>,
    ) -> AppResult<Vec<Self>> {
        let mut entries = Vec::new();
        if let Some(player_id) = schedule.player_id {
            let ids: Vec<_> = rows.iter().map(|row| row.session.id).collect();
            entries = db::rpe_entries::list_player_entries_of_sessions(connection, player_id, &ids)
                .await?;
        }
        let responses = rows.into_iter().map(|row| {
            let entry = entries.iter().find(|entry| entry.session_id == Some(row.session.id));
            Self::new(row, schedule, entry.cloned())
        });
        Ok(responses.collect())
    }

    /// Loads the first `limit` sessions whose RPE form is open or has yet to open.
    pub async fn load_current(
        connection: &Connection,
        schedule: Schedule,
        limit: i64,
    ) -> AppResult<Vec<Self>> {
        let rows = schedule.list_current(connection, limit).await?;
        Self::load_all(connection, schedule, rows).await
    }

    async fn load_one(
        connection: &mut Connection,
        schedule: Schedule,
        session_id: Uuid,
    ) -> AppResult<Self> {
        let row = schedule.get_session(connection, session_id).await?;
        Self::load_all(connection, schedule, vec![row]).await?.pop().ok_or(AppError::NotFound)
    }
}
