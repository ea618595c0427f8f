import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import { problemSchema } from './problem.ts';
import type { Route } from './route.ts';

function describeRoute(route: Route): RouteConfig {
    const { method, path, operationId, summary, roles, params, query, body, response, status } =
        route;
    return {
        method,
        path,
        operationId,
        summary,
        ...(roles === 'public' ? { security: [] } : { 'x-roles': roles }),
        request: {
            params,
            query,
            body: body && { required: true, content: { 'application/json': { schema: body } } },
        },
        responses: {
            [status]: {
                description: 'Success',
                content: response && { 'application/json': { schema: response } },
            },
            default: {
                description: 'A refusal or failure',
                content: { 'application/problem+json': { schema: problemSchema } },
            },
        },
    };
}

/** Describes routes, and the schemas that no route uses, such as the socket's frames. */
export function createOpenApiDocument(routes: Route[], schemas: z.ZodType[]): object {
    const generator = new OpenApiGeneratorV31(
        [
            {
                type: 'component',
                componentType: 'securitySchemes',
                name: 'sessionToken',
                component: { type: 'http', scheme: 'bearer' },
            },
            ...schemas.map((schema) => ({ type: 'schema' as const, schema })),
            ...routes.map((route) => ({ type: 'route' as const, route: describeRoute(route) })),
        ],
        { sortComponents: 'alphabetically' },
    );
    return generator.generateDocument({
        openapi: '3.1.0',
        info: { title: 'Handrail API', version: '1.0.0' },
        security: [{ sessionToken: [] }],
    });
}
