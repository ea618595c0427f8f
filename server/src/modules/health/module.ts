import type { FeatureModule } from '../featureModule.ts';
import { getHealthRoute } from './routes.ts';

export const healthModule: FeatureModule = { routes: [getHealthRoute] };
