import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme, type Tone } from '@/theme';
import { Text } from './Text';

interface AvatarProps {
    name: string;
    size?: number;
    /** Defaults to a tone derived from `name`, so a person has one colour on every screen. */
    tone?: Tone;
}

const AVATAR_TONES: Tone[] = ['accent', 'notice', 'success', 'warning'];
const FONT_SIZE_RATIO = 0.36;

function extractInitials(name: string): string {
    const initials = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
    const outerInitials = initials.length > 2 ? [initials[0], initials.at(-1)] : initials;
    return outerInitials.join('').toUpperCase() || '?';
}

function selectTone(name: string): Tone {
    const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
    return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'accent';
}

export function Avatar({ name, size = 44, tone = selectTone(name) }: AvatarProps): ReactElement {
    const { tints } = useTheme();
    return (
        <View
            aria-hidden
            style={[styles.avatar, { width: size, height: size, backgroundColor: tints[tone] }]}
        >
            <Text
                variant="bodyStrong"
                color={tone}
                allowFontScaling={false}
                style={{ fontSize: Math.round(size * FONT_SIZE_RATIO), lineHeight: size }}
            >
                {extractInitials(name)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
