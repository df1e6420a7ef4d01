use squadwell_server::db::connection::Connector;
use squadwell_server::db::migrations::run_migrations;

use crate::support::database::TestDatabase;
use crate::support::*;

#[actix_web::test]
async fn readiness_answers_200_without_token() {
    let app = spawn_app().await;

    assert_eq!(app.create_anonymous_client().get("/ready").await.status, 200);
}

#[actix_web::test]
async fn concurrent_migration_runs_both_succeed() {
    let database = TestDatabase::create_empty().await;

    let results = futures_util::join!(
        run_migrations(&database.connector),
        run_migrations(&database.connector)
    );

    assert!(matches!(results, (Ok(()), Ok(()))), "{results:?}");
}

#[actix_web::test]
async fn unreachable_database_error_says_what_to_do() {
    let unused_address = std::net::TcpListener::bind("127.0.0.1:0").unwrap().local_addr().unwrap();
    let connector = Connector::new(&format!("postgres://user@{unused_address}/squadwell")).unwrap();

    let error = run_migrations(&connector).await.unwrap_err();

    assert!(error.to_string().contains("Start the PostgreSQL server, and set DATABASE_URL"));
}
