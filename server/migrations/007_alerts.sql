CREATE TYPE alert_type AS ENUM ('high_craving', 'low_mood_streak', 'missed_checkin');
CREATE TYPE alert_status AS ENUM ('open', 'acknowledged', 'resolved');

CREATE TABLE alerts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL,
    member_id uuid NOT NULL,
    type alert_type NOT NULL,
    status alert_status NOT NULL DEFAULT 'open',
    note text,
    created_at timestamptz(3) NOT NULL,
    last_occurred_at timestamptz(3) NOT NULL,
    acknowledged_by_id uuid,
    acknowledged_at timestamptz(3),
    resolved_by_id uuid,
    resolved_at timestamptz(3),
    UNIQUE (member_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES users (org_id, id) ON DELETE CASCADE,
    FOREIGN KEY (org_id, acknowledged_by_id) REFERENCES users (org_id, id)
        ON DELETE SET NULL (acknowledged_by_id),
    FOREIGN KEY (org_id, resolved_by_id) REFERENCES users (org_id, id)
        ON DELETE SET NULL (resolved_by_id)
);
CREATE UNIQUE INDEX alerts_unresolved_key ON alerts (member_id, type) WHERE status <> 'resolved';
CREATE INDEX ON alerts (org_id, last_occurred_at DESC, id DESC) WHERE status <> 'resolved';
CREATE INDEX ON alerts (org_id, resolved_at DESC, id DESC) WHERE status = 'resolved';

-- The values that caused an alert, as they were then: a later edit of the check-in leaves them.
CREATE TABLE alert_occurrences (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    member_id uuid NOT NULL,
    alert_id uuid NOT NULL,
    local_date date NOT NULL,
    check_in_id uuid,
    mood smallint,
    craving smallint,
    sleep_hours real,
    created_at timestamptz(3) NOT NULL,
    FOREIGN KEY (member_id, alert_id) REFERENCES alerts (member_id, id) ON DELETE CASCADE,
    FOREIGN KEY (member_id, check_in_id) REFERENCES check_ins (member_id, id) ON DELETE CASCADE
);
CREATE INDEX ON alert_occurrences (alert_id, created_at);
CREATE INDEX ON alert_occurrences (member_id, check_in_id);

ALTER TABLE alerts ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE (status, note, acknowledged_by_id, acknowledged_at, resolved_by_id, resolved_at)
    ON alerts TO handrail_app;
CREATE POLICY access_as_staff ON alerts USING (
    (SELECT get_caller_role()) <> 'member' AND EXISTS (SELECT FROM users WHERE users.id = member_id)
);

ALTER TABLE alert_occurrences ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON alert_occurrences TO handrail_app;
CREATE POLICY select_as_staff ON alert_occurrences FOR SELECT USING (
    (SELECT get_caller_role()) <> 'member' AND EXISTS (SELECT FROM users WHERE users.id = member_id)
);
