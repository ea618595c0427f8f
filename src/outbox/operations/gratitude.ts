import type { OutboxOperation } from '../types';

export const gratitudeOperations: OutboxOperation[] = [];
