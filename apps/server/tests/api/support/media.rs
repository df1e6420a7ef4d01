use std::io::Cursor;

use image::{ImageFormat, RgbImage};

use super::client::Response;
use super::*;

pub fn create_jpeg(width: u32, height: u32) -> Vec<u8> {
    let mut bytes = Vec::new();
    RgbImage::new(width, height).write_to(&mut Cursor::new(&mut bytes), ImageFormat::Jpeg).unwrap();
    bytes
}

impl TestApp {
    pub fn count_media_files(&self) -> usize {
        std::fs::read_dir(self.media_directory.path()).unwrap().count()
    }
}

impl TestPlayer {
    pub async fn post_photo(&self, client: &Client, file: &[u8]) -> Response {
        client.post_file("/media", &[("playerId", &self.id)], file).await
    }

    /// Returns the URL.
    pub async fn upload_photo(&self) -> String {
        let response = self.post_photo(&self.client, &create_jpeg(8, 8)).await;
        get_string(&response.expect_success(), "url")
    }
}

impl TestTeam {
    /// Returns the URL.
    pub async fn upload_logo(&self) -> String {
        let response =
            self.owner.post_file("/media", &[("teamId", &self.id)], &create_jpeg(8, 8)).await;
        get_string(&response.expect_success(), "url")
    }
}
