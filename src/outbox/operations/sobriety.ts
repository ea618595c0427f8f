import type { OutboxOperation } from '../types';

export const sobrietyOperations: OutboxOperation[] = [];
