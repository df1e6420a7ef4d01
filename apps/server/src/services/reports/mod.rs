//! Loads what a report is calculated from, within the limits of the team owner's plan.

pub mod export;

use std::collections::HashMap;

use itertools::Itertools;
use jiff::Timestamp;
use jiff::civil::Date;
use uuid::Uuid;

use super::access::TeamAccess;
use crate::db;
use crate::db::connection::Connection;
use crate::db::reports::{ActivePeriod, ReportPlayer, RpeFormWindow};
use crate::db::tags::Tag;
use crate::db::teams::Team;
use crate::domain::calendar::{TeamTimeZone, add_days};
use crate::domain::load::get_chronic_start;
use crate::domain::plan::PlanLimits;
use crate::domain::report::ReportData;
use crate::domain::report::period::{Period, ReportRange};
use crate::domain::report::records::{PlayerRecords, RpeFormCounts};
use crate::domain::report::scope::ReportScope;
use crate::error::{AppError, AppResult};

pub struct ReportSelection {
    pub range: ReportRange,
    pub offset: i16,
    /// Limits the report to the players who have this tag now.
    pub tag: Option<Tag>,
}

pub async fn find_filter_tag(
    connection: &mut Connection,
    team_id: Uuid,
    tag_id: Option<Uuid>,
) -> AppResult<Option<Tag>> {
    let Some(tag_id) = tag_id else { return Ok(None) };
    let tags = db::tags::list_team_tags(connection, team_id).await?;
    tags.into_iter().find(|tag| tag.id == tag_id).map(Some).ok_or(AppError::NotFound)
}

pub async fn load_report_data(
    connection: &mut Connection,
    access: &TeamAccess,
    limits: PlanLimits,
    selection: &ReportSelection,
    now: Timestamp,
) -> AppResult<ReportData> {
    let team = &access.team;
    let scope = ReportScope::new(
        selection.range,
        selection.offset,
        access.today,
        team.season_start,
        limits,
    )
    .map_err(AppError::PlanLimitReached)?;
    let record_period = scope.get_record_period();
    let tag_id = selection.tag.as_ref().map(|tag| tag.id);

    let rows = db::reports::list_report_players(connection, team.id, tag_id, scope.period).await?;
    let player_ids: Vec<_> = rows.iter().map(|row| row.player.id).collect();
    let active_periods = db::reports::list_active_periods(connection, &player_ids).await?;
    let mut active_periods =
        active_periods.into_iter().into_group_map_by(|period| period.player_id);
    let mut wellness =
        db::reports::list_wellness_records(connection, team.id, record_period).await?;
    let mut rpe = db::reports::list_rpe_records(connection, team.id, record_period).await?;
    let rpe_forms = count_rpe_forms(connection, team, scope.period, now).await?;

    let players = rows.into_iter().map(|row| {
        let id = row.player.id;
        let intervals = active_periods.remove(&id).unwrap_or_default();
        let mut records = PlayerRecords {
            id,
            added_date: team.time_zone.get_local_date(row.player.created_at),
            active_periods: convert_active_periods(&intervals, &row, &team.time_zone),
            is_active: row.player.is_active(),
            is_removed: row.player.removed_at.is_some(),
            name: row.player.name,
            photo_url: row.player.photo_url,
            wellness: wellness.remove(&id).unwrap_or_default(),
            rpe: rpe.remove(&id).unwrap_or_default(),
            first_rpe_date: row.first_rpe_date,
            rpe_forms: rpe_forms.get(&id).copied().unwrap_or_default(),
            alert_count: row.alert_count,
        };
        records.wellness.sort_by_key(|record| record.date);
        records.rpe.sort_by_key(|record| (record.date, record.session_id));
        records
    });
    Ok(ReportData { scope, players: players.collect() })
}

/// A player is on the roster from the date of their addition to the day before their archiving.
/// The day of a removal still counts, so that deleting an account changes no team mean.
/// Imported entries from before the addition extend the first period back to the earliest one.
fn convert_active_periods(
    intervals: &[ActivePeriod],
    player: &ReportPlayer,
    time_zone: &TeamTimeZone,
) -> Vec<Period> {
    let mut periods: Vec<_> = intervals
        .iter()
        .map(|interval| Period {
            from: time_zone.get_local_date(interval.starts_at),
            to: match interval.ends_at {
                None => Date::MAX,
                Some(end) if player.player.removed_at == Some(end) => time_zone.get_local_date(end),
                Some(end) => add_days(time_zone.get_local_date(end), -1),
            },
        })
        .collect();
    if let Some(first_period) = periods.first_mut() {
        let entry_dates = [player.first_wellness_date, player.first_rpe_date];
        first_period.from = entry_dates.into_iter().flatten().fold(first_period.from, Date::min);
    }
    periods
}

/// Counts the forms that have opened by `now`, by player id.
async fn count_rpe_forms(
    connection: &mut Connection,
    team: &Team,
    period: Period,
    now: Timestamp,
) -> AppResult<HashMap<Uuid, RpeFormCounts>> {
    let time_zone = &team.time_zone;
    let window = RpeFormWindow {
        period_start: time_zone.get_day_start(period.from)?,
        chronic_start: time_zone.get_day_start(get_chronic_start(period.to))?,
        period_end: time_zone.get_day_start(add_days(period.to, 1))?,
    };
    let rows = db::reports::count_rpe_forms(connection, team.id, window, now).await?;
    let convert_count = |count: i64| usize::try_from(count).unwrap_or(0);
    let counts = rows.into_iter().map(|row| {
        let counts = RpeFormCounts {
            completed: convert_count(row.completed_count),
            expected: convert_count(row.expected_count),
            chronic_missing: convert_count(row.chronic_missing_count),
        };
        (row.player_id, counts)
    });
    Ok(counts.collect())
}
