//! The demo team's weekly schedule and its RPE entries.

use diesel_async::AsyncConnection;
use jiff::civil::{Date, Time, Weekday, time};
use jiff::{Timestamp, ToSpan};
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use squadwell_server::db;
use squadwell_server::db::connection::Connection;
use squadwell_server::db::sessions::Session;
use squadwell_server::db::sessions::schedule::Schedule;
use squadwell_server::db::teams::Team;
use squadwell_server::domain::calendar::add_days;
use squadwell_server::domain::load::{ACUTE_DAY_COUNT, CHRONIC_DAY_COUNT};
use squadwell_server::domain::rpe::{Effort, RpeAnswer};
use squadwell_server::domain::session::{SessionType, WeeklyRepeat, resolve_local_time};
use squadwell_server::services::access::Caller;
use squadwell_server::services::rpe::{RpeChange, RpeSubmission, save_rpe_entries};
use squadwell_server::services::sessions::{SessionDetails, create_sessions};
use uuid::Uuid;

use super::roster::{DemoPlayer, PLAYERS, Today};
use super::{HISTORY_DAY_COUNT, derive_id};

const SCHEDULED_DAY_COUNT: i16 = 180;

struct WeeklySession {
    title: &'static str,
    session_type: SessionType,
    weekday: Weekday,
    time: Time,
    minutes: i16,
    typical_rpe: i64,
    /// `None` assigns the whole team.
    tag: Option<&'static str>,
    notes: Option<&'static str>,
}

const TRAINING: WeeklySession = WeeklySession {
    title: "Pressing and transitions",
    session_type: SessionType::Training,
    weekday: Weekday::Tuesday,
    time: time(17, 30, 0, 0),
    minutes: 90,
    typical_rpe: 6,
    tag: None,
    notes: None,
};

const WEEKLY_SESSIONS: [WeeklySession; 6] = [
    WeeklySession {
        title: "Lower body strength",
        session_type: SessionType::Gym,
        weekday: Weekday::Monday,
        time: time(7, 0, 0, 0),
        minutes: 45,
        typical_rpe: 5,
        ..TRAINING
    },
    TRAINING,
    WeeklySession {
        title: "Small-sided games",
        weekday: Weekday::Wednesday,
        minutes: 75,
        ..TRAINING
    },
    WeeklySession {
        title: "Set pieces",
        weekday: Weekday::Thursday,
        minutes: 60,
        typical_rpe: 4,
        ..TRAINING
    },
    WeeklySession {
        title: "League match",
        session_type: SessionType::Match,
        weekday: Weekday::Saturday,
        time: time(11, 0, 0, 0),
        typical_rpe: 8,
        notes: Some("Meet at the clubhouse an hour before kick-off. Bring both kits."),
        ..TRAINING
    },
    WeeklySession {
        title: "Pool recovery",
        session_type: SessionType::Recovery,
        weekday: Weekday::Thursday,
        time: time(19, 30, 0, 0),
        minutes: 30,
        typical_rpe: 2,
        tag: Some("Rehab"),
        notes: None,
    },
];

/// His RPE and minutes sum to 1,000 AU in each earlier week, and to 3,000 AU in the last 7 days.
const HIGH_LOAD_PLAYER_NAME: &str = "Tomás Reyes";
const LIGHT_WEEK: [(i64, i64); 5] = [(3, 60), (4, 60), (3, 45), (5, 45), (4, 55)];
const HEAVY_WEEK: [(i64, i64); 5] = [(7, 90), (8, 90), (8, 60), (7, 90), (6, 90)];
/// For the hours before today's session has ended.
const HEAVY_WEEK_OF_FOUR_SESSIONS: [(i64, i64); 4] = [(8, 95), (9, 80), (8, 100), (8, 90)];

/// Creates a schedule when no session is upcoming, and submits the forms of those that have ended.
pub async fn seed_sessions(
    connection: &mut Connection,
    team: &Team,
    now: Timestamp,
) -> anyhow::Result<()> {
    let first_date = add_days(team.time_zone.get_local_date(now), -HISTORY_DAY_COUNT);
    let schedule = Schedule { team_id: team.id, player_id: None, now };
    connection
        .transaction(async |connection| {
            if schedule.list_upcoming(connection, None, 1).await?.is_empty() {
                extend_schedule(connection, team, schedule, first_date).await?;
            }
            let since = team.time_zone.get_day_start(first_date)?;
            let rows = schedule.list_starting_in(connection, since..now).await?;
            let ended_sessions: Vec<_> = (rows.iter().map(|row| &row.session))
                .filter(|session| session.ends_at <= now && find_weekly_session(session).is_some())
                .collect();
            seed_high_load_player(connection, team, &ended_sessions, now).await?;
            let latest_start = (ended_sessions.iter().filter(|session| session.all_players))
                .map(|session| session.starts_at)
                .max();
            for session in &ended_sessions {
                let is_latest = Some(session.starts_at) == latest_start;
                seed_entries(connection, team, session, is_latest, now).await?;
            }
            Ok(())
        })
        .await
}

fn find_weekly_session(session: &Session) -> Option<&'static WeeklySession> {
    WEEKLY_SESSIONS
        .iter()
        .find(|weekly| session.series_id.is_some() && session.title == weekly.title)
}

/// Starts each series after the team's latest session, and not before `earliest_date`.
async fn extend_schedule(
    connection: &mut Connection,
    team: &Team,
    schedule: Schedule,
    earliest_date: Date,
) -> anyhow::Result<()> {
    let latest_session = schedule.list_past(connection, None, 1).await?.pop();
    let first_date = latest_session
        .map_or(Date::MIN, |row| add_days(team.time_zone.get_local_date(row.session.starts_at), 1))
        .max(earliest_date);
    let session_count = db::sessions::count_team_sessions(connection, team.id).await?;
    for weekly in &WEEKLY_SESSIONS {
        let series_id = derive_id(&format!("{} {session_count}", weekly.title));
        create_series(connection, team, weekly, series_id, first_date).await?;
    }
    Ok(())
}

async fn create_series(
    connection: &mut Connection,
    team: &Team,
    weekly: &WeeklySession,
    series_id: Uuid,
    first_date: Date,
) -> anyhow::Result<()> {
    let date = add_days(first_date, -1).nth_weekday(1, weekly.weekday)?;
    let players =
        PLAYERS.iter().filter(|player| weekly.tag.is_some_and(|tag| player.tags.contains(&tag)));
    let details = SessionDetails {
        title: weekly.title.to_owned(),
        session_type: weekly.session_type,
        starts_at: resolve_local_time(&team.time_zone, date, weekly.time)?,
        planned_minutes: weekly.minutes,
        planned_rpe: Some(weekly.typical_rpe.try_into()?),
        all_players: weekly.tag.is_none(),
        player_ids: players.map(|player| derive_id(player.name)).collect(),
        reminder_minutes: Some(60),
        notes: weekly.notes.map(str::to_owned),
        captured_at: team.created_at,
    };
    let repeat = WeeklyRepeat {
        weekdays: vec![i64::from(weekly.weekday.to_monday_one_offset()).try_into()?],
        until: add_days(first_date, SCHEDULED_DAY_COUNT),
    };
    let coach = Caller { user_id: team.owner_id, now: team.created_at };
    create_sessions(connection, coach, (team.id, series_id), details, Some(repeat)).await?;
    Ok(())
}

/// Rewrites his last 28 days on each start, so that his ratio is always 2.0.
async fn seed_high_load_player(
    connection: &mut Connection,
    team: &Team,
    ended_sessions: &[&Session],
    now: Timestamp,
) -> anyhow::Result<()> {
    let today = team.time_zone.get_local_date(now);
    let get_age_in_days =
        |session: &Session| (today - team.time_zone.get_local_date(session.starts_at)).get_days();
    let (acute_sessions, earlier_sessions): (Vec<&Session>, Vec<&Session>) = (ended_sessions
        .iter())
    .filter(|session| session.all_players)
    .partition(|session| get_age_in_days(session) < ACUTE_DAY_COUNT.into());
    let heavy_week: &[_] =
        if acute_sessions.len() == 4 { &HEAVY_WEEK_OF_FOUR_SESSIONS } else { &HEAVY_WEEK };
    let efforts = (earlier_sessions.into_iter().zip(LIGHT_WEEK.iter().cycle()))
        .chain(acute_sessions.into_iter().zip(heavy_week));

    let player_id = derive_id(HIGH_LOAD_PLAYER_NAME);
    for (session, &(rpe, minutes)) in efforts {
        let effort = Effort { rpe: rpe.try_into()?, minutes: minutes.try_into()? };
        let stored_entries =
            db::rpe_entries::list_player_entries_of_sessions(connection, player_id, &[session.id])
                .await?;
        let is_settled = stored_entries.iter().any(|entry| {
            entry.load == Some(effort.calculate_load())
                || get_age_in_days(session) >= CHRONIC_DAY_COUNT.into()
        });
        if !is_settled {
            let answer = RpeAnswer::Effort(effort);
            submit_answer(connection, team, session, HIGH_LOAD_PLAYER_NAME, answer, now).await?;
        }
    }
    Ok(())
}

/// Submits the missing forms. Players without today's wellness leave the latest session open too.
async fn seed_entries(
    connection: &mut Connection,
    team: &Team,
    session: &Session,
    is_latest: bool,
    now: Timestamp,
) -> anyhow::Result<()> {
    let stored_entries = db::rpe_entries::list_session_entries(connection, session.id).await?;
    for player in &PLAYERS {
        let has_entry =
            stored_entries.iter().any(|entry| entry.player_id == derive_id(player.name));
        if has_entry || (is_latest && player.today == Today::Missing) {
            continue;
        }
        if let Some(answer) = choose_answer(player, session)? {
            let submitted_at = (session.ends_at + 10.minutes()).min(now);
            submit_answer(connection, team, session, player.name, answer, submitted_at).await?;
        }
    }
    Ok(())
}

/// Returns `None` for a form that stays missing.
fn choose_answer(player: &DemoPlayer, session: &Session) -> anyhow::Result<Option<RpeAnswer>> {
    let (seed, _) = derive_id(&format!("{} {}", player.name, session.id)).as_u64_pair();
    let mut rng = StdRng::seed_from_u64(seed);
    let Some(weekly) = find_weekly_session(session).filter(|_| rng.random_bool(0.97)) else {
        return Ok(None);
    };
    let is_match = session.session_type == SessionType::Match;
    if is_match && player.tags.contains(&"Rehab") {
        return Ok(Some(RpeAnswer::Absent));
    }
    let is_substitute = is_match && !player.tags.contains(&"Starters");
    let minutes = if is_substitute { rng.random_range(4..=8) * 5 } else { weekly.minutes.into() };
    let rpe = weekly.typical_rpe + rng.random_range(-1..=1);
    Ok(Some(RpeAnswer::Effort(Effort { rpe: rpe.try_into()?, minutes: minutes.try_into()? })))
}

/// Submits as the player, or as the coach for a player without an account.
async fn submit_answer(
    connection: &mut Connection,
    team: &Team,
    session: &Session,
    player_name: &str,
    answer: RpeAnswer,
    now: Timestamp,
) -> anyhow::Result<()> {
    let player_id = derive_id(player_name);
    let player = db::players::find_player(connection, player_id).await?;
    let covered_ids = db::sessions::list_covered_player_ids(connection, session.id).await?;
    if !player.is_some_and(|player| player.is_active()) || !covered_ids.contains(&player_id) {
        return Ok(());
    }
    let membership = db::memberships::find_current_player_membership(connection, player_id).await?;
    let user_id = membership.and_then(|membership| membership.user_id).unwrap_or(team.owner_id);
    let submission = RpeSubmission {
        session_id: session.id,
        changes: vec![RpeChange { player_id, answer: Some(answer) }],
        captured_at: (session.ends_at + 10.minutes()).min(now),
    };
    save_rpe_entries(connection, Caller { user_id, now }, submission).await?;
    Ok(())
}
