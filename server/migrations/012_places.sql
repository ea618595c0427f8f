CREATE TYPE place_end_reason AS ENUM ('member', 'stale', 'disabled', 'deactivated');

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
-- either value wait, so that its trigger below sees the new session.
CREATE FUNCTION lock_place_checkin_permission() RETURNS boolean
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT (SELECT place_checkin_enabled FROM organizations WHERE id = get_caller_org_id() FOR SHARE)
        AND (SELECT status = 'active' FROM users WHERE id = get_caller_id() FOR SHARE)
$$;

-- A trigger has no access to the application's clock, so these sessions end at their last fix.
CREATE FUNCTION end_organization_place_sessions() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE place_sessions
    SET ended_at = last_fix_at, end_reason = 'disabled', lat = NULL, lng = NULL, accuracy_m = NULL
    WHERE org_id = NEW.id AND ended_at IS NULL;
    RETURN NULL;
END $$;
CREATE TRIGGER end_place_sessions AFTER UPDATE OF place_checkin_enabled ON organizations
    FOR EACH ROW WHEN (OLD.place_checkin_enabled AND NOT NEW.place_checkin_enabled)
    EXECUTE FUNCTION end_organization_place_sessions();

CREATE FUNCTION end_member_place_session() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE place_sessions
    SET ended_at = last_fix_at, end_reason = 'deactivated', lat = NULL, lng = NULL, accuracy_m = NULL
    WHERE member_id = NEW.id AND ended_at IS NULL;
    RETURN NULL;
END $$;
CREATE TRIGGER end_place_session AFTER UPDATE OF status ON users
    FOR EACH ROW WHEN (NEW.status = 'deactivated') EXECUTE FUNCTION end_member_place_session();
