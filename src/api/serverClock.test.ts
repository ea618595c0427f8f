import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { loadServerClock } from './serverClock';

const HOUR_MS = 3_600_000;

it('ignores a response that was read after a suspension of the app', async () => {
    const { clock, keyValueStorage } = createFakeServices();
    const serverClock = await loadServerClock(clock, keyValueStorage);
    const onOffsetChange = jest.fn();
    serverClock.subscribe(onOffsetChange);
    const startTime = clock.getTime();
    const dateHeader = new Date(startTime - 5_000).toUTCString();

    serverClock.recordResponse(dateHeader, startTime, startTime + 8 * HOUR_MS);

    expect(onOffsetChange).not.toHaveBeenCalled();
});
