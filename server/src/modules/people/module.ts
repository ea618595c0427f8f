import type { FeatureModule } from '../featureModule.ts';
import {
    getPersonRoute,
    listCoachesRoute,
    listPeopleRoute,
    revokePersonSessionsRoute,
    updatePersonRoute,
} from './routes.ts';

export const peopleModule: FeatureModule = {
    routes: [
        listPeopleRoute,
        listCoachesRoute,
        getPersonRoute,
        updatePersonRoute,
        revokePersonSessionsRoute,
    ],
};
