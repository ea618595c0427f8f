import { randomUUID } from 'node:crypto';
import { pickItem, type DemoContext, type DemoMember } from './demoContext.ts';
import { createLongText, EXCHANGES } from './demoTexts.ts';

const CONVERSATION_COUNT = 16;

type ScriptedMessage = [senderLogin: string, daysAgo: number, hour: number, body: string];

const SCRIPTED_THREADS: Record<string, ScriptedMessage[]> = {
    jordan: [
        ['jordan', 4, 21.3, 'Hard day. Can we talk tomorrow?'],
        ['maya', 3, 8.1, 'Of course. I am free at 3. Thank you for reaching out.'],
        ['maya', 0, 9.2, 'Saw your check-in. Eight hours of sleep! What helped?'],
        ['jordan', 0, 9.5, 'Left my phone in the kitchen.'],
        ['maya', 0, 9.7, 'Simple and smart. Let’s add it to your plan.'],
        ['dev', 0, 16.1, 'The van leaves at 6:30 tonight.'],
    ],
    marcus: [
        ['maya', 1, 19.5, 'I saw your check-in. Want to talk it through?'],
        ['marcus', 0, 18.1, 'Yes. Are you around tonight?'],
    ],
    sam: [
        ['maya', 0, 8.9, 'Thinking of you this morning. Coffee at the house at 11?'],
        ['sam', 0, 10.2, 'Can we make it tomorrow? I picked up a shift.'],
    ],
    max: [
        ['max', 2, 14, createLongText(4000)],
        ['maya', 2, 15, 'Thank you for writing all of this down.'],
    ],
};

function getThread(member: DemoMember, memberIndex: number): ScriptedMessage[] {
    return (
        SCRIPTED_THREADS[member.login] ??
        pickItem(EXCHANGES, memberIndex).map((body, index) => [
            index % 2 === 0 ? member.coach : member.login,
            1 + (memberIndex % 7),
            10 + memberIndex / 3 + index / 4,
            body,
        ])
    );
}

async function seedConversation(
    { db, orgId, getTime, getUserId }: DemoContext,
    member: DemoMember,
    thread: ScriptedMessage[],
): Promise<void> {
    const scope = { orgId, memberId: member.id };
    const conversationId = randomUUID();
    const messages = thread.map(([senderLogin, daysAgo, hour, body], index) => ({
        ...scope,
        conversationId,
        sequence: index + 1,
        senderId: getUserId(senderLogin),
        clientId: randomUUID(),
        body,
        createdAt: getTime(daysAgo, hour),
    }));
    // A reader has seen the messages before today, and those up to their own last one.
    const readerLogins = [
        member.login,
        member.coach,
        'renee',
        ...(member.house ? [member.house === 'maple' ? 'dev' : 'grace'] : []),
    ];
    const reads = readerLogins.map((login) => ({
        ...scope,
        readerId: getUserId(login),
        lastReadSequence:
            thread.findLastIndex(([senderLogin, daysAgo]) => senderLogin === login || daysAgo > 0) +
            1,
    }));

    await db
        .insertInto('conversations')
        .values({
            ...scope,
            id: conversationId,
            lastSequence: messages.length,
            lastMessageAt: messages.at(-1)?.createdAt,
        })
        .execute();
    await db.insertInto('messages').values(messages).execute();
    await db.insertInto('conversationReads').values(reads).execute();
}

export async function seedMessages(context: DemoContext): Promise<void> {
    for (const [index, member] of context.members.slice(0, CONVERSATION_COUNT).entries()) {
        await seedConversation(context, member, getThread(member, index));
    }
}
