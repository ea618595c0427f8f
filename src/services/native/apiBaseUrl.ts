const DEVELOPMENT_SERVER_PORT = 4000;

interface ApiBaseUrlSources {
    configuredUrl: string | undefined;
    /** Metro's `host:port`, which is the developer's machine as the phone reaches it. */
    metroHostUri: string | undefined;
    isDevelopment: boolean;
}

export function resolveApiBaseUrl({
    configuredUrl,
    metroHostUri,
    isDevelopment,
}: ApiBaseUrlSources): string {
    const url = configuredUrl?.trim().replace(/\/+$/, '') ?? '';
    if (!isDevelopment && !url.startsWith('https://')) {
        throw new Error(
            `A release build requires an https EXPO_PUBLIC_API_URL, but it is "${url}".`,
        );
    }
    if (url) {
        return url;
    }
    const metroHost = metroHostUri?.replace(/(:\d+)?(\/.*)?$/, '') ?? 'localhost';
    return `http://${metroHost}:${DEVELOPMENT_SERVER_PORT}`;
}
