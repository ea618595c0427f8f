-- A send increments last_sequence and holds the row's lock until it commits, so the messages of
-- one conversation commit in sequence order.
CREATE TABLE conversations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL,
    member_id uuid NOT NULL UNIQUE,
    last_sequence integer NOT NULL DEFAULT 0,
    last_message_at timestamptz(3),
    UNIQUE (member_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES users (org_id, id) ON DELETE CASCADE
);
CREATE INDEX ON conversations (org_id, last_message_at DESC, id DESC);

CREATE TABLE messages (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL,
    member_id uuid NOT NULL,
    conversation_id uuid NOT NULL,
    sequence integer NOT NULL,
    -- NULL once the sender's account is erased.
    sender_id uuid,
    client_id uuid NOT NULL,
    body text NOT NULL,
    created_at timestamptz(3) NOT NULL,
    UNIQUE (member_id, sequence),
    CONSTRAINT messages_client_id_key UNIQUE (sender_id, client_id),
    FOREIGN KEY (org_id, member_id) REFERENCES users (org_id, id) ON DELETE CASCADE,
    FOREIGN KEY (member_id, conversation_id) REFERENCES conversations (member_id, id)
        ON DELETE CASCADE,
    FOREIGN KEY (org_id, sender_id) REFERENCES users (org_id, id) ON DELETE SET NULL (sender_id)
);

CREATE TABLE conversation_reads (
    org_id uuid NOT NULL,
    member_id uuid NOT NULL,
    reader_id uuid NOT NULL,
    last_read_sequence integer NOT NULL,
    PRIMARY KEY (member_id, reader_id),
    FOREIGN KEY (org_id, member_id) REFERENCES users (org_id, id) ON DELETE CASCADE,
    FOREIGN KEY (org_id, reader_id) REFERENCES users (org_id, id) ON DELETE CASCADE
);
CREATE INDEX ON conversation_reads (reader_id);

ALTER TABLE conversations ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (last_sequence, last_message_at) ON conversations TO handrail_app;
CREATE POLICY access_in_scope ON conversations USING (
    member_id = (SELECT get_caller_id()) OR EXISTS (SELECT FROM users WHERE users.id = member_id)
);

ALTER TABLE messages ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON messages TO handrail_app;
CREATE POLICY select_in_scope ON messages FOR SELECT USING (
    member_id = (SELECT get_caller_id()) OR EXISTS (SELECT FROM users WHERE users.id = member_id)
);
CREATE POLICY insert_as_sender ON messages FOR INSERT WITH CHECK (
    sender_id = (SELECT get_caller_id()) AND EXISTS (SELECT FROM users WHERE users.id = member_id)
);

ALTER TABLE conversation_reads ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (last_read_sequence) ON conversation_reads TO handrail_app;
CREATE POLICY select_in_scope ON conversation_reads FOR SELECT USING (
    member_id = (SELECT get_caller_id()) OR EXISTS (SELECT FROM users WHERE users.id = member_id)
);
CREATE POLICY write_as_reader ON conversation_reads USING (
    reader_id = (SELECT get_caller_id()) AND EXISTS (SELECT FROM users WHERE users.id = member_id)
);

-- The delay lets a recipient who has the thread open read the message first, and the job key folds
-- a burst of messages into one notification. run_at is on the queue's clock, not the domain's.
CREATE FUNCTION schedule_message_notifications(target_member_id uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM graphile_worker.add_job(
        'notify_unread_messages',
        json_build_object('memberId', target_member_id),
        run_at => now() + interval '2 seconds',
        job_key => 'notify_unread_messages:' || target_member_id,
        job_key_mode => 'preserve_run_at'
    );
END $$;
