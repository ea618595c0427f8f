import type { FeatureModule } from '../featureModule.ts';

export const placesModule: FeatureModule = { routes: [] };
