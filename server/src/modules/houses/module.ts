import type { FeatureModule } from '../featureModule.ts';

export const housesModule: FeatureModule = { routes: [] };
