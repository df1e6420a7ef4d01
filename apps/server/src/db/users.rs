use super::prelude::*;
use super::schema::{memberships, users};
use crate::domain::email_address::EmailAddress;
use crate::domain::membership::MembershipStatus;

const MAX_DISPLAY_NAME_LENGTH: usize = 60;

#[derive(Debug, Clone, HasQuery, Insertable)]
#[diesel(table_name = users)]
pub struct User {
    pub id: Uuid,
    pub email: String,
    pub display_name: String,
    pub created_at: Timestamp,
}

pub async fn get_user(connection: &mut Connection, user_id: Uuid) -> QueryResult<User> {
    User::query().find(user_id).first(connection).await
}

pub async fn find_user_by_email(
    connection: &mut Connection,
    email: &EmailAddress,
) -> QueryResult<Option<User>> {
    User::query().filter(users::email.eq(email.as_str())).first(connection).await.optional()
}

/// A new user's display name is the local part of `email`.
pub async fn find_or_insert_user(
    connection: &mut Connection,
    email: &EmailAddress,
    now: Timestamp,
) -> QueryResult<User> {
    let local_part = email.as_str().chars().take_while(|character| *character != '@');
    let user = User {
        id: Uuid::now_v7(),
        email: email.as_str().to_owned(),
        display_name: local_part.take(MAX_DISPLAY_NAME_LENGTH).collect(),
        created_at: now,
    };
    diesel::insert_into(users::table)
        .values(&user)
        .on_conflict(users::email)
        .do_update()
        .set(users::email.eq(&user.email))
        .returning(User::as_returning())
        .get_result(connection)
        .await
}

/// Until the transaction ends, this also blocks the insertion of any row that refers to the user.
pub async fn lock_user(connection: &mut Connection, user_id: Uuid) -> QueryResult<User> {
    User::query().find(user_id).for_update().get_result(connection).await
}

pub async fn set_display_name(
    connection: &mut Connection,
    user_id: Uuid,
    display_name: &str,
) -> QueryResult<User> {
    diesel::update(users::table.find(user_id))
        .set(users::display_name.eq(display_name))
        .returning(User::as_returning())
        .get_result(connection)
        .await
}

pub async fn count_active_memberships(
    connection: &mut Connection,
    user_id: Uuid,
) -> QueryResult<i64> {
    memberships::table
        .filter(memberships::user_id.eq(user_id))
        .filter(memberships::status.eq(MembershipStatus::Active))
        .count()
        .get_result(connection)
        .await
}

/// Cascades to the user's credentials, tokens, memberships, subscription and notifications.
pub async fn delete_user(connection: &mut Connection, user_id: Uuid) -> QueryResult<usize> {
    diesel::delete(users::table.find(user_id)).execute(connection).await
}
