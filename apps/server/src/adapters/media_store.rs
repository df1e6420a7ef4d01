use std::io;
use std::path::{Path, PathBuf};

use anyhow::Context;
use async_trait::async_trait;
use tokio::fs;
use tokio::io::AsyncWriteExt;
use uuid::Uuid;

#[async_trait]
pub trait MediaStore: Send + Sync {
    /// Returns once `bytes` are durable.
    async fn write_file(&self, id: Uuid, bytes: &[u8]) -> io::Result<()>;
    async fn read_file(&self, id: Uuid) -> io::Result<Vec<u8>>;
    /// Succeeds when the file does not exist.
    async fn delete_file(&self, id: Uuid) -> io::Result<()>;
}

/// Keeps each file under its id in one directory, which all server processes must share.
pub struct DiskMediaStore {
    directory: PathBuf,
}

impl DiskMediaStore {
    /// Creates `directory` when it is missing.
    pub fn open(directory: &Path) -> anyhow::Result<Self> {
        std::fs::create_dir_all(directory)
            .with_context(|| format!("cannot create MEDIA_DIRECTORY {}", directory.display()))?;
        Ok(Self { directory: directory.to_owned() })
    }

    fn get_path(&self, id: Uuid) -> PathBuf {
        self.directory.join(id.to_string())
    }
}

#[async_trait]
impl MediaStore for DiskMediaStore {
    async fn write_file(&self, id: Uuid, bytes: &[u8]) -> io::Result<()> {
        let mut file = fs::File::create(self.get_path(id)).await?;
        file.write_all(bytes).await?;
        // `write_all` only buffers; `flush` reports a failed write, such as on a full disk.
        file.flush().await?;
        file.sync_all().await
    }

    async fn read_file(&self, id: Uuid) -> io::Result<Vec<u8>> {
        fs::read(self.get_path(id)).await
    }

    async fn delete_file(&self, id: Uuid) -> io::Result<()> {
        match fs::remove_file(self.get_path(id)).await {
            Err(error) if error.kind() == io::ErrorKind::NotFound => Ok(()),
            result => result,
        }
    }
}
