use std::collections::BTreeSet;

use super::*;

async fn export_data(client: &Client) -> Value {
    client.get("/me/export").await.expect_success()["data"].take()
}

#[actix_web::test]
async fn export_holds_the_players_own_data() {
    let (_, player) = create_player_with_history().await;

    let data = export_data(&player.client).await;

    assert_eq!(data["account"]["email"], EMAIL);
    assert_eq!(pluck_field(&data["players"], "birthDate"), json!([BIRTH_DATE]));
    assert_eq!(pluck_field(&data["wellnessEntries"], "comment"), json!([COMMENT, COMMENT]));
    assert_eq!(pluck_field(&data["rpeEntries"], "load"), json!([630]));
    assert_eq!(pluck_field(&data["sessions"], "plannedMinutes"), json!([90, 90]));
    assert_eq!(pluck_field(&data["notifications"], "kind"), json!(["wellnessReminder"]));
    assert_eq!(pluck_field(&data["devices"], "platform"), json!(["ios"]));
    assert_eq!(pluck_field(&data["passkeys"], "name"), json!(["iPhone"]));
    assert_eq!(pluck_field(&data["pendingInvites"], "role"), json!(["staff", "player"]));
}

#[actix_web::test]
async fn export_holds_the_players_photo() {
    let (_, player) = create_player_with_history().await;

    let export = player.client.get("/me/export").await.expect_success();

    assert!(export["photos"][0].as_str().unwrap().starts_with("data:image/jpeg;base64,/9j/"));
}

#[actix_web::test]
async fn staff_export_holds_no_player_data() {
    let (team, _) = create_player_with_history().await;

    let export = team.owner.get("/me/export").await.expect_success().to_string();

    assert_eq!([NAME, COMMENT, BIRTH_DATE].map(|text| export.contains(text)), [false; 3]);
}

#[actix_web::test]
async fn export_of_a_former_member_holds_only_their_own_submissions() {
    let (team, player) = create_player_with_history().await;
    let sql =
        "UPDATE memberships SET status = 'removed' WHERE role = 'player' AND status = 'active'";
    team.app.database.execute_sql(sql).await;

    let data = export_data(&player.client).await;

    assert_eq!(pluck_field(&data["wellnessEntries"], "source"), json!(["player"]));
    assert_eq!(data["players"], json!([]));
}

/// A new table that refers to a user or a player must be added to `export.sql`, or listed here.
#[actix_web::test]
async fn export_reads_every_table_with_personal_data() {
    let excluded_tables = [
        // Visible to staff only.
        "alerts",
        "player_tags",
        // Exported through the view session_players, and as photos.
        "session_assignments",
        "media_files",
        // Transient state of the server.
        "idempotency_records",
        "load_evaluations",
        "passkey_challenges",
    ];
    let export_words: BTreeSet<_> =
        include_str!("../../../src/db/account/export.sql").split_whitespace().collect();
    let sql = "SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint
        WHERE confrelid::regclass::text = ANY ($1)";

    let mut tables = spawn_app().await.database.query_names(sql, &["users", "players"]).await;

    tables.retain(|table| !export_words.contains(&**table) && !excluded_tables.contains(&&**table));
    assert_eq!(tables, [""; 0]);
}
