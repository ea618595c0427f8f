import type { Job } from '../../jobs/job.ts';
import { endStaleSessions } from './queries.ts';

export const endStalePlaceSessionsJob: Job = {
    name: 'end_stale_place_sessions',
    schedule: '* * * * *',
    run: (_payload, { ownerDb, clock }) => endStaleSessions(ownerDb, clock.now()),
};
