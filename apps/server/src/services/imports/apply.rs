//! Writes an `ImportPlan`. The caller has locked the team and its players.

use uuid::Uuid;

use super::ImportPlan;
use crate::db;
use crate::db::connection::Connection;
use crate::db::events::{Audience, Topic, publish_event};
use crate::db::imports::ImportOrigin;
use crate::db::tags::Tag;
use crate::domain::alert::WellnessTrigger;
use crate::domain::body_region::BodyRegions;
use crate::domain::import::changes::{Change, Changes};
use crate::domain::import::players::get_exact_key;
use crate::domain::import::records::{RosterValues, RpeValues, WellnessValues};
use crate::domain::wellness_alert::WriteKind;
use crate::error::{AppError, AppResult};
use crate::services::access::{Caller, TeamAccess};
use crate::services::limits::check_player_limit;
use crate::services::load::propagate_load_changes;
use crate::services::plans::require_player_capacity;
use crate::services::players::{PlayerDetails, insert_invited_player};
use crate::services::wellness::load_wellness_window;
use crate::services::wellness_alerts::update_wellness_alerts;

/// None is red, amber or purple, which mean alerts.
const TAG_COLORS: [&str; 6] = ["#3CC8F0", "#45D494", "#F58AC4", "#5B8DEF", "#A8D147", "#9BA8B8"];

pub async fn apply_plan(
    connection: &mut Connection,
    caller: Caller,
    access: &TeamAccess,
    plan: &ImportPlan,
) -> AppResult<()> {
    let origin = ImportOrigin { team: &access.team, user_id: caller.user_id, now: caller.now };
    let (team_id, changes) = (access.team.id, &plan.changes);

    let new_players = plan.list_new_players();
    require_player_capacity(connection, team_id, new_players.len()).await?;
    check_player_limit(connection, team_id, new_players.len()).await?;
    for (player_id, entry) in &new_players {
        let details = PlayerDetails {
            name: entry.name.clone(),
            position: None,
            birth_date: None,
            email: None,
            tag_ids: Vec::new(),
        };
        insert_invited_player(connection, team_id, *player_id, details, caller.now).await?;
    }
    if !new_players.is_empty() || !changes.roster.is_empty() {
        apply_roster(connection, team_id, changes).await?;
        publish_event(connection, team_id, Topic::Players, Audience::Staff).await?;
    }
    if !changes.wellness.is_empty() {
        apply_wellness(connection, origin, &changes.wellness).await?;
        publish_event(connection, team_id, Topic::Wellness, Audience::WholeTeam).await?;
    }
    if !changes.rpe.is_empty() {
        apply_rpe(connection, origin, &changes.rpe).await?;
    }
    Ok(())
}

async fn apply_roster(
    connection: &mut Connection,
    team_id: Uuid,
    changes: &Changes,
) -> AppResult<()> {
    let mut tags = db::tags::list_team_tags(connection, team_id).await?;
    let colors = TAG_COLORS.into_iter().cycle().skip(tags.len());
    for (label, color) in changes.new_tags.iter().zip(colors) {
        let label = label.as_str().to_owned();
        let tag = Tag { id: Uuid::now_v7(), team_id, label, color: color.to_owned() };
        db::tags::insert_tag(connection, &tag).await?;
        tags.push(tag);
    }
    for change in &changes.roster {
        add_player_details(connection, change, &tags).await?;
    }
    Ok(())
}

async fn add_player_details(
    connection: &mut Connection,
    change: &Change<RosterValues>,
    team_tags: &[Tag],
) -> AppResult<()> {
    let Change { player_id, values } = change;
    if let Some(position) = &values.position {
        db::players::set_player_position(connection, *player_id, position.as_str()).await?;
    }
    if let Some(email) = &values.email {
        db::invites::set_invited_email(connection, *player_id, Some(email.as_str())).await?;
    }
    if !values.tags.is_empty() {
        let keys: Vec<_> = values.tags.iter().map(|label| get_exact_key(label.as_str())).collect();
        let added_tags = team_tags.iter().filter(|tag| keys.contains(&get_exact_key(&tag.label)));
        let own_tags = db::tags::list_player_tags(connection, *player_id).await?;
        let tag_ids: Vec<_> = own_tags.iter().chain(added_tags).map(|tag| tag.id).collect();
        db::tags::replace_player_tags(connection, *player_id, &tag_ids).await?;
    }
    Ok(())
}

/// Only an entry for today can open an alert.
async fn apply_wellness(
    connection: &mut Connection,
    origin: ImportOrigin<'_>,
    changes: &[Change<WellnessValues>],
) -> AppResult<()> {
    let ImportOrigin { team, now, .. } = origin;
    let today = team.time_zone.get_local_date(now);
    let replaced_entries =
        db::imports::load_stored_wellness(connection, team.id, today..=today).await?;
    db::imports::upsert_wellness_entries(connection, origin, changes).await?;

    for change in changes.iter().filter(|change| change.values.date_time.date() == today) {
        let player = db::players::find_player(connection, change.player_id).await?;
        let player = player.ok_or(AppError::NotFound)?;
        if !player.is_active() {
            continue;
        }
        let trigger = WellnessTrigger {
            items: change.values.items,
            pain_regions: BodyRegions::default(),
            threshold: team.low_wellness_threshold,
            baseline: load_wellness_window(connection, player.id, today).await?.baseline,
        };
        let write_kind = (replaced_entries.get(&(player.id, today)))
            .map_or(WriteKind::First, |entry| WriteKind::Edit { previous_items: entry.items });
        update_wellness_alerts(connection, &player, today, &trigger, write_kind, now).await?;
    }
    Ok(())
}

async fn apply_rpe(
    connection: &mut Connection,
    origin: ImportOrigin<'_>,
    changes: &[Change<RpeValues>],
) -> AppResult<()> {
    db::imports::insert_rpe_entries(connection, origin, changes).await?;
    let player_ids = changes.iter().map(|change| change.player_id).collect();
    propagate_load_changes(connection, origin.team, player_ids, origin.now).await
}
