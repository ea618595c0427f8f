import type { FeatureModule } from '../featureModule.ts';

export const rosterModule: FeatureModule = { routes: [] };
