mod availability;
mod external_training;
mod planned_load;
