import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createApp } from '../../src/app.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer({ trustedProxies: 'loopback' });

describe('with trusted proxies configured', () => {
    it('refuses a plain-text request', async () => {
        expect((await server.anonymous.get('/me')).body.code).toBe('https_required');
    });

    it('serves a request that a trusted proxy received over https', async () => {
        const { member } = await server.createProgram();
        const response = await supertest(server.baseUrl)
            .get('/me')
            .auth(member.token, { type: 'bearer' })
            .set('X-Forwarded-Proto', 'https');
        expect(response.status).toBe(200);
    });

    it('ignores X-Forwarded-Proto from another address', async () => {
        const app = createApp({ ...server.dependencies, trustedProxies: '127.0.0.99' });
        expect((await supertest(app).get('/me').set('X-Forwarded-Proto', 'https')).body.code).toBe(
            'https_required',
        );
    });

    it('answers a plain-text health probe', async () => {
        expect((await server.anonymous.get('/health')).status).toBe(200);
    });
});
