//! No file outlives its owner, also when the store fails.

use std::io;
use std::sync::Arc;
use std::sync::atomic::{AtomicBool, Ordering};

use async_trait::async_trait;
use squadwell_server::adapters::media_store::MediaStore;

use super::*;
use crate::support::app::spawn_app_with;

/// Fails every operation while `is_failing` is set.
struct UnreliableStore {
    inner: Arc<dyn MediaStore>,
    is_failing: Arc<AtomicBool>,
}

impl UnreliableStore {
    fn check_health(&self) -> io::Result<()> {
        if self.is_failing.load(Ordering::SeqCst) {
            return Err(io::ErrorKind::StorageFull.into());
        }
        Ok(())
    }
}

#[async_trait]
impl MediaStore for UnreliableStore {
    async fn write_file(&self, id: Uuid, bytes: &[u8]) -> io::Result<()> {
        // A full disk leaves a partial file.
        self.inner.write_file(id, bytes).await?;
        self.check_health()
    }

    async fn read_file(&self, id: Uuid) -> io::Result<Vec<u8>> {
        self.check_health()?;
        self.inner.read_file(id).await
    }

    async fn delete_file(&self, id: Uuid) -> io::Result<()> {
        self.check_health()?;
        self.inner.delete_file(id).await
    }
}

async fn create_team_with_unreliable_store() -> (TestTeam, Arc<AtomicBool>) {
    let is_failing = Arc::new(AtomicBool::new(false));
    let app = spawn_app_with(|state| {
        let inner = state.media_store.clone();
        state.media_store = Arc::new(UnreliableStore { inner, is_failing: is_failing.clone() });
    })
    .await;
    (app.create_team().await, is_failing)
}

#[actix_web::test]
async fn replaced_file_is_deleted() {
    let (team, player) = create_team_with_player().await;
    let first_url = player.upload_photo().await;

    player.upload_photo().await;

    assert_eq!(player.client.get(&first_url).await.status, 404);
    assert_eq!(team.app.count_media_files(), 1);
}

#[actix_web::test]
async fn concurrent_uploads_leave_one_file() {
    let (team, player) = create_team_with_player().await;

    tokio::join!(player.upload_photo(), player.upload_photo(), player.upload_photo());

    let url = team.list_photo_urls().await[0].take();
    assert_eq!(player.client.get(url.as_str().unwrap()).await.status, 200);
    assert_eq!(team.app.count_media_files(), 1);
}

#[actix_web::test]
async fn removed_photo_is_deleted() {
    let (team, player) = create_team_with_player().await;
    player.upload_photo().await;

    player.client.delete(&player.format_path("photo")).await.expect_success();

    assert_eq!(team.list_photo_urls().await, json!([null]));
    assert_eq!(team.app.count_media_files(), 0);
}

#[actix_web::test]
async fn removed_logo_is_deleted() {
    let team = spawn_app().await.create_team().await;
    team.upload_logo().await;

    team.owner.delete(&team.format_path("logo")).await.expect_success();

    assert_eq!(team.app.count_media_files(), 0);
}

#[actix_web::test]
async fn job_deletes_the_files_of_deleted_rows() {
    let (team, player) = create_team_with_player().await;
    player.upload_photo().await;
    team.upload_logo().await;
    team.app.database.execute_sql("DELETE FROM teams").await;

    team.app.run_due_jobs().await;

    assert_eq!(team.app.count_media_files(), 0);
}

#[actix_web::test]
async fn failing_store_gives_503_and_keeps_the_previous_photo() {
    let (team, is_failing) = create_team_with_unreliable_store().await;
    let player = team.add_player("Maya Okafor").await;
    let url = player.upload_photo().await;
    is_failing.store(true, Ordering::SeqCst);

    let response = player.post_photo(&team.owner, &create_jpeg(8, 8)).await;

    response.assert_error(503, "mediaUnavailable");
    assert_eq!(team.list_photo_urls().await, json!([url]));
}

#[actix_web::test]
async fn job_deletes_the_partial_file_of_a_failed_upload() {
    let (team, is_failing) = create_team_with_unreliable_store().await;
    let player = team.add_player("Maya Okafor").await;
    is_failing.store(true, Ordering::SeqCst);
    player.post_photo(&team.owner, &create_jpeg(8, 8)).await;
    is_failing.store(false, Ordering::SeqCst);
    assert_eq!(team.app.count_media_files(), 1);

    team.app.advance_minutes(10);
    team.app.run_due_jobs().await;

    assert_eq!(team.app.count_media_files(), 0);
}

#[actix_web::test]
async fn job_repeats_a_failed_deletion() {
    let (team, is_failing) = create_team_with_unreliable_store().await;
    team.upload_logo().await;
    is_failing.store(true, Ordering::SeqCst);
    team.owner.delete(&team.format_path("logo")).await.expect_success();
    is_failing.store(false, Ordering::SeqCst);

    team.app.run_due_jobs().await;

    assert_eq!(team.app.count_media_files(), 0);
}
