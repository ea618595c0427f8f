import type { FeatureModule } from '../featureModule.ts';
import { endStalePlaceSessionsJob } from './jobs.ts';
import {
    endPlaceSessionRoute,
    getMemberPlaceRoute,
    startPlaceSessionRoute,
    updatePlaceFixRoute,
} from './routes.ts';

export const placesModule: FeatureModule = {
    routes: [
        getMemberPlaceRoute,
        startPlaceSessionRoute,
        updatePlaceFixRoute,
        endPlaceSessionRoute,
    ],
    jobs: [endStalePlaceSessionsJob],
};
