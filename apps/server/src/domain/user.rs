use super::bounded::bounded_text;

bounded_text!(DisplayName, 1..=60, Single);
bounded_text!(PasskeyName, 1..=60, Single);

pub const MAX_PASSKEY_COUNT: usize = 20;
/// Replaces the name of a player who deleted their account.
pub const FORMER_PLAYER_NAME: &str = "Former player";
