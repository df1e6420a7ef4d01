//! The acute:chronic ratios that the schedule would give with an unsaved session.

use diesel_async::{AnsiTransactionManager, TransactionManager};
use itertools::Itertools;
use jiff::Timestamp;
use jiff::civil::Date;
use uuid::Uuid;

use super::access::{Caller, Permission, TeamAccess, authorize_team};
use super::sessions::{SessionDetails, create_sessions, update_sessions};
use crate::db;
use crate::db::connection::Connection;
use crate::db::planned_load::OutstandingForm;
use crate::db::players::Player;
use crate::domain::calendar::add_days;
use crate::domain::load::plan::{PROJECTION_DAY_COUNT, find_peak_metrics};
use crate::domain::load::{LoadHistory, LoadMetrics, get_chronic_start};
use crate::domain::membership::Role;
use crate::domain::report::period::Period;
use crate::domain::session::{SeriesScope, WeeklyRepeat};
use crate::error::{AppError, AppResult};

pub enum DraftAction {
    Create(Option<WeeklyRepeat>),
    Update(Uuid, SeriesScope),
}

pub struct Projection {
    pub period: Period,
    /// The active players of the draft, highest peak first.
    pub players: Vec<PlayerProjection>,
    /// Sessions that these players have yet to log, and that add no load for lack of a planned RPE.
    pub unplanned_session_count: usize,
}

pub struct PlayerProjection {
    pub player: Player,
    pub current_ratio: Option<f64>,
    pub peak: Option<LoadMetrics>,
}

/// Saves the draft in a transaction that is rolled back, so that repeats, series edits and
/// assignments follow the rules of a real save. The rollback also discards its events.
pub async fn project_draft(
    connection: &mut Connection,
    caller: Caller,
    team_id: Uuid,
    details: SessionDetails,
    action: DraftAction,
) -> AppResult<Projection> {
    let access =
        authorize_team(connection, caller, team_id, Permission::Write(Role::Staff)).await?;
    let period = Period {
        from: access.team.time_zone.get_local_date(details.starts_at).max(access.today),
        to: add_days(access.today, PROJECTION_DAY_COUNT),
    };

    AnsiTransactionManager::begin_transaction(connection).await?;
    let result = match save_draft(connection, caller, team_id, details, action, period).await {
        Ok(session_id) => {
            project_schedule(connection, &access, session_id, period, caller.now).await
        }
        Err(error) => Err(error),
    };
    AnsiTransactionManager::rollback_transaction(connection).await?;
    result
}

/// Returns the id of the session.
async fn save_draft(
    connection: &mut Connection,
    caller: Caller,
    team_id: Uuid,
    details: SessionDetails,
    action: DraftAction,
    period: Period,
) -> AppResult<Uuid> {
    match action {
        DraftAction::Create(repeat) => {
            // Later occurrences cannot affect the projection.
            let last_date = period.to.max(period.from);
            let repeat =
                repeat.map(|repeat| WeeklyRepeat { until: repeat.until.min(last_date), ..repeat });
            let session_id = Uuid::now_v7();
            create_sessions(connection, caller, (team_id, session_id), details, repeat).await?;
            Ok(session_id)
        }
        DraftAction::Update(session_id, scope) => {
            if db::sessions::get_session(connection, session_id).await?.team_id != team_id {
                return Err(AppError::NotFound);
            }
            update_sessions(connection, caller, session_id, details, scope).await?;
            Ok(session_id)
        }
    }
}

/// Projects the players of `session_id` as if they logged each outstanding form as planned.
async fn project_schedule(
    connection: &mut Connection,
    access: &TeamAccess,
    session_id: Uuid,
    period: Period,
    now: Timestamp,
) -> AppResult<Projection> {
    let TeamAccess { team, today, .. } = access;
    let history_period = Period { from: get_chronic_start(*today), to: period.to };
    let period_end = team.time_zone.get_day_start(add_days(period.to, 1))?;

    let covered_ids = db::sessions::list_covered_player_ids(connection, session_id).await?;
    let rows = db::reports::list_report_players(connection, team.id, None, history_period).await?;
    let mut records = db::reports::list_rpe_records(connection, team.id, history_period).await?;
    let mut forms =
        db::planned_load::list_outstanding_forms(connection, team.id, now..period_end).await?;
    let get_date = |form: &OutstandingForm| team.time_zone.get_local_date(form.starts_at);
    forms.retain(|form| {
        covered_ids.contains(&form.player_id) && is_taking_part(form, get_date(form), now)
    });

    let mut players = Vec::new();
    for row in rows {
        let player = row.player;
        if !player.is_active() || !covered_ids.contains(&player.id) {
            continue;
        }
        let logged_loads = records.remove(&player.id).unwrap_or_default().into_iter();
        let mut history = LoadHistory::new(
            row.first_rpe_date,
            logged_loads.map(|record| (record.date, record.load)),
        );
        let current_ratio = history.calculate_metrics(*today).ratio;
        for form in forms.iter().filter(|form| form.player_id == player.id) {
            if let Some(load) = form.planned_load {
                history.add_load(get_date(form), load);
            }
        }
        let peak = find_peak_metrics(&history, period.from, period.to);
        players.push(PlayerProjection { player, current_ratio, peak });
    }
    players.sort_by(|left, right| get_peak_ratio(right).total_cmp(&get_peak_ratio(left)));

    let unplanned_forms = forms.iter().filter(|form| form.planned_load.is_none());
    let unplanned_session_count = unplanned_forms.map(|form| form.session_id).unique().count();
    Ok(Projection { period, players, unplanned_session_count })
}

/// A player who is out is assumed to take part in future sessions from their expected return date.
fn is_taking_part(form: &OutstandingForm, session_date: Date, now: Timestamp) -> bool {
    let is_due_back = form.expected_return_date.is_some_and(|date| date <= session_date);
    !form.is_out || (is_due_back && form.starts_at > now)
}

fn get_peak_ratio(projection: &PlayerProjection) -> f64 {
    projection.peak.as_ref().and_then(|peak| peak.ratio).unwrap_or(0.0)
}
