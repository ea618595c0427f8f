import type { Router } from 'express';
import type { z } from 'zod';
import type { Route } from '../http/route.ts';
import type { Job } from '../jobs/job.ts';

export interface FeatureModule {
    routes: Route[];
    jobs?: Job[];
    /** HTML pages, which are not part of the API. */
    pageRouter?: Router;
    /** Schemas for openapi.json that no route uses. */
    extraSchemas?: z.ZodType[];
}
