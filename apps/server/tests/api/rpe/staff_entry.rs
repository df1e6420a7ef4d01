use super::*;

fn build_deletion(player: &TestPlayer) -> Value {
    json!({ "entries": [], "deletedPlayerIds": [player.id] })
}

#[actix_web::test]
async fn batch_stores_efforts_and_absences() {
    let (team, bea, session) = create_started_session().await;
    let kofi = team.add_player("Kofi").await;
    let entries = json!([
        { "playerId": bea.id, "rpe": 8, "minutes": 25 },
        { "playerId": kofi.id, "absent": true },
    ]);

    session.post_batch(&team.owner, json!({ "entries": entries })).await.expect_success();

    let stored_entries = pluck_field(&session.get_detail().await["participants"], "entry");
    assert_eq!(pluck_field(&stored_entries, "load"), json!([200, null]));
    assert_eq!(pluck_field(&stored_entries, "source"), json!(["staff", "staff"]));
}

#[actix_web::test]
async fn batch_with_unknown_player_stores_nothing() {
    let (team, bea, session) = create_started_session().await;
    let entries = json!([
        { "playerId": bea.id, "absent": true },
        { "playerId": Uuid::max(), "absent": true },
    ]);

    let response = session.post_batch(&team.owner, json!({ "entries": entries })).await;

    response.assert_error(404, "notFound");
    assert_eq!(bea.list_rpe_values("absent").await, json!([]));
}

#[actix_web::test]
async fn batch_with_repeated_player_is_refused() {
    let (team, bea, session) = create_started_session().await;
    let entry = json!({ "playerId": bea.id, "absent": true });

    let response = session.post_batch(&team.owner, json!({ "entries": [entry, entry] })).await;

    response.assert_invalid_field("entries");
}

#[actix_web::test]
async fn superseded_batch_row_does_not_block_other_rows() {
    let (team, bea, session) = create_started_session().await;
    let kofi = team.add_player("Kofi").await;
    team.app.advance_minutes(120);
    session.submit_rpe(&bea, 7, 90).await;
    let entries =
        [&bea, &kofi].map(|player| json!({ "playerId": player.id, "rpe": 4, "minutes": 90 }));

    let client = team.owner.with_header("X-Queue-Age-Ms", 60_000);
    let response = session.post_batch(&client, json!({ "entries": entries })).await;

    response.assert_error(409, "entrySuperseded");
    assert_eq!(
        [bea.list_rpe_values("rpe").await, kofi.list_rpe_values("rpe").await],
        [json!([7]), json!([4])]
    );
}

#[actix_web::test]
async fn staff_correct_stored_entry_for_28_days_after_close() {
    let (team, bea, session) = create_started_session().await;
    session.submit_rpe(&bea, 7, 90).await;
    let mut statuses = Vec::new();

    for time in ["2027-02-14T08:30:00Z", "2027-02-14T08:30:01Z"] {
        team.app.set_time(time);
        statuses.push(session.post_answer(&team.owner, &bea, build_answer(5)).await.status);
    }

    assert_eq!(statuses, [200, 409]);
}

#[actix_web::test]
async fn staff_cannot_add_effort_after_close() {
    let (team, bea, session) = create_started_session().await;
    team.app.advance_days(3);

    let response = session.post_answer(&team.owner, &bea, build_answer(5)).await;

    response.assert_error(409, "entryWindowClosed");
}

#[actix_web::test]
async fn staff_mark_absence_after_close() {
    let (team, bea, session) = create_started_session().await;
    team.app.advance_days(3);

    session.post_answer(&team.owner, &bea, json!({ "absent": true })).await.expect_success();

    assert_eq!(bea.list_rpe_values("absent").await, json!([true]));
}

#[actix_web::test]
async fn staff_delete_entry_of_deleted_session() {
    let (team, bea, session) = create_started_session().await;
    session.submit_rpe(&bea, 7, 90).await;
    session.delete("this").await;

    session.post_batch(&team.owner, build_deletion(&bea)).await.expect_success();

    assert_eq!(bea.list_rpe_values("load").await, json!([]));
}

#[actix_web::test]
async fn player_cannot_delete_entry() {
    let (_, bea, session) = create_started_session().await;
    session.submit_rpe(&bea, 7, 90).await;

    session.post_batch(&bea.client, build_deletion(&bea)).await.assert_error(403, "forbidden");
}
