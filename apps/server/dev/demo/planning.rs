//! The demo team's availability and training outside the team.

use diesel_async::AsyncConnection;
use jiff::Timestamp;
use jiff::civil::Weekday;
use squadwell_server::db;
use squadwell_server::db::connection::Connection;
use squadwell_server::db::teams::Team;
use squadwell_server::domain::availability::AvailabilityStatus;
use squadwell_server::domain::calendar::{add_days, list_dates};
use squadwell_server::domain::external_training::ExternalActivity;
use squadwell_server::domain::load::get_chronic_start;
use squadwell_server::domain::rpe::Effort;
use squadwell_server::services::access::Caller;
use squadwell_server::services::availability::{AvailabilityChange, set_availability};
use squadwell_server::services::external_training::{
    ExternalEntryTarget, ExternalTraining, save_external_entry,
};

use super::derive_id;

/// The player's name, the status, the note, and the days until the expected return.
const RESTRICTIONS: [(&str, AvailabilityStatus, &str, i16); 2] = [
    ("Maya Okafor", AvailabilityStatus::Out, "Swollen left knee. Scan booked.", 10),
    ("Ruby Walsh", AvailabilityStatus::Modified, "Hamstring rehab: no sprints or contact.", 4),
];
const SCHOOL_PLAYER_NAME: &str = "Bea Ibáñez";

pub async fn seed_planning(
    connection: &mut Connection,
    team: &Team,
    now: Timestamp,
) -> anyhow::Result<()> {
    seed_availability(connection, team, now).await?;
    seed_school_training(connection, team, now).await
}

async fn is_active_player(connection: &mut Connection, name: &str) -> anyhow::Result<bool> {
    let player = db::players::find_player(connection, derive_id(name)).await?;
    Ok(player.is_some_and(|player| player.is_active()))
}

async fn seed_availability(
    connection: &mut Connection,
    team: &Team,
    now: Timestamp,
) -> anyhow::Result<()> {
    let coach = Caller { user_id: team.owner_id, now };
    for (name, status, note, day_count) in RESTRICTIONS {
        if is_active_player(connection, name).await? {
            let change = AvailabilityChange {
                status,
                note: Some(note.to_owned()),
                expected_return_date: Some(add_days(team.time_zone.get_local_date(now), day_count)),
            };
            set_availability(connection, coach, derive_id(name), change).await?;
        }
    }
    Ok(())
}

/// Logs school sport on each earlier Friday of the last 28 days.
async fn seed_school_training(
    connection: &mut Connection,
    team: &Team,
    now: Timestamp,
) -> anyhow::Result<()> {
    if !is_active_player(connection, SCHOOL_PLAYER_NAME).await? {
        return Ok(());
    }
    let player_id = derive_id(SCHOOL_PLAYER_NAME);
    let membership = db::memberships::find_current_player_membership(connection, player_id).await?;
    let user_id = membership.and_then(|membership| membership.user_id).unwrap_or(team.owner_id);
    let effort = Effort { rpe: 5.try_into()?, minutes: 60.try_into()? };
    let today = team.time_zone.get_local_date(now);
    let dates = list_dates(get_chronic_start(today), add_days(today, -1));
    for date in dates.filter(|date| date.weekday() == Weekday::Friday) {
        let entry_id = derive_id(&format!("{SCHOOL_PLAYER_NAME} school {date}"));
        if db::rpe_entries::find_entry(connection, entry_id).await?.is_some() {
            continue;
        }
        let target = ExternalEntryTarget { player_id, entry_id, captured_at: now };
        let training = ExternalTraining { date, activity: ExternalActivity::School, effort };
        connection
            .transaction(async |connection| {
                save_external_entry(connection, Caller { user_id, now }, target, training).await
            })
            .await?;
    }
    Ok(())
}
