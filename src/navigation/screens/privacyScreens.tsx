import type { FeatureScreens } from '../stack';

export const privacyScreens: FeatureScreens = {};
