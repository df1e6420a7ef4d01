use jiff::SignedDuration;
use rand::seq::IndexedRandom;

use super::public_url::PublicUrl;

pub const INVITE_LIFETIME: SignedDuration = SignedDuration::from_hours(14 * 24);
const CODE_LENGTH: usize = 8;
/// Omits the look-alikes 0, O, 1, I and L.
const ALPHABET: &[u8] = b"23456789ABCDEFGHJKMNPQRSTUVWXYZ";

pub fn generate_invite_code() -> String {
    let mut rng = rand::rng();
    (0..CODE_LENGTH).filter_map(|_| ALPHABET.choose(&mut rng)).copied().map(char::from).collect()
}

/// Returns the stored form of a code that was typed in any case, with spaces or hyphens.
pub fn normalize_invite_code(text: &str) -> String {
    text.chars().filter(char::is_ascii_alphanumeric).map(|c| c.to_ascii_uppercase()).collect()
}

pub fn has_invite_code_format(code: &str) -> bool {
    code.len() == CODE_LENGTH && code.bytes().all(|byte| ALPHABET.contains(&byte))
}

/// Splits `code` into two halves for reading: `ABCD-EFGH`.
pub fn format_invite_code(code: &str) -> String {
    let (first_half, second_half) = code.split_at(code.len() / 2);
    format!("{first_half}-{second_half}")
}

/// Returns the link that opens the app on the invite, or the landing page without the app.
pub fn format_invite_url(public_url: &PublicUrl, code: &str) -> String {
    public_url.format_url(&format!("/join/{code}"))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn generated_codes_have_no_look_alike_characters() {
        let characters: String = (0..200).map(|_| generate_invite_code()).collect();

        assert!(!characters.contains(['0', 'O', '1', 'I', 'L']));
    }
}
