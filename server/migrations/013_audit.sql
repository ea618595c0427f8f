CREATE TYPE access_resource AS ENUM ('check_ins', 'goals', 'plan', 'place', 'messages');

CREATE TABLE access_records (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL,
    member_id uuid NOT NULL,
    -- NULL once the reader's account is erased.
    reader_id uuid,
    resource access_resource NOT NULL,
    created_at timestamptz(3) NOT NULL,
    FOREIGN KEY (org_id, member_id) REFERENCES users (org_id, id) ON DELETE CASCADE,
    FOREIGN KEY (org_id, reader_id) REFERENCES users (org_id, id) ON DELETE SET NULL (reader_id)
);
CREATE INDEX ON access_records (member_id, created_at DESC, id DESC);
CREATE INDEX ON access_records (org_id, created_at DESC, id DESC);
CREATE INDEX ON access_records (reader_id, member_id, resource, created_at);

-- details holds no user's id, name or email, so that erasing target_user_id leaves nothing behind.
CREATE TABLE audit_events (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES organizations,
    -- NULL once the actor's account is erased.
    actor_id uuid,
    action text NOT NULL,
    target_user_id uuid,
    details jsonb NOT NULL DEFAULT '{}',
    created_at timestamptz(3) NOT NULL,
    FOREIGN KEY (org_id, actor_id) REFERENCES users (org_id, id) ON DELETE SET NULL (actor_id),
    FOREIGN KEY (org_id, target_user_id) REFERENCES users (org_id, id) ON DELETE CASCADE
);
CREATE INDEX ON audit_events (org_id, created_at DESC, id DESC);
CREATE INDEX ON audit_events (target_user_id);

ALTER TABLE access_records ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON access_records TO handrail_app;
CREATE POLICY select_own_or_as_admin ON access_records FOR SELECT USING (
    member_id = (SELECT get_caller_id())
    OR (org_id = (SELECT get_caller_org_id()) AND (SELECT get_caller_role()) = 'admin')
);

ALTER TABLE audit_events ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON audit_events TO handrail_app;
CREATE POLICY access_as_admin ON audit_events
    USING (org_id = (SELECT get_caller_org_id()) AND (SELECT get_caller_role()) = 'admin')
    WITH CHECK (
        actor_id = (SELECT get_caller_id()) AND (SELECT get_caller_role()) = 'admin'
    );

-- Records the caller's read, unless the same read was recorded in the hour before read_time.
CREATE FUNCTION record_access(
    target_member_id uuid, target_resource access_resource, read_time timestamptz
) RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    -- A reader that fails to get the lock is concurrent with one that is recording the same read.
    IF pg_try_advisory_xact_lock(
        hashtextextended(concat(get_caller_id(), target_member_id, target_resource), 0)
    ) THEN
        INSERT INTO access_records (org_id, member_id, reader_id, resource, created_at)
        SELECT get_caller_org_id(), target_member_id, get_caller_id(), target_resource, read_time
        WHERE NOT EXISTS (
            SELECT FROM access_records
            WHERE reader_id = get_caller_id()
                AND member_id = target_member_id
                AND resource = target_resource
                AND created_at > read_time - interval '1 hour'
        );
    END IF;
END $$;
