import type { FeatureModule } from '../featureModule.ts';

export const commentsModule: FeatureModule = { routes: [] };
