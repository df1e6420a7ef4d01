//! Validation and re-encoding of player photos and team logos.

use std::io::Cursor;

use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, ImageDecoder, ImageError, ImageFormat, ImageReader, Limits};

pub const MAX_IMAGE_BYTES: usize = 300 * 1024;
const MAX_IMAGE_DIMENSION: u32 = 1024;
const JPEG_QUALITY: u8 = 80;

#[derive(Debug, thiserror::Error)]
pub enum InvalidImage {
    #[error("must be a JPEG or PNG image")]
    UnsupportedType,
    #[error("must be at most {MAX_IMAGE_DIMENSION} pixels wide and high")]
    DimensionsTooLarge,
    #[error("is a damaged image")]
    Damaged,
}

impl From<ImageError> for InvalidImage {
    fn from(error: ImageError) -> Self {
        match error {
            ImageError::Limits(_) => Self::DimensionsTooLarge,
            _ => Self::Damaged,
        }
    }
}

/// An upright image without metadata, within `MAX_IMAGE_BYTES` and `MAX_IMAGE_DIMENSION`.
pub struct SanitizedImage {
    pub content_type: &'static str,
    pub bytes: Vec<u8>,
}

/// Re-encodes the pixels of `upload`, which drops its location, camera and all other metadata.
pub fn sanitize_image(upload: &[u8]) -> Result<SanitizedImage, InvalidImage> {
    let Ok(format @ (ImageFormat::Jpeg | ImageFormat::Png)) = image::guess_format(upload) else {
        return Err(InvalidImage::UnsupportedType);
    };
    let mut image = decode_upright_image(upload, format)?;
    loop {
        let bytes = encode_image(&image, format)?;
        if bytes.len() <= MAX_IMAGE_BYTES {
            return Ok(SanitizedImage { content_type: format.to_mime_type(), bytes });
        }
        // The upload was compressed harder than this encoder compresses.
        image = image.thumbnail(image.width() * 3 / 4, image.height() * 3 / 4);
    }
}

fn decode_upright_image(bytes: &[u8], format: ImageFormat) -> Result<DynamicImage, ImageError> {
    let mut limits = Limits::default();
    limits.max_image_width = Some(MAX_IMAGE_DIMENSION);
    limits.max_image_height = Some(MAX_IMAGE_DIMENSION);
    let mut reader = ImageReader::with_format(Cursor::new(bytes), format);
    reader.limits(limits);
    let mut decoder = reader.into_decoder()?;
    let orientation = decoder.orientation()?;
    let mut image = DynamicImage::from_decoder(decoder)?;
    image.apply_orientation(orientation);
    Ok(image)
}

fn encode_image(image: &DynamicImage, format: ImageFormat) -> Result<Vec<u8>, ImageError> {
    let mut bytes = Vec::new();
    match format {
        ImageFormat::Jpeg => {
            image.write_with_encoder(JpegEncoder::new_with_quality(&mut bytes, JPEG_QUALITY))?;
        }
        _ => image.write_to(Cursor::new(&mut bytes), format)?,
    }
    Ok(bytes)
}
