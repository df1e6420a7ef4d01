use super::prelude::*;
use super::schema::{player_tags, tags};

#[derive(Debug, Clone, HasQuery, Insertable)]
#[diesel(table_name = tags)]
pub struct Tag {
    pub id: Uuid,
    pub team_id: Uuid,
    pub label: String,
    pub color: String,
}

pub async fn insert_tag(connection: &mut Connection, tag: &Tag) -> QueryResult<usize> {
    diesel::insert_into(tags::table).values(tag).execute(connection).await
}

pub async fn list_team_tags(mut connection: &Connection, team_id: Uuid) -> QueryResult<Vec<Tag>> {
    Tag::query().filter(tags::team_id.eq(team_id)).order(tags::label).load(&mut connection).await
}

pub async fn list_player_tags(
    mut connection: &Connection,
    player_id: Uuid,
) -> QueryResult<Vec<Tag>> {
    Tag::query()
        .inner_join(player_tags::table)
        .filter(player_tags::player_id.eq(player_id))
        .order(tags::label)
        .load(&mut connection)
        .await
}

pub async fn replace_player_tags(
    connection: &mut Connection,
    player_id: Uuid,
    tag_ids: &[Uuid],
) -> QueryResult<usize> {
    diesel::delete(player_tags::table.filter(player_tags::player_id.eq(player_id)))
        .execute(connection)
        .await?;
    prepare_sql("INSERT INTO player_tags (player_id, tag_id) SELECT DISTINCT $1, unnest($2)")
        .bind::<sql_types::Uuid, _>(player_id)
        .bind::<sql_types::Array<sql_types::Uuid>, _>(tag_ids)
        .execute(connection)
        .await
}

pub async fn get_tag(connection: &mut Connection, tag_id: Uuid) -> QueryResult<Tag> {
    Tag::query().find(tag_id).get_result(connection).await
}

pub async fn update_tag(
    connection: &mut Connection,
    tag_id: Uuid,
    label: &str,
    color: &str,
) -> QueryResult<Tag> {
    diesel::update(tags::table.find(tag_id))
        .set((tags::label.eq(label), tags::color.eq(color)))
        .returning(Tag::as_returning())
        .get_result(connection)
        .await
}

pub async fn delete_tag(connection: &mut Connection, tag_id: Uuid) -> QueryResult<usize> {
    diesel::delete(tags::table.find(tag_id)).execute(connection).await
}
