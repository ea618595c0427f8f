import type { FeatureModule } from '../featureModule.ts';

export const checkInsModule: FeatureModule = { routes: [] };
