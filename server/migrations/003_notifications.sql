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
    -- The check-in, goal or alert that a tap opens.
    subject_id uuid,
    created_at timestamptz(3) NOT NULL,
    read_at timestamptz(3),
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id) ON DELETE CASCADE,
    FOREIGN KEY (org_id, member_id) REFERENCES users (org_id, id) ON DELETE CASCADE
);
CREATE INDEX ON notifications (user_id, created_at DESC, id DESC);
CREATE INDEX ON notifications (member_id);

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
GRANT SELECT, INSERT, UPDATE, DELETE ON device_tokens TO handrail_app;
CREATE POLICY access_own ON device_tokens USING (user_id = (SELECT get_caller_id()));

-- Adds a notification, and a push job, for each active user in recipient_ids except the caller.
CREATE FUNCTION create_notifications(
    recipient_ids uuid[],
    notification_kind notification_kind,
    target_member_id uuid,
    target_subject_id uuid,
    creation_time timestamptz
) RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    notification_id uuid;
BEGIN
    FOR notification_id IN
        INSERT INTO notifications (org_id, user_id, kind, member_id, subject_id, created_at)
        SELECT org_id, id, notification_kind, target_member_id, target_subject_id, creation_time
        FROM users
        WHERE id = ANY (recipient_ids) AND status = 'active' AND id IS DISTINCT FROM get_caller_id()
        RETURNING id
    LOOP
        PERFORM enqueue_job('send_push', json_build_object('notificationId', notification_id));
    END LOOP;
END $$;
