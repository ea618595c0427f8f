import { expect, type Page, type Request } from '@playwright/test';
import type { PreviewOptions } from '../../../dev/preview/previewWindow';
import type { TestServer, TestUser } from '../../support/TestServer';

const IDLE_DURATION_MS = 400;
const NOTCHED_PHONE_MIN_WIDTH = 375;

interface LaunchOptions {
    /** Omit to launch signed out. */
    user?: TestUser;
    /** A deep link that launches the app. */
    link?: string;
}

/** The preview in one browser context, which stands for one phone. */
export class PreviewApp {
    readonly pageErrors: Error[] = [];
    private readonly pendingRequests = new Set<Request>();
    private lastActivityTime = 0;

    constructor(
        readonly page: Page,
        private readonly server: TestServer,
        private readonly fontScale?: number,
    ) {
        page.on('pageerror', (error) => this.pageErrors.push(error));
        page.on('request', (request) => this.pendingRequests.add(request));
        page.on('requestfinished', (request) => this.stopTracking(request));
        page.on('requestfailed', (request) => this.stopTracking(request));
    }

    /** Call once. `page.reload()` then restarts the app with its storage intact. */
    async launch({ user, link }: LaunchOptions = {}): Promise<void> {
        const options: PreviewOptions = {
            apiBaseUrl: this.server.apiUrl,
            clockOffsetMs: (await this.server.getTime()) - Date.now(),
            fontScale: this.fontScale,
            session: user && (await this.server.getSession(user)),
        };
        await this.page.addInitScript(({ session, ...otherOptions }) => {
            // After a reload, the app must find only what it stored itself.
            const isFirstLoad = localStorage.length === 0;
            window.previewOptions = isFirstLoad ? { ...otherOptions, session } : otherOptions;
        }, options);
        await this.emulateSafeArea();
        const query = link ? `?link=${encodeURIComponent(link)}` : '';
        await this.page.goto(`${process.env.PREVIEW_URL}/${query}`);
        expect(this.pageErrors).toEqual([]);
        await expect(this.page.locator('#root')).toHaveText(/\S/);
        await this.waitUntilIdle();
    }

    async setOnline(isOnline: boolean): Promise<void> {
        await this.page.evaluate((value) => window.device.network.setOnline(value), isOnline);
    }

    /** Moves the server's clock and this device's, because the app follows the server's. */
    async advanceTime(durationMs: number): Promise<void> {
        await this.server.setTime((await this.server.getTime()) + durationMs);
        await this.page.evaluate((value) => window.device.clock.advance(value), durationMs);
    }

    /** API requests whose path matches `pathPattern` never get a response. */
    async holdRequests(pathPattern: RegExp): Promise<void> {
        await this.page.route(this.createUrlMatcher(pathPattern), (route) =>
            this.stopTracking(route.request()),
        );
    }

    /** API requests whose path matches `pathPattern` get a problem response. */
    async failRequests(pathPattern: RegExp, status = 500, code = 'internal_error'): Promise<void> {
        await this.page.route(this.createUrlMatcher(pathPattern), (route) =>
            route.fulfill({
                status,
                contentType: 'application/problem+json',
                headers: { 'Access-Control-Allow-Origin': '*' },
                json: { type: 'about:blank', title: code, status, code },
            }),
        );
    }

    /** Waits until no request has been in flight for IDLE_DURATION_MS. */
    async waitUntilIdle(): Promise<void> {
        this.lastActivityTime = Date.now();
        const isIdle = () =>
            this.pendingRequests.size === 0 &&
            Date.now() - this.lastActivityTime >= IDLE_DURATION_MS;
        await expect.poll(isIdle, { intervals: [100] }).toBe(true);
    }

    private stopTracking(request: Request): void {
        this.pendingRequests.delete(request);
        this.lastActivityTime = Date.now();
    }

    private createUrlMatcher(pathPattern: RegExp): (url: URL) => boolean {
        return (url) => url.origin === this.server.apiUrl && pathPattern.test(url.pathname);
    }

    private async emulateSafeArea(): Promise<void> {
        const hasNotch = (this.page.viewportSize()?.width ?? 0) >= NOTCHED_PHONE_MIN_WIDTH;
        const session = await this.page.context().newCDPSession(this.page);
        await session.send('Emulation.setSafeAreaInsetsOverride', {
            insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 },
        });
    }
}
