import type { SyncState } from '@/outbox/types';
import { HIGH_CRAVING_THRESHOLD, type CheckIn } from './checkIns';
import { HOUR_MS } from './timeUnits';

type Candidate = Pick<CheckIn, 'localDate' | 'mood' | 'craving' | 'updatedAt'> & {
    syncState: SyncState;
};

/** Keeps the support card through the night after a check-in that was saved just before midnight. */
const MINIMUM_SUPPORT_DURATION_MS = 6 * HOUR_MS;

/**
 * The check-in that the support card describes, if any. An unsent one takes precedence, so that the
 * card never says that the care team has a check-in while another is still on the phone.
 */
export function findSupportCheckIn<TCheckIn extends Candidate>(
    checkIns: readonly TCheckIn[],
    today: string,
    now: number,
): TCheckIn | undefined {
    const candidates = checkIns.filter(
        ({ localDate, mood, craving, updatedAt }) =>
            (craving >= HIGH_CRAVING_THRESHOLD || mood === 1) &&
            (localDate === today || now - Date.parse(updatedAt) < MINIMUM_SUPPORT_DURATION_MS),
    );
    return candidates.find(({ syncState }) => syncState !== 'synced') ?? candidates[0];
}
