import type { FeatureModule } from '../featureModule.ts';
import {
    completeDeletionRequestRoute,
    listDeletionRequestsRoute,
    openDeletionRequestRoute,
    withdrawDeletionRequestRoute,
} from './administrationRoutes.ts';
import { cancelPageRouter } from './cancelPage.ts';
import { enqueueDueErasuresJob, eraseAccountJob, sendDeletionMailJob } from './jobs.ts';
import {
    cancelDeletionByLinkRoute,
    cancelOwnDeletionRoute,
    getOwnDeletionRequestRoute,
    requestOwnDeletionRoute,
} from './userRoutes.ts';

export const deletionModule: FeatureModule = {
    routes: [
        getOwnDeletionRequestRoute,
        requestOwnDeletionRoute,
        cancelOwnDeletionRoute,
        cancelDeletionByLinkRoute,
        listDeletionRequestsRoute,
        openDeletionRequestRoute,
        completeDeletionRequestRoute,
        withdrawDeletionRequestRoute,
    ],
    jobs: [eraseAccountJob, enqueueDueErasuresJob, sendDeletionMailJob],
    pageRouter: cancelPageRouter,
};
