-- The second user that an event names: the new coach of coach_changed and members_handed_over.
ALTER TABLE audit_events
    ADD COLUMN related_user_id uuid,
    ADD FOREIGN KEY (org_id, related_user_id) REFERENCES users (org_id, id)
        ON DELETE SET NULL (related_user_id);
CREATE INDEX ON audit_events (related_user_id) WHERE related_user_id IS NOT NULL;

-- Reactivation overwrites users.activated_at, and the report needs every day on which a member was
-- expected to check in. A deactivation adds one row.
CREATE TABLE past_active_periods (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL,
    user_id uuid NOT NULL,
    started_at timestamptz(3) NOT NULL,
    ended_at timestamptz(3) NOT NULL,
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id) ON DELETE CASCADE
);
CREATE INDEX ON past_active_periods (org_id, user_id);

ALTER TABLE past_active_periods ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON past_active_periods TO handrail_app;
CREATE POLICY access_as_admin ON past_active_periods
    USING (org_id = (SELECT get_caller_org_id()) AND (SELECT get_caller_role()) = 'admin');

-- Serializes changes to the people of one organization until the transaction ends.
CREATE FUNCTION lock_administration(target_org_id uuid) RETURNS void LANGUAGE sql
    RETURN pg_advisory_xact_lock(hashtextextended('administration:' || target_org_id, 0));

-- Two transactions that each remove a different administrator both pass a check without the lock.
-- With it, the second one's check runs after the first has committed.
CREATE FUNCTION require_active_admin() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM lock_administration(OLD.org_id);
    IF NOT EXISTS (
        SELECT FROM users WHERE org_id = OLD.org_id AND role = 'admin' AND status = 'active'
    ) THEN
        RAISE check_violation USING
            CONSTRAINT = 'users_last_admin',
            MESSAGE = 'An organization must keep one user with role admin and status active';
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER require_active_admin AFTER UPDATE OF role, status OR DELETE ON users
    FOR EACH ROW WHEN (OLD.role = 'admin' AND OLD.status = 'active')
    EXECUTE FUNCTION require_active_admin();

-- A deactivated user's sessions remain, so that their requests get account_deactivated. They are
-- deleted at reactivation, which would otherwise make them valid again.
CREATE FUNCTION revoke_access_on_status_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF NEW.status = 'deactivated' THEN
        DELETE FROM device_tokens WHERE user_id = NEW.id;
        DELETE FROM password_reset_tokens WHERE user_id = NEW.id;
        UPDATE invites SET status = 'revoked' WHERE user_id = NEW.id AND status = 'pending';
    ELSE
        DELETE FROM sessions WHERE user_id = NEW.id;
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER revoke_access_on_status_change AFTER UPDATE OF status ON users
    FOR EACH ROW WHEN ((OLD.status = 'deactivated') <> (NEW.status = 'deactivated'))
    EXECUTE FUNCTION revoke_access_on_status_change();

-- The policy on sessions shows a caller only their own.
CREATE FUNCTION revoke_sessions_as_admin(target_user_id uuid) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp
BEGIN ATOMIC
    DELETE FROM sessions USING users
    WHERE sessions.user_id = target_user_id
        AND users.id = target_user_id
        AND users.org_id = get_caller_org_id()
        AND get_caller_role() = 'admin';
END;

-- Lower case without accents, so that a search for "jose" finds "José".
CREATE FUNCTION fold_text(value text) RETURNS text LANGUAGE sql IMMUTABLE
    RETURN lower(regexp_replace(normalize(value, NFD), '[\u0300-\u036f]', '', 'g'));
