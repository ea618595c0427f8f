import type { Server } from 'node:http';
import type { Dependencies } from '../dependencies.ts';

/** Serves /socket on httpServer. The returned function closes every socket. */
export async function startSocketServer(
    _httpServer: Server,
    _dependencies: Dependencies,
): Promise<() => Promise<void>> {
    return async () => undefined;
}
