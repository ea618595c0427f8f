import type { FeatureModule } from '../featureModule.ts';
import { createHouseRoute, deleteHouseRoute, listHousesRoute, renameHouseRoute } from './routes.ts';

export const housesModule: FeatureModule = {
    routes: [listHousesRoute, createHouseRoute, renameHouseRoute, deleteHouseRoute],
};
