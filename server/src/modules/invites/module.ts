import type { FeatureModule } from '../featureModule.ts';
import { createInvite, resendInvite, revokeInvite } from './administrationRoutes.ts';
import { sendInviteMail } from './jobs.ts';

export const invitesModule: FeatureModule = {
    routes: [createInvite, resendInvite, revokeInvite],
    jobs: [sendInviteMail],
};
