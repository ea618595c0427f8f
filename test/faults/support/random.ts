import { createHash } from 'node:crypto';

/** Returns an integer from 0 up to, but not including, `limit`. */
export type Random = (limit: number) => number;

export function createRandom(seed: string): Random {
    let callCount = 0;
    return (limit) => {
        callCount += 1;
        return createHash('sha256').update(`${seed}:${callCount}`).digest().readUInt32BE() % limit;
    };
}
