import type { OutboxOperation } from '../types';

export const planOperations: OutboxOperation[] = [];
