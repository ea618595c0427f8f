-- Requests run as handrail_app, to which the row-level security policies apply. Roles are
-- cluster-wide, so another database may have created this one, or be creating it right now.
DO $$
BEGIN
    IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'handrail_app') THEN
        CREATE ROLE handrail_app NOLOGIN;
    END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$;

-- From PostgreSQL 16, a role's creator is a member without the SET option, so membership is
-- tested by switching to the role.
DO $$
BEGIN
    SET LOCAL ROLE handrail_app;
    RESET ROLE;
EXCEPTION WHEN insufficient_privilege THEN
    BEGIN
        GRANT handrail_app TO CURRENT_USER;
    EXCEPTION WHEN unique_violation THEN NULL;
    END;
END $$;

ALTER DEFAULT PRIVILEGES REVOKE EXECUTE ON FUNCTIONS FROM PUBLIC;
ALTER DEFAULT PRIVILEGES IN SCHEMA public GRANT EXECUTE ON FUNCTIONS TO handrail_app;

CREATE TYPE user_role AS ENUM ('member', 'coach', 'house_manager', 'admin');
CREATE TYPE user_status AS ENUM ('invited', 'active', 'deactivated');

-- A transaction-local setting reverts to '', not NULL. Policies wrap these calls in (SELECT ...)
-- so that each is evaluated once a statement.
CREATE FUNCTION get_caller_id() RETURNS uuid LANGUAGE sql STABLE
    RETURN nullif(current_setting('handrail.user_id', true), '')::uuid;
CREATE FUNCTION get_caller_org_id() RETURNS uuid LANGUAGE sql STABLE
    RETURN nullif(current_setting('handrail.org_id', true), '')::uuid;
CREATE FUNCTION get_caller_house_id() RETURNS uuid LANGUAGE sql STABLE
    RETURN nullif(current_setting('handrail.house_id', true), '')::uuid;
CREATE FUNCTION get_caller_role() RETURNS user_role LANGUAGE sql STABLE
    RETURN nullif(current_setting('handrail.role', true), '')::user_role;

CREATE TABLE organizations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    timezone text NOT NULL,
    -- A check-in that was queued under an earlier zone stays acceptable.
    previous_timezones text[] NOT NULL DEFAULT '{}',
    timezone_changed_at timestamptz(3),
    place_checkin_enabled boolean NOT NULL DEFAULT false,
    weekly_checkin_enabled boolean NOT NULL DEFAULT true,
    weekly_due_weekday smallint NOT NULL DEFAULT 7 CHECK (weekly_due_weekday BETWEEN 1 AND 7),
    crisis_phone text NOT NULL DEFAULT '988',
    emergency_phone text NOT NULL DEFAULT '911',
    program_phone text,
    created_at timestamptz(3) NOT NULL
);

CREATE TABLE houses (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES organizations,
    name text NOT NULL,
    UNIQUE (org_id, id)
);
CREATE UNIQUE INDEX houses_name_key ON houses (org_id, lower(name));

-- An invite creates the row, so that a person can be assigned before accepting.
CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES organizations,
    role user_role NOT NULL,
    status user_status NOT NULL,
    -- Stored trimmed and in lower case.
    email text NOT NULL,
    display_name text NOT NULL,
    house_id uuid,
    coach_id uuid CHECK (coach_id IS NULL OR role = 'member'),
    agreed_at timestamptz(3),
    -- The latest of invite acceptance and reactivation.
    activated_at timestamptz(3),
    created_at timestamptz(3) NOT NULL,
    UNIQUE (org_id, id),
    CONSTRAINT users_email_key UNIQUE (email, org_id),
    CONSTRAINT users_house_fkey FOREIGN KEY (org_id, house_id) REFERENCES houses (org_id, id),
    CONSTRAINT users_coach_fkey FOREIGN KEY (org_id, coach_id) REFERENCES users (org_id, id)
        ON DELETE SET NULL (coach_id)
);
CREATE INDEX ON users (coach_id);
CREATE INDEX ON users (house_id);
CREATE INDEX ON users (org_id, role);
-- Enum comparisons are not leakproof, so under a policy only a partial index can filter by role.
CREATE INDEX ON users (org_id) WHERE role <> 'member';

CREATE TABLE credentials (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    password_hash text NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    token_hash text NOT NULL UNIQUE,
    -- NULL once the account is erased; the row then only answers account_erased.
    user_id uuid REFERENCES users ON DELETE SET NULL,
    created_at timestamptz(3) NOT NULL,
    last_used_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);

ALTER TABLE organizations ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE ON organizations TO handrail_app;
CREATE POLICY select_own ON organizations FOR SELECT USING (id = (SELECT get_caller_org_id()));
CREATE POLICY update_as_admin ON organizations FOR UPDATE
    USING (id = (SELECT get_caller_org_id()) AND (SELECT get_caller_role()) = 'admin');

ALTER TABLE houses ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE, DELETE ON houses TO handrail_app;
CREATE POLICY select_in_organization ON houses FOR SELECT
    USING (org_id = (SELECT get_caller_org_id()));
CREATE POLICY write_as_admin ON houses
    USING (org_id = (SELECT get_caller_org_id()) AND (SELECT get_caller_role()) = 'admin');

-- select_in_scope is the one definition of whom a caller sees. The read policy of every member
-- table requires that its member's row passes it.
ALTER TABLE users ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON users TO handrail_app;
CREATE POLICY select_in_scope ON users FOR SELECT USING (
    org_id = (SELECT get_caller_org_id())
    AND (
        (SELECT get_caller_role()) = 'admin'
        OR id = (SELECT get_caller_id())
        OR role <> 'member'
        OR coach_id = (SELECT get_caller_id() WHERE get_caller_role() = 'coach')
        OR house_id = (SELECT get_caller_house_id() WHERE get_caller_role() = 'house_manager')
    )
);
CREATE POLICY insert_as_admin ON users FOR INSERT WITH CHECK (
    org_id = (SELECT get_caller_org_id())
    AND (SELECT get_caller_role()) = 'admin'
    AND status = 'invited'
);
CREATE POLICY update_self_or_as_admin ON users FOR UPDATE USING (
    org_id = (SELECT get_caller_org_id())
    AND (id = (SELECT get_caller_id()) OR (SELECT get_caller_role()) = 'admin')
);

-- A policy cannot restrict columns. An administrator who could change another user's email could
-- reset that password and read the journal.
CREATE FUNCTION guard_user_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NEW.email <> OLD.email AND OLD.id <> get_caller_id() THEN
        RAISE insufficient_privilege USING MESSAGE = 'users.email can be changed only by its user';
    END IF;
    IF get_caller_role() <> 'admin'
        AND (NEW.role, NEW.status, NEW.house_id, NEW.coach_id)
            IS DISTINCT FROM (OLD.role, OLD.status, OLD.house_id, OLD.coach_id) THEN
        RAISE insufficient_privilege
            USING MESSAGE = 'role, status, house_id and coach_id can be changed only by an admin';
    END IF;
    RETURN NEW;
END $$;
CREATE TRIGGER guard_user_update BEFORE UPDATE ON users
    FOR EACH ROW WHEN (current_user = 'handrail_app') EXECUTE FUNCTION guard_user_update();

ALTER TABLE credentials ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE (password_hash) ON credentials TO handrail_app;
CREATE POLICY access_own ON credentials USING (user_id = (SELECT get_caller_id()));

ALTER TABLE sessions ENABLE ROW LEVEL SECURITY;
GRANT SELECT, DELETE ON sessions TO handrail_app;
CREATE POLICY access_own ON sessions USING (user_id = (SELECT get_caller_id()));

-- Returns the session for session_token_hash, unless it was last used 30 days or more before
-- request_time. For an active user it also switches the transaction to the restricted role and
-- sets the identity that the policies read.
CREATE FUNCTION authenticate_session(session_token_hash text, request_time timestamptz)
RETURNS TABLE (
    session_id uuid, user_id uuid, org_id uuid, role user_role, status user_status, timezone text
) LANGUAGE plpgsql AS $$
DECLARE
    caller_house_id uuid;
    previous_use timestamptz;
BEGIN
    SELECT s.id, u.id, u.org_id, u.role, u.status, o.timezone, u.house_id, s.last_used_at
    INTO session_id, user_id, org_id, role, status, timezone, caller_house_id, previous_use
    FROM sessions s
    LEFT JOIN users u ON u.id = s.user_id
    LEFT JOIN organizations o ON o.id = u.org_id
    WHERE s.token_hash = session_token_hash
        AND (s.user_id IS NULL OR s.last_used_at > request_time - interval '720 hours');
    IF NOT FOUND THEN
        RETURN;
    END IF;

    IF status = 'active' THEN
        -- Hourly precision keeps most reads free of writes.
        IF previous_use < request_time - interval '1 hour' THEN
            UPDATE sessions SET last_used_at = request_time
            WHERE id = (SELECT id FROM sessions WHERE id = session_id FOR NO KEY UPDATE SKIP LOCKED);
        END IF;
        PERFORM
            set_config('handrail.user_id', user_id::text, true),
            set_config('handrail.org_id', org_id::text, true),
            set_config('handrail.role', role::text, true),
            set_config('handrail.house_id', coalesce(caller_house_id::text, ''), true),
            set_config('role', 'handrail_app', true);
    END IF;
    RETURN NEXT;
END $$;
REVOKE EXECUTE ON FUNCTION authenticate_session FROM handrail_app;

-- The restricted role has no access to the job queue's schema. A higher job_priority runs later.
CREATE FUNCTION enqueue_job(job_name text, payload json, job_priority integer DEFAULT 0)
RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM graphile_worker.add_job(job_name, payload, priority => job_priority);
END $$;

-- The member's active coach and house managers or, when there are none, the administrators.
CREATE FUNCTION get_responsible_staff_ids(target_member_id uuid) RETURNS uuid[]
LANGUAGE sql STABLE RETURN (
    SELECT coalesce(
        (
            SELECT array_agg(staff.id) FROM users staff
            WHERE staff.org_id = member.org_id
                AND staff.role IN ('coach', 'house_manager', 'admin')
                AND staff.status = 'active'
                AND (
                    (staff.role <> 'house_manager' AND staff.id = member.coach_id)
                    OR (staff.role = 'house_manager' AND staff.house_id = member.house_id)
                )
        ),
        (
            SELECT array_agg(staff.id) FROM users staff
            WHERE staff.org_id = member.org_id AND staff.role = 'admin' AND staff.status = 'active'
        ),
        '{}'
    )
    FROM users member WHERE member.id = target_member_id
);
