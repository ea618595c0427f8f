import type { FeatureScreens } from '../stack';

export const notificationScreens: FeatureScreens = {};
