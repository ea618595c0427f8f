-- Announces changed rows to every server instance. A payload holds ids only, and PostgreSQL
-- delivers it when its transaction commits. src/realtime/events.ts declares the payloads.

-- Sends event once for each 150 of changed_ids, which keeps a payload under NOTIFY's 8,000 bytes.
CREATE FUNCTION publish_ids(event jsonb, changed_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    FOR start_index IN 1..coalesce(cardinality(changed_ids), 0) BY 150 LOOP
        PERFORM pg_notify(
            'handrail_events',
            (event || jsonb_build_object('ids', changed_ids[start_index:start_index + 149]))::text
        );
    END LOOP;
END $$;

-- The arguments are the resource, the audience, and the column that holds the user's or the
-- organization's id. The branches avoid dynamic SQL, which would be planned on every write.
CREATE FUNCTION publish_resource_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    changed_ids uuid[];
BEGIN
    CASE TG_ARGV[2]
        WHEN 'member_id' THEN changed_ids := ARRAY(SELECT DISTINCT member_id FROM changed_rows);
        WHEN 'user_id' THEN changed_ids := ARRAY(SELECT DISTINCT user_id FROM changed_rows);
        WHEN 'org_id' THEN changed_ids := ARRAY(SELECT DISTINCT org_id FROM changed_rows);
    END CASE;
    PERFORM publish_ids(
        jsonb_build_object('type', 'resource', 'resource', TG_ARGV[0], 'audience', TG_ARGV[1]),
        changed_ids
    );
    RETURN NULL;
END $$;

CREATE FUNCTION publish_user_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM publish_ids(jsonb_build_object('type', 'users', 'orgId', org_id), array_agg(id))
    FROM changed_rows GROUP BY org_id;
    RETURN NULL;
END $$;

CREATE FUNCTION publish_organization_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM publish_ids(
        '{"type": "resource", "resource": "me", "audience": "organization"}', ARRAY[NEW.id]
    );
    RETURN NULL;
END $$;

CREATE FUNCTION publish_session_end() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM publish_ids(
        '{"type": "sessions"}',
        ARRAY(SELECT DISTINCT user_id FROM changed_rows WHERE user_id IS NOT NULL)
    );
    RETURN NULL;
END $$;

-- The triggers run once a statement, so a bulk job sends few notifications. A trigger with a
-- transition table serves one operation, hence three for each table.
CREATE PROCEDURE create_change_triggers(table_name regclass, prefix text, function_call text)
LANGUAGE plpgsql AS $$
DECLARE
    operation text;
BEGIN
    FOREACH operation IN ARRAY ARRAY['insert', 'update', 'delete'] LOOP
        EXECUTE format(
            'CREATE TRIGGER %I AFTER %s ON %s REFERENCING %s TABLE AS changed_rows
            FOR EACH STATEMENT EXECUTE FUNCTION %s',
            prefix || '_' || operation,
            operation,
            table_name,
            CASE operation WHEN 'delete' THEN 'OLD' ELSE 'NEW' END,
            function_call
        );
    END LOOP;
END $$;
REVOKE EXECUTE ON PROCEDURE create_change_triggers FROM handrail_app;

DO $$
DECLARE
    source record;
BEGIN
    FOR source IN
        SELECT * FROM (VALUES
            ('check_ins', 'checkIns', 'scope', 'member_id'),
            ('check_in_comments', 'comments', 'scope', 'member_id'),
            ('sobriety_periods', 'sobriety', 'scope', 'member_id'),
            ('goals', 'goals', 'scope', 'member_id'),
            ('recovery_plans', 'plan', 'scope', 'member_id'),
            ('place_sessions', 'place', 'scope', 'member_id'),
            ('alerts', 'alerts', 'staff', 'member_id'),
            ('journal_entries', 'journal', 'owner', 'member_id'),
            ('gratitude_items', 'gratitude', 'owner', 'member_id'),
            ('access_records', 'dataAccess', 'owner', 'member_id'),
            ('notifications', 'notifications', 'owner', 'user_id'),
            ('notification_prefs', 'notificationPrefs', 'owner', 'user_id'),
            ('deletion_requests', 'deletionRequests', 'owner', 'user_id'),
            ('deletion_requests', 'deletionRequests', 'admins', 'org_id'),
            ('users', 'people', 'admins', 'org_id'),
            ('invites', 'people', 'admins', 'org_id'),
            ('audit_events', 'auditLog', 'admins', 'org_id'),
            ('houses', 'houses', 'organization', 'org_id')
        ) AS sources (table_name, resource, audience, id_column)
    LOOP
        CALL create_change_triggers(
            source.table_name::regclass,
            'publish_to_' || source.audience,
            format(
                'publish_resource_change(%L, %L, %L)',
                source.resource, source.audience, source.id_column
            )
        );
    END LOOP;
END $$;

CALL create_change_triggers('users', 'publish', 'publish_user_change()');

-- The missed-check-in job's own update would make every phone fetch /me at midnight.
CREATE TRIGGER publish_update AFTER UPDATE ON organizations FOR EACH ROW
    WHEN (OLD.missed_check_ins_evaluated_through IS NOT DISTINCT FROM NEW.missed_check_ins_evaluated_through)
    EXECUTE FUNCTION publish_organization_change();
CREATE TRIGGER publish_delete AFTER DELETE ON sessions REFERENCING OLD TABLE AS changed_rows
    FOR EACH STATEMENT EXECUTE FUNCTION publish_session_end();

-- Authenticates each of requests, a JSON array of {tokenHash, userIds}, and returns the members
-- in userIds whom the policy on users lets that session see; without userIds, all whom it sees.
-- A session that is not an active user's has no row. One call serves a whole batch of deliveries.
CREATE FUNCTION check_session_scopes(requests jsonb, request_time timestamptz)
RETURNS TABLE (request_index integer, caller_role user_role, visible_ids uuid[])
LANGUAGE plpgsql AS $$
DECLARE
    token_hash text;
    requested_ids uuid[];
BEGIN
    request_index := -1;
    FOR token_hash, requested_ids IN
        SELECT * FROM jsonb_to_recordset(requests) AS request ("tokenHash" text, "userIds" uuid[])
    LOOP
        request_index := request_index + 1;
        SELECT role INTO caller_role FROM authenticate_session(token_hash, request_time)
        WHERE status = 'active';
        CONTINUE WHEN NOT FOUND;

        IF requested_ids IS NULL AND caller_role <> 'member' THEN
            visible_ids := ARRAY(SELECT id FROM users WHERE role = 'member');
        ELSIF cardinality(requested_ids) > 0 THEN
            visible_ids := ARRAY(
                SELECT id FROM users WHERE id = ANY (requested_ids) AND role = 'member'
            );
        ELSE
            visible_ids := '{}';
        END IF;
        PERFORM set_config('role', 'none', true);
        RETURN NEXT;
    END LOOP;
END $$;
REVOKE EXECUTE ON FUNCTION check_session_scopes FROM handrail_app;
