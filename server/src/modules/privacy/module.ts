import type { FeatureModule } from '../featureModule.ts';

export const privacyModule: FeatureModule = { routes: [] };
