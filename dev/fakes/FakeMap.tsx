import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MapProps } from '@/services/types/map';

export function FakeMap({ accessibilityLabel, style }: MapProps): ReactElement {
    return <View accessible role="img" accessibilityLabel={accessibilityLabel} style={style} />;
}
