import { clientFrameSchema, serverFrameSchema } from '../../realtime/frames.ts';
import type { FeatureModule } from '../featureModule.ts';
import { notifyUnreadMessagesJob } from './jobs.ts';
import { messageRoutes } from './routes.ts';

export const messagesModule: FeatureModule = {
    routes: messageRoutes,
    jobs: [notifyUnreadMessagesJob],
    extraSchemas: [clientFrameSchema, serverFrameSchema],
};
