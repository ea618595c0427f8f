import { defineOverlayRule, overlayEntries, type OverlayRule } from './overlay';
import type { OutboxEntry, OutboxOperation } from './types';

interface Note {
    id: string;
    text: string;
}

const NOTE = { id: 'a', text: 'stored' };
const getId = ({ id }: Note): string => id;
const RULES: OverlayRule<Note>[] = [
    defineOverlayRule(
        { type: 'save' } as OutboxOperation<Note>,
        getId,
        (_current, { payload }) => payload,
    ),
    defineOverlayRule({ type: 'delete' } as OutboxOperation<Note>, getId, () => undefined),
];

function createEntry(type: string, payload: Note, syncState = 'pending'): OutboxEntry {
    return { type, payload, syncState } as OutboxEntry;
}

const applyEntries = (...entries: OutboxEntry[]) => overlayEntries([NOTE], entries, getId, RULES);

it('marks an untouched item as synced', () => {
    expect(applyEntries(createEntry('other', NOTE))).toEqual([{ ...NOTE, syncState: 'synced' }]);
});

it('keeps the identity of an untouched item between calls', () => {
    expect(applyEntries()[0]).toBe(applyEntries()[0]);
});

it('shows the last pending edit in place of the stored item', () => {
    const items = applyEntries(
        createEntry('save', { id: 'a', text: '1' }),
        createEntry('save', { id: 'a', text: '2' }),
    );
    expect(items).toEqual([{ id: 'a', text: '2', syncState: 'pending' }]);
});

it('adds an item that the server does not have yet', () => {
    expect(applyEntries(createEntry('save', { id: 'b', text: 'new' })).map(getId)).toEqual([
        'a',
        'b',
    ]);
});

it('hides an item with a pending deletion', () => {
    expect(applyEntries(createEntry('delete', NOTE))).toEqual([]);
});

it('shows an item again when its deletion is refused', () => {
    const failedEntry = createEntry('delete', NOTE, 'failed');
    expect(applyEntries(failedEntry)).toEqual([{ ...NOTE, syncState: 'failed', failedEntry }]);
});
