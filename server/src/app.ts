import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.ts';
import { createErrorHandler } from './http/errorHandler.ts';
import { createNotFoundError } from './http/problem.ts';
import type { Route } from './http/route.ts';
import { createTransportGuard } from './http/transportSecurity.ts';
import { pageRouters, routes } from './modules/registry.ts';

// Fits the longest text, 20,000 code points, with each one escaped as a surrogate pair.
const DEFAULT_MAX_BODY_BYTES = 256 * 1024;

function createRouteHandler(route: Route, dependencies: Dependencies): RequestHandler {
    return async (request, response) => {
        const startTime = performance.now();
        // The URL is not logged, because a query string can hold a search text.
        response.once('finish', () => {
            const durationMs = Math.round(performance.now() - startTime);
            dependencies.logger.info(
                { operationId: route.operationId, status: response.statusCode, durationMs },
                'Request completed',
            );
        });
        const result = await route.execute(request, dependencies);
        response.status(route.status);
        if (route.response) {
            response.json(result);
        } else {
            response.end();
        }
    };
}

export function createApp(dependencies: Dependencies): Express {
    const assertEncrypted = createTransportGuard(dependencies.trustedProxies);
    const app = express();
    app.set('trust proxy', dependencies.trustedProxies ?? false);
    app.set('etag', false);

    app.use(helmet());
    app.use((request, response, next) => {
        response.setHeader('Cache-Control', 'no-store');
        // The app corrects the phone's clock by this header, so it follows the domain clock.
        response.setHeader('Date', dependencies.clock.now().toUTCString());
        // A load balancer probes /health directly.
        if (request.path !== '/health') {
            assertEncrypted(request);
        }
        next();
    });

    for (const route of routes) {
        const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
        const bodyParsers = route.body
            ? [express.json({ limit: route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES })]
            : [];
        app[route.method](expressPath, ...bodyParsers, createRouteHandler(route, dependencies));
    }
    for (const router of pageRouters) {
        app.use(router);
    }

    app.use(() => {
        throw createNotFoundError();
    });
    app.use(createErrorHandler(dependencies.logger));
    return app;
}
