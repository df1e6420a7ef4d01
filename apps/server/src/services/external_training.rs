//! RPE entries for training outside the team. They have no session, so no completion counts them.
//! Call each operation inside a transaction.

use std::collections::BTreeSet;

use jiff::Timestamp;
use jiff::civil::Date;
use uuid::Uuid;

use super::access::{Caller, Permission, TeamAccess, authorize_player};
use super::load::propagate_load_changes;
use crate::db;
use crate::db::connection::Connection;
use crate::db::rpe_entries::RpeEntry;
use crate::domain::external_training::{ExternalActivity, MAX_DAILY_EXTERNAL_ENTRY_COUNT};
use crate::domain::load::get_chronic_start;
use crate::domain::membership::Role;
use crate::domain::rpe::Effort;
use crate::domain::wellness::EntrySource;
use crate::error::{AppError, AppResult, Conflict};

/// The entry that a write applies to, and when the write was captured.
#[derive(Clone, Copy)]
pub struct ExternalEntryTarget {
    pub player_id: Uuid,
    pub entry_id: Uuid,
    pub captured_at: Timestamp,
}

pub struct ExternalTraining {
    pub date: Date,
    pub activity: ExternalActivity,
    pub effort: Effort,
}

/// Inserts or replaces the entry, and updates the player's highLoad alert.
pub async fn save_external_entry(
    connection: &mut Connection,
    caller: Caller,
    target: ExternalEntryTarget,
    ExternalTraining { date, activity, effort }: ExternalTraining,
) -> AppResult<RpeEntry> {
    let (access, stored_entry) = lock_target(connection, caller, target).await?;
    check_window(&access, target, date)?;
    check_daily_limit(connection, target, date).await?;

    let entry = RpeEntry {
        id: target.entry_id,
        team_id: access.team.id,
        player_id: target.player_id,
        session_id: None,
        date,
        absent: false,
        rpe: Some(effort.rpe.get()),
        minutes: Some(effort.minutes.get()),
        load: Some(effort.calculate_load()),
        source: if access.is_staff() { EntrySource::Staff } else { EntrySource::Player },
        entered_by: Some(caller.user_id),
        captured_at: target.captured_at,
        created_at: stored_entry.as_ref().map_or(caller.now, |entry| entry.created_at),
        updated_at: caller.now,
        external_activity: Some(activity),
    };
    match stored_entry {
        Some(_) => db::rpe_entries::update_entry(connection, &entry).await?,
        None => db::rpe_entries::insert_entry(connection, &entry).await?,
    };
    let player_ids = BTreeSet::from([target.player_id]);
    propagate_load_changes(connection, &access.team, player_ids, caller.now).await?;
    Ok(entry)
}

/// Succeeds when the entry does not exist.
pub async fn delete_external_entry(
    connection: &mut Connection,
    caller: Caller,
    target: ExternalEntryTarget,
) -> AppResult<TeamAccess> {
    let (access, stored_entry) = lock_target(connection, caller, target).await?;
    if let Some(entry) = stored_entry {
        db::rpe_entries::delete_entry(connection, entry.id).await?;
        let player_ids = BTreeSet::from([target.player_id]);
        propagate_load_changes(connection, &access.team, player_ids, caller.now).await?;
    }
    Ok(access)
}

/// Locks the player, and returns the stored entry if the caller may still change it.
async fn lock_target(
    connection: &mut Connection,
    caller: Caller,
    target: ExternalEntryTarget,
) -> AppResult<(TeamAccess, Option<RpeEntry>)> {
    let ExternalEntryTarget { player_id, entry_id, captured_at } = target;
    let (access, _) =
        authorize_player(connection, caller, player_id, Permission::Write(Role::Player)).await?;
    let player = db::players::lock_roster_player(connection, player_id).await?;
    if player.was_archived_by(captured_at) {
        return Err(Conflict::PlayerArchived.into());
    }
    let stored_entry = db::rpe_entries::find_entry(connection, entry_id).await?;
    if let Some(entry) = &stored_entry {
        if entry.player_id != player_id || entry.external_activity.is_none() {
            return Err(AppError::NotFound);
        }
        check_window(&access, target, entry.date)?;
        if entry.captured_at > captured_at {
            return Err(Conflict::EntrySuperseded.into());
        }
    }
    Ok((access, stored_entry))
}

/// `date` must be in the 28 days that end on the date of capture.
fn check_window(access: &TeamAccess, target: ExternalEntryTarget, date: Date) -> AppResult<()> {
    let capture_date = access.team.time_zone.get_local_date(target.captured_at);
    if !(get_chronic_start(capture_date)..=capture_date).contains(&date) {
        return Err(Conflict::EntryWindowClosed.into());
    }
    Ok(())
}

async fn check_daily_limit(
    connection: &mut Connection,
    target: ExternalEntryTarget,
    date: Date,
) -> AppResult<()> {
    let other_entry_count =
        db::rpe_entries::list_entries_between(connection, target.player_id, date, date)
            .await?
            .iter()
            .filter(|row| row.entry.external_activity.is_some() && row.entry.id != target.entry_id)
            .count();
    if other_entry_count >= MAX_DAILY_EXTERNAL_ENTRY_COUNT {
        return Err(Conflict::ExternalEntryLimitReached.into());
    }
    Ok(())
}
