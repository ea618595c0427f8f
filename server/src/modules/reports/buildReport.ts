import { addDays } from 'date-fns/addDays';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { sql } from 'kysely';
import type { SessionContext } from '../../db/sessionTransaction.ts';
import {
    getAlertTotals,
    getCheckInTotals,
    getMembershipTotals,
    type HouseGroup,
} from './queries.ts';
import type { Report, ReportPeriod, ReportRange, ReportSection } from './schemas.ts';

// A year of 5,000 members is 1.8 million check-ins, which can outlast a request's usual timeout.
const STATEMENT_TIMEOUT = '15s';

interface Week extends ReportRange {
    weekStart: string;
}

function listWeeks({ from, to }: ReportRange): Week[] {
    const mondays = eachWeekOfInterval(
        { start: parseISO(from), end: parseISO(to) },
        { weekStartsOn: 1 },
    );
    return mondays.map((monday) => {
        const weekStart = lightFormat(monday, 'yyyy-MM-dd');
        const weekEnd = lightFormat(addDays(monday, 6), 'yyyy-MM-dd');
        return {
            weekStart,
            from: weekStart < from ? from : weekStart,
            to: weekEnd > to ? to : weekEnd,
        };
    });
}

function getGroupKey({ isProgram, houseId }: HouseGroup, weekStart?: string | null): string {
    return `${isProgram ? 'program' : houseId}/${weekStart ?? 'range'}`;
}

function indexByGroup<Row extends HouseGroup & { weekStart?: string | null }>(
    rows: Row[],
): Map<string, Row> {
    return new Map(rows.map((row) => [getGroupKey(row, row.weekStart), row]));
}

export async function buildReport(context: SessionContext, range: ReportRange): Promise<Report> {
    await sql`SELECT set_config('statement_timeout', ${STATEMENT_TIMEOUT}, true)`.execute(
        context.db,
    );
    const weeks = listWeeks(range);
    const weekStarts = weeks.map(({ weekStart }) => weekStart);
    const memberships = indexByGroup(await getMembershipTotals(context, range, weekStarts));
    const checkIns = indexByGroup(await getCheckInTotals(context, range));
    const alerts = indexByGroup(await getAlertTotals(context, range));

    function createPeriod(groupKey: string, { from, to }: ReportRange): ReportPeriod {
        const { activeMemberCount = 0, wholeDayCount = 0 } = memberships.get(groupKey) ?? {};
        const totals = checkIns.get(groupKey);
        return {
            from,
            to,
            activeMemberCount,
            checkInCount: totals?.checkInCount ?? 0,
            checkInRate:
                wholeDayCount === 0 ? null : (totals?.wholeDayCheckInCount ?? 0) / wholeDayCount,
            averageMood: totals?.averageMood ?? null,
            averageCraving: totals?.averageCraving ?? null,
            averageSleepHours: totals?.averageSleepHours ?? null,
        };
    }

    function createSection(group: HouseGroup): ReportSection {
        const {
            highCraving = 0,
            lowMoodStreak = 0,
            missedCheckin = 0,
            medianAcknowledgeMinutes = null,
        } = alerts.get(getGroupKey(group)) ?? {};
        return {
            ...createPeriod(getGroupKey(group), range),
            weeks: weeks.map((week) => createPeriod(getGroupKey(group, week.weekStart), week)),
            alertCounts: { highCraving, lowMoodStreak, missedCheckin },
            medianAcknowledgeMinutes,
        };
    }

    const houses = await context.db
        .selectFrom('houses')
        .select(['id as houseId', 'name as houseName'])
        .orderBy(sql`lower(name)`)
        .execute();
    const withoutHouseKey = getGroupKey({ isProgram: false, houseId: null });
    const hasMembersWithoutHouse = memberships.has(withoutHouseKey) || alerts.has(withoutHouseKey);
    const groups =
        houses.length > 0 && hasMembersWithoutHouse
            ? [...houses, { houseId: null, houseName: null }]
            : houses;
    return {
        program: createSection({ isProgram: true, houseId: null }),
        houses: groups.map((house) => ({
            ...house,
            section: createSection({ isProgram: false, houseId: house.houseId }),
        })),
    };
}
