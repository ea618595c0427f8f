import type { TestUser } from '../../dev/factories.ts';
import type { NotificationKind } from '../../src/db/generatedTypes.ts';
import { createNotifications } from '../../src/modules/notifications/createNotifications.ts';
import type { startTestServer } from '../support/testServer.ts';

interface NotificationOptions {
    sender: TestUser;
    recipient: TestUser;
    member: TestUser;
    kind: NotificationKind;
}

export function notifyUser(
    server: Awaited<ReturnType<typeof startTestServer>>,
    { sender, recipient, member, kind }: NotificationOptions,
): Promise<void> {
    return server.runAs(sender, (context) =>
        createNotifications(context, [recipient.id], { kind, memberId: member.id }),
    );
}
