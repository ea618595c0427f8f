import { createAppLinkRouter } from '../../http/pages.ts';
import type { FeatureModule } from '../featureModule.ts';
import { deleteExpiredAuthRecords, sendPasswordResetMail } from './jobs.ts';
import { logIn, logOut } from './loginRoutes.ts';
import {
    completePasswordReset,
    lookUpPasswordReset,
    requestPasswordReset,
} from './passwordResetRoutes.ts';

export const authModule: FeatureModule = {
    routes: [logIn, logOut, requestPasswordReset, lookUpPasswordReset, completePasswordReset],
    jobs: [sendPasswordResetMail, deleteExpiredAuthRecords],
    pageRouter: createAppLinkRouter({
        path: 'reset-password',
        title: 'Reset your password',
        introduction: 'Open Handrail on your phone to choose a new password.',
    }),
};
