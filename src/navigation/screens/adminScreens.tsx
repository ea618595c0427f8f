import type { FeatureScreens } from '../stack';

export const adminScreens: FeatureScreens = {};
