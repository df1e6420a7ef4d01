//! Previews and imports a spreadsheet. Both compute the same `ImportPlan`; an import then applies
//! it in one transaction, and sends no notification.

mod apply;

use anyhow::Context;
use diesel_async::AsyncConnection;
use itertools::Itertools;
use jiff::civil::Date;
use tokio::sync::Semaphore;
use tokio::task::spawn_blocking;
use uuid::Uuid;

use super::access::{Caller, Permission, TeamAccess, authorize_team};
use crate::db;
use crate::db::connection::Connection;
use crate::db::players::Player;
use crate::domain::import::changes::{Changes, StoredData, plan_changes};
use crate::domain::import::options::{ImportOptions, PlayerChoice, PlayerTarget};
use crate::domain::import::parse::{ParsedFile, parse_file};
use crate::domain::import::players::{
    KnownPlayer, MatchStatus, PlayerMatch, count_names, match_players,
};
use crate::domain::import::records::Record;
use crate::domain::import::{ImportKind, MAX_NAME_COUNT};
use crate::domain::membership::Role;
use crate::error::{AppError, AppResult};

/// Bounds the memory and the cores that parsing takes from one process. Further uploads wait.
static PARSE_PERMITS: Semaphore = Semaphore::const_new(2);

pub struct Upload {
    pub kind: ImportKind,
    pub bytes: Vec<u8>,
    pub options: ImportOptions,
}

pub struct ParsedUpload {
    kind: ImportKind,
    options: ImportOptions,
    file: ParsedFile,
}

pub struct ImportPlan {
    pub file: ParsedFile,
    /// The first and the last date of the records.
    pub date_range: Option<(Date, Date)>,
    /// The players that a name can match.
    pub known_players: Vec<KnownPlayer>,
    /// Empty when `has_too_many_names` is set.
    pub matches: Vec<PlayerMatch>,
    pub has_too_many_names: bool,
    pub changes: Changes,
}

impl ImportPlan {
    pub fn has_open_question(&self) -> bool {
        self.file.has_open_question()
            || self.has_too_many_names
            || self.matches.iter().any(|entry| entry.status == MatchStatus::Ambiguous)
    }

    pub fn list_new_players(&self) -> Vec<(Uuid, &PlayerMatch)> {
        (self.matches.iter())
            .filter(|entry| entry.status == MatchStatus::New)
            .filter_map(|entry| Some((entry.player_id?, entry)))
            .unique_by(|(player_id, _)| *player_id)
            .collect()
    }
}

pub async fn authorize_import(
    connection: &mut Connection,
    caller: Caller,
    team_id: Uuid,
) -> AppResult<TeamAccess> {
    authorize_team(connection, caller, team_id, Permission::Write(Role::Staff)).await
}

pub async fn parse_upload(access: &TeamAccess, upload: Upload) -> AppResult<ParsedUpload> {
    let (time_zone, today) = (access.team.time_zone.clone(), access.today);
    let permit = PARSE_PERMITS.acquire().await.context("PARSE_PERMITS is closed")?;
    let task = spawn_blocking(move || {
        let _permit = permit;
        let Upload { kind, bytes, options } = upload;
        let file = parse_file(&bytes, kind, &options, time_zone.zone(), today)?;
        Ok(ParsedUpload { kind, options, file })
    });
    task.await.context("the parser task failed")?
}

pub async fn preview_import(
    connection: &mut Connection,
    access: &TeamAccess,
    upload: ParsedUpload,
) -> AppResult<ImportPlan> {
    let players = db::players::list_team_players(connection, access.team.id).await?;
    plan_import(connection, access.team.id, players, upload).await
}

/// Imports the valid rows, and returns the plan that it applied.
pub async fn run_import(
    connection: &mut Connection,
    caller: Caller,
    team_id: Uuid,
    upload: ParsedUpload,
) -> AppResult<ImportPlan> {
    connection
        .transaction(async |connection| {
            let access = authorize_import(connection, caller, team_id).await?;
            db::teams::lock_team(connection, team_id).await?;
            let players = db::players::lock_team_players(connection, team_id).await?;
            let plan = plan_import(connection, team_id, players, upload).await?;
            if plan.has_open_question() {
                let reason = "must answer every question of the preview";
                return Err(AppError::invalid_input("options", reason));
            }
            apply::apply_plan(connection, caller, &access, &plan).await?;
            Ok(plan)
        })
        .await
}

async fn plan_import(
    connection: &mut Connection,
    team_id: Uuid,
    players: Vec<Player>,
    upload: ParsedUpload,
) -> AppResult<ImportPlan> {
    let ParsedUpload { kind, options, mut file } = upload;
    let date_range = file.records.iter().filter_map(Record::get_date).minmax().into_option();
    let stored = load_stored_data(connection, team_id, kind, date_range).await?;
    // History also matches removed players, because the team's own export includes them.
    let known_players: Vec<_> = players
        .into_iter()
        .filter(|player| kind != ImportKind::Roster || player.removed_at.is_none())
        .map(|player| KnownPlayer { id: player.id, name: player.name })
        .collect();
    check_player_choices(&options, &known_players)?;

    let task = spawn_blocking(move || {
        let names = count_names(&file.records);
        let has_too_many_names = names.len() > MAX_NAME_COUNT;
        let names = if has_too_many_names { &[] } else { names.as_slice() };
        let matches = match_players(names, &known_players, &options.players);
        let changes = plan_changes(&file.records, &matches, &stored, &mut file.problems);
        ImportPlan { file, date_range, known_players, matches, has_too_many_names, changes }
    });
    Ok(task.await.context("the planning task failed")?)
}

fn check_player_choices(options: &ImportOptions, known_players: &[KnownPlayer]) -> AppResult<()> {
    let is_valid = |choice: &PlayerChoice| match choice.target {
        PlayerTarget::Existing { id } => known_players.iter().any(|player| player.id == id),
        PlayerTarget::New | PlayerTarget::Skip => true,
    };
    if !options.players.iter().all(is_valid) {
        return Err(AppError::invalid_input("options", "must name only players of this team"));
    }
    Ok(())
}

async fn load_stored_data(
    connection: &mut Connection,
    team_id: Uuid,
    kind: ImportKind,
    date_range: Option<(Date, Date)>,
) -> AppResult<StoredData> {
    let mut stored = StoredData::default();
    match (kind, date_range.map(|(first_date, last_date)| first_date..=last_date)) {
        (ImportKind::Roster, _) => {
            stored.players = db::imports::load_stored_players(connection, team_id).await?;
            let tags = db::tags::list_team_tags(connection, team_id).await?;
            stored.tag_labels = tags.into_iter().map(|tag| tag.label).collect();
        }
        (ImportKind::Wellness, Some(dates)) => {
            stored.wellness_entries =
                db::imports::load_stored_wellness(connection, team_id, dates).await?;
        }
        (ImportKind::Rpe, Some(dates)) => {
            stored.rpe_entries = db::imports::load_stored_rpe(connection, team_id, dates).await?;
        }
        (_, None) => {}
    }
    Ok(stored)
}
