use super::memberships::Membership;
use super::prelude::*;
use super::schema::{memberships, users};
use super::users::User;
use crate::domain::membership::{MembershipStatus, Role};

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
