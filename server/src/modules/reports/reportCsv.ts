import { stringify } from 'csv-stringify/sync';
import type { Report, ReportPeriod, ReportSection } from './schemas.ts';

type CsvRecord = Record<string, string | number | null>;

function createPeriodRecord(
    houseName: string,
    periodName: string,
    period: ReportPeriod,
): CsvRecord {
    return {
        House: houseName,
        Period: periodName,
        From: period.from,
        To: period.to,
        'Active members': period.activeMemberCount,
        'Daily check-ins': period.checkInCount,
        'Check-in rate (%)':
            period.checkInRate === null ? null : Math.round(period.checkInRate * 1000) / 10,
        'Average mood (1 to 5)': period.averageMood,
        'Average cravings (0 to 10)': period.averageCraving,
        'Average sleep (hours)': period.averageSleepHours,
    };
}

function createSectionRecords(houseName: string, section: ReportSection): CsvRecord[] {
    return [
        {
            ...createPeriodRecord(houseName, 'Total', section),
            'High craving alerts': section.alertCounts.highCraving,
            'Low mood alerts': section.alertCounts.lowMoodStreak,
            'Missed check-in alerts': section.alertCounts.missedCheckin,
            'Median minutes to acknowledge': section.medianAcknowledgeMinutes,
        },
        ...section.weeks.map((week) => createPeriodRecord(houseName, 'Week', week)),
    ];
}

/** One total row and one row a week, for the program and then for each house. */
export function formatReportCsv({ program, houses }: Report): string {
    const records = [
        ...createSectionRecords('Whole program', program),
        ...houses.flatMap(({ houseName, section }) =>
            createSectionRecords(houseName ?? 'No house', section),
        ),
    ];
    return stringify(records, {
        header: true,
        // Excel reads a file without a byte-order mark in the system's code page.
        bom: true,
        record_delimiter: 'windows',
        escape_formulas: true,
        // Where the list separator is ";", an unquoted "a;=1" would split into a formula cell.
        quoted_string: true,
    });
}
