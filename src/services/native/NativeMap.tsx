import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { useTheme } from '@/theme';
import type { MapProps } from '../types/map';

const MIN_SPAN_DEGREES = 0.01;
const MAX_SPAN_DEGREES = 10;
const METERS_PER_DEGREE = 111_000;
const SPAN_TO_ACCURACY_RATIO = 3;

export function NativeMap({
    lat,
    lng,
    accuracyM,
    accessibilityLabel,
    style,
}: MapProps): ReactElement | null {
    const { colors, tints, isDark } = useTheme();
    // Google Maps crashes the app when it is mounted without an API key.
    if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasAndroidMapsApiKey) {
        return null;
    }
    const coordinate = { latitude: lat, longitude: lng };
    // An approximate fix widens the region, so that the pin does not look exact.
    const accuracySpan = (SPAN_TO_ACCURACY_RATIO * (accuracyM ?? 0)) / METERS_PER_DEGREE;
    const span = Math.min(Math.max(accuracySpan, MIN_SPAN_DEGREES), MAX_SPAN_DEGREES);
    return (
        <View accessible role="img" accessibilityLabel={accessibilityLabel} style={style}>
            <MapView
                region={{ ...coordinate, latitudeDelta: span, longitudeDelta: span }}
                // The map sits in a scroll view, which needs the drag gesture.
                scrollEnabled={false}
                rotateEnabled={false}
                pitchEnabled={false}
                toolbarEnabled={false}
                userInterfaceStyle={isDark ? 'dark' : 'light'}
                style={StyleSheet.absoluteFill}
            >
                {accuracyM !== null && (
                    <Circle
                        center={coordinate}
                        radius={accuracyM}
                        fillColor={tints.accent}
                        strokeColor={colors.accentColor}
                    />
                )}
                <Marker coordinate={coordinate} pinColor={colors.buttonFill} />
            </MapView>
        </View>
    );
}
