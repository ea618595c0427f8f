import express from 'express';
import { createServer } from 'node:http';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from './listenOnLoopback.ts';

/** A stand-in for the mail server or the push relay. */
export interface DeliveryServer {
    url: string;
    mode: 'accept' | 'refuse' | 'hang';
    /** The recipient of each accepted mail, or the notification id of each accepted push. */
    deliveries: string[];
    /** The number of requests that were refused or left hanging. */
    failureCount: number;
}

interface RelayRequest {
    notifications: { data: { body: { notificationId: string } } }[];
}

function createState(): DeliveryServer {
    return { url: '', mode: 'accept', deliveries: [], failureCount: 0 };
}

function handleDelivery(
    state: DeliveryServer,
    deliveries: string[],
    respond: (isAccepted: boolean) => void,
): void {
    if (state.mode === 'accept') {
        state.deliveries.push(...deliveries);
    } else {
        state.failureCount += 1;
    }
    if (state.mode !== 'hang') {
        respond(state.mode === 'accept');
    }
}

export async function startSmtpServer(): Promise<DeliveryServer> {
    const state = createState();
    const smtpServer = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        onData(stream, { envelope }, callback) {
            const recipients = envelope.rcptTo.map(({ address }) => address);
            stream
                .resume()
                .once('end', () =>
                    handleDelivery(state, recipients, (isAccepted) =>
                        callback(isAccepted ? null : new Error('mode is refuse.')),
                    ),
                );
        },
    });
    // A killed client resets its connection.
    smtpServer.on('error', () => undefined);
    state.url = `smtp://${await listenOnLoopback(smtpServer.server)}`;
    return state;
}

export async function startRelayServer(): Promise<DeliveryServer> {
    const state = createState();
    const app = express().post('/api/push', express.json(), (request, response) => {
        const { notifications } = request.body as RelayRequest;
        const ids = notifications.map(({ data }) => data.body.notificationId);
        handleDelivery(state, ids, (isAccepted) =>
            response.status(isAccepted ? 200 : 503).json({ counts: ids.length, logs: [] }),
        );
    });
    state.url = `http://${await listenOnLoopback(createServer(app))}`;
    return state;
}
