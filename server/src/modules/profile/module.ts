import type { FeatureModule } from '../featureModule.ts';
import {
    changeEmailRoute,
    changePasswordRoute,
    confirmPasswordRoute,
    logOutOtherSessionsRoute,
    updateProfileRoute,
} from './routes.ts';

export const profileModule: FeatureModule = {
    routes: [
        updateProfileRoute,
        changeEmailRoute,
        changePasswordRoute,
        confirmPasswordRoute,
        logOutOtherSessionsRoute,
    ],
};
