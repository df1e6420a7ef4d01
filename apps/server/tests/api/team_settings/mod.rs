mod archiving;
mod deletion;
mod details;
mod tags;
mod threshold;

use crate::support::*;

impl TestTeam {
    async fn get_settings(&self) -> Value {
        self.get_membership(&self.owner).await["team"].take()
    }
}
