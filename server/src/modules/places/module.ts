import type { FeatureModule } from '../featureModule.ts';
import { endStalePlaceSessionsJob } from './jobs.ts';
import { placeRoutes } from './routes.ts';

export const placesModule: FeatureModule = {
    routes: placeRoutes,
    jobs: [endStalePlaceSessionsJob],
};
