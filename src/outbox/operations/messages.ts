import type { OutboxOperation } from '../types';

export const messageOperations: OutboxOperation[] = [];
