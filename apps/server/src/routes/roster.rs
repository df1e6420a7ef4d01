use itertools::Itertools;

use super::availability::AvailabilityResponse;
use super::prelude::*;
use super::tags::TagResponse;
use crate::db::roster::RosterRow;
use crate::domain::alert::AlertKind;
use crate::domain::calendar::{add_days, list_dates};

const RECENT_DAY_COUNT: i16 = 7;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_roster);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Roster {
    /// Today in the team's time zone.
    date: Date,
    /// Active and archived players, by name.
    players: Vec<RosterPlayer>,
    tags: Vec<TagResponse>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RosterPlayer {
    id: Uuid,
    name: String,
    #[schema(required)]
    position: Option<String>,
    #[schema(required)]
    photo_url: Option<String>,
    active: bool,
    has_account: bool,
    tag_ids: Vec<Uuid>,
    #[schema(required)]
    latest_score: Option<DatedScore>,
    /// The last 7 days, ending today; null for a day without an entry.
    recent_scores: Vec<Option<i16>>,
    /// The kinds of the player's unresolved alerts, most urgent first.
    alert_kinds: Vec<AlertKind>,
    /// Null for an available player.
    #[schema(required)]
    availability: Option<AvailabilityResponse>,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
struct DatedScore {
    date: Date,
    score: i16,
}

impl RosterPlayer {
    fn new(
        row: RosterRow,
        alert_kinds: Vec<AlertKind>,
        availability: Option<AvailabilityResponse>,
        today: Date,
    ) -> Self {
        let scores: Vec<_> = std::iter::zip(row.entry_dates, row.entry_scores)
            .map(|(date, score)| DatedScore { date, score })
            .collect();
        let find_score =
            |date| scores.iter().find(|entry| entry.date == date).map(|entry| entry.score);
        Self {
            id: row.player.id,
            active: row.player.is_active(),
            name: row.player.name,
            position: row.player.position,
            photo_url: row.player.photo_url,
            has_account: row.has_account,
            tag_ids: row.tag_ids,
            latest_score: scores.first().copied(),
            recent_scores: list_dates(add_days(today, 1 - RECENT_DAY_COUNT), today)
                .map(find_score)
                .collect(),
            alert_kinds,
            availability,
        }
    }
}

#[utoipa::path(responses((status = 200, description = "The team's players and tags", body = Roster)))]
#[get("/teams/{id}/roster")]
async fn get_roster(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<Json<Roster>> {
    let connection = &mut *state.pool.get().await?;
    let access = authorize_team(connection, caller, *id, Permission::Read(Role::Staff)).await?;

    let (rows, tags, mut periods, alerts) = try_join!(
        db::roster::list_roster_rows(connection, *id, RECENT_DAY_COUNT),
        db::tags::list_team_tags(connection, *id),
        db::availability::load_current_periods(connection, *id),
        db::alerts::list_current_team_alerts(connection, *id),
    )?;
    let mut alert_kinds_by_player =
        alerts.into_iter().map(|alert| (alert.player_id, alert.kind)).sorted().into_group_map();

    let players = rows.into_iter().map(|row| {
        let alert_kinds = alert_kinds_by_player.remove(&row.player.id).unwrap_or_default();
        let availability = periods.remove(&row.player.id).map(Into::into);
        RosterPlayer::new(row, alert_kinds, availability, access.today)
    });
    Ok(Json(Roster {
        date: access.today,
        players: players.collect(),
        tags: tags.into_iter().map(Into::into).collect(),
    }))
}
