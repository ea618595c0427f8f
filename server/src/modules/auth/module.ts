import { createAppLinkRouter } from '../../http/pages.ts';
import type { FeatureModule } from '../featureModule.ts';
import { deleteExpiredAuthRecordsJob, sendPasswordResetMailJob } from './jobs.ts';
import { logInRoute, logOutRoute } from './loginRoutes.ts';
import {
    completePasswordResetRoute,
    lookUpPasswordResetRoute,
    requestPasswordResetRoute,
} from './passwordResetRoutes.ts';

export const authModule: FeatureModule = {
    routes: [
        logInRoute,
        logOutRoute,
        requestPasswordResetRoute,
        lookUpPasswordResetRoute,
        completePasswordResetRoute,
    ],
    jobs: [sendPasswordResetMailJob, deleteExpiredAuthRecordsJob],
    pageRouter: createAppLinkRouter({
        path: 'reset-password',
        title: 'Reset your password',
        introduction: 'Open Handrail on your phone to choose a new password.',
    }),
};
