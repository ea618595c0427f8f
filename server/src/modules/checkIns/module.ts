import type { FeatureModule } from '../featureModule.ts';
import { getCheckInRoute, listCheckInsRoute, saveCheckInRoute } from './routes.ts';

export const checkInsModule: FeatureModule = {
    routes: [saveCheckInRoute, listCheckInsRoute, getCheckInRoute],
};
