import type { FeatureModule } from '../featureModule.ts';

export const auditModule: FeatureModule = { routes: [] };
