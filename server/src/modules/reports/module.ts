import type { FeatureModule } from '../featureModule.ts';
import { exportReportRoute, getReportRoute } from './routes.ts';

export const reportsModule: FeatureModule = { routes: [getReportRoute, exportReportRoute] };
