import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { radii } from '@/theme';

export function AddPeopleButton(): ReactElement {
    const navigation = useNavigation();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    function openScreen(routeName: 'InvitePerson' | 'ImportPeople'): void {
        setIsSheetOpen(false);
        navigation.navigate(routeName);
    }

    return (
        <>
            <IconButton
                icon="add"
                label="Add people"
                variant="filled"
                onPress={() => setIsSheetOpen(true)}
                style={styles.button}
            />
            <Sheet isVisible={isSheetOpen} title="Add people" onClose={() => setIsSheetOpen(false)}>
                <RowGroup>
                    <Row
                        leading={<IconCircle icon="mail-outline" />}
                        title="Invite someone"
                        subtitle="A member or a colleague, by email"
                        onPress={() => openScreen('InvitePerson')}
                    />
                    <Row
                        leading={<IconCircle icon="document-text-outline" />}
                        title="Import from a spreadsheet"
                        subtitle="Everyone at once, with their houses"
                        onPress={() => openScreen('ImportPeople')}
                    />
                </RowGroup>
            </Sheet>
        </>
    );
}

const styles = StyleSheet.create({
    button: { borderRadius: radii.control },
});
