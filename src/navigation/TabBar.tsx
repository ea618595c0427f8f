import {
    BottomTabBarHeightCallbackContext,
    type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { Fragment, useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles, iconSizes, radii, sizes, spacing } from '@/theme';
import { TabBarItem } from './TabBarItem';
import type { TabParamList } from './types';

interface TabBarProps extends BottomTabBarProps {
    /** Adds the raised button between the two halves of the tabs. */
    onCreatePress?: () => void;
}

const CREATE_BUTTON_SIZE = 64;
const CREATE_BUTTON_RISE = 20;

export function TabBar({
    state,
    descriptors,
    navigation,
    insets,
    onCreatePress,
}: TabBarProps): ReactElement {
    const styles = useStyles();
    const reportHeight = useContext(BottomTabBarHeightCallbackContext);

    function selectTab({ key, name, params }: (typeof state.routes)[number]): void {
        const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
        if (!event.defaultPrevented) {
            navigation.navigate(name, params);
        }
    }

    return (
        <View
            onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
            style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
        >
            <View role="tablist" style={styles.tabs}>
                {state.routes.map((route, index) => (
                    <Fragment key={route.key}>
                        {onCreatePress && index === state.routes.length / 2 && (
                            <View style={styles.createButtonGap} />
                        )}
                        <TabBarItem
                            name={route.name as keyof TabParamList}
                            badgeCount={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
                            isSelected={index === state.index}
                            onPress={() => selectTab(route)}
                        />
                    </Fragment>
                ))}
            </View>
            {onCreatePress && (
                <Touchable label="Add" onPress={onCreatePress} style={styles.createButton}>
                    <View style={styles.createButtonFill}>
                        <Icon name="add" size={iconSizes.xl} color="onFill" />
                    </View>
                </Touchable>
            )}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    bar: {
        borderTopWidth: sizes.border,
        borderTopColor: colors.borderColor,
        backgroundColor: colors.screenBackground,
    },
    tabs: { flexDirection: 'row' },
    createButtonGap: { width: CREATE_BUTTON_SIZE },
    createButton: {
        position: 'absolute',
        top: -CREATE_BUTTON_RISE,
        alignSelf: 'center',
        width: CREATE_BUTTON_SIZE,
        height: CREATE_BUTTON_SIZE,
        padding: spacing.xs,
        borderRadius: radii.pill,
        backgroundColor: colors.screenBackground,
    },
    createButtonFill: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.buttonFill,
    },
}));
