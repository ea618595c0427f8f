import type { FeatureModule } from '../featureModule.ts';
import { getMeRoute } from './routes.ts';

export const meModule: FeatureModule = { routes: [getMeRoute] };
