import { clientFrameSchema, serverFrameSchema } from '../../realtime/frames.ts';
import type { FeatureModule } from '../featureModule.ts';
import { notifyUnreadMessagesJob } from './jobs.ts';
import {
    getUnreadMessageCountRoute,
    listConversationsRoute,
    listMessagesRoute,
    markMessagesReadRoute,
} from './routes.ts';

export const messagesModule: FeatureModule = {
    routes: [
        listMessagesRoute,
        markMessagesReadRoute,
        listConversationsRoute,
        getUnreadMessageCountRoute,
    ],
    jobs: [notifyUnreadMessagesJob],
    extraSchemas: [clientFrameSchema, serverFrameSchema],
};
