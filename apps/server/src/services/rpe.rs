//! Storing, correcting and deleting the RPE entries of a session.

use std::collections::BTreeSet;

use jiff::Timestamp;
use uuid::Uuid;

use super::access::{Caller, Permission, TeamAccess, authorize_session};
use super::load::propagate_load_changes;
use crate::db;
use crate::db::connection::Connection;
use crate::db::notifications::schedules::queue_completion_check;
use crate::db::rpe_entries::RpeEntry;
use crate::db::sessions::Session;
use crate::domain::membership::Role;
use crate::domain::rpe::{Effort, RpeAnswer};
use crate::domain::session::calculate_correction_close;
use crate::domain::wellness::EntrySource;
use crate::error::{AppError, AppResult, Conflict};

pub struct RpeChange {
    pub player_id: Uuid,
    /// `None` deletes the stored entry, which only staff can do.
    pub answer: Option<RpeAnswer>,
}

pub struct RpeSubmission {
    pub session_id: Uuid,
    /// At most one per player.
    pub changes: Vec<RpeChange>,
    pub captured_at: Timestamp,
}

pub struct RpeResult {
    pub access: TeamAccess,
    pub session: Session,
    pub saved_entries: Vec<RpeEntry>,
    /// Whether a change was skipped because an entry with a later capture time is stored.
    pub has_superseded_change: bool,
}

/// Applies the changes and updates the players' highLoad alerts. Call it inside a transaction.
pub async fn save_rpe_entries(
    connection: &mut Connection,
    caller: Caller,
    submission: RpeSubmission,
) -> AppResult<RpeResult> {
    let RpeSubmission { session_id, mut changes, captured_at } = submission;
    let access =
        authorize_session(connection, caller, session_id, Permission::Write(Role::Player)).await?;
    let session = db::sessions::lock_session(connection, session_id).await?;
    let covered_ids = db::sessions::list_covered_player_ids(connection, session_id).await?;
    let stored_entries = db::rpe_entries::list_session_entries(connection, session_id).await?;
    let form = RpeForm { access: &access, session: &session, caller, captured_at };

    let mut saved_entries = Vec::new();
    let mut changed_ids = BTreeSet::new();
    let mut has_superseded_change = false;
    // Ascending ids give concurrent transactions the same lock order.
    changes.sort_by_key(|change| change.player_id);
    for RpeChange { player_id, answer } in changes {
        let stored_entry = stored_entries.iter().find(|entry| entry.player_id == player_id);
        access.require_own_player_or_staff(player_id)?;
        if stored_entry.is_none() && !covered_ids.contains(&player_id) {
            return Err(AppError::NotFound);
        }
        let player = db::players::lock_player(connection, player_id).await?;
        if player.was_archived_by(captured_at) && !access.is_staff() {
            return Err(Conflict::PlayerArchived.into());
        }
        form.check_window(answer, stored_entry.is_some())?;
        if stored_entry.is_some_and(|entry| entry.captured_at > captured_at) {
            has_superseded_change = true;
            continue;
        }
        saved_entries.extend(form.store_answer(connection, player_id, answer, stored_entry).await?);
        changed_ids.insert(player_id);
    }

    queue_completion_check(connection, access.team.id, Some(session_id)).await?;
    propagate_load_changes(connection, &access.team, changed_ids, caller.now).await?;
    Ok(RpeResult { access, session, saved_entries, has_superseded_change })
}

struct RpeForm<'a> {
    access: &'a TeamAccess,
    session: &'a Session,
    caller: Caller,
    captured_at: Timestamp,
}

impl RpeForm<'_> {
    /// After the form closes, staff can still mark an absence, or correct or delete a stored entry.
    fn check_window(&self, answer: Option<RpeAnswer>, has_stored_entry: bool) -> AppResult<()> {
        let Session { starts_at, rpe_closes_at, .. } = *self.session;
        let is_new_effort = !has_stored_entry && matches!(answer, Some(RpeAnswer::Effort(_)));
        let closes_at = if self.access.is_staff() && !is_new_effort {
            calculate_correction_close(rpe_closes_at)
        } else {
            rpe_closes_at
        };
        // A session that was moved into the future keeps its entries, which staff can correct.
        let is_open = self.captured_at >= starts_at || (self.access.is_staff() && has_stored_entry);
        if !is_open || self.captured_at > closes_at {
            return Err(Conflict::EntryWindowClosed.into());
        }
        Ok(())
    }

    async fn store_answer(
        &self,
        connection: &mut Connection,
        player_id: Uuid,
        answer: Option<RpeAnswer>,
        stored_entry: Option<&RpeEntry>,
    ) -> AppResult<Option<RpeEntry>> {
        let Some(answer) = answer else {
            self.access.require_permission(Permission::Write(Role::Staff))?;
            if let Some(entry) = stored_entry {
                db::rpe_entries::delete_entry(connection, entry.id).await?;
            }
            return Ok(None);
        };
        let mut entry = self.build_entry(player_id, answer.get_effort());
        if let Some(&RpeEntry { id, date, created_at, .. }) = stored_entry {
            entry = RpeEntry { id, date, created_at, ..entry };
            db::rpe_entries::update_entry(connection, &entry).await?;
        } else {
            db::rpe_entries::insert_entry(connection, &entry).await?;
        }
        Ok(Some(entry))
    }

    fn build_entry(&self, player_id: Uuid, effort: Option<Effort>) -> RpeEntry {
        RpeEntry {
            id: Uuid::now_v7(),
            team_id: self.session.team_id,
            player_id,
            session_id: Some(self.session.id),
            date: self.access.team.time_zone.get_local_date(self.session.starts_at),
            absent: effort.is_none(),
            rpe: effort.map(|effort| effort.rpe.get()),
            minutes: effort.map(|effort| effort.minutes.get()),
            load: effort.map(Effort::calculate_load),
            source: if self.access.is_staff() { EntrySource::Staff } else { EntrySource::Player },
            entered_by: Some(self.caller.user_id),
            captured_at: self.captured_at,
            created_at: self.caller.now,
            updated_at: self.caller.now,
            external_activity: None,
        }
    }
}
