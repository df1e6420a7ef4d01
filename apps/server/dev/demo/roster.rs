//! The players of the demo team.

use super::logins::PLAYER_EMAIL;

pub const TAGS: [(&str, &str); 3] =
    [("Starters", "#45D494"), ("Rehab", "#F48FC1"), ("Keepers", "#3CC8F0")];

/// What a player has done on the day of seeding.
#[derive(Clone, Copy, PartialEq)]
pub enum Today {
    Ordinary,
    Missing,
    /// Has no account; staff enter some of the forms.
    NotJoined,
    Exact([i16; 5], Option<&'static str>),
}

pub struct DemoPlayer {
    pub name: &'static str,
    pub position: &'static str,
    pub tags: &'static [&'static str],
    pub today: Today,
}

impl DemoPlayer {
    const fn new(
        name: &'static str,
        position: &'static str,
        tags: &'static [&'static str],
        today: Today,
    ) -> Self {
        Self { name, position, tags, today }
    }

    pub fn format_email(&self) -> String {
        if self.name == TEST_LOGIN_PLAYER_NAME {
            return PLAYER_EMAIL.to_owned();
        }
        let letters: String = self.name.chars().filter(char::is_ascii_alphabetic).collect();
        format!("{letters}@squadwell.test")
    }
}

const TEST_LOGIN_PLAYER_NAME: &str = "Bea Ibáñez";
const KNEE_COMMENT: &str = "Left knee swollen after yesterday. Hurts on the stairs.";
const EXAM_COMMENT: &str = "Maths exam on Thursday, so I may be 15 minutes late.";

pub const PLAYERS: [DemoPlayer; 18] = [
    DemoPlayer::new("Amir Bakker", "Keeper", &["Keepers"], Today::Missing),
    DemoPlayer::new(TEST_LOGIN_PLAYER_NAME, "Winger", &["Starters"], Today::Missing),
    DemoPlayer::new("Chloé Nguyen", "Defender", &["Starters"], Today::Missing),
    DemoPlayer::new("Dara Kelly", "Midfielder", &[], Today::Missing),
    DemoPlayer::new("Elif Vural", "Defender", &["Starters"], Today::Ordinary),
    DemoPlayer::new("Finn Murray", "Defender", &[], Today::Exact([4; 5], Some(EXAM_COMMENT))),
    DemoPlayer::new("Gia Santoro", "Midfielder", &["Starters"], Today::Ordinary),
    DemoPlayer::new("Hugo Silva", "Striker", &[], Today::Missing),
    DemoPlayer::new("Ines Carvalho", "Keeper", &["Keepers", "Starters"], Today::Ordinary),
    DemoPlayer::new("Jonas Lind", "Striker", &["Starters"], Today::Exact([2, 4, 3, 4, 4], None)),
    DemoPlayer::new("Kofi Danso", "Defender", &["Starters"], Today::Ordinary),
    DemoPlayer::new("Lena Hoffmann", "Midfielder", &["Starters"], Today::Ordinary),
    DemoPlayer::new(
        "Maya Okafor",
        "Winger",
        &["Rehab"],
        Today::Exact([3, 1, 3, 4, 3], Some(KNEE_COMMENT)),
    ),
    DemoPlayer::new("Noor Haddad", "Defender", &["Starters"], Today::Ordinary),
    DemoPlayer::new("Piotr Wójcik", "Midfielder", &[], Today::NotJoined),
    DemoPlayer::new("Ruby Walsh", "Winger", &["Rehab"], Today::Ordinary),
    DemoPlayer::new("Sami Virtanen", "Striker", &["Starters"], Today::Ordinary),
    DemoPlayer::new("Tomás Reyes", "Midfielder", &["Starters"], Today::Ordinary),
];
