use anyhow::Context;
use diesel::sql_types::Text;
use diesel_async::{RunQueryDsl, SimpleAsyncConnection};
use squadwell_server::db::connection::Connector;

/// Creates the database of `connector` unless it exists. With `reset`, drops it first.
pub async fn prepare_database(connector: &Connector, reset: bool) -> anyhow::Result<()> {
    if !reset && connector.connect().await.is_ok() {
        return Ok(());
    }
    let name = connector.database_name().context("DATABASE_URL must name a database")?;
    let quoted_name = format!("\"{}\"", name.replace('"', "\"\""));
    let mut connection = connector.with_database("postgres").connect_at_startup().await?;
    if reset {
        connection.batch_execute(&format!("DROP DATABASE IF EXISTS {quoted_name} (FORCE)")).await?;
    }
    let row_count = diesel::sql_query("SELECT FROM pg_database WHERE datname = $1")
        .bind::<Text, _>(name)
        .execute(&mut connection)
        .await?;
    if row_count == 0 {
        let statement = format!("CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0");
        connection.batch_execute(&statement).await.with_context(|| {
            format!("cannot create {quoted_name}; the user in DATABASE_URL needs CREATEDB")
        })?;
    }
    Ok(())
}
