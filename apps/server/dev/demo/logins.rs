use serde::Serialize;

pub const PRO_COACH_EMAIL: &str = "coach@squadwell.test";
pub const PHYSIO_EMAIL: &str = "physio@squadwell.test";
pub const PLAYER_EMAIL: &str = "player@squadwell.test";
pub const FREE_COACH_EMAIL: &str = "free@squadwell.test";

#[derive(Serialize)]
pub struct TestLogin {
    email: &'static str,
    description: &'static str,
}

pub const TEST_LOGINS: &[TestLogin] = &[
    TestLogin { email: PRO_COACH_EMAIL, description: "Coach of U18, on the Pro plan" },
    TestLogin { email: PHYSIO_EMAIL, description: "Physio of U18" },
    TestLogin { email: PLAYER_EMAIL, description: "Player in U18, not checked in today" },
    TestLogin { email: FREE_COACH_EMAIL, description: "Coach with one team, on the Free plan" },
];
