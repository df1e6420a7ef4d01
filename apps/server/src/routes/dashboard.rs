use std::cmp::Reverse;
use std::collections::HashMap;

use itertools::Itertools;

use super::alert_notes::{AlertNoteResponse, load_latest_notes};
use super::alerts::AlertResponse;
use super::availability::{RestrictedPlayer, list_restricted_players};
use super::player_summary::PlayerSummary;
use super::prelude::*;
use super::sessions::{SessionResponse, get_caller_schedule};
use super::teams::TeamResponse;
use crate::db::alerts::Alert;
use crate::db::dashboard::PlayerDay;
use crate::db::wellness_entries::WellnessEntry;
use crate::domain::alert::AlertKind;
use crate::domain::completion::Completion;
use crate::domain::wellness::calculate_mean;

/// More than the one that is shown, so that a cached dashboard has the next one too.
const UPCOMING_SESSION_COUNT: i64 = 3;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_dashboard);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Dashboard {
    generated_at: Timestamp,
    /// Today in the team's time zone.
    date: Date,
    team: TeamResponse,
    /// Active players.
    player_count: usize,
    /// Active players with an account.
    joined_player_count: usize,
    /// The unrounded mean of today's scores, including those of players who have since left.
    #[schema(required)]
    average_score: Option<f64>,
    wellness_completion: Completion,
    /// The RPE forms that are open now.
    rpe_completion: Completion,
    /// The first sessions that have not ended.
    upcoming_sessions: Vec<SessionResponse>,
    /// Each player with an unresolved alert, once, most urgent first.
    attention: Vec<PlayerAttention>,
    /// Each player's newest comment that no staff member has read, newest first.
    unread_comments: Vec<UnreadComment>,
    /// Active players without an entry today, by name.
    missing_players: Vec<PlayerSummary>,
    /// Active players who are out, then those on modified training, by name.
    restricted_players: Vec<RestrictedPlayer>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PlayerAttention {
    player: PlayerSummary,
    /// The newest unresolved alert of each kind, most urgent first.
    alerts: Vec<AlertResponse>,
    /// The newest note on an unresolved alert.
    #[schema(required)]
    latest_note: Option<AlertNoteResponse>,
}

#[derive(Serialize, ToSchema)]
struct UnreadComment {
    player: PlayerSummary,
    date: Date,
    score: i16,
    comment: String,
}

#[utoipa::path(responses(
    (status = 200, description = "Everything that the dashboard shows", body = Dashboard)
))]
#[get("/teams/{id}/dashboard")]
async fn get_dashboard(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<Json<Dashboard>> {
    let connection = &mut *state.pool.get().await?;
    let access = authorize_team(connection, caller, *id, Permission::Read(Role::Staff)).await?;

    let schedule = get_caller_schedule(&access, caller.now);
    let (player_days, alerts, notes, commented_entries, rpe_completion, periods, session_rows) = try_join!(
        db::dashboard::list_player_days(connection, *id, access.today),
        db::alerts::list_current_team_alerts(connection, *id),
        load_latest_notes(connection, *id),
        db::wellness_entries::list_latest_unread_comments(connection, *id),
        db::sessions::schedule::count_open_forms(connection, *id, caller.now),
        db::availability::load_current_periods(connection, *id),
        schedule.list_upcoming(connection, None, UPCOMING_SESSION_COUNT),
    )?;

    let active_days: Vec<_> = player_days.iter().filter(|day| day.player.is_active()).collect();
    let entry_count = active_days.iter().filter(|day| day.score.is_some()).count();
    let missing_days = active_days.iter().filter(|day| day.score.is_none());
    Ok(Json(Dashboard {
        generated_at: caller.now,
        date: access.today,
        team: (&access).into(),
        player_count: active_days.len(),
        joined_player_count: active_days.iter().filter(|day| day.has_account).count(),
        wellness_completion: Completion::new(entry_count, active_days.len()),
        rpe_completion,
        upcoming_sessions: SessionResponse::load_all(connection, schedule, session_rows).await?,
        average_score: calculate_mean(player_days.iter().filter_map(|day| day.score)),
        attention: group_alerts_by_player(alerts, notes, &player_days),
        unread_comments: list_unread_comments(commented_entries, &player_days),
        restricted_players: list_restricted_players(
            active_days.iter().map(|day| &day.player),
            periods,
        ),
        missing_players: missing_days.map(|day| (&day.player).into()).collect(),
    }))
}

fn group_alerts_by_player(
    alerts: Vec<Alert>,
    mut latest_notes: HashMap<Uuid, AlertNoteResponse>,
    player_days: &[PlayerDay],
) -> Vec<PlayerAttention> {
    let mut alerts_by_player = alerts
        .into_iter()
        .sorted_by_key(|alert| alert.kind)
        .into_group_map_by(|alert| alert.player_id);
    let attention = player_days.iter().filter_map(|PlayerDay { player, .. }| {
        let alerts = alerts_by_player.remove(&player.id)?.into_iter();
        Some(PlayerAttention {
            player: player.into(),
            alerts: alerts.map(|alert| AlertResponse::new(alert, player)).collect(),
            latest_note: latest_notes.remove(&player.id),
        })
    });
    // Within a kind, the lowest score or the highest ratio comes first.
    let get_urgency = |attention: &PlayerAttention| {
        attention.alerts.first().map(|alert| match alert.kind {
            AlertKind::HighLoad => (alert.kind, -alert.value),
            _ => (alert.kind, alert.value),
        })
    };
    attention
        .sorted_by(|a, b| {
            get_urgency(a).partial_cmp(&get_urgency(b)).unwrap_or(std::cmp::Ordering::Equal)
        })
        .collect()
}

fn list_unread_comments(
    entries: Vec<WellnessEntry>,
    player_days: &[PlayerDay],
) -> Vec<UnreadComment> {
    entries
        .into_iter()
        .sorted_by_key(|entry| Reverse(entry.captured_at))
        .filter_map(|entry| {
            let day = player_days.iter().find(|day| day.player.id == entry.player_id)?;
            Some(UnreadComment {
                player: (&day.player).into(),
                date: entry.date,
                score: entry.score,
                comment: entry.comment?,
            })
        })
        .collect()
}
