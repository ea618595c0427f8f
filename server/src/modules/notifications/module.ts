import type { FeatureModule } from '../featureModule.ts';

export const notificationsModule: FeatureModule = { routes: [] };
