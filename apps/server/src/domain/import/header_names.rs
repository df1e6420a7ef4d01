//! The header texts that identify each field.

use super::fields::ImportField;
use super::text::split_folded_words;

/// Each list is separated by spaces.
struct HeaderNames {
    /// Whole headers without spaces or punctuation, best first.
    aliases: &'static str,
    /// Words that identify the field inside a longer header, such as a form's question.
    keywords: &'static str,
    /// Words that mean a different quantity, as in "Sleep hours" or "Parent email".
    excluded_words: &'static str,
}

const OTHER_NAME_WORDS: &str = "parent guardian coach contact emergency team club session file \
                                user id number no position email mail comment comments notes";
const OTHER_ITEM_WORDS: &str = "hours hrs h duration time long where location area comment \
                                comments notes average avg";

fn get_header_names(field: ImportField) -> HeaderNames {
    use ImportField as Field;
    let (aliases, keywords, excluded_words) = match field {
        Field::Name => (
            "player playername athlete athletename fullname name players athletes names spieler \
             spielerin jugador jugadora joueur joueuse giocatore speler spiller naam navn namn \
             nombre nome nom",
            "name player athlete",
            OTHER_NAME_WORDS,
        ),
        Field::FirstName => (
            "firstname givenname forename first vorname prenom voornaam fornavn fornamn",
            "first given forename",
            OTHER_NAME_WORDS,
        ),
        Field::LastName => (
            "lastname surname familyname last nachname apellido apellidos cognome achternaam \
             etternavn efternamn",
            "last surname family",
            OTHER_NAME_WORDS,
        ),
        Field::Position => ("position pos role posicion poste positie posisjon", "position", ""),
        Field::Email => (
            "email emailaddress mail correo epost",
            "email mail",
            "parent guardian coach emergency",
        ),
        Field::Tags => ("tags tag groups group labels label", "tags groups", ""),
        Field::Date => (
            "date sessiondate datum dato fecha data timestamp datetime submittedat \
             completiontime day",
            "date timestamp submitted",
            "birth born export exported",
        ),
        Field::Sleep => {
            ("sleepquality sleep schlaf sueno sommeil", "sleep slept", OTHER_ITEM_WORDS)
        }
        Field::Pain => (
            "pain soreness musclesoreness doms schmerz dolor douleur",
            "pain soreness sore",
            OTHER_ITEM_WORDS,
        ),
        Field::Fatigue => (
            "fatigue tiredness energy mudigkeit fatiga",
            "fatigue fatigued tired tiredness energy",
            OTHER_ITEM_WORDS,
        ),
        Field::Stress => ("stress estres", "stress stressed", OTHER_ITEM_WORDS),
        Field::Mood => ("mood stimmung animo humeur", "mood", OTHER_ITEM_WORDS),
        Field::Comment => (
            "comment comments note notes remarks kommentar comentario commentaire",
            "comment comments notes anything",
            "coach staff physio",
        ),
        Field::Rpe => (
            "rpe sessionrpe perceivedexertion exertion intensity effort srpe",
            "rpe exertion intensity hard",
            "load au planned target expected average avg",
        ),
        Field::Minutes => (
            "minutes duration mins min durationmin minuten minutos dauer duracion duree hours",
            "minutes mins min duration long",
            "planned target expected seconds sec secs s sleep load au",
        ),
    };
    HeaderNames { aliases, keywords, excluded_words }
}

/// How well a header fits a field. A lower value is a better fit.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub enum HeaderMatch {
    Alias { rank: usize },
    Keyword { rank: usize },
}

/// `words` come from `split_header`.
pub fn match_header(words: &[String], field: ImportField) -> Option<HeaderMatch> {
    let names = get_header_names(field);
    let contains_word = |candidate: &str| words.iter().any(|word| word == candidate);
    let joined_words = words.concat();
    if let Some(rank) = names.aliases.split_whitespace().position(|alias| alias == joined_words) {
        return Some(HeaderMatch::Alias { rank });
    }
    if names.excluded_words.split_whitespace().any(contains_word) {
        return None;
    }
    let rank = names.keywords.split_whitespace().position(contains_word)?;
    Some(HeaderMatch::Keyword { rank })
}

/// Splits at spaces, punctuation and camelCase boundaries. Drops numbers, as in "1. Sleep (1-5)",
/// and the possessive s.
pub fn split_header(header: &str) -> Vec<String> {
    let mut spaced_header = String::new();
    for character in header.replace("'s ", " ").replace("’s ", " ").chars() {
        if character.is_uppercase() && spaced_header.ends_with(char::is_lowercase) {
            spaced_header.push(' ');
        }
        spaced_header.push(character);
    }
    let mut words = split_folded_words(&spaced_header);
    words.retain(|word| word.chars().any(char::is_alphabetic));
    words
}

pub fn is_hours_header(header: &str) -> bool {
    let words = split_header(header);
    let contains_any = |units: &[&str]| words.iter().any(|word| units.contains(&word.as_str()));
    contains_any(&["hours", "hour", "hrs", "h"]) && !contains_any(&["minutes", "mins", "min"])
}
