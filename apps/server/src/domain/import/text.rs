//! Text normalization for cells, headers and names.

use itertools::Itertools;
use unicode_normalization::UnicodeNormalization;
use unicode_normalization::char::is_combining_mark;

/// Zero-width space, direction marks, word joiner and byte order mark.
const INVISIBLE_CHARACTERS: [char; 5] =
    ['\u{200B}', '\u{200E}', '\u{200F}', '\u{2060}', '\u{FEFF}'];

pub fn trim_cell(text: &str) -> &str {
    text.trim_matches(|c: char| c.is_whitespace() || INVISIBLE_CHARACTERS.contains(&c))
}

/// Returns `text` in NFC, on one line with single spaces and no invisible characters.
pub fn normalize_line(text: &str) -> String {
    text.replace(INVISIBLE_CHARACTERS, "").split_whitespace().join(" ").nfc().collect()
}

/// Splits `text` into lower-case words without diacritics or punctuation.
pub fn split_folded_words(text: &str) -> Vec<String> {
    let folded_text: String = text.nfkd().filter(|c| !is_combining_mark(*c)).collect();
    let words = folded_text.split(|c: char| !c.is_alphanumeric());
    words.filter(|word| !word.is_empty()).map(str::to_lowercase).collect()
}

pub fn is_digits(text: &str) -> bool {
    !text.is_empty() && text.bytes().all(|byte| byte.is_ascii_digit())
}
