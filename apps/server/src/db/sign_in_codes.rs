use super::prelude::*;
use super::schema::sign_in_codes;

#[derive(HasQuery, Insertable, AsChangeset)]
#[diesel(table_name = sign_in_codes, primary_key(email))]
pub struct SignInCode {
    pub email: String,
    pub code_hmac: Vec<u8>,
    pub failure_count: i16,
    pub expires_at: Timestamp,
}

/// Replaces any earlier code of the same address.
pub async fn upsert_code(connection: &mut Connection, code: &SignInCode) -> QueryResult<usize> {
    diesel::insert_into(sign_in_codes::table)
        .values(code)
        .on_conflict(sign_in_codes::email)
        .do_update()
        .set(code)
        .execute(connection)
        .await
}

pub async fn find_code_for_update(
    connection: &mut Connection,
    email: &str,
) -> QueryResult<Option<SignInCode>> {
    SignInCode::query().find(email).for_update().first(connection).await.optional()
}

pub async fn increment_failure_count(
    connection: &mut Connection,
    email: &str,
) -> QueryResult<usize> {
    diesel::update(sign_in_codes::table.find(email))
        .set(sign_in_codes::failure_count.eq(sign_in_codes::failure_count + 1))
        .execute(connection)
        .await
}

pub async fn delete_code(connection: &mut Connection, email: &str) -> QueryResult<usize> {
    diesel::delete(sign_in_codes::table.find(email)).execute(connection).await
}

pub async fn delete_expired_codes(
    connection: &mut Connection,
    now: Timestamp,
) -> QueryResult<usize> {
    diesel::delete(sign_in_codes::table.filter(sign_in_codes::expires_at.le(now)))
        .execute(connection)
        .await
}
