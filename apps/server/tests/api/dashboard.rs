use std::sync::Arc;
use std::sync::atomic::{AtomicUsize, Ordering};

use diesel::connection::InstrumentationEvent;
use diesel_async::AsyncConnection;

use crate::support::app::spawn_app_with;
use crate::support::team::create_items;
use crate::support::*;

async fn add_players(team: &TestTeam, player_count: usize) -> Vec<TestPlayer> {
    let mut players = Vec::new();
    for index in 0..player_count {
        players.push(team.add_player(&format!("Player {index}")).await);
    }
    players
}

#[actix_web::test]
async fn empty_team_has_no_average_and_no_percentage() {
    let team = spawn_app().await.create_team().await;

    let dashboard = team.get_dashboard().await;

    assert_eq!(
        json!([
            dashboard["playerCount"],
            dashboard["averageScore"],
            dashboard["wellnessCompletion"]
        ]),
        json!([0, null, { "completed": 0, "expected": 0, "percent": null }])
    );
}

#[actix_web::test]
async fn completion_counts_players_without_accounts() {
    let team = spawn_app().await.create_team().await;
    add_players(&team, 18).await[0].submit_wellness([4; 5]).await;

    let dashboard = team.get_dashboard().await;

    assert_eq!(
        dashboard["wellnessCompletion"],
        json!({ "completed": 1, "expected": 18, "percent": 5 })
    );
}

#[actix_web::test]
async fn completion_excludes_archived_players() {
    let team = spawn_app().await.create_team().await;
    let players = add_players(&team, 2).await;
    players[0].submit_wellness([4; 5]).await;

    team.archive_player(&players[0]).await;

    let dashboard = team.get_dashboard().await;
    assert_eq!(
        dashboard["wellnessCompletion"],
        json!({ "completed": 0, "expected": 1, "percent": 0 })
    );
}

#[actix_web::test]
async fn average_omits_missing_entries() {
    let team = spawn_app().await.create_team().await;
    let players = add_players(&team, 3).await;
    players[0].submit_wellness(create_items(80)).await;
    players[1].submit_wellness(create_items(60)).await;

    assert_eq!(team.get_dashboard().await["averageScore"], 70.0);
}

#[actix_web::test]
async fn player_is_missing_again_after_local_midnight() {
    let team = spawn_app().await.create_team_in_zone("Europe/Oslo").await;
    team.add_player("Bea").await.submit_wellness([4; 5]).await;

    team.app.set_time("2027-01-15T23:00:00Z");

    assert_eq!(pluck_field(&team.get_dashboard().await["missingPlayers"], "name"), json!(["Bea"]));
}

#[actix_web::test]
async fn player_with_both_alert_kinds_is_listed_once() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_player("Maya").await;
    player.submit_daily_wellness(&[create_items(80); 7]).await;
    player.submit_daily_wellness(&[create_items(50), create_items(45)]).await;

    let attention = &team.get_dashboard().await["attention"];

    let kinds: Vec<_> = attention
        .as_array()
        .unwrap()
        .iter()
        .map(|row| pluck_field(&row["alerts"], "kind"))
        .collect();
    assert_eq!(kinds, [json!(["lowWellness", "earlyWarning"])]);
}

#[actix_web::test]
async fn lowest_score_is_listed_first() {
    let team = spawn_app().await.create_team().await;
    team.add_player("Amir").await.submit_wellness(create_items(55)).await;
    team.add_player("Zoe").await.submit_wellness(create_items(30)).await;

    let players = pluck_field(&team.get_dashboard().await["attention"], "player");

    assert_eq!(pluck_field(&players, "name"), json!(["Zoe", "Amir"]));
}

#[actix_web::test]
async fn unread_comment_is_listed_at_score_100() {
    let team = spawn_app().await.create_team().await;
    team.add_joined_player("Bea").await.submit_comment("Can we talk?").await;

    let dashboard = team.get_dashboard().await;

    assert_eq!(pluck_field(&dashboard["unreadComments"], "comment"), json!(["Can we talk?"]));
}

#[actix_web::test]
async fn read_comment_is_not_listed() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_joined_player("Bea").await;
    player.submit_comment("Can we talk?").await;

    team.open_profile(&player).await;

    assert_eq!(team.get_dashboard().await["unreadComments"], json!([]));
}

#[actix_web::test]
async fn edited_comment_is_unread_again() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_joined_player("Bea").await;
    player.submit_comment("Fine").await;
    team.open_profile(&player).await;

    player.submit_comment("Not fine").await;

    let dashboard = team.get_dashboard().await;
    assert_eq!(pluck_field(&dashboard["unreadComments"], "comment"), json!(["Not fine"]));
}

#[actix_web::test]
async fn query_count_does_not_depend_on_player_count() {
    let app = spawn_app_with(|state| state.pool.resize(1)).await;
    let query_count = Arc::new(AtomicUsize::new(0));
    let counter = query_count.clone();
    app.state.pool.get().await.unwrap().set_instrumentation(
        move |event: InstrumentationEvent<'_>| {
            if matches!(event, InstrumentationEvent::StartQuery { .. }) {
                counter.fetch_add(1, Ordering::SeqCst);
            }
        },
    );

    let mut query_counts = Vec::new();
    for player_count in [1, 20] {
        let team = app.create_team().await;
        for player in add_players(&team, player_count).await {
            player.submit_wellness(create_items(40)).await;
        }
        query_count.store(0, Ordering::SeqCst);
        team.get_dashboard().await;
        query_counts.push(query_count.load(Ordering::SeqCst));
    }

    assert!(query_counts[0] > 0);
    assert_eq!(query_counts[0], query_counts[1]);
}
