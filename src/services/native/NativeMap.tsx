import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import type { MapProps } from '../types/map';

const REGION_SPAN_DEGREES = 0.01;

export function NativeMap({ lat, lng, accessibilityLabel, style }: MapProps): ReactElement | null {
    // Google Maps crashes the app when it is mounted without an API key.
    if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasAndroidMapsApiKey) {
        return null;
    }
    const coordinate = { latitude: lat, longitude: lng };
    return (
        <MapView
            accessibilityLabel={accessibilityLabel}
            region={{
                ...coordinate,
                latitudeDelta: REGION_SPAN_DEGREES,
                longitudeDelta: REGION_SPAN_DEGREES,
            }}
            scrollEnabled={false}
            toolbarEnabled={false}
            style={style}
        >
            <Marker coordinate={coordinate} />
        </MapView>
    );
}
