import fc from 'fast-check';
import { createTimestamper } from './timestamper';

it('gives each edit of a record a later timestamp, however the clock moves', () => {
    fc.assert(
        fc.property(fc.array(fc.integer({ min: 0, max: 2e12 })), (clockTimes) => {
            let clockTime = 0;
            const timestamper = createTimestamper(() => clockTime, []);
            const timestamps = clockTimes.map((time) => {
                clockTime = time;
                return timestamper.createTimestamp('record');
            });
            expect(timestamps).toEqual([...new Set(timestamps)].sort());
        }),
        { seed: 1 },
    );
});
