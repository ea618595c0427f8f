import { resolveApiBaseUrl } from './apiBaseUrl';

const metroHostUri = '192.168.1.20:8081';

it('defaults to Metro’s host in development', () => {
    expect(resolveApiBaseUrl({ configuredUrl: undefined, metroHostUri, isDevelopment: true })).toBe(
        'http://192.168.1.20:4000',
    );
});

it('removes the trailing slash of a configured address', () => {
    expect(
        resolveApiBaseUrl({
            configuredUrl: 'https://example.org/',
            metroHostUri,
            isDevelopment: false,
        }),
    ).toBe('https://example.org');
});

it.each(['http://example.org', undefined])('refuses %s in a release build', (configuredUrl) => {
    expect(() => resolveApiBaseUrl({ configuredUrl, metroHostUri, isDevelopment: false })).toThrow(
        'https',
    );
});
