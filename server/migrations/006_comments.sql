CREATE TABLE check_in_comments (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL,
    member_id uuid NOT NULL,
    check_in_id uuid NOT NULL,
    -- NULL once the author's account is erased.
    author_id uuid,
    text text NOT NULL,
    created_at timestamptz(3) NOT NULL,
    FOREIGN KEY (org_id, member_id) REFERENCES users (org_id, id) ON DELETE CASCADE,
    FOREIGN KEY (member_id, check_in_id) REFERENCES check_ins (member_id, id) ON DELETE CASCADE,
    FOREIGN KEY (org_id, author_id) REFERENCES users (org_id, id) ON DELETE SET NULL (author_id)
);
CREATE INDEX ON check_in_comments (member_id, check_in_id, created_at);
CREATE INDEX ON check_in_comments (author_id);

ALTER TABLE check_in_comments ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON check_in_comments TO handrail_app;
CREATE POLICY select_in_scope ON check_in_comments FOR SELECT USING (
    member_id = (SELECT get_caller_id()) OR EXISTS (SELECT FROM users WHERE users.id = member_id)
);
CREATE POLICY insert_as_staff ON check_in_comments FOR INSERT WITH CHECK (
    author_id = (SELECT get_caller_id())
    AND (SELECT get_caller_role()) <> 'member' AND EXISTS (SELECT FROM users WHERE users.id = member_id)
);
