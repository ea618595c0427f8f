import {
    createNativeStackNavigator,
    type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { StackParamList } from './types';

export const Stack = createNativeStackNavigator<StackParamList>();

/** A feature's `Stack.Screen` elements, by who can open them. */
export interface FeatureScreens {
    signedOut?: ReactElement;
    signedIn?: ReactElement;
    member?: ReactElement;
    /** Coaches, house managers and administrators. */
    staff?: ReactElement;
    admin?: ReactElement;
}

/** Screens draw their own header, with `StackFrame` or `TabFrame`. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
    headerShown: false,
    // From iOS 26 a swipe anywhere goes back by default, including a drag on a slider or a chart.
    fullScreenGestureEnabled: false,
};

/** For a form with a close button. iOS would draw `presentation: 'modal'` above the lock screen. */
export const FORM_SCREEN_OPTIONS: NativeStackNavigationOptions = {
    animation: 'slide_from_bottom',
    animationDuration: 300,
};
