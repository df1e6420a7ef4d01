use anyhow::Context;
use diesel::{ExpressionMethods, QueryDsl};
use diesel_async::{AsyncConnection, RunQueryDsl};
use jiff::tz::TimeZone;
use jiff::{Timestamp, ToSpan};
use squadwell_server::db::connection::Connection;
use squadwell_server::db::memberships::Membership;
use squadwell_server::db::schema::users;
use squadwell_server::db::subscriptions::Subscription;
use squadwell_server::db::teams::Team;
use squadwell_server::domain::plan::{Plan, SubscriptionStatus};
use squadwell_server::services::access::Caller;
use squadwell_server::services::players::PlayerDetails;
use squadwell_server::services::tags::NewTag;
use squadwell_server::services::teams::NewTeam;
use squadwell_server::{db, services};

use super::logins::{FREE_COACH_EMAIL, PHYSIO_EMAIL, PRO_COACH_EMAIL};
use super::roster::{DemoPlayer, PLAYERS, TAGS, Today};
use super::{HISTORY_DAY_COUNT, derive_id};

const MAIN_TEAM_NAME: &str = "U18";

/// Creates the accounts, teams and players on the first start. Returns the main team.
pub async fn seed_teams(connection: &mut Connection, now: Timestamp) -> anyhow::Result<Team> {
    if let Some(team) = db::teams::find_team(connection, derive_id(MAIN_TEAM_NAME)).await? {
        return Ok(team);
    }
    let created_at = now - (i64::from(HISTORY_DAY_COUNT + 1) * 24).hours();
    connection
        .transaction(async |connection| {
            let free_coach =
                create_user(connection, FREE_COACH_EMAIL, "Sam Ortega", created_at).await?;
            create_team(connection, free_coach, "Riverside Juniors", "Handball").await?;
            create_main_team(connection, created_at).await
        })
        .await
}

async fn create_main_team(connection: &mut Connection, now: Timestamp) -> anyhow::Result<Team> {
    let coach = create_user(connection, PRO_COACH_EMAIL, "Alex Brandt", now).await?;
    let subscription = Subscription {
        user_id: coach.user_id,
        plan: Plan::Pro,
        status: SubscriptionStatus::Active,
        renews_at: None,
    };
    db::subscriptions::upsert_subscription(connection, &subscription).await?;
    let team = create_team(connection, coach, MAIN_TEAM_NAME, "Football").await?;

    let physio = create_user(connection, PHYSIO_EMAIL, "Priya Nair", now).await?;
    let invite =
        services::invites::invite_staff_member(connection, coach, team.id, &PHYSIO_EMAIL.parse()?)
            .await?;
    redeem_invite(connection, physio, Some(invite)).await?;

    for (label, color) in TAGS {
        let tag = NewTag {
            id: derive_id(label),
            label: label.parse()?,
            color: color.to_owned().try_into()?,
        };
        services::tags::create_tag(connection, coach, team.id, tag).await?;
    }
    for player in &PLAYERS {
        add_player(connection, coach, &team, player).await?;
    }
    Ok(team)
}

async fn create_user(
    connection: &mut Connection,
    email: &str,
    display_name: &str,
    now: Timestamp,
) -> anyhow::Result<Caller> {
    let user = db::users::find_or_insert_user(connection, &email.parse()?, now).await?;
    diesel::update(users::table.find(user.id))
        .set(users::display_name.eq(display_name))
        .execute(connection)
        .await?;
    Ok(Caller { user_id: user.id, now })
}

/// The team takes this machine's time zone, so that its today is the developer's.
async fn create_team(
    connection: &mut Connection,
    coach: Caller,
    name: &str,
    sport: &str,
) -> anyhow::Result<Team> {
    let team = NewTeam {
        id: derive_id(name),
        name: name.parse()?,
        sport: Some(sport.parse()?),
        time_zone: TimeZone::system().iana_name().unwrap_or("UTC").to_owned().try_into()?,
    };
    Ok(services::teams::create_team(connection, coach, team).await?.team)
}

async fn add_player(
    connection: &mut Connection,
    coach: Caller,
    team: &Team,
    player: &DemoPlayer,
) -> anyhow::Result<()> {
    let player_id = derive_id(player.name);
    let details = PlayerDetails {
        name: player.name.parse()?,
        position: Some(player.position.parse()?),
        birth_date: None,
        email: None,
        tag_ids: player.tags.iter().copied().map(derive_id).collect(),
    };
    services::players::add_player(connection, coach, team.id, player_id, details).await?;
    if player.today != Today::NotJoined {
        let user = create_user(connection, &player.format_email(), player.name, coach.now).await?;
        let invite = db::memberships::find_current_player_membership(connection, player_id).await?;
        redeem_invite(connection, user, invite).await?;
    }
    Ok(())
}

async fn redeem_invite(
    connection: &mut Connection,
    user: Caller,
    invite: Option<Membership>,
) -> anyhow::Result<()> {
    let code = invite.and_then(|invite| invite.invite_code).context("the invite has no code")?;
    services::invites::redeem_invite(connection, user, &code).await?;
    Ok(())
}
