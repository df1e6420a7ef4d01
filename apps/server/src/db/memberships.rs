use super::players::Player;
use super::prelude::*;
use super::schema::{memberships, players, teams, users};
use super::subscriptions::is_over_team_limit;
use super::teams::Team;
use super::users::User;
use crate::domain::membership::{InviteEmailStatus, MembershipStatus, Role};

/// A user's role in a team, or an invite to take that role.
#[derive(Debug, Clone, HasQuery, QueryableByName, Insertable)]
#[diesel(table_name = memberships)]
pub struct Membership {
    pub id: Uuid,
    pub team_id: Uuid,
    pub user_id: Option<Uuid>,
    pub role: Role,
    pub player_id: Option<Uuid>,
    pub status: MembershipStatus,
    pub invite_code: Option<String>,
    pub invite_expires_at: Option<Timestamp>,
    pub invited_email: Option<String>,
    pub created_at: Timestamp,
    pub invite_email_status: Option<InviteEmailStatus>,
}

impl Membership {
    /// Whether this is an invite whose code no longer works.
    pub fn is_expired(&self, now: Timestamp) -> bool {
        self.invite_expires_at.is_some_and(|expires_at| expires_at <= now)
    }
}

#[derive(Queryable, Selectable)]
pub struct TeamMembership {
    #[diesel(embed)]
    pub membership: Membership,
    #[diesel(embed)]
    pub team: Team,
    #[diesel(select_expression = is_over_team_limit(teams::id))]
    pub is_over_team_limit: bool,
}

pub async fn insert_membership(
    connection: &mut Connection,
    membership: &Membership,
) -> QueryResult<usize> {
    diesel::insert_into(memberships::table).values(membership).execute(connection).await
}

pub async fn find_membership(
    connection: &mut Connection,
    membership_id: Uuid,
) -> QueryResult<Option<Membership>> {
    Membership::query().find(membership_id).get_result(connection).await.optional()
}

/// Returns the user's active membership of the team or, without one, a removed membership.
pub async fn find_team_membership(
    connection: &mut Connection,
    user_id: Uuid,
    team_id: Uuid,
) -> QueryResult<Option<TeamMembership>> {
    memberships::table
        .inner_join(teams::table)
        .filter(memberships::user_id.eq(user_id).and(memberships::team_id.eq(team_id)))
        .order(memberships::status.eq(MembershipStatus::Removed))
        .select(TeamMembership::as_select())
        .first(connection)
        .await
        .optional()
}

/// Like `find_team_membership`, for the team of `player_id`.
pub async fn find_membership_of_player_team(
    connection: &mut Connection,
    user_id: Uuid,
    player_id: Uuid,
) -> QueryResult<Option<(TeamMembership, Player)>> {
    memberships::table
        .inner_join(teams::table)
        .inner_join(players::table.on(players::team_id.eq(memberships::team_id)))
        .filter(memberships::user_id.eq(user_id).and(players::id.eq(player_id)))
        .order(memberships::status.eq(MembershipStatus::Removed))
        .select((TeamMembership::as_select(), Player::as_select()))
        .first(connection)
        .await
        .optional()
}

/// Oldest team first.
pub async fn list_active_memberships(
    connection: &mut Connection,
    user_id: Uuid,
) -> QueryResult<Vec<TeamMembership>> {
    memberships::table
        .inner_join(teams::table)
        .filter(memberships::user_id.eq(user_id))
        .filter(memberships::status.eq(MembershipStatus::Active))
        .order((teams::created_at, teams::id))
        .select(TeamMembership::as_select())
        .load(connection)
        .await
}

/// Returns the player's active membership or pending invite.
pub async fn find_current_player_membership(
    mut connection: &Connection,
    player_id: Uuid,
) -> QueryResult<Option<Membership>> {
    // The literal status lets the cached plan use the partial index.
    prepare_sql("SELECT * FROM memberships WHERE player_id = $1 AND status <> 'removed'")
        .bind::<sql_types::Uuid, _>(player_id)
        .get_result(&mut connection)
        .await
        .optional()
}

pub async fn list_staff_display_names(
    connection: &mut Connection,
    team_id: Uuid,
) -> QueryResult<Vec<String>> {
    memberships::table
        .inner_join(users::table)
        .filter(memberships::team_id.eq(team_id).and(memberships::role.ne(Role::Player)))
        .filter(memberships::status.eq(MembershipStatus::Active))
        .order(memberships::created_at)
        .select(users::display_name)
        .load(connection)
        .await
}

/// Lists the team's active players by name, each with their active membership or pending invite.
pub async fn list_player_memberships(
    connection: &mut Connection,
    team_id: Uuid,
) -> QueryResult<Vec<(Player, Option<Membership>)>> {
    let is_current_membership = memberships::player_id
        .eq(players::id.nullable())
        .and(memberships::team_id.eq(team_id))
        .and(memberships::status.ne(MembershipStatus::Removed));
    players::table
        .left_join(memberships::table.on(is_current_membership))
        .filter(players::team_id.eq(team_id).and(players::archived_at.is_null()))
        .order((players::name, players::id))
        .select((Player::as_select(), Option::<Membership>::as_select()))
        .load(connection)
        .await
}

/// Deletes a pending invite. A removed membership is kept, so that its user gets 403, not 404.
pub async fn end_membership(connection: &mut Connection, membership_id: Uuid) -> QueryResult<()> {
    diesel::delete(memberships::table.find(membership_id))
        .filter(memberships::status.eq(MembershipStatus::Invited))
        .execute(connection)
        .await?;
    diesel::update(memberships::table.find(membership_id))
        .set(memberships::status.eq(MembershipStatus::Removed))
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn set_role(
    connection: &mut Connection,
    membership_id: Uuid,
    role: Role,
) -> QueryResult<usize> {
    diesel::update(memberships::table.find(membership_id))
        .set(memberships::role.eq(role))
        .execute(connection)
        .await
}

/// Lists the owner, then the staff and their pending invites, oldest first. An invite has no user.
pub async fn list_staff_memberships(
    connection: &mut Connection,
    team_id: Uuid,
) -> QueryResult<Vec<(Membership, Option<User>)>> {
    memberships::table
        .left_join(users::table)
        .filter(memberships::team_id.eq(team_id).and(memberships::role.ne(Role::Player)))
        .filter(memberships::status.ne(MembershipStatus::Removed))
        .order((memberships::role.ne(Role::Owner), memberships::created_at, memberships::id))
        .select((Membership::as_select(), Option::<User>::as_select()))
        .load(connection)
        .await
}

pub async fn delete_active_player_membership(
    connection: &mut Connection,
    player_id: Uuid,
) -> QueryResult<usize> {
    diesel::delete(memberships::table)
        .filter(memberships::player_id.eq(player_id))
        .filter(memberships::status.eq(MembershipStatus::Active))
        .execute(connection)
        .await
}
