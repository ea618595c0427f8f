import { readFileSync } from 'node:fs';
import { operationExamples } from '../../dev/operations/operationExamples.ts';

export const openApiDocument = JSON.parse(
    readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

export const operations = Object.values(openApiDocument.paths).flatMap(Object.values);

export async function createExampleRequest(server, operationId, caller, member) {
    const context = {
        ownerDb: server.ownerDb,
        now: server.clock.now(),
        today: '2027-01-11',
        caller,
        member,
    };
    return (await operationExamples[operationId].createRequest?.(context)) ?? {};
}
