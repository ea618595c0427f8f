import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { runQueuedJobs } from '../../dev/runJobs.ts';
import { createSmtpMailer, isTlsRequired } from '../../src/adapters/smtpMailer.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const FROM_ADDRESS = 'mail@handrail.example.org';
const MAIL = { to: 'casey@example.org', subject: 'Hello', text: 'A short text' };

/** A mail server without TLS that would accept a plain-text login. */
async function startSmtpServer(port = 0) {
    const messages = [];
    const onAuth = vi.fn((_auth, _session, callback) => callback(null, { user: 'sender' }));
    const smtpServer = new SMTPServer({
        authOptional: true,
        allowInsecureAuth: true,
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onAuth,
        async onData(stream, _session, callback) {
            messages.push(await readText(stream));
            callback();
        },
    });
    await new Promise((resolve) => smtpServer.listen(port, '127.0.0.1', resolve));
    const stop = () => new Promise((resolve) => smtpServer.close(resolve));
    onTestFinished(stop);
    return { port: smtpServer.server.address().port, messages, onAuth, stop };
}

describe('createSmtpMailer', () => {
    it('delivers a mail', async () => {
        const { port, messages } = await startSmtpServer();
        await createSmtpMailer(`smtp://127.0.0.1:${port}`, FROM_ADDRESS).send(MAIL);
        expect(messages).toEqual([
            expect.stringMatching(/To: casey@example\.org.*Subject: Hello.*A short text/s),
        ]);
    });

    it('sends no credentials to a server without TLS', async () => {
        const { port, onAuth } = await startSmtpServer();
        const mailer = createSmtpMailer(`smtp://sender:secret@127.0.0.1:${port}`, FROM_ADDRESS);
        await expect(mailer.send(MAIL)).rejects.toMatchObject({ code: 'ETLS' });
        expect(onAuth).not.toHaveBeenCalled();
    });

    it('requires TLS from a server on another machine', () => {
        expect(isTlsRequired('smtp://mail.example.org:25')).toBe(true);
    });

    it('delivers an invite once after the mail server was down', async () => {
        const { port, stop } = await startSmtpServer();
        await stop();
        const dependencies = {
            ...server.dependencies,
            mailer: createSmtpMailer(`smtp://127.0.0.1:${port}`, FROM_ADDRESS),
        };
        const { admin } = await server.createProgram();
        await server.as(admin).post('/invites', { email: MAIL.to, role: 'member' });
        await runQueuedJobs(dependencies);

        const { messages } = await startSmtpServer(port);
        await runQueuedJobs(dependencies);
        await runQueuedJobs(dependencies);
        expect(messages).toEqual([expect.stringContaining('Your invite to Handrail')]);
    });
});
