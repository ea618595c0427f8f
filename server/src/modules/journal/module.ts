import type { FeatureModule } from '../featureModule.ts';

export const journalModule: FeatureModule = { routes: [] };
