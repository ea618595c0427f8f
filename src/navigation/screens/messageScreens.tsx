import type { FeatureScreens } from '../stack';

export const messageScreens: FeatureScreens = {};
