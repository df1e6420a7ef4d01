DROP TABLE player_tags, tags, memberships, player_active_periods, players, teams;
