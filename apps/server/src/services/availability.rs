//! Setting a player's availability.

use diesel_async::AsyncConnection;
use jiff::civil::Date;
use uuid::Uuid;

use super::access::{Caller, Permission, authorize_player};
use crate::db;
use crate::db::availability::AvailabilityPeriod;
use crate::db::connection::Connection;
use crate::db::events::{Audience, Topic, publish_event};
use crate::domain::availability::AvailabilityStatus;
use crate::domain::membership::Role;
use crate::error::{AppError, AppResult, Conflict};

/// `note` and `expected_return_date` are ignored with `AvailabilityStatus::Available`.
pub struct AvailabilityChange {
    pub status: AvailabilityStatus,
    pub note: Option<String>,
    pub expected_return_date: Option<Date>,
}

/// A new status ends the current period at `caller.now`, so sessions that have started keep the
/// old one. The same status updates the current period.
pub async fn set_availability(
    connection: &mut Connection,
    caller: Caller,
    player_id: Uuid,
    change: AvailabilityChange,
) -> AppResult<()> {
    connection
        .transaction(async |connection| {
            let (access, _) =
                authorize_player(connection, caller, player_id, Permission::Write(Role::Staff))
                    .await?;
            let team_id = access.team.id;
            if !db::players::lock_roster_player(connection, player_id).await?.is_active() {
                return Err(Conflict::PlayerArchived.into());
            }
            let current_period =
                db::availability::find_current_period(connection, team_id, player_id).await?;
            check_return_date(&change, current_period.as_ref(), access.today)?;

            let new_period = AvailabilityPeriod {
                id: Uuid::now_v7(),
                team_id,
                player_id,
                status: change.status,
                note: change.note,
                expected_return_date: change.expected_return_date,
                starts_at: caller.now,
                ends_at: None,
            };
            replace_period(connection, current_period, new_period).await?;
            let audience = Audience::StaffAndPlayers(vec![player_id]);
            publish_event(connection, team_id, Topic::Players, audience).await
        })
        .await
}

/// A stored date that has since passed stays valid, so that staff can edit the note alone.
fn check_return_date(
    change: &AvailabilityChange,
    current_period: Option<&AvailabilityPeriod>,
    today: Date,
) -> AppResult<()> {
    let stored_date = current_period.and_then(|period| period.expected_return_date);
    match change.expected_return_date {
        Some(date) if date < today && Some(date) != stored_date => {
            Err(AppError::invalid_input("expectedReturnDate", "must not be in the past"))
        }
        _ => Ok(()),
    }
}

async fn replace_period(
    connection: &mut Connection,
    current_period: Option<AvailabilityPeriod>,
    mut new_period: AvailabilityPeriod,
) -> AppResult<()> {
    if let Some(mut period) = current_period {
        if period.status == new_period.status {
            period.note = new_period.note;
            period.expected_return_date = new_period.expected_return_date;
            db::availability::update_period(connection, &period).await?;
            return Ok(());
        }
        // Of two concurrent requests, the one that arrived first can get the lock last.
        new_period.starts_at = new_period.starts_at.max(period.starts_at);
        period.ends_at = Some(new_period.starts_at);
        db::availability::update_period(connection, &period).await?;
    }
    if new_period.status != AvailabilityStatus::Available {
        db::availability::insert_period(connection, &new_period).await?;
    }
    Ok(())
}
