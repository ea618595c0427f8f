import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme';
import { formatTimeOfDay } from '@/utils/dateFormat';
import type { IconName } from './Icon';
import { Row } from './Row';

interface TimeRowProps {
    title: string;
    icon?: IconName;
    /** `HH:mm`. */
    value: string;
    onChange: (value: string) => void;
}

export function TimeRow({ title, icon, value, onChange }: TimeRowProps): ReactElement {
    const { DatePicker } = useServices();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Row
                title={title}
                icon={icon}
                value={formatTimeOfDay(value)}
                onPress={() => setIsOpen(!isOpen)}
            />
            {isOpen && (
                <View style={styles.picker}>
                    <DatePicker
                        mode="time"
                        value={value}
                        accessibilityLabel={title}
                        onChange={onChange}
                        onClose={() => setIsOpen(false)}
                    />
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    picker: { paddingBottom: spacing.md },
});
