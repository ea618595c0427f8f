import type { OutboxOperation } from '../types';
import { checkInOperations } from './checkIns';
import { goalOperations } from './goals';
import { journalOperations } from './journal';
import { messageOperations } from './messages';
import { notificationPrefsOperations } from './notificationPrefs';
import { placeOperations } from './place';
import { planOperations } from './plan';
import { sobrietyOperations } from './sobriety';

export const allOperations: readonly OutboxOperation[] = [
    ...checkInOperations,
    ...sobrietyOperations,
    ...goalOperations,
    ...journalOperations,
    ...planOperations,
    ...messageOperations,
    ...notificationPrefsOperations,
    ...placeOperations,
];
