import type { Files, PickedFile, SharedFile } from '@/services/types/files';

export interface FakeFiles extends Files {
    sharedTexts: string[];
    sharedFiles: SharedFile[];
    /** Sets the file that `pickFile` returns. Until then, the picker is cancelled. */
    setPickedFile(fileName: string, bytes: Uint8Array): void;
}

export function createFakeFiles(): FakeFiles {
    const sharedTexts: string[] = [];
    const sharedFiles: SharedFile[] = [];
    let pickedFile: PickedFile | null = null;
    return {
        sharedTexts,
        sharedFiles,
        shareText: async (text) => void sharedTexts.push(text),
        shareFile: async (file) => void sharedFiles.push(file),
        pickFile: async () => pickedFile,
        setPickedFile(fileName, bytes) {
            pickedFile = { fileName, byteCount: bytes.length, readBytes: async () => bytes };
        },
    };
}
