CREATE TYPE deletion_status AS ENUM ('requested', 'done');

-- A completed request outlives its user, so user_id has no foreign key.
CREATE TABLE deletion_requests (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES organizations,
    user_id uuid NOT NULL UNIQUE,
    status deletion_status NOT NULL DEFAULT 'requested',
    is_opened_by_admin boolean NOT NULL DEFAULT false,
    created_at timestamptz(3) NOT NULL,
    due_at timestamptz(3) NOT NULL,
    completed_at timestamptz(3)
);
CREATE INDEX ON deletion_requests (org_id, due_at, id) WHERE status = 'requested';

CREATE TABLE deletion_cancel_tokens (
    token_hash text PRIMARY KEY,
    request_id uuid NOT NULL REFERENCES deletion_requests ON DELETE CASCADE
);
CREATE INDEX ON deletion_cancel_tokens (request_id);

-- An administrator can bring forward only a request that its user made, and can withdraw only one
-- that an administrator opened. No caller can change is_opened_by_admin.
ALTER TABLE deletion_requests ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (due_at), DELETE ON deletion_requests TO handrail_app;
CREATE POLICY select_own_or_as_admin ON deletion_requests FOR SELECT USING (
    org_id = (SELECT get_caller_org_id())
    AND (user_id = (SELECT get_caller_id()) OR (SELECT get_caller_role()) = 'admin')
);
CREATE POLICY insert_own ON deletion_requests FOR INSERT WITH CHECK (
    org_id = (SELECT get_caller_org_id())
    AND user_id = (SELECT get_caller_id())
    AND NOT is_opened_by_admin
);
CREATE POLICY insert_as_admin ON deletion_requests FOR INSERT WITH CHECK (
    org_id = (SELECT get_caller_org_id())
    AND (SELECT get_caller_role()) = 'admin'
    AND is_opened_by_admin
    AND EXISTS (SELECT FROM users WHERE users.id = user_id AND users.status = 'deactivated')
);
CREATE POLICY update_as_admin ON deletion_requests FOR UPDATE USING (
    org_id = (SELECT get_caller_org_id())
    AND (SELECT get_caller_role()) = 'admin'
    AND status = 'requested'
    AND NOT is_opened_by_admin
);
CREATE POLICY delete_own_or_as_admin ON deletion_requests FOR DELETE USING (
    org_id = (SELECT get_caller_org_id())
    AND status = 'requested'
    AND (
        user_id = (SELECT get_caller_id())
        OR (is_opened_by_admin AND (SELECT get_caller_role()) = 'admin')
    )
);

ALTER TABLE deletion_cancel_tokens ENABLE ROW LEVEL SECURITY;
CREATE POLICY deny_all ON deletion_cancel_tokens USING (false);

-- A deactivated user cannot cancel their own request in the app, so they are emailed the link.
-- Reactivation withdraws an administrator's request, which applies only to a deactivated user.
CREATE FUNCTION update_deletion_on_status_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF NEW.status = 'deactivated' THEN
        PERFORM enqueue_job('send_deletion_mail', json_build_object('requestId', id))
        FROM deletion_requests WHERE user_id = NEW.id;
    ELSE
        DELETE FROM deletion_requests WHERE user_id = NEW.id AND is_opened_by_admin;
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER update_deletion_on_status_change AFTER UPDATE OF status ON users
    FOR EACH ROW WHEN ((OLD.status = 'deactivated') <> (NEW.status = 'deactivated'))
    EXECUTE FUNCTION update_deletion_on_status_change();
