import type { SessionContext } from '../../../db/sessionTransaction.ts';

const INDENT = '    ';
// Every character that a text viewer can show as the start of a new line.
const LINE_BREAK_PATTERN = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/g;

const dateFormat = new Intl.DateTimeFormat('en-US', { dateStyle: 'long', timeZone: 'UTC' });

export interface ExportContext extends SessionContext {
    /** Formats instant in the organization's zone. */
    formatInstant(instant: string | Date): string;
}

export interface ExportSection {
    title: string;
    loadEntries(context: ExportContext): Promise<string[]>;
}

export function createInstantFormatter(timeZone: string): ExportContext['formatInstant'] {
    const format = new Intl.DateTimeFormat('en-US', {
        dateStyle: 'long',
        timeStyle: 'short',
        timeZone,
    });
    return (instant) => format.format(new Date(instant));
}

/** Formats a YYYY-MM-DD date. */
export function formatDate(localDate: string): string {
    return dateFormat.format(new Date(localDate));
}

export function formatAuthor(displayName: string | null): string {
    return displayName ?? 'Former staff member';
}

/** Returns null for an absent or empty value, which formatEntry omits. */
export function formatField(label: string, value: string | number | null): string | null {
    return value === null || value === '' ? null : `${label}: ${value}`;
}

/** Every line after the first is indented, so that no user's text can pass for a heading. */
export function formatEntry(heading: string, ...details: (string | null)[]): string {
    return [heading, ...details]
        .filter((line) => line !== null && line !== '')
        .join('\n')
        .replace(LINE_BREAK_PATTERN, `\n${INDENT}`);
}
