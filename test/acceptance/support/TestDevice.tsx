import { act, render, screen, waitFor } from '@testing-library/react-native';
import type { AppStateStatus } from '@/services/types/appState';
import { App } from '../../../App';
import { createFakeServices, type FakeServices } from '../../../dev/fakes/createFakeServices';
import { storeSession } from '../../../dev/storeSession';
import { createNodeSocket } from '../../support/createNodeSocket';
import type { TestServer, TestUser } from '../../support/TestServer';

/** TanStack Query measures staleness with `Date.now`. Each test file has its own `Date`. */
function advanceSystemTime(durationMs: number): void {
    const getPreviousTime = Date.now;
    Date.now = () => getPreviousTime() + durationMs;
}

/** One phone. Its storage outlives the app's process. Only one app is on screen at a time. */
export class TestDevice {
    readonly services: FakeServices;

    constructor(private readonly server: TestServer) {
        this.services = createFakeServices({
            apiBaseUrl: server.apiUrl,
            createSocket: createNodeSocket,
        });
    }

    /** Starts the app, after signing `user` in if one is given, and waits for its first screen. */
    async launch(user?: TestUser): Promise<void> {
        if (user) {
            await storeSession(this.services, await this.server.getSession(user));
        }
        render(<App services={this.services} />);
        await waitFor(() => expect(screen.queryAllByText(/\S/)).not.toHaveLength(0));
    }

    async kill(): Promise<void> {
        await screen.unmountAsync();
    }

    async relaunch(): Promise<void> {
        await this.kill();
        await this.launch();
    }

    async setOnline(isOnline: boolean): Promise<void> {
        await act(async () => this.services.network.setOnline(isOnline));
    }

    async setAppState(state: AppStateStatus): Promise<void> {
        await act(async () => this.services.appState.setState(state));
    }

    /** Moves the server's clock and this device's, because the app follows the server's. */
    async setTime(time: number | string): Promise<void> {
        await act(async () => {
            await this.server.setTime(time);
            advanceSystemTime(new Date(time).getTime() - this.services.clock.getTime());
            this.services.clock.setTime(time);
        });
    }

    async advanceTime(durationMs: number): Promise<void> {
        await this.setTime((await this.server.getTime()) + durationMs);
    }
}
