import { saveCheckIn } from '@/outbox/operations/checkIns';
import type { CheckInAnswers } from '@/utils/checkInForm';
import { findCheckIn, type CheckInKind } from '@/utils/checkIns';
import { getLocalDate } from '@/utils/organizationTime';
import { useCheckIns } from '../queries/useCheckIns';
import { useCurrentUser } from '../useCurrentUser';
import { useOutbox } from '../useOutbox';
import { useServerClock } from '../useServerClock';

/** Saves under the organization's date at the moment of the call. Resolves once it is on disk. */
export function useSaveCheckIn(kind: CheckInKind): (answers: CheckInAnswers) => Promise<void> {
    const outbox = useOutbox();
    const serverClock = useServerClock();
    const { user, organization } = useCurrentUser();
    const { checkIns } = useCheckIns(user.id);
    const { utcOffsets } = organization;

    return (answers) => {
        const localDate = getLocalDate(serverClock.getTime(), utcOffsets);
        return outbox.enqueue(
            saveCheckIn,
            { kind, localDate, answers, utcOffsets },
            { previousUpdatedAt: findCheckIn(checkIns, { kind, localDate })?.updatedAt },
        );
    };
}
