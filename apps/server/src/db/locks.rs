use super::prelude::*;

/// Blocks until no other transaction holds the lock called `name`, and holds it until commit.
pub async fn acquire_transaction_lock(connection: &mut Connection, name: &str) -> QueryResult<()> {
    prepare_sql("SELECT pg_advisory_xact_lock(hashtextextended($1, 0))")
        .bind::<sql_types::Text, _>(name)
        .execute(connection)
        .await?;
    Ok(())
}
