import type { FeatureModule } from '../featureModule.ts';
import {
    changeEmail,
    changePassword,
    confirmOwnPassword,
    logOutOtherSessions,
    updateProfile,
} from './routes.ts';

export const profileModule: FeatureModule = {
    routes: [updateProfile, changeEmail, changePassword, confirmOwnPassword, logOutOtherSessions],
};
