import type { Page } from '@playwright/test';

/**
 * Lists words that overlap, leave the screen sideways, or break across lines. Text that is hidden,
 * covered by an overlay, truncated with an ellipsis or scrolled out of view is ignored.
 */
export function listLayoutViolations(page: Page): Promise<string[]> {
    return page.evaluate(() => {
        // A longer token, such as an email address, may not fit any line.
        const WORD_PATTERN = /(?<![^\s-])[^\s-]{1,13}(?![^\s-])/g;
        // Glyph boxes extend past a tight line height, so adjacent lines intersect slightly.
        const OVERLAP_TOLERANCE = 0.5;

        function listWords(node: Node) {
            return [...node.textContent!.matchAll(WORD_PATTERN)].map(({ 0: text, index }) => {
                const range = document.createRange();
                range.setStart(node, index);
                range.setEnd(node, index + text.length);
                return { text, rects: [...range.getClientRects()] };
            });
        }

        function findClippingAncestor(element: Element): Element {
            const isClipping = getComputedStyle(element).overflow !== 'visible';
            return isClipping ? element : findClippingAncestor(element.parentElement!);
        }

        function hasOverlap(first: DOMRect, second: DOMRect): boolean {
            const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
            const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
            return width > 1 && height > OVERLAP_TOLERANCE * Math.min(first.height, second.height);
        }

        const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
        const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
        const words = [];
        while (walker.nextNode()) {
            const element = walker.currentNode.parentElement!;
            const container = findClippingAncestor(element);
            const { textOverflow, overflowX } = getComputedStyle(container);
            const isExempt = textOverflow === 'ellipsis' || overflowX === 'auto';
            const isIcon = /ionicons/i.test(getComputedStyle(element).fontFamily);
            const isCovered = element.closest('#root [aria-hidden=true]:has([role=heading])');
            const isVisible = element.checkVisibility({ opacityProperty: true });
            if (isVisible && !isExempt && !isIcon && !isCovered) {
                words.push(
                    ...listWords(walker.currentNode).map((word) => ({ ...word, container })),
                );
            }
        }

        const violations = new Set<string>();
        for (const [index, { text, rects, container }] of words.entries()) {
            const [rect] = rects;
            if (!rect) {
                continue;
            }
            if (rects.some(({ top }) => top !== rect.top)) {
                violations.add(`"${text}" breaks across lines`);
            }
            if (rect.left < 0 || rect.right > window.innerWidth) {
                violations.add(`"${text}" extends past the screen`);
            }
            for (const other of words.slice(index + 1)) {
                const [otherRect] = other.rects;
                if (other.container === container && otherRect && hasOverlap(rect, otherRect)) {
                    violations.add(`"${text}" overlaps "${other.text}"`);
                }
            }
        }
        return [...violations];
    });
}
