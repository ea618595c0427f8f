const EXCERPT_LENGTH = 300;
const EXCERPT_CONTEXT_LENGTH = 30;

/** One pattern a word. Like the server's search, each ignores case and the kind of apostrophe. */
export function createWordPatterns(searchText: string): RegExp[] {
    return searchText
        .split(/\s+/)
        .filter(Boolean)
        .map((word) => word.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/['’]/g, "['’]"))
        .map((source) => new RegExp(source, 'i'));
}

/** Splits `text` so that the parts at odd indexes are the matches of `patterns`. */
export function splitAtMatches(text: string, patterns: readonly RegExp[]): string[] {
    if (patterns.length === 0) {
        return [text];
    }
    return text.split(new RegExp(`(${patterns.map(({ source }) => source).join('|')})`, 'i'));
}

/** The start of `text` on one line or, for a later match of `pattern`, the words around it. */
export function getExcerpt(text: string, pattern?: RegExp): string {
    const matchIndex = pattern ? text.search(pattern) : 0;
    const contextIndex = matchIndex - EXCERPT_CONTEXT_LENGTH;
    // A text without spaces before the match, as in Chinese, starts at the match itself.
    const wordOffset = text.slice(contextIndex, matchIndex).search(/\s|$/);
    const startIndex = contextIndex > 0 ? contextIndex + wordOffset : 0;
    const excerpt = text
        .slice(startIndex, startIndex + EXCERPT_LENGTH)
        .replace(/\s+/g, ' ')
        .trim();
    return startIndex > 0 ? `…${excerpt}` : excerpt;
}
