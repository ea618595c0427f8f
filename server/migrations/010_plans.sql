CREATE TABLE recovery_plans (
    member_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    triggers text NOT NULL DEFAULT '',
    coping_steps text NOT NULL DEFAULT '',
    support_contacts text NOT NULL DEFAULT '',
    -- Each section has its own time of last change, so that an edit of one cannot undo another's.
    triggers_updated_at timestamptz(3),
    coping_steps_updated_at timestamptz(3),
    support_contacts_updated_at timestamptz(3),
    updated_at timestamptz(3) NOT NULL
);

ALTER TABLE recovery_plans ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON recovery_plans TO handrail_app;
CREATE POLICY select_in_scope ON recovery_plans FOR SELECT USING (
    member_id = (SELECT get_caller_id()) OR EXISTS (SELECT FROM users WHERE users.id = member_id)
);
CREATE POLICY insert_own ON recovery_plans FOR INSERT
    WITH CHECK (member_id = (SELECT get_caller_id()));
CREATE POLICY update_own ON recovery_plans FOR UPDATE USING (member_id = (SELECT get_caller_id()));
