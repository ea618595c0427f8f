CREATE TABLE sobriety_periods (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL,
    member_id uuid NOT NULL,
    start_date date NOT NULL,
    ended_at date CHECK (ended_at >= start_date),
    updated_at timestamptz(3) NOT NULL,
    FOREIGN KEY (org_id, member_id) REFERENCES users (org_id, id) ON DELETE CASCADE
);
CREATE INDEX ON sobriety_periods (member_id, start_date);
CREATE UNIQUE INDEX sobriety_periods_current_key ON sobriety_periods (member_id)
    WHERE ended_at IS NULL;

ALTER TABLE sobriety_periods ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON sobriety_periods TO handrail_app;
CREATE POLICY select_in_scope ON sobriety_periods FOR SELECT USING (
    member_id = (SELECT get_caller_id()) OR EXISTS (SELECT FROM users WHERE users.id = member_id)
);
CREATE POLICY insert_own ON sobriety_periods FOR INSERT
    WITH CHECK (member_id = (SELECT get_caller_id()));
CREATE POLICY update_own ON sobriety_periods FOR UPDATE USING (member_id = (SELECT get_caller_id()));
