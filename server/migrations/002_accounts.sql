-- An invite's email, role, house and coach are those of its user. A pending invite past
-- expires_at is reported as expired.
CREATE TYPE invite_status AS ENUM ('pending', 'accepted', 'revoked');

CREATE TABLE invites (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL,
    user_id uuid NOT NULL,
    status invite_status NOT NULL DEFAULT 'pending',
    expires_at timestamptz(3) NOT NULL,
    created_at timestamptz(3) NOT NULL,
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id) ON DELETE CASCADE
);
CREATE INDEX ON invites (user_id, created_at);
CREATE UNIQUE INDEX invites_pending_key ON invites (user_id) WHERE status = 'pending';

-- The link that the administrator shares and the emailed link have separate tokens, because a job
-- payload holds no secret. Accepting either one uses up the invite.
CREATE TABLE invite_tokens (
    token_hash text PRIMARY KEY,
    invite_id uuid NOT NULL REFERENCES invites ON DELETE CASCADE
);
CREATE INDEX ON invite_tokens (invite_id);

CREATE TABLE password_reset_tokens (
    token_hash text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON password_reset_tokens (user_id);

-- The columns are those that rate-limiter-flexible's PostgreSQL store expects.
CREATE TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
);

ALTER TABLE invites ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON invites TO handrail_app;
CREATE POLICY access_as_admin ON invites
    USING (org_id = (SELECT get_caller_org_id()) AND (SELECT get_caller_role()) = 'admin');

ALTER TABLE invite_tokens ENABLE ROW LEVEL SECURITY;
GRANT INSERT ON invite_tokens TO handrail_app;
CREATE POLICY insert_as_admin ON invite_tokens FOR INSERT
    WITH CHECK (EXISTS (SELECT FROM invites WHERE invites.id = invite_id));

ALTER TABLE password_reset_tokens ENABLE ROW LEVEL SECURITY;
CREATE POLICY deny_all ON password_reset_tokens USING (false);

ALTER TABLE rate_limits ENABLE ROW LEVEL SECURITY;
CREATE POLICY deny_all ON rate_limits USING (false);

-- A reset link stops working once the password changes, or the email to which it was sent.
CREATE FUNCTION revoke_password_resets() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF TG_TABLE_NAME = 'users' THEN
        DELETE FROM password_reset_tokens WHERE user_id = NEW.id;
    ELSE
        DELETE FROM password_reset_tokens WHERE user_id = NEW.user_id;
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER revoke_password_resets AFTER UPDATE OF email ON users
    FOR EACH ROW EXECUTE FUNCTION revoke_password_resets();
CREATE TRIGGER revoke_password_resets AFTER UPDATE OF password_hash ON credentials
    FOR EACH ROW EXECUTE FUNCTION revoke_password_resets();
