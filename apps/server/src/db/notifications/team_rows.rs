use std::pin::pin;

use diesel::result::Error;
use futures_util::{Stream, StreamExt};

use crate::db::prelude::*;

/// Logs and omits each row that cannot be decoded, so that one team cannot fail a job's batch. A
/// team has such a row after a downgrade to a build whose time zone database lacks its zone.
pub(super) async fn collect_decodable_rows<Row>(
    rows: impl Stream<Item = QueryResult<Row>>,
) -> QueryResult<Vec<Row>> {
    let mut rows = pin!(rows);
    let mut decoded_rows = Vec::new();
    while let Some(row) = rows.next().await {
        match row {
            Err(Error::DeserializationError(error)) => {
                tracing::error!(%error, "skipped a row of teams that cannot be decoded");
            }
            row => decoded_rows.push(row?),
        }
    }
    Ok(decoded_rows)
}
