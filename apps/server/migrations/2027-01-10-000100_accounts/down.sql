DROP TABLE subscriptions, rate_limit_events, auth_tokens, sign_in_codes, users;
