import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { TEST_PASSWORD } from '../../dev/factories.ts';
import { getAddressSubject, RATE_LIMITS } from '../../src/modules/auth/rateLimits.ts';
import { startTestServer } from '../support/testServer.ts';
import { countStatus, logIn, repeatConcurrently } from './support.ts';

const server = await startTestServer();
const EMAIL_LIMIT = RATE_LIMITS.loginByEmail.points;
let member;
beforeEach(async () => {
    ({ member } = await server.createProgram());
    await server.ownerDb.deleteFrom('rateLimits').execute();
});
afterEach(() => vi.useRealTimers());

async function createSecondAccount() {
    const { orgId } = await server.createProgram({ name: 'Alder Alumni' });
    return server.createUser({ orgId, role: 'coach', email: member.email });
}

function failLogins(count, user = member) {
    return repeatConcurrently(count, () => logIn(server, user, 'wrong'));
}

describe('POST /auth/login', () => {
    it('ignores case and surrounding spaces in the email', async () => {
        const { body } = await logIn(server, { email: ` ${member.email.toUpperCase()} ` });
        expect((await server.as(body).get('/me')).body.user.id).toBe(member.id);
    });

    it('answers an unknown email like a wrong password', async () => {
        const { body } = await logIn(server, member, 'wrong');
        expect((await logIn(server, { email: 'unknown@example.org' })).body).toEqual(body);
    });

    it('tells a deactivated user so only with the right password', async () => {
        await server.updateUser(member, { status: 'deactivated' });
        expect((await logIn(server, member, 'wrong')).body.code).toBe('invalid_credentials');
        expect((await logIn(server, member)).body.code).toBe('account_deactivated');
    });

    it('lists the programs when the password matches in two', async () => {
        const { orgId } = await createSecondAccount();
        expect((await logIn(server, member)).body).toMatchObject({
            code: 'organization_required',
            organizations: [{ id: orgId, name: 'Alder Alumni' }, { id: member.orgId }],
        });
    });

    it('signs in to the program of organizationId', async () => {
        const { id, email, orgId } = await createSecondAccount();
        const { body } = await server.anonymous.post('/auth/login', {
            email,
            password: TEST_PASSWORD,
            organizationId: orgId,
        });
        expect(body.user.id).toBe(id);
    });

    it('creates no session when the password changes during verification', async () => {
        let pendingLogin;
        await server.ownerDb.transaction().execute(async (db) => {
            await db
                .updateTable('credentials')
                .set({ passwordHash: 'replaced' })
                .where('userId', '=', member.id)
                .execute();
            pendingLogin = logIn(server, member);
            await vi.waitUntil(
                async () => {
                    const { rowCount } = await server.dependencies.ownerPool.query(
                        "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
                    );
                    return rowCount > 0;
                },
                { timeout: 10_000 },
            );
        });
        expect((await pendingLogin).status).toBe(401);
    });
});

describe('login throttling', () => {
    it('refuses the right password after too many failures', async () => {
        await failLogins(EMAIL_LIMIT);
        const { status, headers } = await logIn(server, member);
        expect([status, Number(headers['retry-after']) > 0]).toEqual([429, true]);
    });

    it('gives a verdict on no more concurrent guesses than the limit', async () => {
        expect(countStatus(await failLogins(3 * EMAIL_LIMIT), 401)).toBe(EMAIL_LIMIT);
    });

    it('throttles an unknown email too', async () => {
        const responses = await failLogins(EMAIL_LIMIT + 1, { email: 'unknown@example.org' });
        expect(countStatus(responses, 429)).toBe(1);
    });

    it('does not count successful logins', async () => {
        const responses = await repeatConcurrently(2 * EMAIL_LIMIT, () => logIn(server, member));
        expect(countStatus(responses, 200)).toBe(2 * EMAIL_LIMIT);
    });

    it('leaves other accounts at the same address usable', async () => {
        await failLogins(EMAIL_LIMIT, { email: 'housemate@example.org' });
        expect((await logIn(server, member)).status).toBe(200);
    });

    it('throttles an address that tries many emails', async () => {
        await repeatConcurrently(RATE_LIMITS.loginByAddress.points, (index) =>
            logIn(server, { email: `guess${index}@example.org` }),
        );
        expect((await logIn(server, member)).status).toBe(429);
    });

    it('ends after its duration', async () => {
        await failLogins(EMAIL_LIMIT);
        vi.setSystemTime(Date.now() + RATE_LIMITS.loginByEmail.duration * 1000);
        expect((await logIn(server, member)).status).toBe(200);
    });

    it('stores neither the email nor the address', async () => {
        await failLogins(1);
        const rows = await server.ownerDb.selectFrom('rateLimits').select('key').execute();
        expect(JSON.stringify(rows)).not.toMatch(/example\.org|127\.0\.0\.1/);
    });

    it.each([
        ['2001:db8::1', '2001:db8:0:0'],
        ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2'],
        ['::ffff:192.0.2.1', '::ffff:192.0.2.1'],
    ])('counts the address %s as %s', (address, expected) => {
        expect(getAddressSubject(address)).toBe(expected);
    });
});

describe('POST /auth/logout', () => {
    it("revokes only the caller's session", async () => {
        const { body: otherSession } = await logIn(server, member);
        await server.as(member).post('/auth/logout');
        expect((await server.as(member).get('/me')).status).toBe(401);
        expect((await server.as(otherSession).get('/me')).status).toBe(200);
    });
});
