mod cleanup;
mod images;
mod uploads;

use crate::support::media::create_jpeg;
use crate::support::*;

impl TestTeam {
    async fn list_photo_urls(&self) -> Value {
        pluck_field(&self.get_dashboard().await["missingPlayers"], "photoUrl")
    }
}
