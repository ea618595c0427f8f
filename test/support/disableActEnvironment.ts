/**
 * For tests in which responses, socket frames and timers update the app in real time, also while
 * the test awaits something else. No `act` scope can enclose those updates, and React has this
 * setting for such end-to-end tests. Testing Library's own `beforeAll` turns it on.
 */
export function disableActEnvironment(): void {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}
