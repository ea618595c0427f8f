import { createAppLinkRouter } from '../../http/pages.ts';
import type { FeatureModule } from '../featureModule.ts';
import { acceptInviteRoute, lookUpInviteRoute } from './acceptanceRoutes.ts';
import { createInviteRoute, resendInviteRoute, revokeInviteRoute } from './administrationRoutes.ts';
import { sendInviteMailJob } from './jobs.ts';

export const invitesModule: FeatureModule = {
    routes: [
        createInviteRoute,
        resendInviteRoute,
        revokeInviteRoute,
        lookUpInviteRoute,
        acceptInviteRoute,
    ],
    jobs: [sendInviteMailJob],
    pageRouter: createAppLinkRouter({
        path: 'invite',
        title: 'You’re invited',
        introduction: 'Open Handrail on your phone to set up your account.',
    }),
};
