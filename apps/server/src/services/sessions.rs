//! Creating, editing and deleting sessions. Call each operation inside a transaction.

use std::collections::BTreeSet;

use jiff::Timestamp;
use uuid::Uuid;

use super::access::{Caller, Permission, TeamAccess, authorize_session, lock_and_authorize_team};
use super::limits::check_session_limit;
use super::load::propagate_load_changes;
use super::notifications::sessions::{
    notify_sessions_cancelled, notify_sessions_moved, schedule_reminders,
};
use crate::db;
use crate::db::connection::Connection;
use crate::db::events::{Audience, Topic, publish_event, publish_to_players};
use crate::db::sessions::Session;
use crate::db::teams::Team;
use crate::domain::calendar::BoundedTimestamp;
use crate::domain::membership::Role;
use crate::domain::session::{
    SeriesScope, SessionType, WeeklyRepeat, apply_move, calculate_end, calculate_rpe_close,
    derive_occurrence_id, resolve_local_time,
};
use crate::error::{AppError, AppResult, Conflict};

const WRITE_PERMISSION: Permission = Permission::Write(Role::Staff);

/// The validated fields of the session editor.
#[derive(Clone)]
pub struct SessionDetails {
    pub title: String,
    pub session_type: SessionType,
    pub starts_at: Timestamp,
    pub planned_minutes: i16,
    pub planned_rpe: Option<i16>,
    pub all_players: bool,
    /// Ignored with `all_players`.
    pub player_ids: BTreeSet<Uuid>,
    pub reminder_minutes: Option<i16>,
    pub notes: Option<String>,
    pub captured_at: Timestamp,
}

/// Creates the session `id` and, with `repeat`, its following occurrences.
pub async fn create_sessions(
    connection: &mut Connection,
    caller: Caller,
    (team_id, id): (Uuid, Uuid),
    details: SessionDetails,
    repeat: Option<WeeklyRepeat>,
) -> AppResult<TeamAccess> {
    let access = lock_and_authorize_team(connection, caller, team_id, WRITE_PERMISSION).await?;
    let player_ids = resolve_selection(connection, team_id, &details, &[]).await?;

    let first_session = Session {
        id,
        team_id,
        series_id: repeat.is_some().then_some(id),
        title: details.title,
        session_type: details.session_type,
        starts_at: details.starts_at,
        planned_minutes: details.planned_minutes,
        planned_rpe: details.planned_rpe,
        ends_at: details.starts_at,
        rpe_closes_at: details.starts_at,
        all_players: details.all_players,
        reminder_minutes: details.reminder_minutes,
        notes: details.notes,
        created_by: Some(caller.user_id),
        created_at: caller.now,
        captured_at: details.captured_at,
        deleted_at: None,
    };
    let sessions = list_occurrences(&access.team, first_session, repeat)?;
    check_session_limit(connection, team_id, sessions.len()).await?;
    db::sessions::insert_sessions(connection, &sessions).await?;
    db::sessions::replace_assignments(connection, &list_ids(&sessions), &player_ids).await?;
    schedule_reminders(connection, &sessions).await?;
    publish_session_change(connection, team_id, &sessions).await?;
    Ok(access)
}

/// Sets the session's fields. The following occurrences take only the fields that changed, so they
/// keep their own notes and other individual edits.
pub async fn update_sessions(
    connection: &mut Connection,
    caller: Caller,
    session_id: Uuid,
    details: SessionDetails,
    scope: SeriesScope,
) -> AppResult<TeamAccess> {
    let (access, session, old_sessions) =
        lock_scope(connection, caller, session_id, scope, details.captured_at).await?;
    let team = &access.team;
    let old_player_ids = db::sessions::list_selected_player_ids(connection, &[session_id]).await?;
    let player_ids = resolve_selection(connection, team.id, &details, &old_player_ids).await?;
    let is_reassigned = player_ids != old_player_ids || details.all_players != session.all_players;
    // Players who lose the session learn of it too.
    publish_session_change(connection, team.id, &old_sessions).await?;

    let mut new_sessions = Vec::new();
    let mut moved_player_ids = BTreeSet::new();
    for old_session in &old_sessions {
        let mut new_session = apply_edit(team, &session, &details, old_session)?;
        if is_reassigned {
            new_session.all_players = details.all_players;
        }
        db::sessions::update_session(connection, &new_session).await?;
        let date = team.time_zone.get_local_date(new_session.starts_at);
        if date != team.time_zone.get_local_date(old_session.starts_at) {
            moved_player_ids.extend(
                db::rpe_entries::move_session_entries(connection, old_session.id, date).await?,
            );
        }
        new_sessions.push(new_session);
    }
    if is_reassigned {
        db::sessions::replace_assignments(connection, &list_ids(&new_sessions), &player_ids)
            .await?;
        publish_session_change(connection, team.id, &new_sessions).await?;
    }
    schedule_reminders(connection, &new_sessions).await?;
    if details.starts_at != session.starts_at {
        notify_sessions_moved(connection, team, &new_sessions, caller.now).await?;
    }
    propagate_load_changes(connection, team, moved_player_ids, caller.now).await?;
    Ok(access)
}

/// Marks the sessions as deleted. Their RPE entries stay.
pub async fn delete_sessions(
    connection: &mut Connection,
    caller: Caller,
    session_id: Uuid,
    scope: SeriesScope,
    captured_at: Timestamp,
) -> AppResult<TeamAccess> {
    let (access, _, sessions) =
        lock_scope(connection, caller, session_id, scope, captured_at).await?;
    publish_session_change(connection, access.team.id, &sessions).await?;
    notify_sessions_cancelled(connection, &access.team, &sessions, caller.now).await?;
    db::sessions::mark_sessions_deleted(connection, &list_ids(&sessions), caller.now).await?;
    Ok(access)
}

/// Returns the session, and the sessions in `scope`, which start with it. A write that was captured
/// after `captured_at` stays: it fails the operation for this session, and omits a following one.
async fn lock_scope(
    connection: &mut Connection,
    caller: Caller,
    session_id: Uuid,
    scope: SeriesScope,
    captured_at: Timestamp,
) -> AppResult<(TeamAccess, Session, Vec<Session>)> {
    let access = authorize_session(connection, caller, session_id, WRITE_PERMISSION).await?;
    // Two edits of one series would otherwise lock its sessions in different orders.
    db::teams::lock_team(connection, access.team.id).await?;
    let session = db::sessions::lock_session(connection, session_id).await?;
    if session.deleted_at.is_some() {
        return Err(AppError::NotFound);
    }
    if session.captured_at > captured_at {
        return Err(Conflict::EntrySuperseded.into());
    }
    let mut sessions = vec![session.clone()];
    if scope == SeriesScope::ThisAndFollowing {
        sessions.extend(db::sessions::lock_following_sessions(connection, &session).await?);
        sessions.retain(|session| session.captured_at <= captured_at);
    }
    Ok((access, session, sessions))
}

/// Returns the ids to store, ascending. An archived player stays only if in `assigned_ids`.
async fn resolve_selection(
    connection: &mut Connection,
    team_id: Uuid,
    details: &SessionDetails,
    assigned_ids: &[Uuid],
) -> AppResult<Vec<Uuid>> {
    if details.all_players {
        return Ok(Vec::new());
    }
    let requested_ids = Vec::from_iter(details.player_ids.iter().copied());
    let mut players = db::players::list_players_by_id(connection, &requested_ids).await?;
    players.retain(|player| player.team_id == team_id);
    if players.is_empty() || players.len() != requested_ids.len() {
        let reason = "must name at least one player, and only players of this team";
        return Err(AppError::invalid_input("playerIds", reason));
    }
    players.retain(|player| player.is_active() || assigned_ids.contains(&player.id));
    if players.is_empty() {
        return Err(Conflict::PlayerArchived.into());
    }
    players.sort_by_key(|player| player.id);
    Ok(players.iter().map(|player| player.id).collect())
}

fn list_occurrences(
    team: &Team,
    first_session: Session,
    repeat: Option<WeeklyRepeat>,
) -> AppResult<Vec<Session>> {
    let local_start = team.time_zone.zone().to_datetime(first_session.starts_at);
    let following_dates = repeat
        .map_or(Ok(Vec::new()), |repeat| repeat.list_following_dates(local_start.date()))
        .map_err(|error| AppError::invalid_input("repeat", error))?;
    let mut sessions = vec![first_session.clone()];
    for (index, date) in (1..).zip(following_dates) {
        sessions.push(Session {
            id: derive_occurrence_id(first_session.id, index),
            starts_at: resolve_local_time(&team.time_zone, date, local_start.time())?,
            ..first_session.clone()
        });
    }
    Ok(sessions.into_iter().map(derive_end_times).collect())
}

/// Applies to `target` the fields in which `details` differs from `original`.
fn apply_edit(
    team: &Team,
    original: &Session,
    details: &SessionDetails,
    target: &Session,
) -> AppResult<Session> {
    fn apply_change<T: PartialEq + Clone>(field: &mut T, old_value: &T, new_value: &T) {
        if old_value != new_value {
            field.clone_from(new_value);
        }
    }
    let mut session = Session { captured_at: details.captured_at, ..target.clone() };
    apply_change(&mut session.title, &original.title, &details.title);
    apply_change(&mut session.session_type, &original.session_type, &details.session_type);
    apply_change(&mut session.planned_minutes, &original.planned_minutes, &details.planned_minutes);
    apply_change(&mut session.planned_rpe, &original.planned_rpe, &details.planned_rpe);
    let reminder_minutes = &mut session.reminder_minutes;
    apply_change(reminder_minutes, &original.reminder_minutes, &details.reminder_minutes);
    apply_change(&mut session.notes, &original.notes, &details.notes);
    session.starts_at = if target.id == original.id {
        details.starts_at
    } else {
        let starts_at =
            apply_move(&team.time_zone, (original.starts_at, details.starts_at), target.starts_at)?;
        BoundedTimestamp::try_from(starts_at)
            .map_err(|error| AppError::invalid_input("startsAt", error))?
            .get()
    };
    Ok(derive_end_times(session))
}

fn derive_end_times(session: Session) -> Session {
    let ends_at = calculate_end(session.starts_at, session.planned_minutes);
    Session { ends_at, rpe_closes_at: calculate_rpe_close(ends_at), ..session }
}

fn list_ids(sessions: &[Session]) -> Vec<Uuid> {
    sessions.iter().map(|session| session.id).collect()
}

/// Publishes to staff, and to the players who are assigned to any of `sessions` at this point.
async fn publish_session_change(
    connection: &mut Connection,
    team_id: Uuid,
    sessions: &[Session],
) -> AppResult<()> {
    if sessions.iter().any(|session| session.all_players) {
        return publish_event(connection, team_id, Topic::Sessions, Audience::WholeTeam).await;
    }
    let player_ids =
        db::sessions::list_selected_player_ids(connection, &list_ids(sessions)).await?;
    publish_to_players(connection, team_id, Topic::Sessions, player_ids.into_iter().collect()).await
}
