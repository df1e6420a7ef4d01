mod delivery;
mod redemption;
mod revocation;

use crate::support::*;

async fn create_invited_player() -> (TestTeam, TestPlayer, Client) {
    let team = spawn_app().await.create_team().await;
    let player = team.add_player("Bea").await;
    let user = team.app.create_user().await;
    (team, player, user)
}
