import type { FeatureModule } from '../featureModule.ts';
import {
    exportOwnDataRoute,
    listOwnAccessRecordsRoute,
    listOwnDataViewersRoute,
} from './routes.ts';

export const privacyModule: FeatureModule = {
    routes: [listOwnDataViewersRoute, listOwnAccessRecordsRoute, exportOwnDataRoute],
};
