mod players;
mod staff;
mod transfer;
