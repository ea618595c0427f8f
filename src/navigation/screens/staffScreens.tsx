import type { FeatureScreens } from '../stack';

export const staffScreens: FeatureScreens = {};
