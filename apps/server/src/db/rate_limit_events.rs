use super::prelude::*;
use super::schema::rate_limit_events;

/// Lists when each unexpired event of the subject expires, earliest first.
pub async fn list_expiry_times(
    connection: &mut Connection,
    subject_hash: &[u8],
    now: Timestamp,
) -> QueryResult<Vec<Timestamp>> {
    rate_limit_events::table
        .filter(rate_limit_events::subject_hash.eq(subject_hash))
        .filter(rate_limit_events::expires_at.gt(now))
        .order(rate_limit_events::expires_at)
        .select(rate_limit_events::expires_at)
        .load(connection)
        .await
}

pub async fn insert_event(
    connection: &mut Connection,
    subject_hash: &[u8],
    expires_at: Timestamp,
) -> QueryResult<Uuid> {
    diesel::insert_into(rate_limit_events::table)
        .values((
            rate_limit_events::id.eq(Uuid::now_v7()),
            rate_limit_events::subject_hash.eq(subject_hash),
            rate_limit_events::expires_at.eq(expires_at),
        ))
        .returning(rate_limit_events::id)
        .get_result(connection)
        .await
}

pub async fn delete_event(connection: &mut Connection, event_id: Uuid) -> QueryResult<usize> {
    diesel::delete(rate_limit_events::table.find(event_id)).execute(connection).await
}

pub async fn delete_expired_events(
    connection: &mut Connection,
    now: Timestamp,
) -> QueryResult<usize> {
    diesel::delete(rate_limit_events::table.filter(rate_limit_events::expires_at.le(now)))
        .execute(connection)
        .await
}
