use crate::support::team::create_items;
use crate::support::*;

impl TestTeam {
    async fn put_threshold(&self, threshold: i16) -> client::Response {
        let body = json!({ "lowWellnessThreshold": threshold });
        self.owner.put(&self.format_path("threshold"), body).await
    }

    async fn get_threshold_preview(&self) -> Value {
        self.owner.get(&self.format_path("threshold-preview")).await.expect_success()
    }
}

#[actix_web::test]
async fn threshold_outside_30_to_80_is_refused() {
    let team = spawn_app().await.create_team().await;

    team.put_threshold(29).await.assert_invalid_field("lowWellnessThreshold");
    team.put_threshold(81).await.assert_invalid_field("lowWellnessThreshold");
}

#[actix_web::test]
async fn threshold_change_applies_only_to_later_entries() {
    let team = spawn_app().await.create_team().await;
    let (earlier_player, later_player) =
        (team.add_player("Bea").await, team.add_player("Gia").await);
    earlier_player.submit_wellness(create_items(65)).await;

    team.put_threshold(70).await.expect_success();
    later_player.submit_wellness(create_items(65)).await;

    assert_eq!(team.list_alert_values("playerId").await, json!([later_player.id]));
}

#[actix_web::test]
async fn threshold_preview_counts_low_scores_and_items_of_1() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_player("Bea").await;
    player.submit_daily_wellness(&[create_items(55), create_items(60), [5, 1, 5, 5, 5]]).await;

    let preview = team.get_threshold_preview().await;

    let options = [0, 30, 31].map(|index| preview["options"][index].clone());
    let expected_options = [
        json!({ "threshold": 30, "flaggedCount": 1 }),
        json!({ "threshold": 60, "flaggedCount": 2 }),
        json!({ "threshold": 61, "flaggedCount": 3 }),
    ];
    assert_eq!(options, expected_options);
}

#[actix_web::test]
async fn threshold_preview_covers_28_days() {
    let team = spawn_app().await.create_team().await;
    team.add_player("Bea").await.submit_daily_wellness(&[[4; 5], [4; 5]]).await;

    team.app.advance_days(26);

    assert_eq!(team.get_threshold_preview().await["entryCount"], 1);
}
