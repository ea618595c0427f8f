import type { PositionFix } from './types/location';
import type { Services } from './types/services';

const FIX_TIMEOUT_MS = 20_000;

export type PositionFailure = 'permissionDenied' | 'servicesOff' | 'noFix';

export class PositionError extends Error {
    readonly reason: PositionFailure;

    constructor(reason: PositionFailure) {
        super(`No position was read: ${reason}.`);
        this.name = 'PositionError';
        this.reason = reason;
    }
}

/**
 * Reads one position, or rejects with a `PositionError`. A read starts only in the foreground, and
 * is abandoned when the app moves to the background or `FIX_TIMEOUT_MS` elapses.
 */
export async function readPosition({
    location,
    appState,
    clock,
}: Pick<Services, 'location' | 'appState' | 'clock'>): Promise<PositionFix> {
    // Checked first, because iOS also reports the permission as denied while services are off.
    if (!(await location.isEnabled())) {
        throw new PositionError('servicesOff');
    }
    if ((await location.getPermission()) !== 'granted') {
        throw new PositionError('permissionDenied');
    }

    const cleanups: (() => void)[] = [];
    try {
        return await new Promise<PositionFix>((resolve, reject) => {
            let isStarted = false;
            const abandonRead = (): void => reject(new PositionError('noFix'));
            // Android stays in the background for a moment after its permission prompt closes.
            function handleAppState(): void {
                const isBackground = appState.getState() === 'background';
                if (isBackground && isStarted) {
                    abandonRead();
                } else if (!isBackground && !isStarted) {
                    isStarted = true;
                    location.getPosition().then(resolve, abandonRead);
                }
            }
            cleanups.push(
                clock.schedule(abandonRead, FIX_TIMEOUT_MS),
                appState.subscribe(handleAppState),
            );
            handleAppState();
        });
    } finally {
        cleanups.forEach((cleanup) => cleanup());
    }
}
