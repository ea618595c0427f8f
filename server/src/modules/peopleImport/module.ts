import type { FeatureModule } from '../featureModule.ts';

export const peopleImportModule: FeatureModule = { routes: [] };
