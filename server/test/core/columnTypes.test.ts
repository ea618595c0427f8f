import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function selectValue(expression) {
    return (await server.dependencies.ownerPool.query(`SELECT ${expression} AS value`)).rows[0]
        .value;
}

describe('column parsers', () => {
    it.each([
        ['2027-01-11 10:00:00-05', '2027-01-11T15:00:00.000Z'],
        ['2027-01-11 15:00:00.5Z', '2027-01-11T15:00:00.500Z'],
        ['2027-01-11 15:00:00.012345Z', '2027-01-11T15:00:00.012Z'],
    ])('reads the timestamp %s as %s', async (literal, expected) => {
        expect(await selectValue(`'${literal}'::timestamptz`)).toBe(expected);
    });

    it("reads a date without the host's zone", async () => {
        expect(await selectValue("'2027-03-14'::date")).toBe('2027-03-14');
    });
});
