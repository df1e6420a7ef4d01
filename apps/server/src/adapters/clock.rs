use jiff::Timestamp;

/// The only source of the current time. Queries take it as a parameter and never call `now()`.
pub trait Clock: Send + Sync {
    fn now(&self) -> Timestamp;
}

pub struct SystemClock;

impl Clock for SystemClock {
    fn now(&self) -> Timestamp {
        Timestamp::now()
    }
}
