import { ADMIN_ROLES } from '../../http/roles.ts';
import { defineRoute } from '../../http/route.ts';
import { lockAdministration } from '../people/queries.ts';
import { applyImport, loadDirectory } from './applyImport.ts';
import { MAX_FILE_BYTES, parsePeopleFile } from './parsePeopleFile.ts';
import { planImport } from './planImport.ts';
import { importFileSchema, importPlanSchema } from './schemas.ts';

// Base64 adds a third to the file's size.
const MAX_BODY_BYTES = MAX_FILE_BYTES * 1.5;

export const previewPeopleImportRoute = defineRoute({
    operationId: 'previewPeopleImport',
    summary: 'Get what importing a CSV file would do, without changing anything',
    method: 'post',
    path: '/people-imports/preview',
    roles: ADMIN_ROLES,
    body: importFileSchema,
    maxBodyBytes: MAX_BODY_BYTES,
    response: importPlanSchema,
    async handler({ db, body }) {
        const file = parsePeopleFile(Buffer.from(body.content, 'base64'));
        return planImport(file, await loadDirectory(db));
    },
});

export const importPeopleRoute = defineRoute({
    operationId: 'importPeople',
    summary: 'Invite the new people of a CSV file, and create their houses',
    method: 'post',
    path: '/people-imports',
    roles: ADMIN_ROLES,
    body: importFileSchema,
    maxBodyBytes: MAX_BODY_BYTES,
    response: importPlanSchema,
    async handler(context) {
        const file = parsePeopleFile(Buffer.from(context.body.content, 'base64'));
        // A concurrent import of the same file then finds its people already invited.
        await lockAdministration(context);
        const directory = await loadDirectory(context.db);
        const plan = planImport(file, directory);
        await applyImport(context, plan, directory);
        return plan;
    },
});
