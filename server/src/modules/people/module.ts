import type { FeatureModule } from '../featureModule.ts';

export const peopleModule: FeatureModule = { routes: [] };
