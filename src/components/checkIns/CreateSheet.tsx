import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useTodayCheckIn } from '@/hooks/queries/useTodayCheckIn';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { Tone } from '@/theme';
import { CHECK_IN_TITLES } from '@/utils/checkIns';

interface CreateSheetProps {
    isVisible: boolean;
    onClose: () => void;
}

interface CreateOption {
    title: string;
    subtitle: string;
    icon: IconName;
    tone: Tone;
    openScreen: () => void;
    isHidden?: boolean;
}

export function CreateSheet({ isVisible, onClose }: CreateSheetProps): ReactElement {
    const navigation = useNavigation();
    const { organization } = useCurrentUser();
    const dailyCheckIn = useTodayCheckIn('daily');
    const weeklyCheckIn = useTodayCheckIn('weekly');
    const options: CreateOption[] = [
        {
            title: CHECK_IN_TITLES.daily,
            subtitle: dailyCheckIn ? 'Edit today’s answers' : 'Mood, cravings and sleep',
            icon: 'happy-outline',
            tone: 'accent',
            openScreen: () => navigation.navigate('CheckInForm', { kind: 'daily' }),
        },
        {
            title: CHECK_IN_TITLES.weekly,
            subtitle: weeklyCheckIn ? 'Edit this week’s answers' : 'Wins and challenges',
            icon: 'calendar-outline',
            tone: 'accent',
            openScreen: () => navigation.navigate('CheckInForm', { kind: 'weekly' }),
            isHidden: !organization.weeklyCheckinEnabled,
        },
        {
            title: 'Journal entry',
            subtitle: 'Only you can read it',
            icon: 'book-outline',
            tone: 'success',
            openScreen: () => navigation.navigate('JournalEntryForm'),
        },
        {
            title: 'Gratitude',
            subtitle: 'One good thing, just for you',
            icon: 'heart-outline',
            tone: 'success',
            openScreen: () => navigation.navigate('GratitudeForm'),
        },
        {
            title: 'Goal',
            subtitle: 'Something to work toward',
            icon: 'flag-outline',
            tone: 'warning',
            openScreen: () => navigation.navigate('GoalForm'),
        },
        {
            title: 'Share a place',
            subtitle: 'Tell your care team where you are',
            icon: 'location-outline',
            tone: 'notice',
            openScreen: () => navigation.navigate('PlaceCheckIn'),
            isHidden: !organization.placeCheckinEnabled,
        },
    ];

    return (
        <Sheet isVisible={isVisible} title="Add" onClose={onClose}>
            <RowGroup>
                {options
                    .filter(({ isHidden }) => !isHidden)
                    .map(({ title, subtitle, icon, tone, openScreen }) => (
                        <Row
                            key={title}
                            title={title}
                            subtitle={subtitle}
                            leading={<IconCircle icon={icon} tone={tone} />}
                            onPress={() => {
                                onClose();
                                openScreen();
                            }}
                        />
                    ))}
            </RowGroup>
        </Sheet>
    );
}
