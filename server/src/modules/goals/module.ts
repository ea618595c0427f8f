import type { FeatureModule } from '../featureModule.ts';
import {
    deleteGoalRoute,
    listGoalsRoute,
    saveGoalRoute,
    setGoalArchivalRoute,
    setGoalCompletionRoute,
} from './routes.ts';

export const goalsModule: FeatureModule = {
    routes: [
        listGoalsRoute,
        saveGoalRoute,
        deleteGoalRoute,
        setGoalCompletionRoute,
        setGoalArchivalRoute,
    ],
};
