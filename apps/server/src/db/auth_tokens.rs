use super::prelude::*;
use super::schema::auth_tokens;

#[derive(HasQuery, Insertable)]
#[diesel(table_name = auth_tokens)]
pub struct AuthToken {
    pub id: Uuid,
    pub user_id: Uuid,
    pub token_hash: Vec<u8>,
    pub created_at: Timestamp,
    pub last_used_at: Timestamp,
}

pub async fn insert_token(connection: &mut Connection, token: &AuthToken) -> QueryResult<usize> {
    diesel::insert_into(auth_tokens::table).values(token).execute(connection).await
}

pub async fn find_token_by_hash(
    connection: &mut Connection,
    token_hash: &[u8],
) -> QueryResult<Option<AuthToken>> {
    AuthToken::query()
        .filter(auth_tokens::token_hash.eq(token_hash))
        .get_result(connection)
        .await
        .optional()
}

pub async fn set_last_used_at(
    connection: &mut Connection,
    token_id: Uuid,
    now: Timestamp,
) -> QueryResult<usize> {
    diesel::update(auth_tokens::table.find(token_id))
        .set(auth_tokens::last_used_at.eq(now))
        .execute(connection)
        .await
}

pub async fn delete_token(connection: &mut Connection, token_id: Uuid) -> QueryResult<usize> {
    diesel::delete(auth_tokens::table.find(token_id)).execute(connection).await
}

pub async fn delete_tokens_unused_since(
    connection: &mut Connection,
    cutoff: Timestamp,
) -> QueryResult<usize> {
    diesel::delete(auth_tokens::table.filter(auth_tokens::last_used_at.le(cutoff)))
        .execute(connection)
        .await
}

pub async fn delete_user_tokens(connection: &mut Connection, user_id: Uuid) -> QueryResult<usize> {
    diesel::delete(auth_tokens::table.filter(auth_tokens::user_id.eq(user_id)))
        .execute(connection)
        .await
}
