export interface NetworkMonitor {
    isOnline(): boolean;
    subscribe(listener: (isOnline: boolean) => void): () => void;
}

export type FetchFunction = (request: Request) => Promise<Response>;

/** The subset of the WebSocket API that React Native, browsers and `ws` share. */
export interface Socket {
    readonly readyState: number;
    onopen: (() => void) | null;
    onmessage: ((event: { data: unknown }) => void) | null;
    onerror: (() => void) | null;
    onclose: ((event: { code?: number; reason?: string }) => void) | null;
    send(data: string): void;
    close(code?: number, reason?: string): void;
}

export type SocketFactory = (url: string, token: string) => Socket;
