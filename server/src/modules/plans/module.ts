import type { FeatureModule } from '../featureModule.ts';
import { getPlanRoute, savePlanSectionRoute } from './routes.ts';

export const plansModule: FeatureModule = { routes: [getPlanRoute, savePlanSectionRoute] };
