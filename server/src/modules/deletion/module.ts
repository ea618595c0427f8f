import type { FeatureModule } from '../featureModule.ts';

export const deletionModule: FeatureModule = { routes: [] };
