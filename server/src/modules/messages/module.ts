import type { FeatureModule } from '../featureModule.ts';

export const messagesModule: FeatureModule = { routes: [] };
