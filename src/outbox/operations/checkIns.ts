import type { OutboxOperation } from '../types';

export const checkInOperations: OutboxOperation[] = [];
