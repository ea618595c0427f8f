import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme';

/** The props of each alert type's `Pill`. */
export const ALERT_APPEARANCES: Record<
    Schemas['AlertType'],
    { label: string; icon: IconName; tone: Tone }
> = {
    high_craving: { label: 'High craving', icon: 'flame', tone: 'error' },
    low_mood_streak: { label: 'Low mood', icon: 'trending-down', tone: 'warning' },
    missed_checkin: { label: 'Missed check-in', icon: 'time-outline', tone: 'warning' },
};
