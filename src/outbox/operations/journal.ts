import type { OutboxOperation } from '../types';

export const journalOperations: OutboxOperation[] = [];
