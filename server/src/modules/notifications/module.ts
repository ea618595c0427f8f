import type { FeatureModule } from '../featureModule.ts';
import { deleteOldNotificationsJob, sendPushJob } from './jobs.ts';
import {
    getNotificationPrefsRoute,
    getUnreadNotificationCountRoute,
    listNotificationsRoute,
    markAllNotificationsReadRoute,
    markNotificationReadRoute,
    registerDeviceTokenRoute,
    updateNotificationPrefsRoute,
} from './routes.ts';

export const notificationsModule: FeatureModule = {
    routes: [
        listNotificationsRoute,
        getUnreadNotificationCountRoute,
        markNotificationReadRoute,
        markAllNotificationsReadRoute,
        getNotificationPrefsRoute,
        updateNotificationPrefsRoute,
        registerDeviceTokenRoute,
    ],
    jobs: [sendPushJob, deleteOldNotificationsJob],
};
