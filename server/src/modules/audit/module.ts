import type { FeatureModule } from '../featureModule.ts';
import { listAuditLogRoute } from './routes.ts';

export const auditModule: FeatureModule = { routes: [listAuditLogRoute] };
