import type { Dependencies } from '../dependencies.ts';
import { checkScopes, type ScopeRequest } from './checkScopes.ts';
import type { Connection } from './Connection.ts';
import type { ConnectionRegistry } from './ConnectionRegistry.ts';
import type { RealtimeEvent } from './events.ts';

function listScopeRequests(
    registry: ConnectionRegistry,
    events: RealtimeEvent[],
    unsynchronized: Connection[],
): ScopeRequest[] {
    const fullReloads = new Set(unsynchronized);
    const changedIdsByOrgId = new Map<string, string[]>();
    for (const event of events.filter((event) => event.type === 'users')) {
        const earlierIds = changedIdsByOrgId.get(event.orgId) ?? [];
        changedIdsByOrgId.set(event.orgId, [...earlierIds, ...event.ids]);
        // A change of a user's own role or house can change their whole scope.
        for (const connection of event.ids.flatMap((id) => registry.findAudience('owner', id))) {
            fullReloads.add(connection);
        }
    }
    const partialReloads = [...changedIdsByOrgId].flatMap(([orgId, userIds]) =>
        registry
            .findStaff(orgId)
            .filter((connection) => !fullReloads.has(connection))
            .map((connection) => ({ connection, userIds })),
    );
    return [...[...fullReloads].map((connection) => ({ connection })), ...partialReloads];
}

/**
 * Brings the registry's routes up to date with the changed users in events, and reloads those of
 * the unsynchronized connections. Tells each client which members it has lost.
 */
export async function refreshScopes(
    dependencies: Dependencies,
    registry: ConnectionRegistry,
    events: RealtimeEvent[],
    unsynchronized: Connection[],
): Promise<void> {
    const requests = listScopeRequests(registry, events, unsynchronized);
    const scopes = await checkScopes(dependencies, requests);
    for (const { connection, userIds, role, visibleIds } of scopes) {
        registry.setRole(connection, role);
        visibleIds.forEach((id) => registry.addMember(connection, id));
        const removedIds = (userIds ?? [...connection.memberIds]).filter(
            (id) => !visibleIds.has(id) && registry.removeMember(connection, id),
        );
        if (removedIds.length > 0) {
            connection.sendFrame({ type: 'member.removed', memberIds: removedIds });
        }
        if (userIds === undefined) {
            connection.sendFrame({ type: 'sync.required' });
        }
    }
}
