CREATE TYPE check_in_kind AS ENUM ('daily', 'weekly');

CREATE TABLE check_ins (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL,
    member_id uuid NOT NULL,
    kind check_in_kind NOT NULL,
    local_date date NOT NULL,
    -- local_date for a daily check-in, and the Monday of its ISO week for a weekly one.
    period_start date NOT NULL GENERATED ALWAYS AS (
        CASE kind
            WHEN 'daily' THEN local_date
            ELSE local_date - (extract(isodow FROM local_date)::integer - 1)
        END
    ) STORED,
    mood smallint NOT NULL CHECK (mood BETWEEN 1 AND 5),
    craving smallint NOT NULL CHECK (craving BETWEEN 0 AND 10),
    sleep_hours real NOT NULL CHECK (sleep_hours BETWEEN 0 AND 24),
    note text,
    wins text,
    challenges text,
    -- created_at and updated_at are the phone's times; received_at is the server's.
    created_at timestamptz(3) NOT NULL,
    updated_at timestamptz(3) NOT NULL,
    received_at timestamptz(3) NOT NULL,
    UNIQUE (member_id, id),
    CONSTRAINT check_ins_period_key UNIQUE (member_id, kind, period_start),
    FOREIGN KEY (org_id, member_id) REFERENCES users (org_id, id) ON DELETE CASCADE
);
CREATE INDEX ON check_ins (member_id, local_date DESC, kind DESC);
CREATE INDEX ON check_ins (org_id, local_date) INCLUDE (member_id) WHERE kind = 'daily';

ALTER TABLE check_ins ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON check_ins TO handrail_app;
CREATE POLICY select_in_scope ON check_ins FOR SELECT USING (
    member_id = (SELECT get_caller_id()) OR EXISTS (SELECT FROM users WHERE users.id = member_id)
);
CREATE POLICY insert_own ON check_ins FOR INSERT WITH CHECK (member_id = (SELECT get_caller_id()));
CREATE POLICY update_own ON check_ins FOR UPDATE USING (member_id = (SELECT get_caller_id()));
