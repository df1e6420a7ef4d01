// @generated automatically by Diesel CLI.

diesel::table! {
    alert_notes (id) {
        id -> Uuid,
        alert_id -> Uuid,
        author_id -> Nullable<Uuid>,
        text -> Text,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    alerts (id) {
        id -> Uuid,
        team_id -> Uuid,
        player_id -> Uuid,
        kind -> Text,
        date -> Date,
        value -> Float8,
        trigger -> Jsonb,
        state -> Text,
        revision -> Int4,
        opened_at -> Timestamptz,
        edited_at -> Nullable<Timestamptz>,
        seen_at -> Nullable<Timestamptz>,
        resolved_at -> Nullable<Timestamptz>,
        resolution -> Nullable<Text>,
    }
}

diesel::table! {
    auth_tokens (id) {
        id -> Uuid,
        user_id -> Uuid,
        token_hash -> Bytea,
        created_at -> Timestamptz,
        last_used_at -> Timestamptz,
    }
}

diesel::table! {
    availability_periods (id) {
        id -> Uuid,
        team_id -> Uuid,
        player_id -> Uuid,
        status -> Text,
        note -> Nullable<Text>,
        expected_return_date -> Nullable<Date>,
        starts_at -> Timestamptz,
        ends_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    completion_checks (id) {
        id -> Int8,
        team_id -> Uuid,
        session_id -> Nullable<Uuid>,
    }
}

diesel::table! {
    device_tokens (token) {
        token -> Text,
        user_id -> Uuid,
        auth_token_id -> Nullable<Uuid>,
        platform -> Text,
        wellness -> Bool,
        rpe -> Bool,
        low_wellness -> Bool,
        sessions -> Bool,
        weekly_summary -> Bool,
        updated_at -> Timestamptz,
    }
}

diesel::table! {
    idempotency_records (user_id, key) {
        user_id -> Uuid,
        key -> Uuid,
        team_id -> Uuid,
        request_target -> Text,
        response -> Jsonb,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    load_evaluations (player_id) {
        player_id -> Uuid,
        due_at -> Timestamptz,
    }
}

diesel::table! {
    media_files (id) {
        id -> Uuid,
        player_id -> Nullable<Uuid>,
        team_id -> Nullable<Uuid>,
        content_type -> Text,
        upload_expires_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    memberships (id) {
        id -> Uuid,
        team_id -> Uuid,
        user_id -> Nullable<Uuid>,
        role -> Text,
        player_id -> Nullable<Uuid>,
        status -> Text,
        invite_code -> Nullable<Text>,
        invite_expires_at -> Nullable<Timestamptz>,
        invited_email -> Nullable<Text>,
        created_at -> Timestamptz,
        invite_email_status -> Nullable<Text>,
    }
}

diesel::table! {
    notifications (id) {
        id -> Int8,
        user_id -> Uuid,
        key -> Text,
        team_id -> Uuid,
        kind -> Text,
        title -> Text,
        body -> Text,
        session_id -> Nullable<Uuid>,
        player_id -> Nullable<Uuid>,
        date -> Nullable<Date>,
        created_at -> Timestamptz,
        expires_at -> Timestamptz,
        received_at -> Nullable<Timestamptz>,
        read_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    passkey_challenges (id) {
        id -> Uuid,
        user_id -> Nullable<Uuid>,
        state -> Jsonb,
        expires_at -> Timestamptz,
    }
}

diesel::table! {
    passkeys (id) {
        id -> Uuid,
        user_id -> Uuid,
        credential_id -> Bytea,
        credential -> Jsonb,
        name -> Text,
        created_at -> Timestamptz,
        last_used_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    pending_emails (notification_id) {
        notification_id -> Int8,
        due_at -> Timestamptz,
        attempt_count -> Int4,
    }
}

diesel::table! {
    pending_pushes (notification_id) {
        notification_id -> Int8,
    }
}

diesel::table! {
    player_active_periods (id) {
        id -> Uuid,
        player_id -> Uuid,
        starts_at -> Timestamptz,
        ends_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    player_tags (player_id, tag_id) {
        player_id -> Uuid,
        tag_id -> Uuid,
    }
}

diesel::table! {
    players (id) {
        id -> Uuid,
        team_id -> Uuid,
        name -> Text,
        position -> Nullable<Text>,
        photo_url -> Nullable<Text>,
        birth_date -> Nullable<Date>,
        created_at -> Timestamptz,
        archived_at -> Nullable<Timestamptz>,
        removed_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    purchases (id) {
        id -> Text,
        user_id -> Uuid,
    }
}

diesel::table! {
    rate_limit_events (id) {
        id -> Uuid,
        subject_hash -> Bytea,
        expires_at -> Timestamptz,
    }
}

diesel::table! {
    rpe_entries (id) {
        id -> Uuid,
        team_id -> Uuid,
        player_id -> Uuid,
        session_id -> Nullable<Uuid>,
        date -> Date,
        absent -> Bool,
        rpe -> Nullable<Int2>,
        minutes -> Nullable<Int2>,
        load -> Nullable<Int4>,
        source -> Text,
        entered_by -> Nullable<Uuid>,
        captured_at -> Timestamptz,
        created_at -> Timestamptz,
        updated_at -> Timestamptz,
        external_activity -> Nullable<Text>,
    }
}

diesel::table! {
    scheduled_session_reminders (session_id, kind) {
        session_id -> Uuid,
        kind -> Text,
        due_at -> Timestamptz,
    }
}

diesel::table! {
    session_assignments (session_id, player_id) {
        session_id -> Uuid,
        player_id -> Uuid,
    }
}

diesel::table! {
    sessions (id) {
        id -> Uuid,
        team_id -> Uuid,
        series_id -> Nullable<Uuid>,
        title -> Text,
        session_type -> Text,
        starts_at -> Timestamptz,
        planned_minutes -> Int2,
        ends_at -> Timestamptz,
        rpe_closes_at -> Timestamptz,
        all_players -> Bool,
        reminder_minutes -> Nullable<Int2>,
        notes -> Nullable<Text>,
        created_by -> Nullable<Uuid>,
        created_at -> Timestamptz,
        captured_at -> Timestamptz,
        deleted_at -> Nullable<Timestamptz>,
        planned_rpe -> Nullable<Int2>,
    }
}

diesel::table! {
    sign_in_codes (email) {
        email -> Text,
        code_hmac -> Bytea,
        failure_count -> Int2,
        expires_at -> Timestamptz,
    }
}

diesel::table! {
    subscriptions (user_id) {
        user_id -> Uuid,
        plan -> Text,
        status -> Text,
        renews_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    tags (id) {
        id -> Uuid,
        team_id -> Uuid,
        label -> Text,
        color -> Text,
    }
}

diesel::table! {
    team_notification_schedules (team_id) {
        team_id -> Uuid,
        time_zone -> Text,
        last_run_at -> Timestamptz,
        next_run_at -> Timestamptz,
    }
}

diesel::table! {
    teams (id) {
        id -> Uuid,
        owner_id -> Uuid,
        name -> Text,
        sport -> Nullable<Text>,
        logo_url -> Nullable<Text>,
        time_zone -> Text,
        season_start -> Nullable<Date>,
        low_wellness_threshold -> Int2,
        created_at -> Timestamptz,
        archived_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    users (id) {
        id -> Uuid,
        email -> Text,
        display_name -> Text,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    wellness_entries (player_id, date) {
        id -> Uuid,
        team_id -> Uuid,
        player_id -> Uuid,
        date -> Date,
        sleep -> Int2,
        pain -> Int2,
        fatigue -> Int2,
        stress -> Int2,
        mood -> Int2,
        score -> Int2,
        comment -> Nullable<Text>,
        source -> Text,
        entered_by -> Nullable<Uuid>,
        captured_at -> Timestamptz,
        created_at -> Timestamptz,
        updated_at -> Timestamptz,
        read_at -> Nullable<Timestamptz>,
        pain_regions -> Array<Nullable<Text>>,
    }
}

diesel::joinable!(alert_notes -> alerts (alert_id));
diesel::joinable!(alert_notes -> users (author_id));
diesel::joinable!(auth_tokens -> users (user_id));
diesel::joinable!(device_tokens -> auth_tokens (auth_token_id));
diesel::joinable!(device_tokens -> users (user_id));
diesel::joinable!(idempotency_records -> teams (team_id));
diesel::joinable!(idempotency_records -> users (user_id));
diesel::joinable!(load_evaluations -> players (player_id));
diesel::joinable!(media_files -> players (player_id));
diesel::joinable!(media_files -> teams (team_id));
diesel::joinable!(memberships -> teams (team_id));
diesel::joinable!(memberships -> users (user_id));
diesel::joinable!(notifications -> players (player_id));
diesel::joinable!(notifications -> sessions (session_id));
diesel::joinable!(notifications -> teams (team_id));
diesel::joinable!(notifications -> users (user_id));
diesel::joinable!(passkey_challenges -> users (user_id));
diesel::joinable!(passkeys -> users (user_id));
diesel::joinable!(pending_emails -> notifications (notification_id));
diesel::joinable!(pending_pushes -> notifications (notification_id));
diesel::joinable!(player_active_periods -> players (player_id));
diesel::joinable!(player_tags -> players (player_id));
diesel::joinable!(player_tags -> tags (tag_id));
diesel::joinable!(players -> teams (team_id));
diesel::joinable!(purchases -> users (user_id));
diesel::joinable!(rpe_entries -> users (entered_by));
diesel::joinable!(scheduled_session_reminders -> sessions (session_id));
diesel::joinable!(session_assignments -> players (player_id));
diesel::joinable!(session_assignments -> sessions (session_id));
diesel::joinable!(sessions -> teams (team_id));
diesel::joinable!(sessions -> users (created_by));
diesel::joinable!(subscriptions -> users (user_id));
diesel::joinable!(tags -> teams (team_id));
diesel::joinable!(team_notification_schedules -> teams (team_id));
diesel::joinable!(teams -> users (owner_id));
diesel::joinable!(wellness_entries -> users (entered_by));

diesel::allow_tables_to_appear_in_same_query!(
    alert_notes,
    alerts,
    auth_tokens,
    availability_periods,
    completion_checks,
    device_tokens,
    idempotency_records,
    load_evaluations,
    media_files,
    memberships,
    notifications,
    passkey_challenges,
    passkeys,
    pending_emails,
    pending_pushes,
    player_active_periods,
    player_tags,
    players,
    purchases,
    rate_limit_events,
    rpe_entries,
    scheduled_session_reminders,
    session_assignments,
    sessions,
    sign_in_codes,
    subscriptions,
    tags,
    team_notification_schedules,
    teams,
    users,
    wellness_entries,
);
