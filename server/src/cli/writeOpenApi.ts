import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../http/openApi.ts';
import { extraSchemas, routes } from '../modules/registry.ts';

const document = createOpenApiDocument(routes, extraSchemas);
await writeFile(
    new URL('../../openapi.json', import.meta.url),
    `${JSON.stringify(document, null, 2)}\n`,
);
