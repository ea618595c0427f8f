import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import fc from 'fast-check';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { formatRequest } from '../../dev/operations/example.ts';
import { operationExamples, PERMITTED_CALLERS } from '../../dev/operations/operationExamples.ts';
import { createSession } from '../../src/modules/auth/sessions.ts';
import { startTestServer } from '../support/testServer.ts';
import { createReplacements } from './arbitraries.ts';
import { createExampleRequest, openApiDocument, operations } from './support.ts';

const SEED = Number(process.env.FUZZ_SEED ?? 20270111);
const RUNS_PER_INPUT = Number(process.env.FUZZ_RUNS_PER_INPUT ?? 12);
// Node refuses a longer request line before Express sees it.
const MAX_URL_VALUE_LENGTH = 500;

const server = await startTestServer();
const ajv = addFormats(new Ajv({ strict: false, validateFormats: true, logger: false }));
const validators = new Map();

function listSchemaErrors(operation, response) {
    const declaration = operation.responses[response.ok ? response.status : 'default'];
    if (!declaration?.content) {
        return declaration && response.text === ''
            ? []
            : [`Undeclared ${response.status} response`];
    }
    if (!validators.has(declaration)) {
        const [{ schema }] = Object.values(declaration.content);
        validators.set(
            declaration,
            ajv.compile({ ...schema, components: openApiDocument.components }),
        );
    }
    const validate = validators.get(declaration);
    return validate(response.body) ? [] : validate.errors;
}

function formatUrlValue(value) {
    const text = typeof value === 'string' ? value : (JSON.stringify(value) ?? 'undefined');
    // A path segment that is empty or only dots would address another route.
    return text.slice(0, MAX_URL_VALUE_LENGTH).toWellFormed().replace(/^\.*$/, '-');
}

function applyReplacements(request, replacements) {
    return replacements.reduce(
        (result, { location, name, value }) => ({
            ...result,
            [location]: {
                ...result[location],
                [name]: location === 'body' ? value : formatUrlValue(value),
            },
        }),
        request,
    );
}

it.each(operations.map((operation) => [operation.operationId, operation]))(
    '%s answers generated requests with a declared response below 500',
    async (operationId, operation) => {
        const program = await server.createProgram({ placeCheckinEnabled: true });
        const foreignProgram = await server.createProgram();
        const knownIds = [program, foreignProgram]
            .flatMap(Object.values)
            .map((value) => value.id ?? value);
        const caller = program[PERMITTED_CALLERS[operationExamples[operationId].access]];
        const { inputCount, replacements } = createReplacements(operation, knownIds);

        const property = fc.asyncProperty(replacements, async (replacementList) => {
            await server.ownerDb.deleteFrom('rateLimits').execute();
            const token = await createSession(server.ownerDb, caller.id, server.clock.now());
            const request = applyReplacements(
                await createExampleRequest(server, operationId, caller, program.member),
                replacementList,
            );
            const { method, url } = formatRequest(operationId, request);
            const client = supertest(server.baseUrl);
            const response = await client[method](url)
                .auth(token, { type: 'bearer' })
                .send(request.body);
            expect(response.status).toBeLessThan(500);
            expect(listSchemaErrors(operation, response)).toEqual([]);
        });
        // The example without replacements runs first, so every operation gets a valid request.
        await fc.assert(property, {
            seed: SEED,
            numRuns: RUNS_PER_INPUT * inputCount,
            examples: [[[]]],
            endOnFailure: true,
        });
    },
    600_000,
);
