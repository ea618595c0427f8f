import type { FeatureModule } from '../featureModule.ts';

export const alertsModule: FeatureModule = { routes: [] };
