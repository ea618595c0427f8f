import type { FeatureScreens } from '../stack';

export const writingScreens: FeatureScreens = {};
