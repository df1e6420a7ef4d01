use std::collections::HashMap;

use super::alert_notes::AlertNoteResponse;
use super::http::pagination::{Page, PageQuery};
use super::player_summary::PlayerSummary;
use super::prelude::*;
use super::wellness::WellnessEntryResponse;
use crate::db::alerts::Alert;
use crate::db::players::Player;
use crate::domain::alert::{AlertKind, AlertResolution, AlertState, AlertTrigger};
use crate::domain::calendar::{BoundedDate, BoundedTimestamp};
use crate::domain::wellness::{DatedComment, WellnessComment};
use crate::services::alerts::authorize_alert;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(list_alerts).service(get_alert).service(mark_alert_seen).service(resolve_alert);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Alert)]
pub struct AlertResponse {
    id: Uuid,
    player_id: Uuid,
    player: PlayerSummary,
    pub kind: AlertKind,
    date: Date,
    /// The wellness score, or the load ratio.
    pub value: f64,
    trigger: AlertTrigger,
    state: AlertState,
    opened_at: Timestamp,
    /// When the entry was last edited after it opened the alert.
    #[schema(required)]
    edited_at: Option<Timestamp>,
    /// Null in a resolved alert that nobody saw.
    #[schema(required)]
    seen_at: Option<Timestamp>,
    #[schema(required)]
    resolved_at: Option<Timestamp>,
    #[schema(required)]
    resolution: Option<AlertResolution>,
}

impl AlertResponse {
    pub fn new(alert: Alert, player: &Player) -> Self {
        Self {
            id: alert.id,
            player_id: alert.player_id,
            player: player.into(),
            kind: alert.kind,
            date: alert.date,
            value: alert.value,
            trigger: alert.trigger,
            state: alert.state,
            opened_at: alert.opened_at,
            edited_at: alert.edited_at,
            seen_at: alert.seen_at,
            resolved_at: alert.resolved_at,
            resolution: alert.resolution,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AlertDetail {
    generated_at: Timestamp,
    alert: AlertResponse,
    /// The entry of the alert's date as it is now, which can differ from the trigger.
    #[schema(required)]
    entry: Option<WellnessEntryResponse>,
    /// The notes on all of the player's alerts of this date, oldest first.
    notes: Vec<AlertNoteResponse>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ResolveRequest {
    /// The `openedAt` of the alert as the user saw it.
    as_of: BoundedTimestamp,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SeenRequest {
    /// The `generatedAt` of the response that the user saw. Later changes are not affected.
    pub as_of: BoundedTimestamp,
    /// An entry with a comment is marked as read only when this list has its date and text.
    #[serde(default)]
    shown_comments: Vec<ShownComment>,
}

#[derive(Deserialize, ToSchema)]
struct ShownComment {
    date: BoundedDate,
    comment: WellnessComment,
}

impl SeenRequest {
    pub fn list_comments(&self) -> Vec<DatedComment> {
        let to_dated_comment = |shown: &ShownComment| DatedComment {
            date: shown.date.get(),
            comment: shown.comment.as_str().to_owned(),
        };
        self.shown_comments.iter().map(to_dated_comment).collect()
    }
}

#[utoipa::path(
    params(PageQuery),
    responses((status = 200, description = "Alerts in all states, newest first", body = Page<AlertResponse>))
)]
#[get("/teams/{id}/alerts")]
async fn list_alerts(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
    QueryParams(page): QueryParams<PageQuery>,
) -> AppResult<Json<Page<AlertResponse>>> {
    let connection = &mut *state.pool.get().await?;
    authorize_team(connection, caller, *id, Permission::Read(Role::Staff)).await?;

    let cursor = page
        .decode_cursor::<(BoundedDate, Uuid)>()?
        .map_or((Date::MAX, Uuid::max()), |(date, alert_id)| (date.get(), alert_id));
    let alerts =
        db::alerts::list_team_alerts_before(connection, *id, cursor, page.row_limit()).await?;
    let player_ids: Vec<_> = alerts.iter().map(|alert| alert.player_id).collect();
    let players = db::players::list_players_by_id(connection, &player_ids).await?;

    let players_by_id: HashMap<_, _> = players.iter().map(|player| (player.id, player)).collect();
    let items = alerts.into_iter().filter_map(|alert| {
        players_by_id.get(&alert.player_id).map(|player| AlertResponse::new(alert, player))
    });
    Ok(Json(Page::new(items.collect(), |alert| (alert.date, alert.id))?))
}

#[utoipa::path(responses((status = 200, description = "The alert", body = AlertDetail)))]
#[get("/alerts/{id}")]
async fn get_alert(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<Json<AlertDetail>> {
    let connection = &mut *state.pool.get().await?;
    let (access, alert) =
        authorize_alert(connection, caller, *id, Permission::Read(Role::Staff)).await?;
    let player = db::players::find_player(connection, alert.player_id).await?;
    let player = player.ok_or(AppError::NotFound)?;
    let mut entries =
        db::wellness_entries::list_entries_between(connection, player.id, alert.date, alert.date)
            .await?;
    let notes = db::alert_notes::list_notes_of_date(connection, player.id, alert.date).await?;
    Ok(Json(AlertDetail {
        generated_at: caller.now,
        alert: AlertResponse::new(alert, &player),
        entry: entries.pop().map(|entry| WellnessEntryResponse::new(entry, &access)),
        notes: notes.into_iter().map(AlertNoteResponse::from).collect(),
    }))
}

#[utoipa::path(
    request_body = SeenRequest,
    responses((status = 204, description = "The alert is seen and its entry read"))
)]
#[post("/alerts/{id}/seen")]
async fn mark_alert_seen(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
    JsonBody(body): JsonBody<SeenRequest>,
) -> AppResult<HttpResponse> {
    let connection = &mut *state.pool.get().await?;
    let comments = body.list_comments();
    services::alerts::mark_alert_seen(connection, caller, *id, &comments, body.as_of.get()).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Also resolves the player's earlier alerts of the same kind. Answers `alertChanged` when a worse
/// edit reopened the alert after `asOf`.
#[utoipa::path(
    request_body = ResolveRequest,
    responses((status = 204, description = "The alert is resolved"))
)]
#[post("/alerts/{id}/resolve")]
async fn resolve_alert(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
    JsonBody(body): JsonBody<ResolveRequest>,
) -> AppResult<HttpResponse> {
    let connection = &mut *state.pool.get().await?;
    services::alerts::resolve_alert(connection, caller, *id, body.as_of.get()).await?;
    Ok(HttpResponse::NoContent().finish())
}
