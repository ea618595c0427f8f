export const HARD_DAY_NOTES = [
    'Slept badly and snapped at my roommate. Apologized after dinner.',
    'Payday is always hard. Gave my card to the house for the weekend.',
    'Felt flat all day. Went to the meeting anyway.',
    'Argument with my brother on the phone. Still turning it over.',
];

export const GOOD_DAY_NOTES = [
    'Good shift at work. Walked home the long way.',
    'Shared at the meeting for the first time in a while.',
    'Called my sister. We talked for an hour.',
    'Quiet day. Laundry, a run, early night.',
    'Cooked for the house and everyone had seconds.',
    'A craving came and went in about ten minutes.',
];

export const WEEKLY_WINS = [
    'Four meetings, and I was on time for every shift.',
    'Paid rent early and opened a savings account.',
    'Said no to a party and did not feel like I missed anything.',
];

export const WEEKLY_CHALLENGES = [
    'Evenings are long when the house is empty.',
    'Staying off my phone at night.',
    'Asking for help before I really need it.',
];

export const COMMENTS = [
    'Thanks for telling me. Let’s talk it through on Friday.',
    'I can see the work you are putting in.',
    'Good to read this. What helped most?',
];

export const GOALS = [
    { title: 'Go to three meetings this week', detail: 'Monday, Wednesday and Saturday morning.' },
    { title: 'Update my résumé', detail: 'Bring a printed copy to Friday’s session.' },
    { title: 'Walk for 20 minutes after dinner', detail: null },
    { title: 'Book a dentist appointment', detail: null },
    { title: 'Find a sponsor', detail: 'Ask after the Monday meeting.' },
    { title: 'Open a savings account', detail: null },
];

export const JOURNAL_ENTRIES = [
    'Walked past the old place on the way home and just kept walking. It was smaller than I remembered.',
    'Cooked for the house. Burned the rice and nobody cared. We stayed at the table until ten.',
    'Bad night. Wrote down what set it off so that I can bring it up on Friday.',
    'First paycheck that I can account for, every dollar of it.',
    'Mom called. I picked up this time.\n\nWe mostly talked about the garden, and that was enough.',
    'Woke before the alarm and did not dread anything. Writing it down so that I remember it happens.',
];

export const GRATITUDE_ITEMS = [
    'Hot coffee on the porch before anyone else was up',
    'A ride to the meeting',
    'My sister’s voice message',
    'Eight hours of sleep',
    'Fresh sheets',
];

export const PLAN = {
    triggers: 'Payday.\nBeing alone on Friday nights.\nArguments with family.',
    copingSteps: 'Leave the room. Walk for ten minutes. Call someone before I decide anything.',
    supportContacts: 'Ray (sponsor), 555-0142\nCarmen (sister), 555-0178',
};

/** Each exchange alternates between the coach and the member, starting with the coach. */
export const EXCHANGES = [
    ['How did the interview go?', 'Better than I expected. They will call by Thursday.'],
    ['Are we still on for Friday at 3?', 'Yes, see you then.', 'Great. Bring your goals list.'],
    ['Checking in after the weekend. How are you?', 'Tired but okay. Thanks for asking.'],
    ['Welcome! Message me here any time.', 'Thank you.', 'See you at the house meeting.'],
];

/** Returns prose of exactly `characterCount` characters, for fields at their limit. */
export function createLongText(characterCount: number): string {
    const paragraph = `${[...GOOD_DAY_NOTES, ...HARD_DAY_NOTES].join(' ')} `;
    return `${''.padEnd(characterCount - 1, paragraph)}.`;
}

export const RESOLUTION_NOTES = [
    'Talked in person after dinner. Doing okay.',
    'Called in the morning and went over the plan together.',
    'Spoke at the house meeting. Following up on Friday.',
];
