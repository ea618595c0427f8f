import type { FeatureModule } from '../featureModule.ts';
import { importPeopleRoute, previewPeopleImportRoute } from './routes.ts';

export const peopleImportModule: FeatureModule = {
    routes: [previewPeopleImportRoute, importPeopleRoute],
};
