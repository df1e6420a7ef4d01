use jiff::civil::Date;
use serde::Deserialize;
use utoipa::IntoParams;

use crate::domain::calendar::BoundedDate;
use crate::error::{AppError, AppResult};

/// Team-local dates, inclusive.
#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct DateRangeQuery {
    #[param(value_type = String, format = Date)]
    from: BoundedDate,
    #[param(value_type = String, format = Date)]
    to: BoundedDate,
}

impl DateRangeQuery {
    /// Returns `from` and `to`.
    pub fn limit_to(&self, max_day_count: i32) -> AppResult<(Date, Date)> {
        let (from, to) = (self.from.get(), self.to.get());
        if !(0..max_day_count).contains(&(to - from).get_days()) {
            let reason = format!("the range that starts at from must be 1 to {max_day_count} days");
            return Err(AppError::invalid_input("to", reason));
        }
        Ok((from, to))
    }
}
