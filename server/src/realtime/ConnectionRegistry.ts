import type { UserRole } from '../db/generatedTypes.ts';
import type { Connection } from './Connection.ts';
import type { Audience } from './events.ts';

class ConnectionIndex {
    private readonly connectionsByKey = new Map<string, Set<Connection>>();

    add(key: string, connection: Connection): void {
        const connections = this.connectionsByKey.get(key) ?? new Set();
        this.connectionsByKey.set(key, connections.add(connection));
    }

    delete(key: string, connection: Connection): void {
        const connections = this.connectionsByKey.get(key);
        connections?.delete(connection);
        if (connections?.size === 0) {
            this.connectionsByKey.delete(key);
        }
    }

    get(key: string): Connection[] {
        return [...(this.connectionsByKey.get(key) ?? [])];
    }
}

/** Indexes the open connections, so that routing an event does not depend on their number. */
export class ConnectionRegistry {
    readonly connections = new Set<Connection>();
    private readonly byUserId = new ConnectionIndex();
    private readonly byOrgId = new ConnectionIndex();
    private readonly staffByOrgId = new ConnectionIndex();
    private readonly staffByMemberId = new ConnectionIndex();

    add(connection: Connection): void {
        this.connections.add(connection);
        this.byUserId.add(connection.userId, connection);
        this.byOrgId.add(connection.orgId, connection);
        this.setRole(connection, connection.role);
    }

    delete(connection: Connection): void {
        this.connections.delete(connection);
        this.byUserId.delete(connection.userId, connection);
        this.byOrgId.delete(connection.orgId, connection);
        this.staffByOrgId.delete(connection.orgId, connection);
        for (const memberId of connection.memberIds) {
            this.removeMember(connection, memberId);
        }
    }

    setRole(connection: Connection, role: UserRole): void {
        connection.role = role;
        if (role === 'member') {
            this.staffByOrgId.delete(connection.orgId, connection);
        } else {
            this.staffByOrgId.add(connection.orgId, connection);
        }
    }

    addMember(connection: Connection, memberId: string): void {
        if (connection.role !== 'member') {
            connection.memberIds.add(memberId);
            this.staffByMemberId.add(memberId, connection);
        }
    }

    /** Returns whether connection had memberId. */
    removeMember(connection: Connection, memberId: string): boolean {
        this.staffByMemberId.delete(memberId, connection);
        return connection.memberIds.delete(memberId);
    }

    findStaff(orgId: string): Connection[] {
        return this.staffByOrgId.get(orgId);
    }

    findAudience(audience: Audience, id: string): Connection[] {
        switch (audience) {
            case 'owner':
                return this.byUserId.get(id);
            case 'staff':
                return this.staffByMemberId.get(id);
            case 'scope':
                return [...this.byUserId.get(id), ...this.staffByMemberId.get(id)];
            case 'admins':
                return this.findStaff(id).filter(({ role }) => role === 'admin');
            case 'organization':
                return this.byOrgId.get(id);
        }
    }
}
