use super::client::Response;
use super::*;

pub struct TestSession {
    pub id: String,
    pub path: String,
    owner: Client,
    request: Value,
}

impl TestTeam {
    /// A training of 90 minutes for the whole team that starts now, unless `fields` differ.
    pub fn build_session_request(&self, fields: Value) -> Value {
        let defaults = json!({
            "id": Uuid::new_v4(), "title": "Pressing", "type": "training",
            "startsAt": self.app.now(), "plannedMinutes": 90, "allPlayers": true, "playerIds": [],
        });
        merge_fields(defaults, fields)
    }

    pub async fn post_session_request(&self, fields: Value) -> Response {
        self.owner.post(&self.format_path("sessions"), self.build_session_request(fields)).await
    }

    pub async fn schedule_session(&self, fields: Value) -> TestSession {
        let session = self.post_session_request(fields).await.expect_success();
        TestSession::new(self, session)
    }

    /// Returns the first page of `period`, as `client` gets it.
    pub async fn list_sessions_as(&self, client: &Client, period: &str) -> Value {
        let path = self.format_path(&format!("sessions?period={period}"));
        client.get(&path).await.expect_success()["items"].take()
    }

    pub async fn list_upcoming_values(&self, field: &str) -> Value {
        pluck_field(&self.list_sessions_as(&self.owner, "upcoming").await, field)
    }

    pub async fn get_upcoming_session(&self, index: usize) -> TestSession {
        TestSession::new(self, self.list_sessions_as(&self.owner, "upcoming").await[index].take())
    }
}

impl TestSession {
    fn new(team: &TestTeam, session: Value) -> Self {
        let id = get_string(&session, "id");
        Self { path: format!("/sessions/{id}"), id, owner: team.owner.clone(), request: session }
    }

    pub async fn get_detail(&self) -> Value {
        self.owner.get(&self.path).await.expect_success()
    }

    pub async fn put_fields(&self, client: &Client, scope: &str, fields: Value) -> Response {
        let body = merge_fields(self.request.clone(), fields);
        client.put(&format!("{}?scope={scope}", self.path), body).await
    }

    pub async fn edit(&self, fields: Value) {
        self.put_fields(&self.owner, "this", fields).await.expect_success();
    }

    pub async fn edit_with_following(&self, fields: Value) {
        self.put_fields(&self.owner, "thisAndFollowing", fields).await.expect_success();
    }

    pub async fn delete(&self, scope: &str) {
        self.owner.delete(&format!("{}?scope={scope}", self.path)).await.expect_success();
    }

    pub async fn post_answer(
        &self,
        client: &Client,
        player: &TestPlayer,
        answer: Value,
    ) -> Response {
        let body = merge_fields(json!({ "playerId": player.id }), answer);
        client.post(&format!("{}/rpe", self.path), body).await
    }

    pub async fn submit_rpe(&self, player: &TestPlayer, rpe: i16, minutes: i16) -> Value {
        let answer = json!({ "rpe": rpe, "minutes": minutes });
        self.post_answer(&player.client, player, answer).await.expect_success()
    }

    pub async fn post_batch(&self, client: &Client, body: Value) -> Response {
        client.post(&format!("{}/rpe/batch", self.path), body).await
    }
}

impl TestPlayer {
    /// Returns `field` of each RPE entry, newest first.
    pub async fn list_rpe_values(&self, field: &str) -> Value {
        let page = self.client.get(&self.format_path("rpe")).await.expect_success();
        pluck_field(&page["items"], field)
    }
}
