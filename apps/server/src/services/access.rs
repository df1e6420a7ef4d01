//! All authorization. A resource outside the caller's reach is `NotFound`; an operation that the
//! caller's role does not allow is `Forbidden`.

use jiff::Timestamp;
use jiff::civil::Date;
use uuid::Uuid;

use crate::db;
use crate::db::connection::Connection;
use crate::db::memberships::{Membership, TeamMembership};
use crate::db::players::Player;
use crate::db::teams::Team;
use crate::domain::membership::{MembershipStatus, Role};
use crate::domain::plan::PlanLimit;
use crate::domain::team::ReadOnlyReason;
use crate::error::{AppError, AppResult, Conflict};

/// The signed-in user behind a request, and the time at which it arrived.
#[derive(Debug, Clone, Copy)]
pub struct Caller {
    pub user_id: Uuid,
    pub now: Timestamp,
}

/// The lowest role that an operation requires, and whether it works in a read-only team.
#[derive(Debug, Clone, Copy)]
pub enum Permission {
    Read(Role),
    /// Refused in a read-only team.
    Write(Role),
    /// A write that a read-only team still allows, such as removal, transfer and deletion.
    Administer(Role),
}

/// Proof that the caller is an active member of `team`.
pub struct TeamAccess {
    pub team: Team,
    pub membership: Membership,
    pub read_only_reason: Option<ReadOnlyReason>,
    /// The current date in the team's time zone.
    pub today: Date,
}

impl TeamAccess {
    fn new(team_membership: TeamMembership, now: Timestamp) -> AppResult<Self> {
        let TeamMembership { membership, team, is_over_team_limit } = team_membership;
        if membership.status != MembershipStatus::Active {
            return Err(AppError::MembershipRemoved);
        }
        let read_only_reason = match team.archived_at {
            Some(_) => Some(ReadOnlyReason::Archived),
            None => is_over_team_limit.then_some(ReadOnlyReason::PlanLimit),
        };
        Ok(Self { read_only_reason, today: team.time_zone.get_local_date(now), team, membership })
    }

    pub fn is_staff(&self) -> bool {
        self.membership.role.is_staff()
    }

    /// Staff reach every player of their team; a player reaches only their own record.
    pub fn require_own_player_or_staff(&self, player_id: Uuid) -> AppResult<()> {
        if self.is_staff() || self.membership.player_id == Some(player_id) {
            return Ok(());
        }
        Err(AppError::NotFound)
    }

    pub fn require_permission(&self, permission: Permission) -> AppResult<()> {
        let (Permission::Read(role) | Permission::Write(role) | Permission::Administer(role)) =
            permission;
        let has_role = match role {
            Role::Owner => self.membership.role == Role::Owner,
            Role::Staff => self.is_staff(),
            Role::Player => true,
        };
        if !has_role {
            return Err(AppError::Forbidden);
        }
        match (permission, self.read_only_reason) {
            (Permission::Write(_), Some(ReadOnlyReason::Archived)) => {
                Err(Conflict::TeamArchived.into())
            }
            (Permission::Write(_), Some(ReadOnlyReason::PlanLimit)) => {
                Err(AppError::PlanLimitReached(PlanLimit::ReadOnlyTeam))
            }
            _ => Ok(()),
        }
    }
}

pub async fn authorize_team(
    connection: &mut Connection,
    caller: Caller,
    team_id: Uuid,
    permission: Permission,
) -> AppResult<TeamAccess> {
    let team_membership =
        db::memberships::find_team_membership(connection, caller.user_id, team_id)
            .await?
            .ok_or(AppError::NotFound)?;
    let access = TeamAccess::new(team_membership, caller.now)?;
    access.require_permission(permission)?;
    Ok(access)
}

/// For a resource of `team_id` that only staff may know of, such as an alert or a tag.
pub async fn authorize_staff_resource(
    connection: &mut Connection,
    caller: Caller,
    team_id: Uuid,
    permission: Permission,
) -> AppResult<TeamAccess> {
    let access =
        authorize_team(connection, caller, team_id, Permission::Read(Role::Player)).await?;
    if !access.is_staff() {
        return Err(AppError::NotFound);
    }
    access.require_permission(permission)?;
    Ok(access)
}

pub async fn authorize_player(
    connection: &mut Connection,
    caller: Caller,
    player_id: Uuid,
    permission: Permission,
) -> AppResult<(TeamAccess, Player)> {
    let (team_membership, player) =
        db::memberships::find_membership_of_player_team(connection, caller.user_id, player_id)
            .await?
            .ok_or(AppError::NotFound)?;
    let access = TeamAccess::new(team_membership, caller.now)?;
    access.require_own_player_or_staff(player_id)?;
    access.require_permission(permission)?;
    Ok((access, player))
}

/// Staff reach every session of their team; a player reaches only those that cover them.
pub async fn authorize_session(
    connection: &mut Connection,
    caller: Caller,
    session_id: Uuid,
    permission: Permission,
) -> AppResult<TeamAccess> {
    let team_id = db::sessions::get_session(connection, session_id).await?.team_id;
    let access =
        authorize_team(connection, caller, team_id, Permission::Read(Role::Player)).await?;
    if let Some(player_id) = access.membership.player_id
        && !db::sessions::list_covered_player_ids(connection, session_id)
            .await?
            .contains(&player_id)
    {
        return Err(AppError::NotFound);
    }
    access.require_permission(permission)?;
    Ok(access)
}

/// Lists the caller's teams, oldest first.
pub async fn list_accessible_teams(
    connection: &mut Connection,
    caller: Caller,
) -> AppResult<Vec<TeamAccess>> {
    db::memberships::list_active_memberships(connection, caller.user_id)
        .await?
        .into_iter()
        .map(|team_membership| TeamAccess::new(team_membership, caller.now))
        .collect()
}

/// Authorizes under the team's lock, so that a concurrent change of role is either seen or waits.
pub async fn lock_and_authorize_team(
    connection: &mut Connection,
    caller: Caller,
    team_id: Uuid,
    permission: Permission,
) -> AppResult<TeamAccess> {
    db::teams::lock_team(connection, team_id).await?;
    authorize_team(connection, caller, team_id, permission).await
}
