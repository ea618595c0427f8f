-- A deleted entry or item keeps its row, without text, so that a queued write cannot restore
-- it. The key includes member_id, so that a conflict reveals nothing of another's ids.
CREATE TABLE journal_entries (
    member_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    body text NOT NULL,
    created_at timestamptz(3) NOT NULL,
    updated_at timestamptz(3) NOT NULL,
    deleted_at timestamptz(3) CHECK (deleted_at IS NULL OR body = ''),
    PRIMARY KEY (member_id, id)
);
CREATE INDEX ON journal_entries (member_id, created_at DESC, id DESC) WHERE deleted_at IS NULL;

CREATE TABLE gratitude_items (
    member_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    text text NOT NULL,
    created_at timestamptz(3) NOT NULL,
    updated_at timestamptz(3) NOT NULL,
    deleted_at timestamptz(3) CHECK (deleted_at IS NULL OR text = ''),
    PRIMARY KEY (member_id, id)
);
CREATE INDEX ON gratitude_items (member_id, created_at DESC, id DESC) WHERE deleted_at IS NULL;

ALTER TABLE journal_entries ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON journal_entries TO handrail_app;
CREATE POLICY access_own ON journal_entries USING (member_id = (SELECT get_caller_id()));

ALTER TABLE gratitude_items ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON gratitude_items TO handrail_app;
CREATE POLICY access_own ON gratitude_items USING (member_id = (SELECT get_caller_id()));
