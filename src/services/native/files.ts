import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { Files } from '../types/files';

function getShareDirectory(): Directory {
    return new Directory(Paths.cache, 'shared-files');
}

/** A shared export is plain text, so it must not stay on the device. */
export function deleteSharedFiles(): void {
    const directory = getShareDirectory();
    if (directory.exists) {
        directory.delete();
    }
}

export const nativeFiles: Files = {
    async shareText(text) {
        await Share.share({ message: text });
    },
    async shareFile({ fileName, mimeType, content }) {
        deleteSharedFiles();
        const directory = getShareDirectory();
        directory.create();
        const file = new File(directory, fileName);
        file.create();
        file.write(content);
        try {
            await shareAsync(file.uri, { mimeType });
        } finally {
            // On Android the receiving app can read the file later, so the next launch deletes it.
            if (Platform.OS === 'ios') {
                deleteSharedFiles();
            }
        }
    },
    async pickFile(mimeTypes) {
        const asset = (await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true }))
            .assets?.[0];
        if (!asset) {
            return null;
        }
        const file = new File(asset.uri);
        return {
            fileName: asset.name,
            byteCount: asset.size ?? file.size,
            readBytes: () => file.bytes(),
        };
    },
};
