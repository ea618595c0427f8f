import supertest from 'supertest';
import { expect } from 'vitest';
import { problemSchema } from '../../src/http/problem.ts';
import { routes } from '../../src/modules/registry.ts';

function findRoute(method, url) {
    const [path] = url.split('?');
    return routes.find(
        (route) =>
            route.method === method &&
            new RegExp(`^${route.path.replace(/\{\w+\}/g, '[^/]+')}$`).test(path),
    );
}

function listKeyPaths(value, prefix = '') {
    if (typeof value !== 'object' || value === null) {
        return [];
    }
    return Object.keys(value)
        .sort()
        .flatMap((key) => [`${prefix}${key}`, ...listKeyPaths(value[key], `${prefix}${key}.`)]);
}

/** Parsing strips undeclared fields, so a column that leaks into a response fails the comparison. */
function expectResponseToMatchSchema(method, url, response) {
    const schema = response.ok ? findRoute(method, url)?.response : problemSchema;
    if (schema) {
        expect(listKeyPaths(response.body)).toEqual(listKeyPaths(schema.parse(response.body)));
    }
}

/** A client for baseUrl that checks every response against its route's schema. */
export function createApiClient(baseUrl, token) {
    const createMethod = (method) => async (url, body) => {
        const headers = token ? { Authorization: `Bearer ${token}` } : {};
        const response = await supertest(baseUrl)[method](url).set(headers).send(body);
        expectResponseToMatchSchema(method, url, response);
        return response;
    };
    return {
        get: createMethod('get'),
        post: createMethod('post'),
        put: createMethod('put'),
        patch: createMethod('patch'),
        delete: createMethod('delete'),
    };
}
