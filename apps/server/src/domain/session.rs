//! Training sessions: their fields, their times and their weekly repeats.

use diesel::sql_types::Text;
use jiff::civil::{Date, Time};
use jiff::{SignedDuration, Timestamp, ToSpan};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::bounded::{InvalidValue, bounded_integer, bounded_text};
use super::calendar::{TeamTimeZone, list_dates};

const RPE_FORM_DURATION_AFTER_END: SignedDuration = SignedDuration::from_hours(48);
const RPE_CORRECTION_DURATION: SignedDuration = SignedDuration::from_hours(28 * 24);
pub const RPE_REMINDER_DELAY: SignedDuration = SignedDuration::from_mins(30);
/// These two bound the index range of a search by end time, or for open forms.
pub const MAX_SESSION_DURATION: SignedDuration = SignedDuration::from_mins(300);
pub const MAX_RPE_FORM_DURATION: SignedDuration =
    MAX_SESSION_DURATION.saturating_add(RPE_FORM_DURATION_AFTER_END);

bounded_text!(SessionTitle, 1..=80, Single);
bounded_text!(SessionNotes, 0..=1000, Multiple);
bounded_integer!(
    /// The planned or actual duration of a session.
    Minutes,
    1..=300
);
bounded_integer!(
    /// 1 is Monday and 7 is Sunday.
    IsoWeekday,
    1..=7
);

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema, diesel::types::Enum)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text, rename_all = "camelCase")]
pub enum SessionType {
    Training,
    Match,
    Gym,
    Recovery,
}

/// How long before the start the reminder is sent: 15, 30, 60 or 120.
#[derive(Debug, Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(try_from = "i64")]
pub struct ReminderMinutes(i16);

impl ReminderMinutes {
    pub fn get(self) -> i16 {
        self.0
    }
}

impl TryFrom<i64> for ReminderMinutes {
    type Error = InvalidValue;

    fn try_from(value: i64) -> Result<Self, Self::Error> {
        match i16::try_from(value) {
            Ok(minutes @ (15 | 30 | 60 | 120)) => Ok(Self(minutes)),
            _ => Err(InvalidValue("must be 15, 30, 60 or 120".to_owned())),
        }
    }
}

/// The occurrences of a series that an edit or a deletion applies to.
#[derive(Debug, Clone, Copy, Default, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum SeriesScope {
    #[default]
    This,
    ThisAndFollowing,
}

pub fn calculate_end(starts_at: Timestamp, planned_minutes: i16) -> Timestamp {
    starts_at + SignedDuration::from_mins(planned_minutes.into())
}

/// Returns the last instant at which the RPE form is open.
pub fn calculate_rpe_close(ends_at: Timestamp) -> Timestamp {
    ends_at + RPE_FORM_DURATION_AFTER_END
}

/// Returns the last instant at which staff can correct or delete a stored entry.
pub fn calculate_correction_close(rpe_closes_at: Timestamp) -> Timestamp {
    rpe_closes_at + RPE_CORRECTION_DURATION
}

/// A local time that does not exist moves forward; an ambiguous one takes the first occurrence.
pub fn resolve_local_time(
    time_zone: &TeamTimeZone,
    date: Date,
    time: Time,
) -> Result<Timestamp, jiff::Error> {
    time_zone.zone().to_timestamp(date.to_datetime(time))
}

#[derive(Debug, Clone)]
pub struct WeeklyRepeat {
    pub weekdays: Vec<IsoWeekday>,
    /// The last date that can have an occurrence.
    pub until: Date,
}

impl WeeklyRepeat {
    /// Lists the dates of the occurrences that follow the first one, which is on `first_date`.
    pub fn list_following_dates(&self, first_date: Date) -> Result<Vec<Date>, InvalidValue> {
        if !(first_date..=first_date.saturating_add(1.year())).contains(&self.until) {
            let reason = "until must be from the date of startsAt to one year after it";
            return Err(InvalidValue(reason.to_owned()));
        }
        if self.weekdays.is_empty() {
            return Err(InvalidValue("weekdays must not be empty".to_owned()));
        }
        let is_selected = |date: &Date| {
            let iso_weekday = i16::from(date.weekday().to_monday_one_offset());
            self.weekdays.iter().any(|weekday| weekday.get() == iso_weekday)
        };
        Ok(list_dates(first_date, self.until).skip(1).filter(is_selected).collect())
    }
}

/// Applies the move of one occurrence to a later one that starts at `starts_at`. A new time of day
/// applies to every occurrence, and a new date only to those on the same weekday.
pub fn apply_move(
    time_zone: &TeamTimeZone,
    (old_start, new_start): (Timestamp, Timestamp),
    starts_at: Timestamp,
) -> Result<Timestamp, jiff::Error> {
    let [old, new, occurrence] =
        [old_start, new_start, starts_at].map(|start| time_zone.zone().to_datetime(start));
    let time = if new.time() == old.time() { occurrence.time() } else { new.time() };
    let mut date = occurrence.date();
    if date.weekday() == old.weekday() {
        date = date.checked_add(new.date() - old.date())?;
    }
    resolve_local_time(time_zone, date, time)
}

/// Returns `series_id` with its last 32 bits replaced by their XOR with `index`. The app derives
/// the same ids, so that it can edit an occurrence while the series is still in its outbox.
pub fn derive_occurrence_id(series_id: Uuid, index: u32) -> Uuid {
    Uuid::from_u128(series_id.as_u128() ^ u128::from(index))
}
