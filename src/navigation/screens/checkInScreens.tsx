import type { FeatureScreens } from '../stack';

export const checkInScreens: FeatureScreens = {};
