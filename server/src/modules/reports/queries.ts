import { sql, type RawBuilder } from 'kysely';
import type { SessionContext } from '../../db/sessionTransaction.ts';
import type { ReportRange } from './schemas.ts';

/** A group of rows: the whole program when isProgram, else the members whose house is houseId. */
export interface HouseGroup {
    isProgram: boolean;
    houseId: string | null;
}

/** weekStart is a Monday, or null for the whole range. */
export interface WeekGroup extends HouseGroup {
    weekStart: string | null;
}

export interface MembershipTotals extends WeekGroup {
    activeMemberCount: number;
    wholeDayCount: number;
}

export interface CheckInTotals extends WeekGroup {
    checkInCount: number;
    wholeDayCheckInCount: number;
    averageMood: number;
    averageCraving: number;
    averageSleepHours: number;
}

export interface AlertTotals extends HouseGroup {
    highCraving: number;
    lowMoodStreak: number;
    missedCheckin: number;
    medianAcknowledgeMinutes: number | null;
}

/**
 * Selects each span in which a member was active, as local dates clipped to range: first_date to
 * last_date, and first_whole_date to last_whole_date without the partial days at its ends. A day
 * on which one span ends and the next begins belongs to the next.
 */
function selectActiveSpans(
    { caller, now }: SessionContext,
    range: ReportRange,
): RawBuilder<unknown> {
    return sql`
        SELECT member_id, house_id,
            greatest(start_date, ${range.from}::date) AS first_date,
            least(
                end_date,
                lead(start_date) OVER (PARTITION BY member_id ORDER BY started_at) - 1,
                ${range.to}::date
            ) AS last_date,
            greatest(start_date + 1, ${range.from}::date) AS first_whole_date,
            least(end_date - 1, ${range.to}::date) AS last_whole_date
        FROM (
            SELECT id AS member_id, house_id, activated_at AS started_at, ${now}::timestamptz AS ended_at
            FROM users WHERE org_id = ${caller.orgId} AND role = 'member' AND status = 'active'
            UNION ALL
            SELECT users.id, users.house_id, started_at, ended_at
            FROM past_active_periods JOIN users ON users.id = user_id AND users.role = 'member'
        ) periods,
        LATERAL (
            SELECT (started_at AT TIME ZONE ${caller.timezone})::date AS start_date,
                (ended_at AT TIME ZONE ${caller.timezone})::date AS end_date
        ) local_dates`;
}

export async function getMembershipTotals(
    context: SessionContext,
    range: ReportRange,
    weekStarts: string[],
): Promise<MembershipTotals[]> {
    const { rows } = await sql<MembershipTotals>`
        SELECT grouping(house_id) = 1 AS is_program, house_id, week_start,
            count(*) AS active_member_count, sum(whole_day_count) AS whole_day_count
        FROM (
            SELECT house_id, week_start,
                sum(greatest(
                    0,
                    least(last_whole_date, week_start + 6) - greatest(first_whole_date, week_start) + 1
                )) AS whole_day_count
            FROM (${selectActiveSpans(context, range)}) spans
            -- greatest and least ignore NULL, so a NULL week_start covers the whole range.
            JOIN unnest(${[...weekStarts, null]}::date[]) AS week_start
                ON greatest(first_date, week_start) <= least(last_date, week_start + 6)
            GROUP BY member_id, house_id, week_start
        ) member_weeks
        GROUP BY week_start, ROLLUP (house_id)`.execute(context.db);
    return rows;
}

export async function getCheckInTotals(
    context: SessionContext,
    range: ReportRange,
): Promise<CheckInTotals[]> {
    // The inner query reduces the check-ins to sums, so that CUBE regroups only one row a house and week.
    const { rows } = await sql<CheckInTotals>`
        SELECT grouping(house_id) = 1 AS is_program, house_id, week_start,
            coalesce(sum(check_in_count), 0) AS check_in_count,
            coalesce(sum(whole_day_check_in_count), 0) AS whole_day_check_in_count,
            round(sum(mood_sum) / sum(check_in_count), 2) AS average_mood,
            round(sum(craving_sum) / sum(check_in_count), 2) AS average_craving,
            round(sum(sleep_sum)::numeric / sum(check_in_count), 2) AS average_sleep_hours
        FROM (
            SELECT house_id,
                -- 1900-01-01 is a Monday; date arithmetic is cheaper than date_trunc.
                period_start - (period_start - date '1900-01-01') % 7 AS week_start,
                count(*) AS check_in_count,
                count(*) FILTER (WHERE period_start BETWEEN first_whole_date AND last_whole_date)
                    AS whole_day_check_in_count,
                sum(mood) AS mood_sum, sum(craving) AS craving_sum, sum(sleep_hours::float8) AS sleep_sum
            FROM (${selectActiveSpans(context, range)}) spans
            JOIN check_ins ON check_ins.member_id = spans.member_id
                AND kind = 'daily' AND period_start BETWEEN first_date AND last_date
            GROUP BY 1, 2
        ) house_weeks
        GROUP BY CUBE (house_id, week_start)`.execute(context.db);
    return rows;
}

export async function getAlertTotals(
    { db, caller }: SessionContext,
    range: ReportRange,
): Promise<AlertTotals[]> {
    const { rows } = await sql<AlertTotals>`
        SELECT grouping(house_id) = 1 AS is_program, house_id,
            count(*) FILTER (WHERE type = 'high_craving') AS high_craving,
            count(*) FILTER (WHERE type = 'low_mood_streak') AS low_mood_streak,
            count(*) FILTER (WHERE type = 'missed_checkin') AS missed_checkin,
            round(percentile_cont(0.5) WITHIN GROUP (
                ORDER BY date_part('epoch', first_responded_at - alerts.created_at) / 60
            )) AS median_acknowledge_minutes
        FROM alerts JOIN users ON users.id = member_id
        WHERE alerts.org_id = ${caller.orgId}
            AND alerts.created_at >= ${range.from}::date::timestamp AT TIME ZONE ${caller.timezone}
            AND alerts.created_at < (${range.to}::date + 1)::timestamp AT TIME ZONE ${caller.timezone}
        GROUP BY ROLLUP (house_id)`.execute(db);
    return rows;
}
