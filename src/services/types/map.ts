import type { StyleProp, ViewStyle } from 'react-native';

export interface MapProps {
    lat: number;
    lng: number;
    accuracyM: number | null;
    accessibilityLabel: string;
    style?: StyleProp<ViewStyle>;
}
