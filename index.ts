import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';
import { createNativeServices } from '@/services/native/createNativeServices';
import { deleteTemporaryFiles } from '@/services/native/files';
import { App } from './App';

// SessionProvider hides the splash screen once the first screen can draw from the cache.
void SplashScreen.preventAutoHideAsync();
deleteTemporaryFiles();

const services = createNativeServices();

function Root(): ReactElement {
    return createElement(App, { services });
}

registerRootComponent(Root);
