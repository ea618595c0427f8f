CREATE TYPE notification_kind AS ENUM (
    'comment', 'goal_assigned', 'goal_completed', 'missed_checkin', 'message', 'support_alert'
);
CREATE TYPE device_platform AS ENUM ('ios', 'android');

CREATE TABLE notifications (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL,
    user_id uuid NOT NULL,
    kind notification_kind NOT NULL,
    -- NULL for a staff member's one missed-check-in notification about all of their members.
    member_id uuid,
    -- The check-in, goal or alert that a tap opens, or a conversation's newest unread message.
    subject_id uuid,
    -- The staff member who caused it. NULL for a member's own action, a job or an erased account.
    actor_id uuid,
    created_at timestamptz(3) NOT NULL,
    read_at timestamptz(3),
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id) ON DELETE CASCADE,
    FOREIGN KEY (org_id, member_id) REFERENCES users (org_id, id) ON DELETE CASCADE,
    FOREIGN KEY (org_id, actor_id) REFERENCES users (org_id, id) ON DELETE SET NULL (actor_id)
);
CREATE INDEX ON notifications (user_id, created_at DESC, id DESC);
CREATE INDEX ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX ON notifications (member_id);
CREATE INDEX ON notifications (actor_id) WHERE actor_id IS NOT NULL;
CREATE UNIQUE INDEX notifications_conversation_key ON notifications (user_id, member_id)
    WHERE kind = 'message';

-- A user without a row has the column defaults.
CREATE TABLE notification_prefs (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    comments boolean NOT NULL DEFAULT true,
    goals boolean NOT NULL DEFAULT true,
    missed_checkins boolean NOT NULL DEFAULT true,
    messages boolean NOT NULL DEFAULT true,
    support_alerts boolean NOT NULL DEFAULT true,
    reminder_enabled boolean NOT NULL DEFAULT true,
    reminder_time text NOT NULL DEFAULT '20:00'
);

CREATE TABLE device_tokens (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token text NOT NULL UNIQUE,
    platform device_platform NOT NULL
);
CREATE INDEX ON device_tokens (user_id);

ALTER TABLE notifications ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE (read_at) ON notifications TO handrail_app;
CREATE POLICY access_own ON notifications USING (
    user_id = (SELECT get_caller_id())
    AND (member_id IS NULL OR EXISTS (SELECT FROM users WHERE users.id = member_id))
);

ALTER TABLE notification_prefs ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON notification_prefs TO handrail_app;
CREATE POLICY access_own ON notification_prefs USING (user_id = (SELECT get_caller_id()));

ALTER TABLE device_tokens ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON device_tokens TO handrail_app;
CREATE POLICY access_own ON device_tokens USING (user_id = (SELECT get_caller_id()));

-- Gives device_token to the caller's session caller_session_id. A token identifies a phone, so it
-- is taken from the session that held it, which can be another user's.
CREATE FUNCTION register_device_token(
    caller_session_id uuid, device_token text, token_platform device_platform
) RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    -- ON CONFLICT handles one unique constraint; this lock serializes writes to the other.
    PERFORM FROM sessions WHERE id = caller_session_id AND user_id = get_caller_id()
        FOR NO KEY UPDATE;
    IF NOT FOUND THEN
        RETURN;
    END IF;
    DELETE FROM device_tokens WHERE session_id = caller_session_id AND token <> device_token;
    INSERT INTO device_tokens (session_id, user_id, token, platform)
    VALUES (caller_session_id, get_caller_id(), device_token, token_platform)
    ON CONFLICT (token) DO UPDATE
        SET session_id = excluded.session_id, user_id = excluded.user_id, platform = excluded.platform;
END $$;

-- Adds a notification, and a push job, for each active user in recipient_ids except
-- acting_user_id. A user has one notification a conversation, which each new message renews.
CREATE FUNCTION create_notifications(
    recipient_ids uuid[],
    notification_kind notification_kind,
    target_member_id uuid,
    target_subject_id uuid,
    creation_time timestamptz,
    acting_user_id uuid DEFAULT get_caller_id()
) RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    notification_ids uuid[];
BEGIN
    WITH created AS (
        INSERT INTO notifications (org_id, user_id, kind, member_id, subject_id, actor_id, created_at)
        -- A member's notification is always about that member, so one call serves many members.
        SELECT org_id, id, notification_kind,
            CASE role WHEN 'member' THEN id ELSE target_member_id END,
            target_subject_id, nullif(acting_user_id, target_member_id), creation_time
        FROM users
        WHERE id = ANY (recipient_ids) AND status = 'active' AND id IS DISTINCT FROM acting_user_id
        -- Concurrent calls lock the rows that they renew in the same order.
        ORDER BY id
        ON CONFLICT (user_id, member_id) WHERE kind = 'message' DO UPDATE
            SET subject_id = excluded.subject_id,
                actor_id = excluded.actor_id,
                created_at = excluded.created_at,
                read_at = NULL
        RETURNING id
    )
    SELECT array_agg(id) INTO notification_ids FROM created;

    PERFORM graphile_worker.add_jobs(ARRAY(
        SELECT json_populate_record(NULL::graphile_worker.job_spec, json_build_object(
            'identifier', 'send_push',
            'payload', json_build_object('notificationId', notification_id),
            -- Midnight's batch runs later, so that it delays no support alert.
            'priority', CASE notification_kind WHEN 'missed_checkin' THEN 1 ELSE 0 END
        ))
        FROM unnest(notification_ids) notification_id
    ));
END $$;
