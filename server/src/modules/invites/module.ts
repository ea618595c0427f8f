import { createAppLinkRouter } from '../../http/pages.ts';
import type { FeatureModule } from '../featureModule.ts';
import { acceptInvite, lookUpInvite } from './acceptanceRoutes.ts';
import { createInvite, resendInvite, revokeInvite } from './administrationRoutes.ts';
import { sendInviteMail } from './jobs.ts';

export const invitesModule: FeatureModule = {
    routes: [createInvite, resendInvite, revokeInvite, lookUpInvite, acceptInvite],
    jobs: [sendInviteMail],
    pageRouter: createAppLinkRouter({
        path: 'invite',
        title: 'You’re invited',
        introduction: 'Open Handrail on your phone to set up your account.',
    }),
};
