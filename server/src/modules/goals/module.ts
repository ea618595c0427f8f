import type { FeatureModule } from '../featureModule.ts';

export const goalsModule: FeatureModule = { routes: [] };
