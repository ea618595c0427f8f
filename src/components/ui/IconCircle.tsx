import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
    icon: IconName;
    tone?: Tone;
    size?: number;
}

export function IconCircle({ icon, tone = 'accent', size = 36 }: IconCircleProps): ReactElement {
    const { tints } = useTheme();
    return (
        <View style={[styles.circle, { width: size, height: size, backgroundColor: tints[tone] }]}>
            <Icon name={icon} size={size / 2} color={tone} />
        </View>
    );
}

const styles = StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
