import { sql } from 'kysely';
import type { Dependencies } from '../dependencies.ts';
import { selectMessages } from '../modules/messages/queries.ts';
import type { Message } from '../modules/messages/schemas.ts';
import { checkScopes, type Scope } from './checkScopes.ts';
import type { Connection } from './Connection.ts';
import type { ConnectionRegistry } from './ConnectionRegistry.ts';
import type { Audience, RealtimeEvent } from './events.ts';
import type { Resource, ServerFrame } from './frames.ts';

// Above this number of members, a change is announced for the whole resource in one frame.
const MAX_CHANGE_FRAME_COUNT = 20;

/** One event about one user or organization. */
interface Delivery {
    event: RealtimeEvent;
    audience: Audience;
    id: string;
}

function splitEvent(event: RealtimeEvent): Delivery[] {
    switch (event.type) {
        case 'message':
        case 'read':
            return [{ event, audience: 'scope', id: event.memberId }];
        case 'resource':
            return event.ids.map((id) => ({ event, audience: event.audience, id }));
        case 'users':
            return event.ids.map((id) => ({ event, audience: 'staff', id }));
        case 'sessions':
            // This yields no frame; the session check closes the sockets of the ended sessions.
            return event.ids.map((id) => ({ event, audience: 'owner', id }));
    }
}

function isAboutMember({ audience }: Delivery): boolean {
    return audience === 'scope' || audience === 'staff';
}

function isPermitted({ audience, id }: Delivery, { role, visibleIds }: Scope): boolean {
    switch (audience) {
        case 'scope':
            return visibleIds.has(id);
        case 'staff':
            return visibleIds.has(id) && role !== 'member';
        case 'admins':
            return role === 'admin';
        case 'owner':
        case 'organization':
            return true;
    }
}

function createFrames(deliveries: Delivery[], messagesById: Map<string, Message>): ServerFrame[] {
    const frames: ServerFrame[] = [];
    const memberIdsByResource = new Map<Resource, Set<string | null>>();
    for (const delivery of deliveries) {
        const { event } = delivery;
        if (event.type === 'message') {
            const message = messagesById.get(event.messageId);
            if (message) {
                frames.push({ type: 'message.new', message });
            }
        } else if (event.type === 'read') {
            frames.push({ ...event, type: 'message.read' });
        } else if (event.type !== 'sessions') {
            const resource = event.type === 'users' ? 'member' : event.resource;
            const memberIds = memberIdsByResource.get(resource) ?? new Set();
            memberIds.add(isAboutMember(delivery) ? delivery.id : null);
            memberIdsByResource.set(resource, memberIds);
        }
    }
    for (const [resource, memberIds] of memberIdsByResource) {
        for (const memberId of memberIds.size > MAX_CHANGE_FRAME_COUNT ? [null] : memberIds) {
            frames.push({ type: 'resource.changed', resource, memberId });
        }
    }
    return frames;
}

async function loadMessages(
    { ownerDb }: Dependencies,
    deliveries: Delivery[],
): Promise<Map<string, Message>> {
    const ids = deliveries.flatMap(({ event }) =>
        event.type === 'message' ? event.messageId : [],
    );
    if (ids.length === 0) {
        return new Map();
    }
    const messages = await selectMessages(ownerDb)
        .where('messages.id', '=', sql<string>`ANY (${[...new Set(ids)]})`)
        .execute();
    return new Map(messages.map((message) => [message.id, message]));
}

/** Sends events, in order, to the connections whose session and scope permit it at this moment. */
export async function deliverEvents(
    dependencies: Dependencies,
    registry: ConnectionRegistry,
    events: RealtimeEvent[],
): Promise<void> {
    const deliveriesByConnection = new Map<Connection, Delivery[]>();
    for (const delivery of events.flatMap(splitEvent)) {
        for (const connection of registry.findAudience(delivery.audience, delivery.id)) {
            const deliveries = deliveriesByConnection.get(connection) ?? [];
            deliveries.push(delivery);
            deliveriesByConnection.set(connection, deliveries);
        }
    }
    const requests = [...deliveriesByConnection].map(([connection, deliveries]) => ({
        connection,
        deliveries,
        userIds: [...new Set(deliveries.filter(isAboutMember).map(({ id }) => id))],
    }));
    const [messagesById, scopes] = await Promise.all([
        loadMessages(
            dependencies,
            requests.flatMap(({ deliveries }) => deliveries),
        ),
        checkScopes(dependencies, requests),
    ]);
    for (const scope of scopes) {
        const permitted = scope.deliveries.filter((delivery) => isPermitted(delivery, scope));
        for (const frame of createFrames(permitted, messagesById)) {
            scope.connection.sendFrame(frame);
        }
    }
}
