import { createTransport } from 'nodemailer';
import type { Mail, Mailer } from './mailer.ts';

// The defaults reach ten minutes, during which a hung mail server would hold a job worker.
const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 20_000;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** Only a relay on this machine, reached without credentials, may be used without TLS. */
export function isTlsRequired(smtpUrl: string): boolean {
    const { hostname, username } = new URL(smtpUrl);
    return username !== '' || !LOOPBACK_HOSTNAMES.includes(hostname);
}

export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
    const transport = createTransport({
        url: smtpUrl,
        requireTLS: isTlsRequired(smtpUrl),
        dnsTimeout: CONNECTION_TIMEOUT_MS,
        connectionTimeout: CONNECTION_TIMEOUT_MS,
        greetingTimeout: CONNECTION_TIMEOUT_MS,
        socketTimeout: SOCKET_TIMEOUT_MS,
    });
    return {
        async send({ to, subject, text }: Mail): Promise<void> {
            await transport.sendMail({
                from: { name: 'Handrail', address: fromAddress },
                to: { name: '', address: to },
                subject,
                text,
            });
        },
    };
}
