//! Calendar dates and time zones. Dates are always local to a team.

use std::str::FromStr;

use diesel::deserialize::FromSqlRow;
use diesel::expression::AsExpression;
use jiff::civil::Date;
use jiff::tz::{TimeZone, TimeZoneDatabase};
use jiff::{Timestamp, ToSpan};
use serde::Deserialize;
use utoipa::ToSchema;

use super::bounded::InvalidValue;

const YEAR_RANGE: std::ops::RangeInclusive<i16> = 1900..=2200;

/// Adds `day_count` days, which may be negative.
pub fn add_days(date: Date, day_count: i16) -> Date {
    date.saturating_add(day_count.days())
}

/// Lists the dates from `first_date` to `last_date`, inclusive.
pub fn list_dates(first_date: Date, last_date: Date) -> impl Iterator<Item = Date> {
    first_date.series(1.day()).take_while(move |date| *date <= last_date)
}

fn check_year(year: i16) -> Result<(), InvalidValue> {
    if YEAR_RANGE.contains(&year) {
        return Ok(());
    }
    let (first_year, last_year) = YEAR_RANGE.into_inner();
    Err(InvalidValue(format!("must be in the years {first_year} to {last_year}")))
}

/// A YYYY-MM-DD date from a request, in a range that is safe for arithmetic and storage.
#[derive(Debug, Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, format = Date)]
pub struct BoundedDate(Date);

impl BoundedDate {
    pub fn get(self) -> Date {
        self.0
    }
}

impl FromStr for BoundedDate {
    type Err = InvalidValue;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        let date = Date::strptime("%F", text)
            .map_err(|_| InvalidValue("must be a date in the format YYYY-MM-DD".to_owned()))?;
        check_year(date.year())?;
        Ok(Self(date))
    }
}

impl TryFrom<String> for BoundedDate {
    type Error = InvalidValue;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        text.parse()
    }
}

/// An RFC 3339 timestamp from a request, in a range that is safe for arithmetic and storage.
#[derive(Debug, Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(try_from = "Timestamp")]
#[schema(value_type = String, format = DateTime)]
pub struct BoundedTimestamp(Timestamp);

impl BoundedTimestamp {
    pub fn get(self) -> Timestamp {
        self.0
    }
}

impl TryFrom<Timestamp> for BoundedTimestamp {
    type Error = InvalidValue;

    fn try_from(timestamp: Timestamp) -> Result<Self, Self::Error> {
        check_year(TimeZone::UTC.to_datetime(timestamp).year())?;
        Ok(Self(timestamp))
    }
}

/// An IANA time zone name, such as `Europe/Oslo`.
#[derive(Debug, Clone, Deserialize, AsExpression, FromSqlRow)]
#[serde(try_from = "String")]
#[diesel(sql_type = diesel::sql_types::Text)]
pub struct TeamTimeZone {
    name: String,
    zone: TimeZone,
}

impl TeamTimeZone {
    pub fn name(&self) -> &str {
        &self.name
    }

    pub fn zone(&self) -> &TimeZone {
        &self.zone
    }

    pub fn get_local_date(&self, timestamp: Timestamp) -> Date {
        self.zone.to_datetime(timestamp).date()
    }

    /// Returns the first instant of `date`, also where a clock change skips midnight.
    pub fn get_day_start(&self, date: Date) -> Result<Timestamp, jiff::Error> {
        self.zone.to_timestamp(date.into())
    }
}

impl TryFrom<String> for TeamTimeZone {
    type Error = InvalidValue;

    fn try_from(name: String) -> Result<Self, Self::Error> {
        let create_error = || InvalidValue("must be an IANA time zone name".to_owned());
        // The host's database can differ between processes, and a stored name that one of them
        // lacks would fail every job batch that contains the team.
        let zone = TimeZoneDatabase::bundled().get(&name).map_err(|_| create_error())?;
        let name = zone.iana_name().ok_or_else(create_error)?.to_owned();
        Ok(Self { name, zone })
    }
}
