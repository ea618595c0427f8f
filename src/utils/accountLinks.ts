export interface AccountLink {
    kind: 'invite' | 'reset-password';
    token: string;
}

const LINK_PATTERN = /\/(invite|reset-password)\/?(?:\?[^#\s]*)?#([\w-]+)/;

/** Finds a deep link or a server link in `text`, which can be a whole pasted message. */
export function parseAccountLink(text: string): AccountLink | null {
    const [, path, token] = LINK_PATTERN.exec(text) ?? [];
    if (token === undefined) {
        return null;
    }
    return { kind: path === 'invite' ? 'invite' : 'reset-password', token };
}
