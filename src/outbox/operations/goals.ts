import type { OutboxOperation } from '../types';

export const goalOperations: OutboxOperation[] = [];
