use futures_util::join;
use jiff::Timestamp;
use jiff::civil::Date;
use uuid::Uuid;

use super::access::{Caller, Permission, TeamAccess, authorize_player};
use super::notifications::notify_low_wellness;
use super::wellness_alerts::update_wellness_alerts;
use crate::db;
use crate::db::connection::Connection;
use crate::db::events::{Audience, Topic, publish_event};
use crate::db::notifications::schedules::queue_completion_check;
use crate::db::wellness_entries::WellnessEntry;
use crate::domain::alert::WellnessTrigger;
use crate::domain::body_region::BodyRegions;
use crate::domain::membership::Role;
use crate::domain::wellness::{
    Baseline, EntrySource, ItemScores, MAX_PAIN_WITH_REGIONS, calculate_baseline,
    get_baseline_start,
};
use crate::domain::wellness_alert::WriteKind;
use crate::error::{AppError, AppResult, Conflict};

pub struct WellnessSubmission {
    pub player_id: Uuid,
    pub date: Date,
    pub items: ItemScores,
    pub pain_regions: BodyRegions,
    pub comment: Option<String>,
    pub captured_at: Timestamp,
}

pub struct SubmissionResult {
    pub access: TeamAccess,
    /// `None` when an entry with a later capture time is stored, and stays.
    pub saved_entry: Option<WellnessEntry>,
}

/// A player's entries from the start of the baseline up to and including one date.
pub struct WellnessWindow {
    pub previous_entries: Vec<WellnessEntry>,
    pub current_entry: Option<WellnessEntry>,
    pub baseline: Option<Baseline>,
}

pub async fn load_wellness_window(
    connection: &Connection,
    player_id: Uuid,
    date: Date,
) -> AppResult<WellnessWindow> {
    let first_date = get_baseline_start(date);
    let mut previous_entries =
        db::wellness_entries::list_entries_between(connection, player_id, first_date, date).await?;
    let current_entry = previous_entries.pop_if(|entry| entry.date == date);
    let previous_items: Vec<_> = previous_entries.iter().map(WellnessEntry::items).collect();
    let baseline = calculate_baseline(&previous_items);
    Ok(WellnessWindow { previous_entries, current_entry, baseline })
}

/// Stores the entry and updates the player's alerts. Call it inside a transaction.
pub async fn submit_wellness(
    connection: &mut Connection,
    caller: Caller,
    submission: WellnessSubmission,
) -> AppResult<SubmissionResult> {
    let WellnessSubmission { player_id, date, items, captured_at, .. } = submission;
    let (access, _) =
        authorize_player(connection, caller, player_id, Permission::Write(Role::Player)).await?;
    if !submission.pain_regions.is_empty() && !items.allows_pain_regions() {
        let reason = format!("must be empty when pain is above {MAX_PAIN_WITH_REGIONS}");
        return Err(AppError::invalid_input("painRegions", reason));
    }
    if access.team.time_zone.get_local_date(captured_at) != date {
        return Err(Conflict::EntryWindowClosed.into());
    }
    let player = db::players::lock_player(connection, player_id).await?;
    // Account deletion removes the player and erases their comments, which a queued entry would
    // bring back.
    if player.was_archived_by(captured_at) || player.removed_at.is_some() {
        return Err(Conflict::PlayerArchived.into());
    }

    let window = load_wellness_window(connection, player_id, date).await?;
    let pain_regions = submission.pain_regions.clone();
    let entry = build_entry(&access, caller, submission);
    let (write_kind, saved_entry) = match window.current_entry {
        None => (WriteKind::First, Some(entry)),
        Some(stored_entry) if stored_entry.captured_at > captured_at => {
            (WriteKind::Superseded, None)
        }
        Some(stored_entry) => {
            let previous_items = stored_entry.items();
            (WriteKind::Edit { previous_items }, Some(merge_edit(stored_entry, entry)))
        }
    };

    let threshold = access.team.low_wellness_threshold;
    let trigger = WellnessTrigger { items, pain_regions, threshold, baseline: window.baseline };
    let audience = Audience::StaffAndPlayers(vec![player_id]);
    let (store_result, alerts_result, publish_result) = join!(
        store_entry(connection, saved_entry.as_ref(), write_kind),
        update_wellness_alerts(connection, &player, date, &trigger, write_kind, caller.now),
        publish_event(connection, player.team_id, Topic::Wellness, audience),
    );
    // In the order sent, because each statement after a failed one only reports the abort.
    let ((), opened_alerts, ()) = (store_result?, alerts_result?, publish_result?);
    notify_low_wellness(connection, &access.team, &opened_alerts, caller.now).await?;
    Ok(SubmissionResult { access, saved_entry })
}

/// `entry` is `None` for a superseded write.
async fn store_entry(
    connection: &Connection,
    entry: Option<&WellnessEntry>,
    write_kind: WriteKind,
) -> AppResult<()> {
    let Some(entry) = entry else { return Ok(()) };
    if write_kind == WriteKind::First {
        let (insert_result, queue_result) = join!(
            db::wellness_entries::insert_entry(connection, entry),
            queue_completion_check(connection, entry.team_id, None),
        );
        insert_result.and(queue_result)?;
    } else {
        db::wellness_entries::update_entry(connection, entry).await?;
    }
    Ok(())
}

fn build_entry(
    access: &TeamAccess,
    caller: Caller,
    submission: WellnessSubmission,
) -> WellnessEntry {
    let items = submission.items;
    WellnessEntry {
        id: Uuid::now_v7(),
        team_id: access.team.id,
        player_id: submission.player_id,
        date: submission.date,
        sleep: items.sleep,
        pain: items.pain,
        fatigue: items.fatigue,
        stress: items.stress,
        mood: items.mood,
        score: items.calculate_score(),
        pain_regions: submission.pain_regions,
        comment: submission.comment,
        source: if access.is_staff() { EntrySource::Staff } else { EntrySource::Player },
        entered_by: Some(caller.user_id),
        captured_at: submission.captured_at,
        created_at: caller.now,
        updated_at: caller.now,
        read_at: access.is_staff().then_some(caller.now),
    }
}

/// Keeps the stored entry's identity, and its read mark when the answers are unchanged.
fn merge_edit(stored_entry: WellnessEntry, edit: WellnessEntry) -> WellnessEntry {
    let is_unchanged = stored_entry.items() == edit.items()
        && stored_entry.pain_regions == edit.pain_regions
        && stored_entry.comment == edit.comment;
    WellnessEntry {
        id: stored_entry.id,
        created_at: stored_entry.created_at,
        read_at: stored_entry.read_at.filter(|_| is_unchanged).or(edit.read_at),
        ..edit
    }
}
