use actix_web::http::header::ContentDisposition;
use actix_web::web;
use anyhow::Context;
use tokio::sync::Semaphore;
use utoipa::IntoParams;

use super::prelude::*;
use crate::adapters::workbook::build_workbook;
use crate::domain::report::period::{Period, PeriodOffset, ReportRange};
use crate::domain::report::{ReportData, ReportRow, ReportSeries};
use crate::services::plans::get_effective_plan;
use crate::services::reports::export::load_workbook_content;
use crate::services::reports::{ReportSelection, find_filter_tag, load_report_data};

const XLSX_CONTENT_TYPE: &str = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

/// Bounds the memory and the cores that exports take from one process. Further exports wait.
static EXPORT_PERMITS: Semaphore = Semaphore::const_new(2);

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_team_report).service(get_player_report).service(export_report);
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct PeriodQuery {
    #[param(inline)]
    range: ReportRange,
    /// How many periods to step back from the one that ends today, at most 520.
    #[param(value_type = Option<i16>, nullable = false)]
    offset: Option<PeriodOffset>,
}

impl PeriodQuery {
    fn into_selection(self, tag: Option<db::tags::Tag>) -> ReportSelection {
        ReportSelection { range: self.range, offset: self.offset.map_or(0, PeriodOffset::get), tag }
    }
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct TagQuery {
    /// Limits the report to the players with this tag.
    #[param(nullable = false)]
    tag_id: Option<Uuid>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct ExportQuery {
    team_id: Uuid,
    #[serde(default)]
    #[param(required = false)]
    include_comments: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReportPeriod {
    range: ReportRange,
    from: Date,
    to: Date,
    /// Days or, for a season, weeks. Every series of the report has one element for each.
    buckets: Vec<Period>,
    /// The first date that the plan allows; null for the full history.
    #[schema(required)]
    history_start: Option<Date>,
    /// Whether `historyStart` shortened the period.
    is_truncated: bool,
    /// Whether any of the players was on the roster before `from`.
    has_earlier_period: bool,
}

impl From<&ReportData> for ReportPeriod {
    fn from(data: &ReportData) -> Self {
        let Period { from, to } = data.scope.period;
        Self {
            range: data.scope.range,
            from,
            to,
            buckets: data.list_buckets(),
            history_start: data.scope.history_start,
            is_truncated: data.scope.is_truncated,
            has_earlier_period: data.find_first_active_date().is_some_and(|date| date < from),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TeamReport {
    period: ReportPeriod,
    allows_export: bool,
    team: ReportSeries,
    /// By name, with the archived and removed players who were on the roster in the period.
    players: Vec<ReportRow>,
}

#[derive(Serialize, ToSchema)]
struct PlayerReport {
    period: ReportPeriod,
    player: ReportRow,
    series: ReportSeries,
    /// The whole team's figures, to compare with.
    team: ReportSeries,
}

#[utoipa::path(
    params(PeriodQuery, TagQuery),
    responses((status = 200, description = "The team's report", body = TeamReport))
)]
#[get("/teams/{id}/report")]
async fn get_team_report(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
    QueryParams(period): QueryParams<PeriodQuery>,
    QueryParams(filter): QueryParams<TagQuery>,
) -> AppResult<Json<TeamReport>> {
    let mut pooled_connection = state.pool.get().await?;
    let connection = &mut *pooled_connection;
    let access = authorize_team(connection, caller, *id, Permission::Read(Role::Staff)).await?;
    let limits = get_effective_plan(connection, access.team.owner_id).await?.get_limits();
    let selection = period.into_selection(find_filter_tag(connection, *id, filter.tag_id).await?);
    let data = load_report_data(connection, &access, limits, &selection, caller.now).await?;
    drop(pooled_connection);

    let report = web::block(move || TeamReport {
        period: (&data).into(),
        allows_export: limits.allows_export,
        team: data.calculate_series(&data.players),
        players: data.calculate_rows(),
    });
    Ok(Json(report.await.context("cannot calculate the team report")?))
}

#[utoipa::path(
    params(PeriodQuery),
    responses((status = 200, description = "One player against the team", body = PlayerReport))
)]
#[get("/players/{id}/report")]
async fn get_player_report(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
    QueryParams(period): QueryParams<PeriodQuery>,
) -> AppResult<Json<PlayerReport>> {
    let mut pooled_connection = state.pool.get().await?;
    let connection = &mut *pooled_connection;
    let (access, _) =
        authorize_player(connection, caller, *id, Permission::Read(Role::Staff)).await?;
    let limits = get_effective_plan(connection, access.team.owner_id).await?.get_limits();
    let selection = period.into_selection(None);
    let data = load_report_data(connection, &access, limits, &selection, caller.now).await?;
    drop(pooled_connection);

    let report = web::block(move || {
        let player = data.players.iter().find(|player| player.id == *id)?;
        Some(PlayerReport {
            period: (&data).into(),
            player: data.calculate_row(player, &data.list_buckets()),
            series: data.calculate_series(std::slice::from_ref(player)),
            team: data.calculate_series(&data.players),
        })
    });
    let report = report.await.context("cannot calculate the player report")?;
    report.map(Json).ok_or(AppError::NotFound)
}

#[utoipa::path(
    params(ExportQuery, PeriodQuery, TagQuery),
    responses((
        status = 200,
        description = "A workbook with the sheets Wellness, RPE and Summary",
        content_type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
    ))
)]
#[get("/reports/export.xlsx")]
async fn export_report(
    state: Data<AppState>,
    caller: Caller,
    QueryParams(query): QueryParams<ExportQuery>,
    QueryParams(period): QueryParams<PeriodQuery>,
    QueryParams(filter): QueryParams<TagQuery>,
) -> AppResult<HttpResponse> {
    let permit = EXPORT_PERMITS.acquire().await.context("EXPORT_PERMITS is closed")?;
    let mut pooled_connection = state.pool.get().await?;
    let connection = &mut *pooled_connection;
    let ExportQuery { team_id, include_comments } = query;
    let access = authorize_team(connection, caller, team_id, Permission::Read(Role::Staff)).await?;
    let selection =
        period.into_selection(find_filter_tag(connection, team_id, filter.tag_id).await?);
    let content =
        load_workbook_content(connection, access, selection, include_comments, caller.now).await?;
    drop(pooled_connection);

    let Period { from, to } = content.data.scope.period;
    let workbook = web::block(move || {
        // The work continues when the client disconnects, so it holds the permit itself.
        let _permit = permit;
        build_workbook(&content)
    });
    let bytes =
        workbook.await.context("the export thread failed")?.context("cannot build the workbook")?;
    Ok(HttpResponse::Ok()
        .content_type(XLSX_CONTENT_TYPE)
        .insert_header(ContentDisposition::attachment(format!("report-{from}-{to}.xlsx")))
        .body(bytes))
}
