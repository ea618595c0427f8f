import { GoalFormScreen } from '@/screens/goals/GoalFormScreen';
import { GoalsScreen } from '@/screens/goals/GoalsScreen';
import { GratitudeFormScreen } from '@/screens/member/GratitudeFormScreen';
import { JournalEntryFormScreen } from '@/screens/member/JournalEntryFormScreen';
import { PlanScreen } from '@/screens/member/PlanScreen';
import { PlanSectionFormScreen } from '@/screens/member/PlanSectionFormScreen';
import { FORM_SCREEN_OPTIONS, Stack, type FeatureScreens } from '../stack';

export const writingScreens: FeatureScreens = {
    signedIn: (
        <Stack.Screen name="GoalForm" component={GoalFormScreen} options={FORM_SCREEN_OPTIONS} />
    ),
    member: (
        <>
            <Stack.Screen name="Goals" component={GoalsScreen} />
            <Stack.Screen name="Plan" component={PlanScreen} />
            <Stack.Group screenOptions={FORM_SCREEN_OPTIONS}>
                <Stack.Screen name="JournalEntryForm" component={JournalEntryFormScreen} />
                <Stack.Screen name="GratitudeForm" component={GratitudeFormScreen} />
                <Stack.Screen name="PlanSectionForm" component={PlanSectionFormScreen} />
            </Stack.Group>
        </>
    ),
};
