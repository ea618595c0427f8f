import type { FeatureModule } from '../featureModule.ts';

export const reportsModule: FeatureModule = { routes: [] };
