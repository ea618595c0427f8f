-- A deleted goal keeps its row, without text, so that an older queued write cannot restore it.
CREATE TABLE goals (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    member_id uuid NOT NULL,
    -- NULL once the creator's account is erased.
    created_by_id uuid,
    is_coach_set boolean NOT NULL,
    title text NOT NULL,
    detail text,
    due_date date,
    completed_at timestamptz(3),
    -- Completion has its own time of last change, so that an edit of the title cannot undo it.
    completion_updated_at timestamptz(3),
    is_completion_notified boolean NOT NULL DEFAULT false,
    archived_at timestamptz(3),
    created_at timestamptz(3) NOT NULL,
    updated_at timestamptz(3) NOT NULL,
    deleted_at timestamptz(3),
    FOREIGN KEY (org_id, member_id) REFERENCES users (org_id, id) ON DELETE CASCADE,
    FOREIGN KEY (org_id, created_by_id) REFERENCES users (org_id, id)
        ON DELETE SET NULL (created_by_id)
);
CREATE INDEX ON goals (member_id, created_at DESC, id DESC);
CREATE INDEX ON goals (created_by_id);

ALTER TABLE goals ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON goals TO handrail_app;
CREATE POLICY select_in_scope ON goals FOR SELECT USING (
    member_id = (SELECT get_caller_id()) OR EXISTS (SELECT FROM users WHERE users.id = member_id)
);
CREATE POLICY insert_own ON goals FOR INSERT
    WITH CHECK (member_id = (SELECT get_caller_id()) AND NOT is_coach_set);
CREATE POLICY update_own ON goals FOR UPDATE USING (member_id = (SELECT get_caller_id()));
CREATE POLICY write_as_staff ON goals USING (
    is_coach_set
    AND (SELECT get_caller_role()) <> 'member' AND EXISTS (SELECT FROM users WHERE users.id = member_id)
);
