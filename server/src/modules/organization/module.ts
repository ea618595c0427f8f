import type { FeatureModule } from '../featureModule.ts';
import {
    getOrganizationSummaryRoute,
    listTimezonesRoute,
    updateOrganizationRoute,
} from './routes.ts';

export const organizationModule: FeatureModule = {
    routes: [updateOrganizationRoute, getOrganizationSummaryRoute, listTimezonesRoute],
};
