mod access;
mod editing;
mod listing;
mod repeats;
