import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeMap } from './NativeMap';

const mockExtra = { hasAndroidMapsApiKey: true };

jest.mock('expo-constants', () => ({
    get expoConfig() {
        return { extra: mockExtra };
    },
}));
jest.mock('react-native-maps', () => ({
    __esModule: true,
    default: 'MapView',
    Circle: 'Circle',
    Marker: 'Marker',
}));

function renderMap(accuracyM: number | null): void {
    render(<NativeMap lat={40.7} lng={-73.9} accuracyM={accuracyM} accessibilityLabel="Map" />);
}

const getProps = (type: string) => screen.root.find((node) => node.type === type).props;

beforeEach(() => {
    mockExtra.hasAndroidMapsApiKey = true;
});

it('puts the pin at the position', () => {
    renderMap(null);
    expect(getProps('Marker').coordinate).toEqual({ latitude: 40.7, longitude: -73.9 });
});

it('widens the region to hold the circle of an approximate fix', () => {
    renderMap(3_000);
    expect(getProps('MapView').region.latitudeDelta * 111_000).toBeGreaterThan(
        2 * getProps('Circle').radius,
    );
});

it('needs an API key on Android only', () => {
    mockExtra.hasAndroidMapsApiKey = false;
    renderMap(20);
    expect(screen.queryAllByLabelText('Map')).toHaveLength(Platform.OS === 'android' ? 0 : 1);
});
