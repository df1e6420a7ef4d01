use anyhow::anyhow;
use diesel_async::SimpleAsyncConnection;
use diesel_async::async_connection_wrapper::AsyncConnectionWrapper;
use diesel_migrations::{EmbeddedMigrations, MigrationHarness, embed_migrations};

use super::connection::{Connection, Connector};

const MIGRATIONS: EmbeddedMigrations = embed_migrations!();

/// Applies pending migrations. Safe when several processes start together.
pub async fn run_migrations(connector: &Connector) -> anyhow::Result<()> {
    let mut connection = connector.connect_at_startup().await?;
    // PostgreSQL releases this lock when the connection closes.
    connection.batch_execute("SELECT pg_advisory_lock(hashtext('migrations'))").await?;
    tokio::task::spawn_blocking(move || {
        let mut harness = AsyncConnectionWrapper::<Connection>::from(connection);
        harness.run_pending_migrations(MIGRATIONS).map_err(|error| anyhow!(error))?;
        Ok(())
    })
    .await?
}
