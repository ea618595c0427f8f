-- Most urgent first: the roster and the alert list sort by this order.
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
    -- The first acknowledgement or resolution by staff. Unlike acknowledged_at, it survives a reopening.
    first_responded_at timestamptz(3),
    acknowledged_by_id uuid,
    acknowledged_at timestamptz(3),
    resolved_by_id uuid,
    resolved_at timestamptz(3),
    -- Tells a resolution by a late check-in from one by an erased account; neither has a resolver.
    is_auto_resolved boolean NOT NULL DEFAULT false,
    UNIQUE (member_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES users (org_id, id) ON DELETE CASCADE,
    FOREIGN KEY (org_id, acknowledged_by_id) REFERENCES users (org_id, id)
        ON DELETE SET NULL (acknowledged_by_id),
    FOREIGN KEY (org_id, resolved_by_id) REFERENCES users (org_id, id)
        ON DELETE SET NULL (resolved_by_id)
);
CREATE UNIQUE INDEX alerts_unresolved_key ON alerts (member_id, type) WHERE status <> 'resolved';
CREATE INDEX ON alerts (org_id, type, last_occurred_at DESC, id DESC) WHERE status <> 'resolved';
CREATE INDEX ON alerts (org_id, resolved_at DESC, id DESC) WHERE status = 'resolved';
CREATE INDEX ON alerts (org_id, created_at);
CREATE INDEX ON alerts (acknowledged_by_id) WHERE acknowledged_by_id IS NOT NULL;
CREATE INDEX ON alerts (resolved_by_id) WHERE resolved_by_id IS NOT NULL;

-- The values that caused an alert, as they were then: a later edit of the check-in leaves them.
-- A low-mood streak has a row for each of its dates. A missed date has no values, and gets a
-- check_in_id when its check-in arrives late.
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
GRANT SELECT, UPDATE (
    status, note, first_responded_at, acknowledged_by_id, acknowledged_at, resolved_by_id, resolved_at
) ON alerts TO handrail_app;
CREATE POLICY access_as_staff ON alerts USING (
    (SELECT get_caller_role()) <> 'member' AND EXISTS (SELECT FROM users WHERE users.id = member_id)
);

ALTER TABLE alert_occurrences ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON alert_occurrences TO handrail_app;
CREATE POLICY select_as_staff ON alert_occurrences FOR SELECT USING (
    (SELECT get_caller_role()) <> 'member' AND EXISTS (SELECT FROM users WHERE users.id = member_id)
);

-- The last local date that record_missed_check_ins has evaluated; NULL before its first run.
ALTER TABLE organizations ADD COLUMN missed_check_ins_evaluated_through date;

-- Creates or reopens the unresolved alert of target_type for each of member_ids.
CREATE FUNCTION open_alerts(member_ids uuid[], target_type alert_type, occurrence_time timestamptz)
RETURNS SETOF alerts LANGUAGE sql AS $$
    INSERT INTO alerts (org_id, member_id, type, created_at, last_occurred_at)
    SELECT org_id, id, target_type, occurrence_time, occurrence_time
    FROM users WHERE id = ANY (member_ids)
    ON CONFLICT (member_id, type) WHERE status <> 'resolved' DO UPDATE
    SET status = 'open',
        last_occurred_at = greatest(alerts.last_occurred_at, occurrence_time),
        acknowledged_by_id = NULL,
        acknowledged_at = NULL
    RETURNING *
$$;

-- Opens an alert with the current values of check_in_ids, and notifies the responsible staff.
CREATE FUNCTION raise_support_alert(
    target_member_id uuid, target_type alert_type, check_in_ids uuid[], occurrence_time timestamptz
) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
    target_alert_id uuid;
BEGIN
    SELECT id INTO target_alert_id
    FROM open_alerts(ARRAY[target_member_id], target_type, occurrence_time);

    INSERT INTO alert_occurrences
        (member_id, alert_id, local_date, check_in_id, mood, craving, sleep_hours, created_at)
    SELECT member_id, target_alert_id, local_date, id, mood, craving, sleep_hours, occurrence_time
    FROM check_ins c
    WHERE id = ANY (check_in_ids)
        -- Overlapping streaks share dates; a higher craving on the same check-in is a new row.
        AND (
            target_type = 'high_craving'
            OR NOT EXISTS (
                SELECT FROM alert_occurrences o
                WHERE o.alert_id = target_alert_id AND o.check_in_id = c.id
            )
        );

    PERFORM create_notifications(
        get_responsible_staff_ids(target_member_id),
        'support_alert', target_member_id, target_alert_id, occurrence_time
    );
END $$;

CREATE FUNCTION apply_high_craving_rule(check_in check_ins, request_time timestamptz)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    IF NOT EXISTS (
        SELECT FROM alert_occurrences o JOIN alerts a ON a.id = o.alert_id
        WHERE o.member_id = check_in.member_id
            AND o.check_in_id = check_in.id
            AND a.type = 'high_craving'
            AND o.craving >= check_in.craving
    ) THEN
        PERFORM raise_support_alert(
            check_in.member_id, 'high_craving', ARRAY[check_in.id], request_time
        );
    END IF;
END $$;

-- check_in can be the first, second or third date of a streak, since arrival order is arbitrary.
CREATE FUNCTION apply_low_mood_rule(check_in check_ins, request_time timestamptz)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
    streak_ids uuid[];
BEGIN
    -- Consecutive dates share the difference between the date and its row number.
    SELECT array_agg(id) INTO streak_ids
    FROM (
        SELECT id, local_date - (row_number() OVER (ORDER BY local_date))::integer AS streak_key
        FROM check_ins
        WHERE member_id = check_in.member_id
            AND kind = 'daily'
            AND mood <= 2
            AND local_date BETWEEN check_in.local_date - 2 AND check_in.local_date + 2
    ) low_mood_check_ins
    GROUP BY streak_key
    HAVING count(*) >= 3;

    -- A streak is new when at least one of its check-ins has not been alerted on.
    IF EXISTS (
        SELECT unnest(streak_ids)
        EXCEPT
        SELECT o.check_in_id FROM alert_occurrences o JOIN alerts a ON a.id = o.alert_id
        WHERE o.member_id = check_in.member_id
            AND o.check_in_id = ANY (streak_ids)
            AND a.type = 'low_mood_streak'
    ) THEN
        PERFORM raise_support_alert(
            check_in.member_id, 'low_mood_streak', streak_ids, request_time
        );
    END IF;
END $$;

-- Links check_in to its missed date, and resolves the alert once no date lacks a check-in.
CREATE FUNCTION apply_late_arrival_rule(check_in check_ins, request_time timestamptz)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    UPDATE alert_occurrences SET check_in_id = check_in.id
    WHERE member_id = check_in.member_id
        AND check_in_id IS NULL
        AND local_date = check_in.local_date;
    IF FOUND THEN
        UPDATE alerts a
        SET status = 'resolved',
            resolved_at = request_time,
            is_auto_resolved = true,
            note = concat_ws(E'\n', note, 'Checked in on time. It reached us after midnight.')
        WHERE member_id = check_in.member_id
            AND type = 'missed_checkin'
            AND status <> 'resolved'
            AND NOT EXISTS (
                SELECT FROM alert_occurrences WHERE alert_id = a.id AND check_in_id IS NULL
            );
    END IF;
END $$;

-- Applies the alert rules to one of the caller's check-ins. Members have no access to alerts, hence
-- SECURITY DEFINER. checkInAlerts.ts repeats the thresholds to skip this call.
CREATE FUNCTION record_check_in_alerts(target_check_in_id uuid, request_time timestamptz)
RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    check_in check_ins;
BEGIN
    -- Serializes the member's check-ins with each other and with record_missed_check_ins: whichever
    -- gets the lock second sees the rows of the first.
    PERFORM FROM users WHERE id = get_caller_id() FOR NO KEY UPDATE;
    SELECT * INTO STRICT check_in
    FROM check_ins WHERE id = target_check_in_id AND member_id = get_caller_id();

    IF check_in.craving >= 8 THEN
        PERFORM apply_high_craving_rule(check_in, request_time);
    END IF;
    IF check_in.kind = 'daily' AND check_in.mood <= 2 THEN
        PERFORM apply_low_mood_rule(check_in, request_time);
    END IF;
    IF check_in.kind = 'daily' THEN
        PERFORM apply_late_arrival_rule(check_in, request_time);
    END IF;
END $$;

-- The unevaluated dates, up to last_date, on which an active member has no daily check-in.
CREATE FUNCTION list_missed_check_ins(organization organizations, last_date date)
RETURNS TABLE (member_id uuid, local_date date) LANGUAGE sql STABLE AS $$
    SELECT u.id, due.local_date
    FROM users u
    CROSS JOIN LATERAL (
        SELECT last_date - day_offset AS local_date
        FROM generate_series(0, last_date - 1 - greatest(
            organization.missed_check_ins_evaluated_through,
            (coalesce(u.activated_at, u.created_at) AT TIME ZONE organization.timezone)::date
        )) day_offset
    ) due
    WHERE u.org_id = organization.id AND u.role = 'member' AND u.status = 'active'
        -- The planner assumes 1,000 dates a member, and would run NOT EXISTS as a join that sorts
        -- all of check_ins. A scalar subquery stays one index lookup.
        AND (
            SELECT c.id FROM check_ins c
            WHERE c.member_id = u.id AND c.kind = 'daily' AND c.period_start = due.local_date
        ) IS NULL
        -- A change of zone shortens or skips the dates on which it falls, in either zone.
        AND NOT due.local_date <@ (
            SELECT coalesce(range_merge(range_agg(daterange(change_date, change_date, '[]'))), 'empty')
            FROM unnest(organization.previous_timezones || organization.timezone) zone_name,
                LATERAL (
                    SELECT (organization.timezone_changed_at AT TIME ZONE zone_name)::date
                ) zone_change (change_date)
            WHERE change_date IS NOT NULL
        )
$$;

-- Records every missed check-in of one organization up to last_date, exactly once.
CREATE FUNCTION record_missed_check_ins(target_org_id uuid, last_date date, run_time timestamptz)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
    organization organizations;
    member_ids uuid[];
BEGIN
    -- A concurrent run waits here, then finds the dates evaluated.
    SELECT * INTO organization FROM organizations WHERE id = target_org_id FOR NO KEY UPDATE;
    IF organization.missed_check_ins_evaluated_through >= last_date THEN
        RETURN;
    END IF;

    -- Waits for check-ins that are inside record_check_in_alerts; the next statement sees them.
    PERFORM FROM users
    WHERE id IN (SELECT member_id FROM list_missed_check_ins(organization, last_date))
    ORDER BY id FOR NO KEY UPDATE;

    WITH missed AS (
        SELECT * FROM list_missed_check_ins(organization, last_date)
    ), occurrences AS (
        INSERT INTO alert_occurrences (member_id, alert_id, local_date, created_at)
        SELECT member_id, alert.id, local_date, run_time
        FROM open_alerts(ARRAY(SELECT member_id FROM missed), 'missed_checkin', run_time) alert
        JOIN missed USING (member_id)
        RETURNING member_id
    )
    SELECT array_agg(DISTINCT member_id) INTO member_ids FROM occurrences;

    PERFORM create_notifications(member_ids, 'missed_checkin', NULL, NULL, run_time);
    PERFORM create_notifications(array_agg(DISTINCT staff_id), 'missed_checkin', NULL, NULL, run_time)
    FROM unnest(member_ids) member_id, unnest(get_responsible_staff_ids(member_id)) staff_id;

    UPDATE organizations SET missed_check_ins_evaluated_through = last_date WHERE id = target_org_id;
END $$;

REVOKE EXECUTE ON FUNCTION
    open_alerts, raise_support_alert, apply_high_craving_rule, apply_low_mood_rule,
    apply_late_arrival_rule, list_missed_check_ins, record_missed_check_ins
FROM handrail_app;
