import type { ComponentType } from 'react';
import type { AppStateMonitor } from './appState';
import type { Biometrics } from './biometrics';
import type { Cipher } from './cipher';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { DatePickerProps } from './datePicker';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Links } from './links';
import type { LocationProvider } from './location';
import type { MapProps } from './map';
import type { FetchFunction, NetworkMonitor, SocketFactory } from './network';
import type { Notifications } from './notifications';
import type { PrivacyCover } from './privacyCover';
import type { KeyValueStorage, SecureStorage } from './storage';

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface Services {
    /** The server's address, without a trailing slash. */
    apiBaseUrl: string;
    fetch: FetchFunction;
    createSocket: SocketFactory;
    secureStorage: SecureStorage;
    keyValueStorage: KeyValueStorage;
    cipher: Cipher;
    clock: Clock;
    network: NetworkMonitor;
    appState: AppStateMonitor;
    haptics: Haptics;
    clipboard: Clipboard;
    links: Links;
    biometrics: Biometrics;
    privacyCover: PrivacyCover;
    location: LocationProvider;
    notifications: Notifications;
    files: Files;
    Map: ComponentType<MapProps>;
    DatePicker: ComponentType<DatePickerProps>;
    hideSplashScreen: () => void;
}
