use super::prelude::*;
use super::schema::idempotency_records;

#[derive(HasQuery, Insertable)]
#[diesel(table_name = idempotency_records)]
pub struct IdempotencyRecord {
    pub user_id: Uuid,
    pub key: Uuid,
    pub team_id: Uuid,
    pub request_target: String,
    pub response: serde_json::Value,
    pub created_at: Timestamp,
}

pub async fn find_record(
    connection: &mut Connection,
    user_id: Uuid,
    key: Uuid,
) -> QueryResult<Option<IdempotencyRecord>> {
    IdempotencyRecord::query().find((user_id, key)).get_result(connection).await.optional()
}

pub async fn insert_record(
    connection: &mut Connection,
    record: &IdempotencyRecord,
) -> QueryResult<usize> {
    diesel::insert_into(idempotency_records::table).values(record).execute(connection).await
}

pub async fn delete_records_created_before(
    connection: &mut Connection,
    cutoff: Timestamp,
) -> QueryResult<usize> {
    diesel::delete(idempotency_records::table.filter(idempotency_records::created_at.lt(cutoff)))
        .execute(connection)
        .await
}
