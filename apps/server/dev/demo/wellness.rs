use diesel::{ExpressionMethods, OptionalExtension, QueryDsl};
use diesel_async::{AsyncConnection, RunQueryDsl};
use jiff::civil::{Date, Weekday};
use jiff::{Timestamp, ToSpan};
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use squadwell_server::db::connection::Connection;
use squadwell_server::db::schema::{memberships, users};
use squadwell_server::db::teams::Team;
use squadwell_server::domain::body_region::BodyRegion;
use squadwell_server::domain::calendar::{add_days, list_dates};
use squadwell_server::domain::membership::MembershipStatus;
use squadwell_server::domain::wellness::ItemScores;
use squadwell_server::services::access::Caller;
use squadwell_server::services::alert_notes::NewAlertNote;
use squadwell_server::services::wellness::WellnessSubmission;
use squadwell_server::{db, services};
use uuid::Uuid;

use super::logins::PHYSIO_EMAIL;
use super::roster::{DemoPlayer, PLAYERS, Today};
use super::{HISTORY_DAY_COUNT, derive_id};

const INJURED_PLAYER_NAME: &str = "Maya Okafor";
const PHYSIO_NOTE: &str = "Iced and strapped. Bike only today, and I'll reassess tomorrow.";

/// Submits each player's entries from the day after their latest one up to today.
pub async fn seed_wellness(
    connection: &mut Connection,
    team: &Team,
    now: Timestamp,
) -> anyhow::Result<()> {
    for player in &PLAYERS {
        connection
            .transaction(async |connection| seed_player(connection, team, player, now).await)
            .await?;
    }
    Ok(())
}

async fn seed_player(
    connection: &mut Connection,
    team: &Team,
    player: &DemoPlayer,
    now: Timestamp,
) -> anyhow::Result<()> {
    let player_id = derive_id(player.name);
    let stored_player = db::players::find_player(connection, player_id).await?;
    if !stored_player.is_some_and(|player| player.is_active()) {
        return Ok(());
    }
    let membership = db::memberships::find_current_player_membership(connection, player_id).await?;
    let user_id = membership.and_then(|membership| membership.user_id).unwrap_or(team.owner_id);
    let today = team.time_zone.get_local_date(now);
    let latest_entries =
        db::wellness_entries::list_entries_before(connection, player_id, Date::MAX, 1).await?;
    let first_date = latest_entries
        .as_slice()
        .first()
        .map_or(Date::MIN, |entry| add_days(entry.date, 1))
        .max(add_days(today, -HISTORY_DAY_COUNT));

    for date in list_dates(first_date, today) {
        let (seed, _) = derive_id(&format!("{} {date}", player.name)).as_u64_pair();
        let mut rng = StdRng::seed_from_u64(seed);
        let Some((items, comment)) = choose_answers(&mut rng, player, date, today) else {
            continue;
        };
        let morning = team.time_zone.zone().to_timestamp(date.at(6, 45, 0, 0))?;
        let captured_at = (morning + rng.random_range(0..75).minutes()).min(now);
        let is_injured = player.name == INJURED_PLAYER_NAME && date == today;
        let submission = WellnessSubmission {
            player_id,
            date,
            items: ItemScores::from_array(items),
            pain_regions: Vec::from_iter(is_injured.then_some(BodyRegion::LeftKnee)).into(),
            comment: comment.map(str::to_owned),
            captured_at,
        };
        let caller = Caller { user_id, now: captured_at };
        let result = services::wellness::submit_wellness(connection, caller, submission).await?;
        if date < today && result.saved_entry.is_some() && rng.random_bool(0.6) {
            let coach = Caller { user_id: team.owner_id, now: captured_at + 1.hour() };
            services::alerts::mark_player_seen(connection, coach, player_id, &[], coach.now)
                .await?;
        }
        if is_injured {
            add_physio_note(connection, team, player_id, (captured_at + 20.minutes()).min(now))
                .await?;
        }
    }
    Ok(())
}

/// Adds a note to the player's newest alert, unless the physio has left the team.
async fn add_physio_note(
    connection: &mut Connection,
    team: &Team,
    player_id: Uuid,
    now: Timestamp,
) -> anyhow::Result<()> {
    let physio_id: Option<Uuid> = memberships::table
        .inner_join(users::table)
        .filter(memberships::team_id.eq(team.id))
        .filter(memberships::status.eq(MembershipStatus::Active))
        .filter(users::email.eq(PHYSIO_EMAIL))
        .select(users::id)
        .first(connection)
        .await
        .optional()?;
    let alerts = db::alerts::list_unresolved_player_alerts(connection, team.id, player_id).await?;
    if let (Some(user_id), [alert, ..]) = (physio_id, alerts.as_slice()) {
        let text = PHYSIO_NOTE.parse()?;
        let note = NewAlertNote { id: Uuid::now_v7(), alert_id: alert.id, text, captured_at: now };
        services::alert_notes::add_note(connection, Caller { user_id, now }, note).await?;
    }
    Ok(())
}

/// Returns `None` for a day without an entry.
fn choose_answers(
    rng: &mut StdRng,
    player: &DemoPlayer,
    date: Date,
    today: Date,
) -> Option<([i16; 5], Option<&'static str>)> {
    match player.today {
        Today::Exact(items, comment) if date == today => return Some((items, comment)),
        Today::Missing | Today::NotJoined if date == today => return None,
        _ => {}
    }
    // The last days are unremarkable, so today's alerts are the ones that the roster describes.
    let is_recent = date >= add_days(today, -3);
    let skip_probability = if player.today == Today::NotJoined { 0.5 } else { 0.08 };
    if !is_recent && rng.random_bool(skip_probability) {
        return None;
    }
    let mut items = [(); 5].map(|()| if rng.random_bool(0.3) { 5 } else { 4 });
    let [sleep, pain, fatigue, stress, _] = &mut items;
    if !is_recent && date.weekday() == Weekday::Sunday {
        *fatigue -= 1;
        *pain -= rng.random_range(0..=1);
    }
    if !is_recent && rng.random_bool(0.04) {
        (*sleep, *fatigue, *stress) = (2, 2, 3);
    }
    Some((items, None))
}
