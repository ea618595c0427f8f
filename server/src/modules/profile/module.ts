import type { FeatureModule } from '../featureModule.ts';

export const profileModule: FeatureModule = { routes: [] };
