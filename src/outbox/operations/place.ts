import type { OutboxOperation } from '../types';

export const placeOperations: OutboxOperation[] = [];
