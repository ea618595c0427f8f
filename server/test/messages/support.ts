import { randomUUID } from 'node:crypto';
import { sendMessage } from '../../src/modules/messages/sendMessage.ts';

/** Stores a message as sender without a socket. */
export async function createMessage(server, sender, member, body = 'Hello') {
    const { message } = await server.runAs(sender, (session) =>
        sendMessage(session, {
            type: 'message.send',
            clientId: randomUUID(),
            memberId: member.id,
            body,
        }),
    );
    return message;
}

/**
 * Events arrive in commit order, so once a change made now has reached client, every earlier
 * event has too. Returns the frames that preceded it.
 */
export async function drainFrames(server, client, orgId) {
    const isMarker = ({ resource }) => resource === 'houses';
    await server.ownerDb.insertInto('houses').values({ orgId, name: randomUUID() }).execute();
    await client.waitForFrame(isMarker);
    return client.frames
        .splice(0)
        .filter((frame) => !isMarker(frame) && frame.type !== 'heartbeat');
}
