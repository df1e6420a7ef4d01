use serde_json::Value;

use super::prelude::*;
use super::schema::{passkey_challenges, passkeys};

#[derive(HasQuery, Insertable)]
#[diesel(table_name = passkeys)]
pub struct StoredPasskey {
    pub id: Uuid,
    pub user_id: Uuid,
    pub credential_id: Vec<u8>,
    pub credential: Value,
    pub name: String,
    pub created_at: Timestamp,
    pub last_used_at: Option<Timestamp>,
}

#[derive(HasQuery, Insertable)]
#[diesel(table_name = passkey_challenges)]
pub struct Challenge {
    pub id: Uuid,
    pub user_id: Option<Uuid>,
    pub state: Value,
    pub expires_at: Timestamp,
}

pub async fn insert_passkey(
    connection: &mut Connection,
    passkey: &StoredPasskey,
) -> QueryResult<usize> {
    diesel::insert_into(passkeys::table).values(passkey).execute(connection).await
}

/// Oldest first.
pub async fn list_passkeys(
    connection: &mut Connection,
    user_id: Uuid,
) -> QueryResult<Vec<StoredPasskey>> {
    StoredPasskey::query()
        .filter(passkeys::user_id.eq(user_id))
        .order((passkeys::created_at, passkeys::id))
        .load(connection)
        .await
}

pub async fn find_passkey_for_update(
    connection: &mut Connection,
    credential_id: &[u8],
) -> QueryResult<Option<StoredPasskey>> {
    StoredPasskey::query()
        .filter(passkeys::credential_id.eq(credential_id))
        .for_update()
        .get_result(connection)
        .await
        .optional()
}

pub async fn record_use(
    connection: &mut Connection,
    passkey_id: Uuid,
    credential: Value,
    now: Timestamp,
) -> QueryResult<usize> {
    diesel::update(passkeys::table.find(passkey_id))
        .set((passkeys::credential.eq(credential), passkeys::last_used_at.eq(now)))
        .execute(connection)
        .await
}

/// Fails with `NotFound` unless the passkey belongs to `user_id`.
pub async fn delete_passkey(
    connection: &mut Connection,
    user_id: Uuid,
    passkey_id: Uuid,
) -> QueryResult<Uuid> {
    diesel::delete(passkeys::table.find(passkey_id).filter(passkeys::user_id.eq(user_id)))
        .returning(passkeys::id)
        .get_result(connection)
        .await
}

pub async fn insert_challenge(
    connection: &mut Connection,
    challenge: &Challenge,
) -> QueryResult<usize> {
    diesel::insert_into(passkey_challenges::table).values(challenge).execute(connection).await
}

/// Deletes an unexpired challenge of `user_id` and returns its state, so only one caller gets it.
pub async fn consume_challenge(
    connection: &mut Connection,
    challenge_id: Uuid,
    user_id: Option<Uuid>,
    now: Timestamp,
) -> QueryResult<Option<Value>> {
    diesel::delete(passkey_challenges::table.find(challenge_id))
        .filter(passkey_challenges::user_id.is_not_distinct_from(user_id))
        .filter(passkey_challenges::expires_at.gt(now))
        .returning(passkey_challenges::state)
        .get_result(connection)
        .await
        .optional()
}

pub async fn delete_expired_challenges(
    connection: &mut Connection,
    now: Timestamp,
) -> QueryResult<usize> {
    diesel::delete(passkey_challenges::table.filter(passkey_challenges::expires_at.le(now)))
        .execute(connection)
        .await
}
