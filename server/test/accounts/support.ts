import { TEST_PASSWORD } from '../../dev/factories.ts';

export const NEW_PASSWORD = 'seven quiet morning walks';

export function extractToken(text) {
    return /#([\w-]+)/.exec(text)[1];
}

export function logIn(server, { email }, password = TEST_PASSWORD) {
    return server.anonymous.post('/auth/login', { email, password });
}

export function repeatConcurrently(count, callback) {
    return Promise.all(Array.from({ length: count }, (_value, index) => callback(index)));
}

export function countStatus(responses, expectedStatus) {
    return responses.filter(({ status }) => status === expectedStatus).length;
}

export async function requestResetToken(server, { email }) {
    await server.anonymous.post('/auth/password-reset', { email });
    await server.runQueuedJobs();
    return extractToken(server.mailer.sentMails.at(-1).text);
}

export function completeReset(server, token, password = NEW_PASSWORD) {
    return server.anonymous.post('/auth/password-reset/complete', { token, password });
}
