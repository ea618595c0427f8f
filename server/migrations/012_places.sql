CREATE TYPE place_end_reason AS ENUM ('member', 'stale', 'disabled', 'deactivated');

CREATE TABLE place_sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL,
    member_id uuid NOT NULL,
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
CREATE INDEX ON place_sessions (member_id, started_at DESC);
CREATE UNIQUE INDEX place_sessions_open_key ON place_sessions (member_id) WHERE ended_at IS NULL;

ALTER TABLE place_sessions ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON place_sessions TO handrail_app;
CREATE POLICY select_in_scope ON place_sessions FOR SELECT USING (
    member_id = (SELECT get_caller_id()) OR EXISTS (SELECT FROM users WHERE users.id = member_id)
);
CREATE POLICY insert_own ON place_sessions FOR INSERT
    WITH CHECK (member_id = (SELECT get_caller_id()));
CREATE POLICY update_own ON place_sessions FOR UPDATE USING (member_id = (SELECT get_caller_id()));
