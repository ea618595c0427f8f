import type { IconName } from '@/components/ui/Icon';
import type { PlanSectionName } from '@/query/planQueries';
import type { Tone } from '@/theme';

interface PlanSectionContent {
    title: string;
    icon: IconName;
    tone: Tone;
    prompt: string;
    example: string;
}

export const PLAN_SECTIONS: Record<PlanSectionName, PlanSectionContent> = {
    triggers: {
        title: 'Triggers',
        icon: 'flash-outline',
        tone: 'warning',
        prompt: 'Which people, places or feelings make a day harder?',
        example: 'For example: payday, or being alone on a Friday night',
    },
    copingSteps: {
        title: 'Coping steps',
        icon: 'footsteps-outline',
        tone: 'success',
        prompt: 'What helps you get through a hard moment?',
        example: 'For example: leave the room, walk for ten minutes, call someone',
    },
    supportContacts: {
        title: 'Support contacts',
        icon: 'people-outline',
        tone: 'accent',
        prompt: 'Who can you reach when you need to talk?',
        example: 'A name and a number on each line',
    },
};
