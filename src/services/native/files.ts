import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { Files } from '../types/files';

const SHARE_DIRECTORY_NAME = 'shared-files';
// expo-document-picker copies a picked file into this directory of the cache.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';
const ANDROID_SHARE_LIFETIME_MS = 5 * 60_000;
const MAXIMUM_PICKED_BYTE_COUNT = 10 * 1024 * 1024;

let cleanupTimer: ReturnType<typeof setTimeout> | undefined;

/** Shared and picked files are plain text, so their copies must not stay on the device. */
export function deleteTemporaryFiles(): void {
    clearTimeout(cleanupTimer);
    for (const directoryName of [SHARE_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
        const directory = new Directory(Paths.cache, directoryName);
        if (directory.exists) {
            directory.delete();
        }
    }
}

export const nativeFiles: Files = {
    async shareText(text) {
        await Share.share({ message: text });
    },
    async shareFile({ fileName, mimeType, content }) {
        deleteTemporaryFiles();
        const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
        directory.create();
        const file = new File(directory, fileName);
        try {
            file.create();
            file.write(content);
            await shareAsync(file.uri, { mimeType });
        } catch (error) {
            deleteTemporaryFiles();
            throw error;
        }
        // On Android the receiving app can still be reading the file after the sheet has closed.
        if (Platform.OS === 'android') {
            cleanupTimer = setTimeout(deleteTemporaryFiles, ANDROID_SHARE_LIFETIME_MS);
        } else {
            deleteTemporaryFiles();
        }
    },
    async pickFile(mimeTypes) {
        const asset = (await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true }))
            .assets?.[0];
        if (!asset) {
            return null;
        }
        const file = new File(asset.uri);
        try {
            const byteCount = asset.size ?? file.size;
            // Read now, so that the copy is deleted even if the caller never asks for its bytes.
            const bytes = byteCount <= MAXIMUM_PICKED_BYTE_COUNT ? await file.bytes() : undefined;
            return {
                fileName: asset.name,
                byteCount,
                async readBytes() {
                    if (bytes === undefined) {
                        throw new Error(`byteCount exceeds ${MAXIMUM_PICKED_BYTE_COUNT}.`);
                    }
                    return bytes;
                },
            };
        } finally {
            file.delete();
        }
    },
};
