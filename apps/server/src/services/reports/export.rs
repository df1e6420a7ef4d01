use std::collections::HashSet;

use itertools::Itertools;
use jiff::Timestamp;

use super::{ReportSelection, load_report_data};
use crate::adapters::workbook::WorkbookContent;
use crate::db;
use crate::db::connection::Connection;
use crate::domain::plan::PlanLimit;
use crate::domain::report::records::PlayerRecords;
use crate::error::{AppError, AppResult};
use crate::services::access::TeamAccess;
use crate::services::plans::get_effective_plan;

pub async fn load_workbook_content(
    connection: &mut Connection,
    access: TeamAccess,
    selection: ReportSelection,
    include_comments: bool,
    now: Timestamp,
) -> AppResult<WorkbookContent> {
    let limits = get_effective_plan(connection, access.team.owner_id).await?.get_limits();
    if !limits.allows_export {
        return Err(AppError::PlanLimitReached(PlanLimit::Export));
    }
    let mut data = load_report_data(connection, &access, limits, &selection, now).await?;
    let period = data.scope.period;
    number_duplicate_names(&mut data.players);

    let rpe_records = data.players.iter().flat_map(|player| player.list_rpe(period));
    let session_ids: Vec<_> = rpe_records.filter_map(|record| record.session_id).unique().collect();
    let comments = if include_comments {
        Some(db::reports::list_comments(connection, access.team.id, period).await?)
    } else {
        None
    };
    Ok(WorkbookContent {
        team_name: access.team.name,
        tag_label: selection.tag.map(|tag| tag.label),
        low_wellness_threshold: access.team.low_wellness_threshold,
        session_titles: db::reports::list_session_titles(connection, &session_ids).await?,
        comments,
        data,
    })
}

/// A workbook identifies players by name, so the second "Alex Kim" becomes "Alex Kim (2)".
fn number_duplicate_names(players: &mut [PlayerRecords]) {
    let mut used_names = HashSet::new();
    for player in players {
        let original_name = player.name.clone();
        let mut number = 1;
        while !used_names.insert(player.name.to_lowercase()) {
            number += 1;
            player.name = format!("{original_name} ({number})");
        }
    }
}
