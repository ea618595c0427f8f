/** Shown in place of a number that is unknown or not loaded. */
export const MISSING_VALUE = '–';

/** Counts as the server does: an emoji outside the BMP is 1, where `text.length` gives 2. */
export function countCodePoints(text: string): number {
    return Array.from(text).length;
}

/** `formatCount(1, 'day')` is "1 day", and `formatCount(1200, 'day')` is "1,200 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}
