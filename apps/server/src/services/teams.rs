use diesel_async::AsyncConnection;
use uuid::Uuid;

use super::access::{Caller, Permission, TeamAccess, authorize_team};
use super::limits::check_membership_limit;
use super::plans::require_team_capacity;
use crate::db;
use crate::db::connection::Connection;
use crate::db::memberships::Membership;
use crate::db::teams::Team;
use crate::domain::calendar::TeamTimeZone;
use crate::domain::membership::{MembershipStatus, Role};
use crate::domain::team::{DEFAULT_LOW_WELLNESS_THRESHOLD, Sport, TeamName};
use crate::error::{AppResult, Conflict};

pub struct NewTeam {
    pub id: Uuid,
    pub name: TeamName,
    pub sport: Option<Sport>,
    pub time_zone: TeamTimeZone,
}

/// Makes the caller the owner. A retry with the same id returns the existing team.
pub async fn create_team(
    connection: &mut Connection,
    caller: Caller,
    new_team: NewTeam,
) -> AppResult<TeamAccess> {
    connection
        .transaction(async |connection| {
            let team_id = new_team.id;
            match db::teams::find_team(connection, team_id).await? {
                Some(team) if team.owner_id == caller.user_id => {}
                Some(_) => return Err(Conflict::AlreadyExists.into()),
                None => insert_team_with_owner(connection, caller, new_team).await?,
            }
            authorize_team(connection, caller, team_id, Permission::Read(Role::Owner)).await
        })
        .await
}

async fn insert_team_with_owner(
    connection: &mut Connection,
    caller: Caller,
    new_team: NewTeam,
) -> AppResult<()> {
    require_team_capacity(connection, caller.user_id, new_team.id).await?;
    check_membership_limit(connection, caller.user_id).await?;
    let team = Team {
        id: new_team.id,
        owner_id: caller.user_id,
        name: new_team.name.into_string(),
        sport: new_team.sport.and_then(Sport::into_non_empty),
        logo_url: None,
        time_zone: new_team.time_zone,
        season_start: None,
        low_wellness_threshold: DEFAULT_LOW_WELLNESS_THRESHOLD,
        created_at: caller.now,
        archived_at: None,
    };
    db::teams::insert_team(connection, &team).await?;
    let membership = Membership {
        id: Uuid::now_v7(),
        team_id: team.id,
        user_id: Some(caller.user_id),
        role: Role::Owner,
        player_id: None,
        status: MembershipStatus::Active,
        invite_code: None,
        invite_expires_at: None,
        invited_email: None,
        created_at: caller.now,
        invite_email_status: None,
    };
    db::memberships::insert_membership(connection, &membership).await?;
    Ok(())
}
