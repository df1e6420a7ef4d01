use super::http::pagination::Page;
use super::prelude::*;
use crate::domain::calendar::TeamTimeZone;
use crate::domain::completion::Completion;
use crate::domain::team::{ReadOnlyReason, Sport, TeamName};
use crate::services::access::{TeamAccess, list_accessible_teams};
use crate::services::teams::NewTeam;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(list_teams).service(create_team);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Team)]
pub struct TeamResponse {
    id: Uuid,
    name: String,
    #[schema(required)]
    sport: Option<String>,
    #[schema(required)]
    logo_url: Option<String>,
    time_zone: String,
    #[schema(required)]
    season_start: Option<Date>,
    low_wellness_threshold: i16,
    #[schema(required)]
    read_only_reason: Option<ReadOnlyReason>,
    created_at: Timestamp,
}

impl From<&TeamAccess> for TeamResponse {
    fn from(access: &TeamAccess) -> Self {
        let team = &access.team;
        Self {
            id: team.id,
            name: team.name.clone(),
            sport: team.sport.clone(),
            logo_url: team.logo_url.clone(),
            time_zone: team.time_zone.name().to_owned(),
            season_start: team.season_start,
            low_wellness_threshold: team.low_wellness_threshold,
            read_only_reason: access.read_only_reason,
            created_at: team.created_at,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TeamCard {
    team: TeamResponse,
    role: Role,
    /// Today in the team's time zone.
    date: Date,
    player_count: i64,
    wellness_completion: Completion,
    /// The number of players with an unresolved alert.
    attention_count: i64,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreateTeamRequest {
    id: Uuid,
    name: TeamName,
    /// An IANA time zone name.
    #[schema(value_type = String)]
    time_zone: TeamTimeZone,
    sport: Option<Sport>,
}

#[utoipa::path(responses(
    (status = 200, description = "The teams in which the caller is staff", body = Page<TeamCard>)
))]
#[get("/teams")]
async fn list_teams(state: Data<AppState>, caller: Caller) -> AppResult<Json<Page<TeamCard>>> {
    let connection = &mut *state.pool.get().await?;
    let mut teams = list_accessible_teams(connection, caller).await?;
    teams.retain(TeamAccess::is_staff);

    let (team_ids, dates): (Vec<_>, Vec<_>) =
        teams.iter().map(|access| (access.team.id, access.today)).unzip();
    let team_counts = db::dashboard::list_team_counts(connection, &team_ids, &dates).await?;
    let cards = teams.iter().zip(team_counts).map(|(access, counts)| TeamCard {
        team: access.into(),
        role: access.membership.role,
        date: access.today,
        player_count: counts.player_count,
        wellness_completion: Completion::from_sql_counts(counts.entry_count, counts.player_count),
        attention_count: counts.attention_count,
    });
    Ok(Json(Page::complete(cards.collect())))
}

#[utoipa::path(
    request_body = CreateTeamRequest,
    responses((status = 200, description = "The team", body = TeamResponse))
)]
#[post("/teams")]
async fn create_team(
    state: Data<AppState>,
    caller: Caller,
    JsonBody(body): JsonBody<CreateTeamRequest>,
) -> AppResult<Json<TeamResponse>> {
    let new_team =
        NewTeam { id: body.id, name: body.name, sport: body.sport, time_zone: body.time_zone };
    let access =
        services::teams::create_team(&mut *state.pool.get().await?, caller, new_team).await?;
    Ok(Json((&access).into()))
}
