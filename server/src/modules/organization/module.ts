import type { FeatureModule } from '../featureModule.ts';

export const organizationModule: FeatureModule = { routes: [] };
