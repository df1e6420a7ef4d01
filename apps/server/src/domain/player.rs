use super::bounded::bounded_text;

bounded_text!(PlayerName, 1..=60, Single);
bounded_text!(PlayerPosition, 0..=40, Single);
