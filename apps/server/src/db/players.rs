use super::prelude::*;
use super::schema::{player_active_periods, players};

#[derive(Debug, Clone, HasQuery, QueryableByName, Insertable)]
#[diesel(table_name = players)]
pub struct Player {
    pub id: Uuid,
    pub team_id: Uuid,
    pub name: String,
    pub position: Option<String>,
    pub photo_url: Option<String>,
    pub birth_date: Option<Date>,
    pub created_at: Timestamp,
    pub archived_at: Option<Timestamp>,
    pub removed_at: Option<Timestamp>,
}

impl Player {
    pub fn is_active(&self) -> bool {
        self.archived_at.is_none()
    }

    pub fn was_archived_by(&self, timestamp: Timestamp) -> bool {
        self.archived_at.is_some_and(|archived_at| archived_at <= timestamp)
    }
}

pub async fn find_player(
    connection: &mut Connection,
    player_id: Uuid,
) -> QueryResult<Option<Player>> {
    Player::query().find(player_id).get_result(connection).await.optional()
}

pub async fn list_players_by_id(
    connection: &mut Connection,
    player_ids: &[Uuid],
) -> QueryResult<Vec<Player>> {
    Player::query().filter(players::id.eq_any(player_ids)).load(connection).await
}

/// Serializes changes to the player's entries and alerts until the transaction ends.
pub async fn lock_player(connection: &mut Connection, player_id: Uuid) -> QueryResult<Player> {
    Player::query().find(player_id).for_no_key_update().get_result(connection).await
}

/// Like `lock_player`. A removed player is `NotFound`, because only reports still show them.
pub async fn lock_roster_player(
    connection: &mut Connection,
    player_id: Uuid,
) -> QueryResult<Player> {
    let query = Player::query().find(player_id).filter(players::removed_at.is_null());
    query.for_no_key_update().get_result(connection).await
}

/// Inserts an active player.
pub async fn insert_player(connection: &mut Connection, player: &Player) -> QueryResult<()> {
    diesel::insert_into(players::table).values(player).execute(connection).await?;
    open_active_period(connection, player.id, player.created_at).await
}

pub async fn update_player_details(
    connection: &mut Connection,
    player_id: Uuid,
    name: &str,
    position: Option<&str>,
    birth_date: Option<Date>,
) -> QueryResult<Player> {
    diesel::update(players::table.find(player_id))
        .set((
            players::name.eq(name),
            players::position.eq(position),
            players::birth_date.eq(birth_date),
        ))
        .returning(Player::as_returning())
        .get_result(connection)
        .await
}

pub async fn set_player_position(
    connection: &mut Connection,
    player_id: Uuid,
    position: &str,
) -> QueryResult<usize> {
    let player = players::table.find(player_id);
    diesel::update(player).set(players::position.eq(position)).execute(connection).await
}

pub async fn archive_player(
    connection: &mut Connection,
    player_id: Uuid,
    now: Timestamp,
) -> QueryResult<()> {
    diesel::update(players::table.find(player_id))
        .set(players::archived_at.eq(now))
        .execute(connection)
        .await?;
    diesel::update(player_active_periods::table)
        .filter(player_active_periods::player_id.eq(player_id))
        .filter(player_active_periods::ends_at.is_null())
        .set(player_active_periods::ends_at.eq(now))
        .execute(connection)
        .await?;
    Ok(())
}

/// The player must be archived first.
pub async fn mark_player_removed(
    connection: &mut Connection,
    player_id: Uuid,
    now: Timestamp,
) -> QueryResult<usize> {
    diesel::update(players::table.find(player_id))
        .set(players::removed_at.eq(now))
        .execute(connection)
        .await
}

pub async fn restore_player(
    connection: &mut Connection,
    player_id: Uuid,
    now: Timestamp,
) -> QueryResult<()> {
    diesel::update(players::table.find(player_id))
        .set(players::archived_at.eq(None::<Timestamp>))
        .execute(connection)
        .await?;
    open_active_period(connection, player_id, now).await
}

async fn open_active_period(
    connection: &mut Connection,
    player_id: Uuid,
    starts_at: Timestamp,
) -> QueryResult<()> {
    diesel::insert_into(player_active_periods::table)
        .values((
            player_active_periods::id.eq(Uuid::now_v7()),
            player_active_periods::player_id.eq(player_id),
            player_active_periods::starts_at.eq(starts_at),
        ))
        .execute(connection)
        .await?;
    Ok(())
}

/// Includes archived and removed players.
pub async fn count_team_players(connection: &mut Connection, team_id: Uuid) -> QueryResult<i64> {
    players::table.filter(players::team_id.eq(team_id)).count().get_result(connection).await
}

pub async fn count_active_players(connection: &mut Connection, team_id: Uuid) -> QueryResult<i64> {
    players::table
        .filter(players::team_id.eq(team_id).and(players::archived_at.is_null()))
        .count()
        .get_result(connection)
        .await
}

/// Includes archived and removed players.
pub async fn list_team_players(
    connection: &mut Connection,
    team_id: Uuid,
) -> QueryResult<Vec<Player>> {
    Player::query().filter(players::team_id.eq(team_id)).load(connection).await
}

/// Locks in the order of the ids, like every writer that locks several players.
pub async fn lock_team_players(
    connection: &mut Connection,
    team_id: Uuid,
) -> QueryResult<Vec<Player>> {
    let query = Player::query().filter(players::team_id.eq(team_id)).order(players::id);
    query.for_no_key_update().load(connection).await
}
