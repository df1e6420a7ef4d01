use std::str::FromStr;

use url::Url;

use super::bounded::InvalidValue;

/// The origin at which phones reach this server. Its domain is the passkeys' relying party id.
#[derive(Debug, Clone)]
pub struct PublicUrl(Url);

impl PublicUrl {
    pub fn as_url(&self) -> &Url {
        &self.0
    }

    pub fn domain(&self) -> &str {
        self.0.domain().unwrap_or_default()
    }

    /// Returns the absolute URL of `path`, such as `/join/ABCD2345`.
    pub fn format_url(&self, path: &str) -> String {
        let mut url = self.0.clone();
        url.set_path(path);
        url.into()
    }
}

impl FromStr for PublicUrl {
    type Err = InvalidValue;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        let url = Url::parse(text).map_err(|error| InvalidValue(error.to_string()))?;
        let is_secure = matches!(
            (url.scheme(), url.domain()),
            ("https", Some(_)) | ("http", Some("localhost"))
        );
        let is_origin = url.as_str() == format!("{}/", url.origin().ascii_serialization());
        if !is_secure || !is_origin {
            let reason = "must be https:// and a domain name, without a path, query or credentials";
            return Err(InvalidValue(reason.to_owned()));
        }
        Ok(Self(url))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn formats_absolute_url() {
        let url: PublicUrl = "https://API.example.com/".parse().unwrap();

        assert_eq!(url.format_url("/join/ABCD2345"), "https://api.example.com/join/ABCD2345");
    }

    #[test]
    fn rejects_anything_but_a_secure_origin_with_a_domain() {
        for text in [
            "example.com",
            "http://example.com",
            "https://192.0.2.1",
            "https://example.com/api",
            "https://example.com?a=1",
            "https://user@example.com",
        ] {
            assert!(text.parse::<PublicUrl>().is_err(), "{text}");
        }
    }
}
