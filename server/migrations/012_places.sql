CREATE TYPE place_end_reason AS ENUM ('member', 'stale', 'disabled', 'deactivated', 'signed_out');

CREATE TABLE place_sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL,
    member_id uuid NOT NULL,
    -- The sign-in session that started it. The member's other devices send no fixes.
    device_session_id uuid,
    label text NOT NULL,
    note text,
    lat double precision,
    lng double precision,
    accuracy_m integer,
    last_fix_at timestamptz(3) NOT NULL,
    started_at timestamptz(3) NOT NULL,
    ended_at timestamptz(3),
    end_reason place_end_reason,
    CONSTRAINT place_sessions_erased_coordinates_check
        CHECK (ended_at IS NULL OR num_nonnulls(lat, lng, accuracy_m) = 0),
    FOREIGN KEY (org_id, member_id) REFERENCES users (org_id, id) ON DELETE CASCADE
);
CREATE INDEX ON place_sessions (member_id, ended_at DESC);
CREATE UNIQUE INDEX place_sessions_open_key ON place_sessions (member_id) WHERE ended_at IS NULL;

ALTER TABLE place_sessions ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON place_sessions TO handrail_app;
CREATE POLICY select_in_scope ON place_sessions FOR SELECT USING (
    member_id = (SELECT get_caller_id()) OR EXISTS (SELECT FROM users WHERE users.id = member_id)
);
CREATE POLICY insert_own ON place_sessions FOR INSERT
    WITH CHECK (member_id = (SELECT get_caller_id()));
CREATE POLICY update_own ON place_sessions FOR UPDATE USING (member_id = (SELECT get_caller_id()));

-- Returns whether the caller may start a place session. The row locks make a concurrent change of
-- any of the three conditions wait, so that its trigger below sees the new session.
CREATE FUNCTION lock_place_checkin_permission(caller_session_id uuid) RETURNS boolean
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT (SELECT place_checkin_enabled FROM organizations WHERE id = get_caller_org_id() FOR SHARE)
        AND (SELECT status = 'active' FROM users WHERE id = get_caller_id() FOR SHARE)
        AND EXISTS (
            SELECT FROM sessions WHERE id = caller_session_id AND user_id = get_caller_id()
            FOR KEY SHARE
        )
$$;

-- Ends the open place sessions that depend on the changed row. A trigger has no access to the
-- application's clock, so they end at their last fix.
CREATE FUNCTION end_place_sessions() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    reason place_end_reason := TG_ARGV[0];
    place_session_ids uuid[];
BEGIN
    CASE reason
    WHEN 'disabled' THEN
        place_session_ids := ARRAY(
            SELECT id FROM place_sessions WHERE org_id = OLD.id AND ended_at IS NULL
        );
    WHEN 'deactivated' THEN
        place_session_ids := ARRAY(
            SELECT id FROM place_sessions WHERE member_id = OLD.id AND ended_at IS NULL
        );
    WHEN 'signed_out' THEN
        place_session_ids := ARRAY(
            SELECT id FROM place_sessions
            WHERE member_id = OLD.user_id AND device_session_id = OLD.id AND ended_at IS NULL
        );
    END CASE;
    UPDATE place_sessions
    SET ended_at = last_fix_at, end_reason = reason, lat = NULL, lng = NULL, accuracy_m = NULL
    WHERE id = ANY (place_session_ids) AND ended_at IS NULL;
    RETURN NULL;
END $$;
CREATE TRIGGER end_place_sessions AFTER UPDATE OF place_checkin_enabled ON organizations
    FOR EACH ROW WHEN (OLD.place_checkin_enabled AND NOT NEW.place_checkin_enabled)
    EXECUTE FUNCTION end_place_sessions('disabled');
CREATE TRIGGER end_place_sessions AFTER UPDATE OF status ON users
    FOR EACH ROW WHEN (NEW.status = 'deactivated')
    EXECUTE FUNCTION end_place_sessions('deactivated');
CREATE TRIGGER end_place_sessions AFTER DELETE ON sessions
    FOR EACH ROW EXECUTE FUNCTION end_place_sessions('signed_out');
