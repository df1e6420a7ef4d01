use diesel::{QueryableByName, sql_types};
use diesel_async::{RunQueryDsl, SimpleAsyncConnection};
use squadwell_server::db::connection::Connector;
use squadwell_server::db::migrations::run_migrations;
use url::Url;
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "postgres://postgres@localhost:5432/postgres";

#[derive(QueryableByName)]
struct NameRow {
    #[diesel(sql_type = sql_types::Text)]
    name: String,
}

/// A migrated database on the server at `DATABASE_URL`, dropped with this value.
pub struct TestDatabase {
    name: String,
    pub url: String,
    pub connector: Connector,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let database = Self::create_empty().await;
        run_migrations(&database.connector).await.unwrap();
        database
    }

    pub async fn create_empty() -> Self {
        let name = format!("squadwell_test_{}", Uuid::new_v4().simple());
        let mut url: Url = std::env::var("DATABASE_URL")
            .as_deref()
            .unwrap_or(DEFAULT_DATABASE_URL)
            .parse()
            .unwrap();
        url.set_path(&name);
        let connector = Connector::new(url.as_str()).unwrap();
        let statement = format!("CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0");
        execute_sql(&connector.with_database("postgres"), &statement).await;
        Self { name, url: url.into(), connector }
    }

    pub async fn execute_sql(&self, sql: &str) {
        execute_sql(&self.connector, sql).await;
    }

    /// Returns the column `name` of a query whose `$1` is `parameters`.
    pub async fn query_names(&self, sql: &str, parameters: &[&str]) -> Vec<String> {
        let connection = &mut self.connector.connect().await.unwrap();
        let query = diesel::sql_query(sql).bind::<sql_types::Array<sql_types::Text>, _>(parameters);
        let rows: Vec<NameRow> = query.load(connection).await.unwrap();
        rows.into_iter().map(|row| row.name).collect()
    }

    /// Lists the tables in which any value matches one of `patterns`, ignoring case.
    pub async fn list_tables_containing(&self, patterns: &[&str]) -> Vec<String> {
        let sql = "WITH app_tables AS MATERIALIZED (
                SELECT table_name::text AS name FROM information_schema.tables
                WHERE table_schema = 'public' AND table_type = 'BASE TABLE'
            )
            SELECT name FROM app_tables
            WHERE query_to_xml(format('TABLE %I', name), false, false, '')::text ~* ANY ($1)
            ORDER BY name";
        self.query_names(sql, patterns).await
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let connector = self.connector.with_database("postgres");
        let statement = format!("DROP DATABASE {} (FORCE)", self.name);
        // `drop` cannot await, and the test's runtime cannot be blocked on from its own thread.
        std::thread::spawn(move || {
            actix_web::rt::Runtime::new().unwrap().block_on(execute_sql(&connector, &statement));
        })
        .join()
        .unwrap();
    }
}

async fn execute_sql(connector: &Connector, sql: &str) {
    connector.connect_at_startup().await.unwrap().batch_execute(sql).await.unwrap();
}
