import { alertsModule } from './alerts/module.ts';
import { auditModule } from './audit/module.ts';
import { authModule } from './auth/module.ts';
import { checkInsModule } from './checkIns/module.ts';
import { commentsModule } from './comments/module.ts';
import { deletionModule } from './deletion/module.ts';
import { goalsModule } from './goals/module.ts';
import { healthModule } from './health/module.ts';
import { housesModule } from './houses/module.ts';
import { invitesModule } from './invites/module.ts';
import { journalModule } from './journal/module.ts';
import { meModule } from './me/module.ts';
import { messagesModule } from './messages/module.ts';
import { notificationsModule } from './notifications/module.ts';
import { organizationModule } from './organization/module.ts';
import { peopleModule } from './people/module.ts';
import { peopleImportModule } from './peopleImport/module.ts';
import { placesModule } from './places/module.ts';
import { plansModule } from './plans/module.ts';
import { privacyModule } from './privacy/module.ts';
import { profileModule } from './profile/module.ts';
import { reportsModule } from './reports/module.ts';
import { rosterModule } from './roster/module.ts';
import { sobrietyModule } from './sobriety/module.ts';

const modules = [
    healthModule,
    meModule,
    authModule,
    invitesModule,
    profileModule,
    checkInsModule,
    sobrietyModule,
    goalsModule,
    journalModule,
    plansModule,
    rosterModule,
    commentsModule,
    alertsModule,
    notificationsModule,
    placesModule,
    messagesModule,
    peopleModule,
    housesModule,
    organizationModule,
    peopleImportModule,
    reportsModule,
    auditModule,
    privacyModule,
    deletionModule,
];

export const routes = modules.flatMap((module) => module.routes);
export const jobs = modules.flatMap((module) => module.jobs ?? []);
export const pageRouters = modules.flatMap((module) => module.pageRouter ?? []);
export const extraSchemas = modules.flatMap((module) => module.extraSchemas ?? []);
