use std::io::{self, Cursor};
use std::sync::Arc;
use std::sync::atomic::{AtomicBool, Ordering};

use async_trait::async_trait;
use image::codecs::jpeg::JpegEncoder;
use image::{GenericImageView, ImageEncoder, ImageFormat, Rgb, RgbImage, RgbaImage};
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use squadwell_server::adapters::media_store::MediaStore;

use crate::sessions::create_team_with_player;
use crate::support::app::spawn_app_with;
use crate::support::client::Response;
use crate::support::*;

pub fn create_jpeg(width: u32, height: u32) -> Vec<u8> {
    let mut bytes = Vec::new();
    RgbImage::new(width, height).write_to(&mut Cursor::new(&mut bytes), ImageFormat::Jpeg).unwrap();
    bytes
}

/// A 40 x 20 JPEG whose EXIF data says "rotate by 90 degrees" and holds `text`.
fn create_jpeg_with_exif(text: &str) -> Vec<u8> {
    let orientation_6 = b"MM\0\x2a\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";
    let mut bytes = Vec::new();
    let mut encoder = JpegEncoder::new(&mut bytes);
    encoder.set_exif_metadata([orientation_6, text.as_bytes()].concat()).unwrap();
    RgbImage::new(40, 20).write_with_encoder(encoder).unwrap();
    bytes
}

impl TestApp {
    pub fn count_media_files(&self) -> usize {
        std::fs::read_dir(self.media_directory.path()).unwrap().count()
    }
}

impl TestPlayer {
    async fn post_photo(&self, client: &Client, file: &[u8]) -> Response {
        client.post_file("/media", &[("playerId", &self.id)], file).await
    }

    /// Returns the URL.
    pub async fn upload_photo(&self) -> String {
        let response = self.post_photo(&self.client, &create_jpeg(8, 8)).await;
        get_string(&response.expect_success(), "url")
    }

    async fn upload_and_download(&self, file: &[u8]) -> Response {
        let media = self.post_photo(&self.client, file).await.expect_success();
        self.client.get(&get_string(&media, "url")).await
    }
}

impl TestTeam {
    /// Returns the URL.
    pub async fn upload_logo(&self) -> String {
        let response =
            self.owner.post_file("/media", &[("teamId", &self.id)], &create_jpeg(8, 8)).await;
        get_string(&response.expect_success(), "url")
    }

    async fn list_photo_urls(&self) -> Value {
        pluck_field(&self.get_dashboard().await["missingPlayers"], "photoUrl")
    }
}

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
async fn uploaded_photo_becomes_the_players_photo() {
    let (team, player) = create_team_with_player().await;

    let url = player.upload_photo().await;

    assert_eq!(team.list_photo_urls().await, json!([url]));
}

#[actix_web::test]
async fn uploaded_logo_becomes_the_teams_logo() {
    let (team, player) = create_team_with_player().await;

    let url = team.upload_logo().await;

    let me = player.client.get("/me").await.expect_success();
    assert_eq!(me["memberships"][0]["team"]["logoUrl"], url);
}

#[actix_web::test]
async fn photo_is_readable_only_by_staff_and_its_player() {
    let (team, player) = create_team_with_player().await;
    let url = player.upload_photo().await;
    let clients = [
        player.client,
        team.add_staff_member().await,
        team.add_joined_player("Teammate").await.client,
        team.app.create_user().await,
        team.app.create_anonymous_client(),
    ];

    let mut statuses = Vec::new();
    for client in clients {
        statuses.push(client.get(&url).await.status);
    }

    assert_eq!(statuses, [200, 200, 404, 404, 401]);
}

#[actix_web::test]
async fn logo_is_readable_only_by_members() {
    let (team, player) = create_team_with_player().await;
    let url = team.upload_logo().await;

    assert_eq!(player.client.get(&url).await.status, 200);
    assert_eq!(team.app.create_user().await.get(&url).await.status, 404);
}

#[actix_web::test]
async fn player_cannot_change_a_teammates_photo() {
    let (team, player) = create_team_with_player().await;
    let teammate = team.add_joined_player("Teammate").await;

    player.post_photo(&teammate.client, &create_jpeg(8, 8)).await.assert_error(404, "notFound");
}

#[actix_web::test]
async fn player_cannot_change_the_logo() {
    let (team, player) = create_team_with_player().await;

    let response =
        player.client.post_file("/media", &[("teamId", &team.id)], &create_jpeg(8, 8)).await;

    response.assert_error(403, "forbidden");
}

#[actix_web::test]
async fn upload_needs_exactly_one_owner() {
    let (team, player) = create_team_with_player().await;
    let both_owners = [("teamId", team.id.as_str()), ("playerId", player.id.as_str())];

    for fields in [&[], both_owners.as_slice()] {
        let response = team.owner.post_file("/media", fields, &create_jpeg(8, 8)).await;
        response.assert_invalid_field("playerId");
    }
}

#[actix_web::test]
async fn json_body_is_refused() {
    let app = spawn_app().await;
    let user = app.create_user().await;

    user.post("/media", json!({})).await.assert_invalid_field("body");
}

#[actix_web::test]
async fn file_over_300_kib_is_refused() {
    let (_, player) = create_team_with_player().await;
    let mut file = create_jpeg(8, 8);

    file.resize(307_200, 0);
    assert_eq!(player.post_photo(&player.client, &file).await.status, 200);
    file.push(0);
    player.post_photo(&player.client, &file).await.assert_error(413, "payloadTooLarge");
}

#[actix_web::test]
async fn invalid_image_is_refused_with_its_cause() {
    let (team, player) = create_team_with_player().await;
    let cases = [
        (b"<svg/>".to_vec(), "file: must be a JPEG or PNG image"),
        (b"GIF89a".to_vec(), "file: must be a JPEG or PNG image"),
        (Vec::new(), "file: must be a JPEG or PNG image"),
        (create_jpeg(8, 8)[..30].to_vec(), "file: is a damaged image"),
        (create_jpeg(1025, 8), "file: must be at most 1024 pixels wide and high"),
        (create_jpeg(8, 1025), "file: must be at most 1024 pixels wide and high"),
    ];

    for (file, expected_message) in cases {
        let response = player.post_photo(&player.client, &file).await;
        assert_eq!((response.status, &response.body["message"]), (422, &json!(expected_message)));
    }
    assert_eq!(team.app.count_media_files(), 0);
}

#[actix_web::test]
async fn metadata_is_removed() {
    let (_, player) = create_team_with_player().await;
    let file = create_jpeg_with_exif("59.91N 10.75E");
    assert!(String::from_utf8_lossy(&file).contains("59.91N"));

    let photo = player.upload_and_download(&file).await;

    assert_eq!(photo.get_header("Content-Type"), "image/jpeg");
    assert!(!String::from_utf8_lossy(&photo.bytes).contains("59.91N"));
}

#[actix_web::test]
async fn exif_orientation_is_applied() {
    let (_, player) = create_team_with_player().await;

    let photo = player.upload_and_download(&create_jpeg_with_exif("")).await;

    assert_eq!(image::load_from_memory(&photo.bytes).unwrap().dimensions(), (20, 40));
}

#[actix_web::test]
async fn png_keeps_its_transparency() {
    let (_, player) = create_team_with_player().await;
    let mut file = Vec::new();
    RgbaImage::new(8, 8).write_to(&mut Cursor::new(&mut file), ImageFormat::Png).unwrap();

    let photo = player.upload_and_download(&file).await;

    assert_eq!(image::load_from_memory(&photo.bytes).unwrap().get_pixel(0, 0).0, [0, 0, 0, 0]);
}

#[actix_web::test]
async fn stored_file_stays_within_300_kib() {
    let (_, player) = create_team_with_player().await;
    let mut random = StdRng::seed_from_u64(1);
    let mut file = Vec::new();
    RgbImage::from_fn(640, 640, |_, _| Rgb(random.random()))
        .write_with_encoder(JpegEncoder::new_with_quality(&mut file, 30))
        .unwrap();

    let photo = player.upload_and_download(&file).await;

    assert!(photo.bytes.len() <= 307_200);
    assert_eq!(image::load_from_memory(&photo.bytes).unwrap().dimensions(), (480, 480));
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
async fn removed_photo_and_logo_are_deleted() {
    let (team, player) = create_team_with_player().await;
    player.upload_photo().await;
    team.upload_logo().await;

    player.client.delete(&player.format_path("photo")).await.expect_success();
    team.owner.delete(&team.format_path("logo")).await.expect_success();

    assert_eq!(team.list_photo_urls().await, json!([null]));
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
