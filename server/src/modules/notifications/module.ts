import type { FeatureModule } from '../featureModule.ts';
import { deleteOldNotificationsJob, sendPushJob } from './jobs.ts';
import { notificationRoutes } from './routes.ts';

export const notificationsModule: FeatureModule = {
    routes: notificationRoutes,
    jobs: [sendPushJob, deleteOldNotificationsJob],
};
