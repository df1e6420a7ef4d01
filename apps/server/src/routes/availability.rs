use super::player_summary::PlayerSummary;
use super::prelude::*;
use crate::db::availability::{AvailabilityPeriod, PeriodsByPlayer};
use crate::db::players::Player;
use crate::domain::availability::{AvailabilityNote, AvailabilityStatus};
use crate::domain::calendar::BoundedDate;
use crate::services::availability::AvailabilityChange;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(set_availability);
}

/// A status other than `available`, as staff see it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Availability)]
pub struct AvailabilityResponse {
    status: AvailabilityStatus,
    #[schema(required)]
    note: Option<String>,
    /// A forecast: the status does not end on this date.
    #[schema(required)]
    expected_return_date: Option<Date>,
    since: Timestamp,
}

impl From<AvailabilityPeriod> for AvailabilityResponse {
    fn from(period: AvailabilityPeriod) -> Self {
        Self {
            status: period.status,
            note: period.note,
            expected_return_date: period.expected_return_date,
            since: period.starts_at,
        }
    }
}

/// A status other than `available`, as the player sees it: without the staff note.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnAvailability {
    status: AvailabilityStatus,
    #[schema(required)]
    expected_return_date: Option<Date>,
}

impl From<AvailabilityPeriod> for OwnAvailability {
    fn from(period: AvailabilityPeriod) -> Self {
        Self { status: period.status, expected_return_date: period.expected_return_date }
    }
}

#[derive(Serialize, ToSchema)]
pub struct RestrictedPlayer {
    player: PlayerSummary,
    availability: AvailabilityResponse,
}

/// Lists those of `players` who have a period, with the ones who are out first.
pub fn list_restricted_players<'a>(
    players: impl Iterator<Item = &'a Player>,
    mut periods: PeriodsByPlayer,
) -> Vec<RestrictedPlayer> {
    let mut restricted_players: Vec<_> = players
        .filter_map(|player| {
            let availability = periods.remove(&player.id)?.into();
            Some(RestrictedPlayer { player: player.into(), availability })
        })
        .collect();
    restricted_players.sort_by_key(|row| row.availability.status != AvailabilityStatus::Out);
    restricted_players
}

/// An omitted field is cleared. `available` stores neither `note` nor `expectedReturnDate`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AvailabilityRequest {
    status: AvailabilityStatus,
    note: Option<AvailabilityNote>,
    expected_return_date: Option<BoundedDate>,
}

#[utoipa::path(
    request_body = AvailabilityRequest,
    responses((status = 204, description = "The status applies to sessions that start from now"))
)]
#[put("/players/{id}/availability")]
async fn set_availability(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
    JsonBody(body): JsonBody<AvailabilityRequest>,
) -> AppResult<HttpResponse> {
    let change = AvailabilityChange {
        status: body.status,
        note: body.note.and_then(AvailabilityNote::into_non_empty),
        expected_return_date: body.expected_return_date.map(BoundedDate::get),
    };
    let connection = &mut *state.pool.get().await?;
    services::availability::set_availability(connection, caller, *id, change).await?;
    Ok(HttpResponse::NoContent().finish())
}
