import { runExpoCommand } from '../support/runExpoCommand';

interface ManifestElement {
    $: Record<string, string>;
}

let infoPlist: Record<string, unknown>;
let manifest: { 'uses-permission': ManifestElement[]; application: ManifestElement[] };

function listAndroidPermissions({ isRemoved }: { isRemoved: boolean }): string[] {
    return manifest['uses-permission']
        .filter((element) => (element.$['tools:node'] === 'remove') === isRemoved)
        .map((element) => element.$['android:name']!.replace('android.permission.', ''))
        .sort();
}

beforeAll(() => {
    const config = JSON.parse(runExpoCommand(['config', '--type', 'introspect', '--json']));
    infoPlist = config._internal.modResults.ios.infoPlist;
    manifest = config._internal.modResults.android.manifest.manifest;
});

describe('iOS', () => {
    it('declares only the expected usage descriptions', () => {
        const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

        expect(keys.sort()).toEqual([
            'NSFaceIDUsageDescription',
            // expo-dev-client removes this key from release builds.
            'NSLocalNetworkUsageDescription',
            'NSLocationWhenInUseUsageDescription',
            // expo-location links Core Motion, so App Store validation requires this key.
            'NSMotionUsageDescription',
        ]);
    });

    it('allows http only on the local network', () => {
        expect(infoPlist.NSAppTransportSecurity).toEqual({
            NSAllowsArbitraryLoads: false,
            NSAllowsLocalNetworking: true,
        });
    });

    it('declares no background location mode', () => {
        expect(infoPlist.UIBackgroundModes ?? []).not.toContain('location');
    });
});

describe('Android', () => {
    it('requests only the permissions that features use', () => {
        expect(listAndroidPermissions({ isRemoved: false })).toEqual([
            'ACCESS_COARSE_LOCATION',
            'ACCESS_FINE_LOCATION',
            'INTERNET',
            'USE_BIOMETRIC',
            'USE_FINGERPRINT',
            'VIBRATE',
        ]);
    });

    it('removes background location from the manifests of libraries', () => {
        expect(listAndroidPermissions({ isRemoved: true })).toContain('ACCESS_BACKGROUND_LOCATION');
    });

    it('does not allow http in the release manifest', () => {
        expect(manifest.application[0]?.$['android:usesCleartextTraffic']).toBeUndefined();
    });

    it('disables backups', () => {
        expect(manifest.application[0]?.$['android:allowBackup']).toBe('false');
    });
});
