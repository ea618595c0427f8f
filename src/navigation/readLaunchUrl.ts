import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Services } from '@/services/types/services';

const DIGEST_STORAGE_KEY = 'launchUrlDigest';

/**
 * Android reports the URL that first started the app whenever it restores the app's task. A user
 * who has since signed in has finished with that link, so for them a repeated URL reads as null.
 */
export async function readLaunchUrl(
    { links, keyValueStorage }: Pick<Services, 'links' | 'keyValueStorage'>,
    isSignedIn: boolean,
): Promise<string | null> {
    const url = await links.getInitialUrl();
    if (url === null) {
        return null;
    }
    // A digest, because `url` holds a token and this storage is not encrypted.
    const digest = bytesToHex(sha256(utf8ToBytes(url)));
    try {
        const isRepeated = (await keyValueStorage.getItem(DIGEST_STORAGE_KEY)) === digest;
        await keyValueStorage.setItem(DIGEST_STORAGE_KEY, digest);
        return isRepeated && isSignedIn ? null : url;
    } catch {
        // The link must open even when the storage fails.
        return url;
    }
}
