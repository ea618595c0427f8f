import type { FeatureModule } from '../featureModule.ts';

export const plansModule: FeatureModule = { routes: [] };
