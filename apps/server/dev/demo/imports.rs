//! Two weeks of form responses from before the demo team joined Squadwell.

use itertools::Itertools;
use squadwell_server::db;
use squadwell_server::db::connection::Connection;
use squadwell_server::db::teams::Team;
use squadwell_server::domain::calendar::add_days;
use squadwell_server::domain::import::ImportKind;
use squadwell_server::domain::import::options::ImportOptions;
use squadwell_server::services::access::Caller;
use squadwell_server::services::imports::{Upload, authorize_import, parse_upload, run_import};

use super::roster::PLAYERS;

const IMPORTED_DAY_COUNT: i16 = 14;

/// Does nothing once the team has entries from before its creation.
pub async fn seed_imports(connection: &mut Connection, team: &Team) -> anyhow::Result<()> {
    let coach = Caller { user_id: team.owner_id, now: team.created_at };
    let access = authorize_import(connection, coach, team.id).await?;
    let earlier_dates = add_days(access.today, -IMPORTED_DAY_COUNT)..=add_days(access.today, -1);
    if !db::imports::load_stored_wellness(connection, team.id, earlier_dates).await?.is_empty() {
        return Ok(());
    }
    let header = "Timestamp,Your name,Sleep,Soreness,Fatigue,Stress,Mood".to_owned();
    let rows = (1..=IMPORTED_DAY_COUNT).cartesian_product((0..).zip(&PLAYERS)).map(
        |(day_count, (player_index, player)): (i16, (i16, _))| {
            let date = add_days(access.today, -day_count);
            let answers = [1, 2, 3, 4, 5].map(|item_index| {
                match (day_count * item_index + player_index * 3 + item_index) % 7 {
                    0 => 3,
                    1 | 2 => 5,
                    _ => 4,
                }
            });
            format!("{date} 07:30,{},{}", player.name, answers.iter().join(","))
        },
    );
    let upload = Upload {
        kind: ImportKind::Wellness,
        bytes: [header].into_iter().chain(rows).join("\n").into_bytes(),
        options: ImportOptions::default(),
    };
    run_import(connection, coach, team.id, parse_upload(&access, upload).await?).await?;
    Ok(())
}
