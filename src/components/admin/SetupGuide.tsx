import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { useOrganizationSummary } from '@/hooks/queries/usePeople';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/text';

export function SetupGuide(): ReactElement {
    const navigation = useNavigation();
    const { houseCount = 0, staffCount = 1, memberCount = 0 } = useOrganizationSummary().data ?? {};
    // staffCount includes the administrator who is reading the guide.
    const colleagueCount = staffCount - 1;
    const steps = [
        {
            icon: 'home-outline',
            title: 'Add your houses',
            hint: 'Skip this if you don’t run any',
            progress: houseCount > 0 && `${formatCount(houseCount, 'house')} added`,
            onPress: () => navigation.navigate('Houses'),
        },
        {
            icon: 'id-card-outline',
            title: 'Invite your staff',
            hint: 'Coaches and house managers',
            progress:
                colleagueCount > 0 && `${formatCount(colleagueCount, 'person', 'people')} invited`,
            onPress: () => navigation.navigate('InvitePerson', { role: 'coach' }),
        },
        {
            icon: 'people-outline',
            title: 'Invite your members',
            hint: 'They show here once they join',
            progress: memberCount > 0 && `${formatCount(memberCount, 'member')} invited`,
            onPress: () => navigation.navigate('InvitePerson', { role: 'member' }),
        },
    ] as const;

    return (
        <View style={styles.guide}>
            <EmptyState
                isCompact
                icon="people"
                title={
                    memberCount > 0
                        ? 'Waiting for members to join.'
                        : 'No members yet — invite someone.'
                }
            />
            <SectionCaption title="Set up your program" />
            <RowGroup>
                {steps.map(({ icon, title, hint, progress, onPress }, index) => (
                    <Row
                        key={title}
                        title={`${index + 1}. ${title}`}
                        subtitle={progress || hint}
                        leading={
                            progress ? (
                                <IconCircle icon="checkmark" tone="success" />
                            ) : (
                                <IconCircle icon={icon} />
                            )
                        }
                        onPress={onPress}
                    />
                ))}
            </RowGroup>
            <Button
                label="Import from a spreadsheet"
                icon="document-text-outline"
                variant="secondary"
                onPress={() => navigation.navigate('ImportPeople')}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    guide: { gap: spacing.md },
});
