use crate::authorization::fixture::Fixture;
use crate::support::client::Response;
use crate::support::*;

async fn delete_team(team: &TestTeam, confirmation: &str) -> Response {
    team.owner.post(&team.format_path("delete"), json!({ "confirmation": confirmation })).await
}

#[actix_web::test]
async fn no_table_refers_to_deleted_team() {
    let Fixture { team, teammate, mut resource_ids, .. } = Fixture::create().await;
    team.app.run_due_jobs().await;
    // This entry leaves rows in the job queues.
    teammate.submit_wellness([2; 5]).await;
    resource_ids.remove("/me/passkeys/");
    let team_texts: Vec<_> = resource_ids.values().map(String::as_str).chain(["kofi@"]).collect();
    assert!(
        team.app.database.list_tables_containing(&team_texts).await.contains(&"alerts".to_owned())
    );

    delete_team(&team, "U18").await.expect_success();

    assert_eq!(team.app.database.list_tables_containing(&team_texts).await, [""; 0]);
}

/// Covers the tables that the fixture leaves empty. `delete_team` itself clears `completion_checks`.
#[actix_web::test]
async fn references_to_team_data_have_clearing_foreign_keys() {
    let sql = "SELECT DISTINCT table_name::text AS name
        FROM information_schema.tables JOIN information_schema.columns USING (table_schema, table_name)
        WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND column_name = ANY ($1)
            AND table_name NOT IN (
                SELECT table_name FROM information_schema.key_column_usage
                JOIN information_schema.referential_constraints
                    USING (constraint_schema, constraint_name)
                WHERE column_name = ANY ($1) AND delete_rule IN ('CASCADE', 'SET NULL')
            )";
    let columns = ["team_id", "player_id", "session_id"];

    let tables = spawn_app().await.database.query_names(sql, &columns).await;

    assert_eq!(tables, ["completion_checks"]);
}

#[actix_web::test]
async fn deletion_removes_only_the_files_of_that_team() {
    let app = spawn_app().await;
    let (team, other_team) = (app.create_team().await, app.create_team().await);
    team.upload_logo().await;
    team.add_player("Bea").await.upload_photo().await;
    let other_logo_url = other_team.upload_logo().await;

    delete_team(&team, "U18").await.expect_success();

    assert_eq!(app.count_media_files(), 1);
    assert_eq!(other_team.owner.get(&other_logo_url).await.status, 200);
}

#[actix_web::test]
async fn deletion_with_wrong_name_is_refused() {
    let team = spawn_app().await.create_team().await;

    delete_team(&team, "u18").await.assert_invalid_field("confirmation");

    assert_eq!(team.get_settings().await["name"], "U18");
}

#[actix_web::test]
async fn archived_team_can_be_deleted() {
    let team = spawn_app().await.create_team().await;
    team.archive().await;

    delete_team(&team, " U18 ").await.expect_success();

    team.owner.get(&team.format_path("dashboard")).await.assert_error(404, "notFound");
}
