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

ALTER TABLE deletion_requests ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE ON deletion_requests TO handrail_app;
CREATE POLICY access_own_or_as_admin ON deletion_requests USING (
    org_id = (SELECT get_caller_org_id())
    AND (user_id = (SELECT get_caller_id()) OR (SELECT get_caller_role()) = 'admin')
);
