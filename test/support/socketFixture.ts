import type { Message, ServerFrame } from '@/api/realtimeClient';
import type { Socket } from '@/services/types/network';

export const MEMBER_ID = '00000000-0000-4000-8000-000000000002';
export const COACH_ID = '00000000-0000-4000-8000-000000000003';

/** A socket whose server side the test plays. */
export class StubSocket implements Socket {
    readyState = 1;
    onopen: Socket['onopen'] = null;
    onmessage: Socket['onmessage'] = null;
    onerror: Socket['onerror'] = null;
    onclose: Socket['onclose'] = null;
    sentFrames: unknown[] = [];

    send(data: string) {
        this.sentFrames.push(JSON.parse(data));
    }

    close() {
        this.readyState = 3;
    }

    receiveFrame(frame: ServerFrame) {
        this.onmessage?.({ data: JSON.stringify(frame) });
    }
}

/** A coach's message to the member, unless `fields` say otherwise. */
export function createMessage(sequence: number, fields: Partial<Message> = {}): Message {
    return {
        id: `message-${sequence}`,
        conversationId: 'conversation',
        memberId: MEMBER_ID,
        sequence,
        senderId: COACH_ID,
        senderName: 'Maya Okafor',
        senderRole: 'coach',
        clientId: `client-${sequence}`,
        body: `Message ${sequence}`,
        createdAt: '2027-01-11T15:00:00.000Z',
        readBy: [],
        ...fields,
    };
}
