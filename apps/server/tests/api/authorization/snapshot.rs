use diesel_async::SimpleAsyncConnection;

use crate::support::TestApp;

/// Copies every table into the schema `snapshot`, and defines a function that copies them back.
/// It empties all tables in one statement and fills them in another, so that foreign keys are
/// checked only at the end of each and the order of the tables does not matter.
const CREATE_SNAPSHOT: &str = r"
    CREATE SCHEMA snapshot;
    DO $$
    DECLARE
        source record;
        deletions text[];
        insertions text[];
    BEGIN
        FOR source IN
            SELECT table_name AS name, string_agg(quote_ident(column_name), ', ') AS columns
            FROM information_schema.tables
            JOIN information_schema.columns USING (table_schema, table_name)
            WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND is_generated = 'NEVER'
            GROUP BY table_name
        LOOP
            EXECUTE format('CREATE TABLE snapshot.%1$I AS TABLE public.%1$I', source.name);
            deletions := deletions || format('%1$I AS (DELETE FROM public.%1$I)', source.name);
            insertions := insertions || format(
                '%1$I AS (INSERT INTO public.%1$I (%2$s) OVERRIDING SYSTEM VALUE
                    SELECT %2$s FROM snapshot.%1$I)',
                source.name, source.columns);
        END LOOP;
        EXECUTE format(
            'CREATE FUNCTION snapshot.restore() RETURNS void LANGUAGE sql AS %L',
            format('WITH %s SELECT; WITH %s SELECT',
                array_to_string(deletions, ', '), array_to_string(insertions, ', ')));
    END $$";

/// The rows of a test's database at one moment. Restoring is much faster than a new fixture.
pub struct Snapshot(TestApp);

impl Snapshot {
    pub async fn create(app: &TestApp) -> Self {
        app.database.execute_sql(CREATE_SNAPSHOT).await;
        Self(app.clone())
    }

    pub async fn restore(&self) {
        let mut connection = self.0.state.pool.get().await.unwrap();
        connection.batch_execute("SELECT snapshot.restore()").await.unwrap();
    }
}
