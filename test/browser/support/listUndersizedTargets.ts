import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'slider'];
const CONTROL_SELECTOR = ['input', 'textarea', ...CONTROL_ROLES.map((role) => `[role=${role}]`)]
    .map((selector) => `${selector}:not([aria-hidden=true], [aria-hidden=true] *)`)
    .join();

/** Measures layout boxes. `hitSlop` does not count, because the browser ignores it. */
export async function listUndersizedTargets(page: Page): Promise<string[]> {
    const targets = await page
        .locator(CONTROL_SELECTOR)
        .filter({ visible: true })
        .evaluateAll((elements: HTMLElement[]) =>
            elements.map(({ ariaLabel, textContent, offsetWidth, offsetHeight }) => ({
                name: ariaLabel ?? textContent,
                width: offsetWidth,
                height: offsetHeight,
            })),
        );
    return targets
        .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
        .map(({ name, width, height }) => `target-size: "${name}" is ${width} by ${height}`);
}
