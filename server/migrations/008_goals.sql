-- A deleted goal keeps its row, without text, so that a queued write cannot restore it. The key
-- includes member_id, so that a conflict reveals nothing of another member's ids.
CREATE TABLE goals (
    id uuid NOT NULL,
    org_id uuid NOT NULL,
    member_id uuid NOT NULL,
    -- NULL once the creator's account is erased.
    created_by_id uuid,
    is_coach_set boolean NOT NULL,
    title text NOT NULL,
    detail text,
    due_date date,
    -- Completion and archival each have their own time of last change, so that an edit of the
    -- title cannot undo them.
    completed_at timestamptz(3),
    completion_updated_at timestamptz(3),
    is_completion_notified boolean NOT NULL DEFAULT false,
    archived_at timestamptz(3) CHECK (archived_at IS NULL OR is_coach_set),
    archival_updated_at timestamptz(3),
    created_at timestamptz(3) NOT NULL,
    updated_at timestamptz(3) NOT NULL,
    deleted_at timestamptz(3)
        CHECK (deleted_at IS NULL OR (NOT is_coach_set AND title = '' AND detail IS NULL)),
    PRIMARY KEY (member_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES users (org_id, id) ON DELETE CASCADE,
    FOREIGN KEY (org_id, created_by_id) REFERENCES users (org_id, id)
        ON DELETE SET NULL (created_by_id)
);
CREATE INDEX ON goals (created_by_id);

ALTER TABLE goals ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (
    title, detail, due_date, completed_at, completion_updated_at, is_completion_notified,
    archived_at, archival_updated_at, updated_at, deleted_at
) ON goals TO handrail_app;
CREATE POLICY select_in_scope ON goals FOR SELECT USING (
    member_id = (SELECT get_caller_id()) OR EXISTS (SELECT FROM users WHERE users.id = member_id)
);
CREATE POLICY insert_own ON goals FOR INSERT
    WITH CHECK (member_id = (SELECT get_caller_id()) AND NOT is_coach_set);
CREATE POLICY update_own ON goals FOR UPDATE USING (member_id = (SELECT get_caller_id()));
CREATE POLICY write_as_staff ON goals USING (
    is_coach_set
    AND (SELECT get_caller_role()) <> 'member'
    AND EXISTS (SELECT FROM users WHERE users.id = member_id)
);

-- A policy cannot restrict columns by row.
CREATE FUNCTION guard_goal_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF OLD.member_id <> get_caller_id() THEN
        IF (NEW.completed_at, NEW.completion_updated_at, NEW.is_completion_notified) IS DISTINCT FROM
            (OLD.completed_at, OLD.completion_updated_at, OLD.is_completion_notified) THEN
            RAISE insufficient_privilege
                USING MESSAGE = 'The completion of a goal can be changed only by its member';
        END IF;
    ELSIF OLD.is_coach_set AND (
        NEW.title, NEW.detail, NEW.due_date, NEW.archived_at, NEW.archival_updated_at, NEW.updated_at
    ) IS DISTINCT FROM (
        OLD.title, OLD.detail, OLD.due_date, OLD.archived_at, OLD.archival_updated_at, OLD.updated_at
    ) THEN
        RAISE insufficient_privilege
            USING MESSAGE = 'A member can change only the completion of a coach-set goal';
    END IF;
    RETURN NEW;
END $$;
CREATE TRIGGER guard_goal_update BEFORE UPDATE ON goals
    FOR EACH ROW WHEN (current_user = 'handrail_app') EXECUTE FUNCTION guard_goal_update();
