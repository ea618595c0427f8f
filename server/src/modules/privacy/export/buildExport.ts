import type { SessionContext } from '../../../db/sessionTransaction.ts';
import { deviceSection, notificationSection, profileSection } from './accountSections.ts';
import { accessSection, checkInSection, messageSection } from './careTeamSections.ts';
import { createInstantFormatter } from './formatting.ts';
import {
    goalSection,
    gratitudeSection,
    journalSection,
    placeSection,
    planSection,
    sobrietySection,
} from './personalSections.ts';

const MEMBER_SECTIONS = [
    profileSection,
    sobrietySection,
    planSection,
    goalSection,
    journalSection,
    gratitudeSection,
    checkInSection,
    messageSection,
    placeSection,
    accessSection,
    notificationSection,
    deviceSection,
];
// The comments and messages that staff write are part of their members' records.
const STAFF_SECTIONS = [profileSection, notificationSection, deviceSection];

function formatHeading(title: string): string {
    return `${title}\n${'='.repeat(title.length)}`;
}

/** Returns the caller's data as plain text, in which no viewer runs a user's markup or formula. */
export async function buildExport(session: SessionContext): Promise<string> {
    const { caller, now } = session;
    const context = { ...session, formatInstant: createInstantFormatter(caller.timezone) };
    const parts = [
        formatHeading('Your Handrail data'),
        `Exported ${context.formatInstant(now)}. Times are in your program’s time zone (${caller.timezone}).`,
    ];
    for (const section of caller.role === 'member' ? MEMBER_SECTIONS : STAFF_SECTIONS) {
        const entries = await section.loadEntries(context);
        parts.push(
            `\n${formatHeading(section.title)}`,
            entries.join('\n\n') || 'Nothing recorded.',
        );
    }
    return `${parts.join('\n\n')}\n`;
}
