import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useToday } from '@/hooks/useToday';
import { describeGoal, type Goal } from '@/utils/goals';

export function useGoalDescription(goal: Goal): string {
    return describeGoal(goal, useToday(), useCurrentUser().organization.utcOffsets);
}
