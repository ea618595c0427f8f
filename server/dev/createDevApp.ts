import cors from 'cors';
import express, { type Express } from 'express';
import { createApp } from '../src/app.ts';
import type { Dependencies } from '../src/dependencies.ts';

/** The real app behind CORS, which only the browser preview needs. */
export function createDevApp(dependencies: Dependencies): Express {
    return express()
        .use(cors({ exposedHeaders: ['Date', 'Retry-After'], maxAge: 600 }))
        .use(createApp(dependencies));
}
