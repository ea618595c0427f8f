import type { FeatureModule } from '../featureModule.ts';
import { getMemberRoute, listMembersRoute } from './routes.ts';

export const rosterModule: FeatureModule = { routes: [listMembersRoute, getMemberRoute] };
