use super::prelude::*;
use super::schema::{media_files, players, teams};

/// Whose photo or logo an image is.
#[derive(Debug, Clone, Copy)]
pub enum ImageOwner {
    Player(Uuid),
    Team(Uuid),
}

#[derive(HasQuery, Insertable)]
#[diesel(table_name = media_files)]
pub struct MediaFile {
    pub id: Uuid,
    pub player_id: Option<Uuid>,
    pub team_id: Option<Uuid>,
    pub content_type: String,
    pub upload_expires_at: Option<Timestamp>,
}

impl MediaFile {
    /// Returns `None` for a detached file.
    pub fn get_owner(&self) -> Option<ImageOwner> {
        self.player_id.map(ImageOwner::Player).or(self.team_id.map(ImageOwner::Team))
    }
}

pub fn format_media_url(file_id: Uuid) -> String {
    format!("/media/{file_id}")
}

pub async fn insert_file(connection: &mut Connection, file: &MediaFile) -> QueryResult<usize> {
    diesel::insert_into(media_files::table).values(file).execute(connection).await
}

pub async fn get_file(connection: &mut Connection, file_id: Uuid) -> QueryResult<MediaFile> {
    MediaFile::query().find(file_id).get_result(connection).await
}

pub async fn list_player_files(
    connection: &mut Connection,
    player_ids: &[Uuid],
) -> QueryResult<Vec<MediaFile>> {
    MediaFile::query().filter(media_files::player_id.eq_any(player_ids)).load(connection).await
}

/// Makes `file_id` the image of `owner`, and detaches the previous one. Call it in a transaction.
pub async fn replace_image(
    connection: &mut Connection,
    owner: ImageOwner,
    file_id: Uuid,
) -> QueryResult<()> {
    clear_image(connection, owner).await?;
    let (player_id, team_id) = match owner {
        ImageOwner::Player(player_id) => (Some(player_id), None),
        ImageOwner::Team(team_id) => (None, Some(team_id)),
    };
    diesel::update(media_files::table.find(file_id))
        .set((
            media_files::player_id.eq(player_id),
            media_files::team_id.eq(team_id),
            media_files::upload_expires_at.eq(None::<Timestamp>),
        ))
        .returning(media_files::id)
        .get_result::<Uuid>(connection)
        .await?;
    set_image_url(connection, owner, Some(format_media_url(file_id))).await?;
    Ok(())
}

/// Detaches the image of `owner`, whose row stays locked until the transaction ends.
pub async fn clear_image(connection: &mut Connection, owner: ImageOwner) -> QueryResult<usize> {
    set_image_url(connection, owner, None).await?;
    let (ImageOwner::Player(owner_id) | ImageOwner::Team(owner_id)) = owner;
    let detach = diesel::update(media_files::table)
        .set((media_files::player_id.eq(None::<Uuid>), media_files::team_id.eq(None::<Uuid>)));
    match owner {
        ImageOwner::Player(_) => {
            detach.filter(media_files::player_id.eq(owner_id)).execute(connection).await
        }
        ImageOwner::Team(_) => {
            detach.filter(media_files::team_id.eq(owner_id)).execute(connection).await
        }
    }
}

async fn set_image_url(
    connection: &mut Connection,
    owner: ImageOwner,
    url: Option<String>,
) -> QueryResult<usize> {
    match owner {
        ImageOwner::Player(player_id) => {
            let player = players::table.find(player_id);
            diesel::update(player).set(players::photo_url.eq(url)).execute(connection).await
        }
        ImageOwner::Team(team_id) => {
            let team = teams::table.find(team_id);
            diesel::update(team).set(teams::logo_url.eq(url)).execute(connection).await
        }
    }
}

/// Lists the files without an owner, except uploads in progress.
pub async fn list_detached_file_ids(
    connection: &mut Connection,
    now: Timestamp,
) -> QueryResult<Vec<Uuid>> {
    media_files::table
        .filter(media_files::player_id.is_null().and(media_files::team_id.is_null()))
        .filter(media_files::upload_expires_at.is_null().or(media_files::upload_expires_at.le(now)))
        .select(media_files::id)
        .load(connection)
        .await
}

pub async fn delete_files(connection: &mut Connection, file_ids: &[Uuid]) -> QueryResult<usize> {
    diesel::delete(media_files::table.filter(media_files::id.eq_any(file_ids)))
        .execute(connection)
        .await
}
