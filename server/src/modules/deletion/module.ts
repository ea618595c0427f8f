import type { FeatureModule } from '../featureModule.ts';
import {
    completeDeletionRequest,
    listDeletionRequests,
    openDeletionRequest,
    withdrawDeletionRequest,
} from './administrationRoutes.ts';
import { cancelPageRouter } from './cancelPage.ts';
import { enqueueDueErasuresJob, eraseAccountJob, sendDeletionMailJob } from './jobs.ts';
import {
    cancelDeletionByLink,
    cancelOwnDeletion,
    getOwnDeletionRequest,
    requestOwnDeletion,
} from './userRoutes.ts';

export const deletionModule: FeatureModule = {
    routes: [
        getOwnDeletionRequest,
        requestOwnDeletion,
        cancelOwnDeletion,
        cancelDeletionByLink,
        listDeletionRequests,
        openDeletionRequest,
        completeDeletionRequest,
        withdrawDeletionRequest,
    ],
    jobs: [eraseAccountJob, enqueueDueErasuresJob, sendDeletionMailJob],
    pageRouter: cancelPageRouter,
};
