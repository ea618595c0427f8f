import type { FeatureModule } from '../featureModule.ts';

export const invitesModule: FeatureModule = { routes: [] };
