import type { FeatureModule } from '../featureModule.ts';
import { createCommentRoute, listCommentsRoute } from './routes.ts';

export const commentsModule: FeatureModule = { routes: [listCommentsRoute, createCommentRoute] };
