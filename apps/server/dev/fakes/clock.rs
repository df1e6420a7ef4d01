use std::sync::atomic::{AtomicI64, Ordering};

use jiff::{SignedDuration, Timestamp};
use squadwell_server::adapters::clock::Clock;

/// A clock that can be set, and keeps running from there.
#[derive(Default)]
pub struct AdjustableClock {
    offset_microseconds: AtomicI64,
}

impl AdjustableClock {
    pub fn set_time(&self, now: Timestamp) {
        let offset = now.as_microsecond() - Timestamp::now().as_microsecond();
        self.offset_microseconds.store(offset, Ordering::Relaxed);
    }
}

impl Clock for AdjustableClock {
    fn now(&self) -> Timestamp {
        let offset = self.offset_microseconds.load(Ordering::Relaxed);
        Timestamp::now() + SignedDuration::from_micros(offset)
    }
}
