use super::http::date_range::DateRangeQuery;
use super::prelude::*;
use super::rpe::RpeEntryResponse;
use crate::db::connection::Connection;
use crate::db::sessions::schedule::count_player_forms;
use crate::domain::calendar::list_dates;
use crate::domain::completion::Completion;
use crate::domain::load::{LoadMetrics, get_chronic_start};
use crate::services::access::TeamAccess;

const MAX_LOAD_DAY_COUNT: i32 = 366;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_player_load);
}

/// A player's last 28 days.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LoadTrend {
    from: Date,
    /// Today in the team's time zone.
    to: Date,
    /// The figures of `to`.
    metrics: LoadMetrics,
    /// The RPE forms of the sessions that have ended. A missing form distorts the ratio.
    forms: Completion,
    /// Oldest first.
    entries: Vec<RpeEntryResponse>,
}

impl LoadTrend {
    pub async fn load(
        connection: &Connection,
        access: &TeamAccess,
        player_id: Uuid,
        now: Timestamp,
    ) -> AppResult<Self> {
        let (from, to) = (get_chronic_start(access.today), access.today);
        let since = access.team.time_zone.get_day_start(from)?;
        let (history, forms, entries) = try_join!(
            db::load::get_load_history(connection, player_id, to, to),
            count_player_forms(connection, (access.team.id, player_id), since, now),
            db::rpe_entries::list_entries_between(connection, player_id, from, to),
        )?;
        Ok(Self {
            from,
            to,
            metrics: history.calculate_metrics(to),
            forms,
            entries: entries.into_iter().map(Into::into).collect(),
        })
    }
}

#[derive(Serialize, ToSchema)]
struct PlayerLoad {
    days: Vec<LoadMetrics>,
}

#[utoipa::path(
    params(DateRangeQuery),
    responses((status = 200, description = "The figures of up to 366 days", body = PlayerLoad))
)]
#[get("/players/{id}/load")]
async fn get_player_load(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
    QueryParams(range): QueryParams<DateRangeQuery>,
) -> AppResult<Json<PlayerLoad>> {
    let (from, to) = range.limit_to(MAX_LOAD_DAY_COUNT)?;
    let connection = &mut *state.pool.get().await?;
    authorize_player(connection, caller, *id, Permission::Read(Role::Player)).await?;
    let history = db::load::get_load_history(connection, *id, from, to).await?;
    let days = list_dates(from, to).map(|date| history.calculate_metrics(date));
    Ok(Json(PlayerLoad { days: days.collect() }))
}
