import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { Decoration } from '@/components/ui/Decoration';
import { IconCircle } from '@/components/ui/IconCircle';
import { RowFrame } from '@/components/ui/RowFrame';
import { RowText } from '@/components/ui/RowText';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme';
import { formatDateTime, formatTimeAgo } from '@/utils/dateFormat';
import { formatAccuracy, formatCoordinates } from '@/utils/placeStatus';

interface PlaceSessionCardProps {
    session: Schemas['ActivePlaceSession'];
}

const MAP_HEIGHT = 200;

/** The label and coordinates are always text too, because a map cannot report missing tiles. */
export function PlaceSessionCard({ session }: PlaceSessionCardProps): ReactElement {
    const { Map } = useServices();
    const now = useNow();
    const { label, note, lat, lng, accuracyM } = session;
    const details = [
        { name: 'Checked in', value: formatDateTime(session.startedAt, now) },
        { name: 'Accuracy', value: formatAccuracy(accuracyM) },
        { name: 'Coordinates', value: formatCoordinates(session) },
    ];
    return (
        <Card style={styles.card}>
            <Map
                lat={lat}
                lng={lng}
                accuracyM={accuracyM}
                accessibilityLabel={`Map with a pin at ${label}`}
                style={styles.map}
            />
            <View style={styles.content}>
                <View style={styles.summary}>
                    <View style={styles.heading}>
                        <Decoration>
                            <IconCircle icon="location" tone="notice" size={40} />
                        </Decoration>
                        <RowText
                            isProminent
                            title={label}
                            subtitle={`Updated ${formatTimeAgo(session.lastFixAt, now).toLowerCase()}`}
                        />
                    </View>
                    {note ? <Text>{note}</Text> : null}
                </View>
                {details.map(({ name, value }) => (
                    <RowFrame key={name}>
                        <View accessible style={styles.detail}>
                            <Text color="secondary">{name}</Text>
                            <Text variant="bodyMedium" selectable>
                                {value}
                            </Text>
                        </View>
                    </RowFrame>
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, padding: 0, overflow: 'hidden' },
    map: { height: MAP_HEIGHT },
    content: { paddingHorizontal: spacing.lg },
    summary: { gap: spacing.md, paddingVertical: spacing.lg },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    detail: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: spacing.md,
    },
});
