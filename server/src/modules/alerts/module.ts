import type { FeatureModule } from '../featureModule.ts';
import { recordMissedCheckInsJob } from './jobs.ts';
import { listAlertsRoute, updateAlertRoute } from './routes.ts';

export const alertsModule: FeatureModule = {
    routes: [listAlertsRoute, updateAlertRoute],
    jobs: [recordMissedCheckInsJob],
};
