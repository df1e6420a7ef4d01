use super::*;

impl TestTeam {
    pub async fn add_staff_member(&self) -> Client {
        let client = self.app.create_user().await;
        let code = self.invite_staff_member(&client.email).await;
        client.redeem_invite(&code).await.expect_success();
        client
    }

    /// Returns the invite code.
    pub async fn invite_staff_member(&self, email: &str) -> String {
        let path = self.format_path("staff-invites");
        let invite = self.owner.post(&path, json!({ "email": email })).await.expect_success();
        get_string(&invite, "inviteCode")
    }

    pub async fn list_staff(&self) -> Value {
        self.owner.get(&self.format_path("staff")).await.expect_success()
    }

    pub async fn get_membership_id(&self, member: &Client) -> String {
        get_string(&self.get_membership(member).await, "id")
    }

    /// Returns the member's entry for this team in `/me`, or null.
    pub async fn get_membership(&self, member: &Client) -> Value {
        let me = member.get("/me").await.expect_success();
        let mut memberships = me["memberships"].as_array().unwrap().iter();
        memberships.find(|membership| membership["teamId"] == self.id).cloned().unwrap_or_default()
    }

    pub async fn remove_staff_member(&self, member: &Client) {
        let membership_id = self.get_membership_id(member).await;
        self.owner.delete(&format!("/staff/{membership_id}")).await.expect_success();
    }

    pub async fn leave_as(&self, member: &Client) {
        member.post(&self.format_path("leave"), json!({})).await.expect_success();
    }
}
