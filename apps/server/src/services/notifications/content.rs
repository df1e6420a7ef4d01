//! The key, text and expiry of each notification. No function here can see a player's name.

use jiff::civil::Date;
use jiff::{SignedDuration, Timestamp};

use crate::db::alerts::Alert;
use crate::db::sessions::Session;
use crate::db::teams::Team;
use crate::domain::calendar::add_days;
use crate::domain::completion::Completion;
use crate::domain::notification::schedule::TaskRun;
use crate::domain::notification::{NotificationContent, NotificationKind};

const WARNING_LIFETIME: SignedDuration = SignedDuration::from_hours(48);
const COMPLETION_LIFETIME: SignedDuration = SignedDuration::from_hours(12);

fn build_content(
    team: &Team,
    kind: NotificationKind,
    key: String,
    (subject, body): (&str, String),
    expires_at: Timestamp,
) -> NotificationContent {
    NotificationContent {
        key,
        team_id: team.id,
        kind,
        title: format!("{}: {subject}", team.name),
        body,
        session_id: None,
        player_id: None,
        date: None,
        expires_at,
    }
}

fn format_start(team: &Team, session: &Session, format: &str) -> String {
    team.time_zone.zone().to_datetime(session.starts_at).strftime(format).to_string()
}

fn format_start_day_and_time(team: &Team, session: &Session) -> String {
    format_start(team, session, "%a %-d %b at %H:%M")
}

pub fn build_low_wellness_warning(team: &Team, alert: &Alert) -> NotificationContent {
    let key = format!("lowWellness:{}:{}", alert.id, alert.revision);
    let text = ("a player needs your attention", "Open Squadwell to see who and why.".to_owned());
    let expires_at = alert.opened_at + WARNING_LIFETIME;
    NotificationContent {
        player_id: Some(alert.player_id),
        ..build_content(team, NotificationKind::LowWellness, key, text, expires_at)
    }
}

/// `expires_at` is the midnight that ends `date`.
pub fn build_wellness_reminder(
    team: &Team,
    date: Date,
    expires_at: Timestamp,
) -> NotificationContent {
    let key = format!("wellnessReminder:{}:{date}", team.id);
    let text = ("how are you today?", "Five questions, ten seconds.".to_owned());
    NotificationContent {
        date: Some(date),
        ..build_content(team, NotificationKind::WellnessReminder, key, text, expires_at)
    }
}

pub fn build_session_reminder(
    team: &Team,
    session: &Session,
    due_at: Timestamp,
) -> NotificationContent {
    let key = format!("sessionReminder:{}:{}", session.id, due_at.as_second());
    let start_time = format_start(team, session, "%H:%M");
    let body = format!("Starts at {start_time} and runs for {} min.", session.planned_minutes);
    let text = (session.title.as_str(), body);
    NotificationContent {
        session_id: Some(session.id),
        ..build_content(team, NotificationKind::SessionReminder, key, text, session.starts_at)
    }
}

pub fn build_rpe_reminder(team: &Team, session: &Session) -> NotificationContent {
    let key = format!("rpeReminder:{}:{}", session.id, session.ends_at.as_second());
    let text = ("how hard was it?", format!("Log your RPE for {}.", session.title));
    NotificationContent {
        session_id: Some(session.id),
        ..build_content(team, NotificationKind::RpeReminder, key, text, session.rpe_closes_at)
    }
}

/// Describes a change to `session` and to `following_count` later occurrences.
fn describe_series(following_count: usize) -> String {
    match following_count {
        0 => String::new(),
        1 => " So is the one after it.".to_owned(),
        _ => format!(" So are the {following_count} after it."),
    }
}

pub fn build_move_notice(
    team: &Team,
    session: &Session,
    following_count: usize,
) -> NotificationContent {
    // A session can move to the same time twice, so the key holds the time of the edit too.
    let (start, edit) = (session.starts_at.as_second(), session.captured_at.as_millisecond());
    let key = format!("sessionMoved:{}:{start}:{edit}", session.id);
    let start = format_start_day_and_time(team, session);
    let body =
        format!("{} is moved to {start}.{}", session.title, describe_series(following_count));
    NotificationContent {
        session_id: Some(session.id),
        ..build_content(
            team,
            NotificationKind::SessionMoved,
            key,
            ("session moved", body),
            session.ends_at,
        )
    }
}

pub fn build_cancellation_notice(
    team: &Team,
    session: &Session,
    following_count: usize,
) -> NotificationContent {
    let key = format!("sessionCancelled:{}", session.id);
    let start = format_start_day_and_time(team, session);
    let series = describe_series(following_count);
    let text = ("session cancelled", format!("{} on {start} is cancelled.{series}", session.title));
    build_content(team, NotificationKind::SessionCancelled, key, text, session.ends_at)
}

/// Returns the suffix of the key, the subject, and the count in words.
fn describe_completion(form_name: &str, completion: Completion) -> (&'static str, String, String) {
    let Completion { completed, expected, .. } = completion;
    let count = format!("{completed}/{expected} submitted");
    match expected - completed {
        0 => ("complete", format!("all {form_name} forms are in"), count),
        1 => ("missing", format!("1 {form_name} form is missing"), count),
        missing_count => {
            ("missing", format!("{missing_count} {form_name} forms are missing"), count)
        }
    }
}

pub fn build_wellness_completion(
    team: &Team,
    completion: Completion,
    now: Timestamp,
) -> NotificationContent {
    let (status, subject, count) = describe_completion("wellness", completion);
    let date = team.time_zone.get_local_date(now);
    let key = format!("wellnessCompletion:{}:{date}:{status}", team.id);
    let text = (subject.as_str(), format!("{count} today."));
    build_content(team, NotificationKind::WellnessCompletion, key, text, now + COMPLETION_LIFETIME)
}

pub fn build_rpe_completion(
    team: &Team,
    session: &Session,
    completion: Completion,
    now: Timestamp,
) -> NotificationContent {
    let (status, subject, count) = describe_completion("RPE", completion);
    let key = format!("rpeCompletion:{}:{status}", session.id);
    let text = (subject.as_str(), format!("{count} for {}.", session.title));
    NotificationContent {
        session_id: Some(session.id),
        ..build_content(team, NotificationKind::RpeCompletion, key, text, now + COMPLETION_LIFETIME)
    }
}

/// `date` in the result is the Monday on which the summarized week starts.
pub fn build_weekly_summary(team: &Team, run: &TaskRun) -> NotificationContent {
    let (monday, sunday) = (add_days(run.date, -7), add_days(run.date, -1));
    let key = format!("weeklySummary:{}:{monday}", team.id);
    let (first_day, last_day) = (monday.strftime("%-d %b"), sunday.strftime("%-d %b"));
    let body = format!("Wellness, load and alerts for {first_day} to {last_day}.");
    NotificationContent {
        date: Some(monday),
        ..build_content(
            team,
            NotificationKind::WeeklySummary,
            key,
            ("your weekly summary", body),
            run.expires_at,
        )
    }
}
