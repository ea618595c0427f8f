import type { FeatureModule } from '../featureModule.ts';
import { exportOwnData, listOwnAccessRecords, listOwnDataViewers } from './routes.ts';

export const privacyModule: FeatureModule = {
    routes: [listOwnDataViewers, listOwnAccessRecords, exportOwnData],
};
