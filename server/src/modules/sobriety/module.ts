import type { FeatureModule } from '../featureModule.ts';
import { listSobrietyPeriodsRoute, saveSobrietyPeriodRoute } from './routes.ts';

export const sobrietyModule: FeatureModule = {
    routes: [listSobrietyPeriodsRoute, saveSobrietyPeriodRoute],
};
