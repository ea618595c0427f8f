import type { FeatureModule } from '../featureModule.ts';

export const sobrietyModule: FeatureModule = { routes: [] };
