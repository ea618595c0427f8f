import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ServicesProvider } from '@/services/ServicesContext';
import type { Services } from '@/services/types/services';
import { SessionProvider } from '@/session/SessionProvider';

interface AppProps {
    services: Services;
}

export function App({ services }: AppProps): ReactElement {
    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <KeyboardProvider>
                    <ServicesProvider services={services}>
                        <ErrorBoundary>
                            <SessionProvider>
                                <RootNavigator />
                            </SessionProvider>
                        </ErrorBoundary>
                    </ServicesProvider>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1 },
});
