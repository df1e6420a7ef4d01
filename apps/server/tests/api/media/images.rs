//! The validation and re-encoding of an uploaded file.

use std::io::Cursor;

use image::codecs::jpeg::JpegEncoder;
use image::{GenericImageView, ImageEncoder, ImageFormat, Rgb, RgbImage, RgbaImage};
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};

use super::*;
use crate::support::client::Response;

/// A 40 x 20 JPEG whose EXIF data says "rotate by 90 degrees" and holds `text`.
fn create_jpeg_with_exif(text: &str) -> Vec<u8> {
    let orientation_6 = b"MM\0\x2a\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";
    let mut bytes = Vec::new();
    let mut encoder = JpegEncoder::new(&mut bytes);
    encoder.set_exif_metadata([orientation_6, text.as_bytes()].concat()).unwrap();
    RgbImage::new(40, 20).write_with_encoder(encoder).unwrap();
    bytes
}

impl TestPlayer {
    async fn upload_and_download(&self, file: &[u8]) -> Response {
        let media = self.post_photo(&self.client, file).await.expect_success();
        self.client.get(&get_string(&media, "url")).await
    }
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
