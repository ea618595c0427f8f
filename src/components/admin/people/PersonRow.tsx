import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Decoration } from '@/components/ui/Decoration';
import { Icon } from '@/components/ui/Icon';
import { RowFrame } from '@/components/ui/RowFrame';
import { Text } from '@/components/ui/Text';
import { iconSizes } from '@/theme';
import { describePerson, getMissingAssignment, getStatusLabel } from '@/utils/admin/people';
import { PersonPills } from './PersonPills';

interface PersonRowProps {
    person: Schemas['Person'];
}

export function PersonRow({ person }: PersonRowProps): ReactElement {
    const navigation = useNavigation();
    const description = describePerson(person);
    const label = [
        person.displayName,
        description,
        getStatusLabel(person),
        getMissingAssignment(person),
    ]
        .filter(Boolean)
        .join(', ');
    return (
        <RowFrame
            label={label}
            onPress={() => navigation.navigate('Person', { userId: person.id })}
        >
            <Decoration>
                <Avatar
                    name={person.displayName}
                    tone={person.status === 'deactivated' ? 'neutral' : undefined}
                />
            </Decoration>
            <View style={styles.text}>
                <Text variant="cardTitle" numberOfLines={2}>
                    {person.displayName}
                </Text>
                <Text variant="secondary">{description}</Text>
                <PersonPills person={person} />
            </View>
            <Icon name="chevron-forward" size={iconSizes.sm} color="tertiary" />
        </RowFrame>
    );
}

const styles = StyleSheet.create({
    text: { flex: 1 },
});
